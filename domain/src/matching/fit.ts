import { getDistanceKm } from '../geo';
import type { Coordinates, LoadSummary, Truck, TruckType } from '../model';

export type FitRequirements = Pick<
  LoadSummary,
  'origin' | 'weight_t' | 'truck_type' | 'min_length_m'
>;

/** What is known of a truck beyond its body. */
export interface FitContext {
  position?: Coordinates | null;
  isFamiliar?: boolean;
  /** Orders that this driver has completed for this shipper. */
  haulCount?: number;
}

/** `overweight` refuses a quote. The other two allow it, marked for both sides. */
export type FitMismatch = 'overweight' | 'other_type' | 'too_short';

export type FitReason =
  | { kind: 'distance'; distance_km: number }
  | { kind: 'body'; length_m: number; truck_type: TruckType }
  | { kind: 'familiar' }
  | { kind: 'past_hauls'; count: number };

export interface TruckFit {
  /** True if there is no mismatch. */
  fits: boolean;
  mismatches: FitMismatch[];
  reasons: FitReason[];
  /** Estimated road distance to the origin, or null without a position. */
  empty_distance_km: number | null;
}

/** Typical ratio of road distance to great-circle distance in China. */
const ROAD_DETOUR_FACTOR = 1.22;

/** Estimates an empty leg on the phone, where the route service's graph is not available. */
export function estimateEmptyDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.round(getDistanceKm(from, to) * ROAD_DETOUR_FACTOR);
}

function listMismatches(load: FitRequirements, truck: Truck): FitMismatch[] {
  const mismatches: FitMismatch[] = [];
  if (load.weight_t > truck.capacity_t) mismatches.push('overweight');
  if (load.truck_type !== truck.truck_type) mismatches.push('other_type');
  if (load.min_length_m !== null && truck.length_m < load.min_length_m) {
    mismatches.push('too_short');
  }
  return mismatches;
}

/** The one fit function, used for matching in both directions and by the server's checks. */
export function assessFit(load: FitRequirements, truck: Truck, context: FitContext = {}): TruckFit {
  const { position = null, isFamiliar = false, haulCount = 0 } = context;
  const mismatches = listMismatches(load, truck);
  const emptyDistanceKm = position && estimateEmptyDistanceKm(position, load.origin);

  const reasons: FitReason[] = [];
  if (emptyDistanceKm !== null) reasons.push({ kind: 'distance', distance_km: emptyDistanceKm });
  reasons.push({ kind: 'body', length_m: truck.length_m, truck_type: truck.truck_type });
  if (isFamiliar) reasons.push({ kind: 'familiar' });
  if (haulCount > 0) reasons.push({ kind: 'past_hauls', count: haulCount });

  return { fits: mismatches.length === 0, mismatches, reasons, empty_distance_km: emptyDistanceKm };
}
