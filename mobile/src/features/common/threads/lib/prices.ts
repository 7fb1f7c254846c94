import {
  getDriverTotal,
  getOtherRole,
  getShipperTotal,
  MAX_PRICE_CNY,
  MIN_PRICE_CNY,
  type OrderCharges,
  type Role,
  type Thread,
} from '@camelbell/domain';

/** The latest price that each role has named. */
export type NamedPrices = Record<Role, number | null>;

const MIDPOINT_PRECISION_CNY = 10;

/** The target price counts as the shipper's price until she makes an offer. */
export function getNamedPrices(
  thread: Pick<Thread, 'last_prices_cny'> | null,
  targetPriceCny: number | null,
): NamedPrices {
  return {
    shipper: thread?.last_prices_cny.shipper ?? targetPriceCny,
    driver: thread?.last_prices_cny.driver ?? null,
  };
}

export function getInitialPrice(prices: NamedPrices, role: Role): number | null {
  return prices[role] ?? prices[getOtherRole(role)];
}

/**
 * Returns `lastCounterCny`, the shipper's counter-offer to another driver, if it suits as her first
 * counter-offer on `thread`, and otherwise null.
 */
export function getRepeatedCounterPrice(
  { last_prices_cny: prices }: Pick<Thread, 'last_prices_cny'>,
  lastCounterCny: number | null,
): number | null {
  if (lastCounterCny === null || prices.shipper !== null || prices.driver === null) return null;
  return lastCounterCny < prices.driver ? lastCounterCny : null;
}

export function isPriceInRange(priceCny: number): boolean {
  return priceCny >= MIN_PRICE_CNY && priceCny <= MAX_PRICE_CNY;
}

export function getPriceSteps(priceCny: number): { smallCny: number; largeCny: number } {
  if (priceCny < 500) return { smallCny: 10, largeCny: 50 };
  if (priceCny < 5_000) return { smallCny: 50, largeCny: 100 };
  if (priceCny < 20_000) return { smallCny: 100, largeCny: 500 };
  return { smallCny: 500, largeCny: 1_000 };
}

/** Returns null unless a rounded price lies strictly between the shipper's and a higher quote. */
export function getMidpointPrice({ shipper, driver }: NamedPrices): number | null {
  if (shipper === null || driver === null) return null;
  const midpointCny =
    Math.round((shipper + driver) / 2 / MIDPOINT_PRECISION_CNY) * MIDPOINT_PRECISION_CNY;
  return shipper < midpointCny && midpointCny < driver ? midpointCny : null;
}

/**
 * Returns up to two counter-offers, one and two steps from the other role's price in favour of
 * `role`. It omits the midpoint and any price that concedes nothing against the role's own.
 */
export function listCounterPrices(prices: NamedPrices, role: Role): number[] {
  const otherPriceCny = prices[getOtherRole(role)];
  if (otherPriceCny === null) return [];
  const { largeCny } = getPriceSteps(otherPriceCny);
  const stepCny = role === 'shipper' ? -largeCny : largeCny;

  return [otherPriceCny + stepCny, otherPriceCny + 2 * stepCny].filter(
    (priceCny) =>
      isPriceInRange(priceCny) &&
      priceCny > (prices.shipper ?? -Infinity) &&
      priceCny < (prices.driver ?? Infinity) &&
      priceCny !== getMidpointPrice(prices),
  );
}

/** True if accepting `offerPriceCny` is at least as good for `role` as offering `priceCny`. */
export function isOfferAtLeastAsGood(role: Role, offerPriceCny: number, priceCny: number): boolean {
  return role === 'shipper' ? offerPriceCny <= priceCny : offerPriceCny >= priceCny;
}

/** Returns what the shipper pays or what the driver receives. */
export function getRoleTotal(charges: OrderCharges, role: Role): number {
  return role === 'shipper' ? getShipperTotal(charges) : getDriverTotal(charges);
}
