import {
  calculateCharges,
  calculatePremium,
  calculateTotalFromUnitPrice,
  SINGLE_TRUCK_WEIGHT_T,
  typedCargoValueSchema,
  typedPriceSchema,
  typedWeightSchema,
} from '@camelbell/domain';
import { parseFieldOrNull } from '@/shared/parseFieldOrNull';
import type { LoadFormValues } from './formValues';

export function estimatePremium(values: LoadFormValues): number | null {
  const cargoValueCny = parseFieldOrNull(typedCargoValueSchema, values.cargo_value_cny);
  return cargoValueCny === null ? null : calculatePremium(cargoValueCny);
}

/** Returns null unless every amount in the total is valid. */
export function estimateCharges(values: LoadFormValues) {
  const priceCny = parseFieldOrNull(typedPriceSchema, values.target_price_cny);
  if (priceCny === null) return null;
  if (!values.insured) return calculateCharges(priceCny, null);
  const cargoValueCny = parseFieldOrNull(typedCargoValueSchema, values.cargo_value_cny);
  return cargoValueCny === null ? null : calculateCharges(priceCny, cargoValueCny);
}

export function exceedsSingleTruck(values: LoadFormValues): boolean {
  return (parseFieldOrNull(typedWeightSchema, values.weight_t) ?? 0) > SINGLE_TRUCK_WEIGHT_T;
}

/** Multiplies by the current weight. `isApplied` is false if the price field has another amount. */
export function convertPricePerTonne(values: LoadFormValues, pricePerTonneCny: number) {
  const weightT = parseFieldOrNull(typedWeightSchema, values.weight_t);
  if (weightT === null) return null;
  const totalCny = calculateTotalFromUnitPrice(pricePerTonneCny, weightT);
  const isApplied = totalCny === parseFieldOrNull(typedPriceSchema, values.target_price_cny);
  return { weightT, totalCny, isApplied };
}
