import { MAX_CARGO_VALUE_CNY } from '../limits';
import type { OrderCharges } from '../model';

export const INFO_FEE_PERCENT = 5;
export const MIN_INFO_FEE_CNY = 20;
export const MAX_INFO_FEE_CNY = 300;
export const PREMIUM_BASIS_POINTS = 3;
export const MIN_PREMIUM_CNY = 5;
export const FREIGHT_CNY_PER_POINT = 10;
export const WITHDRAWAL_FEE_CNY = 0;

/** Integer division that rounds halves up. A decimal rate would not be exact in floating point. */
function divideRoundingHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

export function calculateInfoFee(freightCny: number): number {
  const feeCny = divideRoundingHalfUp(freightCny * INFO_FEE_PERCENT, 100);
  return Math.min(MAX_INFO_FEE_CNY, Math.max(MIN_INFO_FEE_CNY, feeCny));
}

/** @throws RangeError above MAX_CARGO_VALUE_CNY: such cargo is refused, never capped. */
export function calculatePremium(cargoValueCny: number): number {
  if (cargoValueCny > MAX_CARGO_VALUE_CNY) {
    throw new RangeError(`cargoValueCny=${cargoValueCny} exceeds ${MAX_CARGO_VALUE_CNY}`);
  }
  const premiumCny = divideRoundingHalfUp(cargoValueCny * PREMIUM_BASIS_POINTS, 10_000);
  return Math.max(MIN_PREMIUM_CNY, premiumCny);
}

export function calculatePoints(freightCny: number): number {
  return Math.floor(freightCny / FREIGHT_CNY_PER_POINT);
}

/** @param cargoValueCny null if the cargo is not insured. */
export function calculateCharges(freightCny: number, cargoValueCny: number | null): OrderCharges {
  return {
    freight_cny: freightCny,
    info_fee_cny: calculateInfoFee(freightCny),
    premium_cny: cargoValueCny === null ? 0 : calculatePremium(cargoValueCny),
  };
}

/** Returns what the shipper pays into escrow. */
export function getShipperTotal(charges: OrderCharges): number {
  return charges.freight_cny + charges.info_fee_cny + charges.premium_cny;
}

/** Returns what the driver receives if the order completes. */
export function getDriverTotal(charges: OrderCharges): number {
  return charges.freight_cny + charges.info_fee_cny;
}

/** Splits a payment into what the wallet covers and what the gateway must collect. */
export function splitPayment(totalCny: number, availableCny: number) {
  const fromWalletCny = Math.min(totalCny, availableCny);
  return { fromWalletCny, shortfallCny: totalCny - fromWalletCny };
}
