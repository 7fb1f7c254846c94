import {
  assessFit,
  DAY_MS,
  estimateEmptyDistanceKm,
  getLoadStatus,
  type Coordinates,
  type Load,
  type Truck,
} from '@camelbell/domain';
import type { BoardFilters, BoardSort, SearchContext } from './filters';

export function getEmptyDistanceKm(load: Load, position: Coordinates | null): number | null {
  return position && estimateEmptyDistanceKm(position, load.origin);
}

/** Returns the target price per km driven, empty leg included, or null without a target price. */
export function getRatePerKm(load: Load, position: Coordinates | null): number | null {
  if (load.target_price_cny === null) return null;
  return load.target_price_cny / (load.distance_km + (getEmptyDistanceKm(load, position) ?? 0));
}

/** The one mismatch for which the server refuses a quote. */
export function isOverCapacity(load: Load, truck: Truck | null): boolean {
  return truck !== null && assessFit(load, truck).mismatches.includes('overweight');
}

/** Lower keys come first. */
const SORT_KEYS: Record<BoardSort, (load: Load, position: Coordinates | null) => number> = {
  newest: (load) => -load.created_at,
  nearest: (load, position) => getEmptyDistanceKm(load, position) ?? 0,
  best_rate: (load, position) => -(getRatePerKm(load, position) ?? 0),
};

/** Ties go to the newer load. */
export function sortLoads(loads: Load[], sort: BoardSort, position: Coordinates | null): Load[] {
  return loads
    .map((load) => ({ load, key: SORT_KEYS[sort](load, position) }))
    .sort(
      (first, second) => first.key - second.key || second.load.created_at - first.load.created_at,
    )
    .map(({ load }) => load);
}

function isLoadableOnDay(load: Load, dayStart: number): boolean {
  return load.load_from < dayStart + DAY_MS && load.load_to > dayStart;
}

/** Applies the filters that the query does not, and the sort. */
export function rankLoads(
  candidates: Load[],
  { radiusKm, fitsTruck, loadingDay, sort }: BoardFilters,
  { position, truck, now }: SearchContext,
): Load[] {
  const matches = candidates
    .filter((load) => getLoadStatus(load, now) === 'open')
    .filter((load) => radiusKm === null || (getEmptyDistanceKm(load, position) ?? 0) <= radiusKm)
    .filter((load) => !fitsTruck || truck === null || assessFit(load, truck).fits)
    .filter((load) => loadingDay === null || isLoadableOnDay(load, loadingDay));
  return sortLoads(matches, sort, position);
}
