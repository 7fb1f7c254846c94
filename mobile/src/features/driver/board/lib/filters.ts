import {
  DAY_MS,
  getChinaDayStart,
  type Coordinates,
  type Truck,
  type TruckType,
} from '@camelbell/domain';
import type { Region } from '@/features/common/place-search';
import type { LoadCriteria } from '@/shared/api/queries/board';

export const BOARD_SORTS = ['newest', 'nearest', 'best_rate'] as const;
export type BoardSort = (typeof BOARD_SORTS)[number];

export const RADIUS_OPTIONS_KM = [30, 50, 100, 200];
const LOADING_DAY_COUNT = 7;
const MAX_RECENT_REGIONS = 6;

export interface BoardFilters {
  /** At most one of `originCity` and `radiusKm` is set. */
  originCity: Region | null;
  /** The longest empty leg. */
  radiusKm: number | null;
  dest: Region | null;
  /** At most one of `truckType` and `fitsTruck` is set. */
  truckType: TruckType | null;
  fitsTruck: boolean;
  /** Midnight in China time at the start of the loading day. */
  loadingDay: number | null;
  sort: BoardSort;
}

/** What is known of the driver. */
export interface SearchContext {
  position: Coordinates | null;
  truck: Truck | null;
  now: number;
}

export const DEFAULT_FILTERS: BoardFilters = {
  originCity: null,
  radiusKm: null,
  dest: null,
  truckType: null,
  fitsTruck: false,
  loadingDay: null,
  sort: 'newest',
};

export function requiresPosition({ radiusKm, sort }: Partial<BoardFilters>): boolean {
  return sort === 'nearest' || typeof radiusKm === 'number';
}

/** Drops the saved filters that cannot apply in `context`. */
export function resolveFilters(
  saved: BoardFilters,
  { position, truck, now }: SearchContext,
): BoardFilters {
  const hasDayPassed = saved.loadingDay !== null && saved.loadingDay < getChinaDayStart(now);
  return {
    ...saved,
    radiusKm: position === null ? null : saved.radiusKm,
    fitsTruck: saved.fitsTruck && truck !== null,
    loadingDay: hasDayPassed ? null : saved.loadingDay,
    sort: position === null && saved.sort === 'nearest' ? 'newest' : saved.sort,
  };
}

export function countActiveFilters({ sort, ...filters }: BoardFilters): number {
  return Object.values(filters).filter(Boolean).length;
}

/** True if Firestore alone filters and sorts the view, which can then page through every match. */
export function isPagedView({ sort, radiusKm, fitsTruck, loadingDay }: BoardFilters): boolean {
  return sort === 'newest' && radiusKm === null && !fitsTruck && loadingDay === null;
}

/** True if the best loads of the view are those near the driver, however long ago they were posted. */
export function isProximityView({ sort, originCity }: BoardFilters): boolean {
  return sort === 'nearest' || (sort === 'best_rate' && originCity === null);
}

export function toLoadCriteria(filters: BoardFilters, truck: Truck | null): LoadCriteria {
  return {
    originCityCode: filters.originCity?.code ?? null,
    dest: filters.dest && { level: filters.dest.level, code: filters.dest.code },
    truckType: filters.fitsTruck && truck !== null ? truck.truck_type : filters.truckType,
  };
}

export function listLoadingDays(now: number): number[] {
  const today = getChinaDayStart(now);
  return Array.from({ length: LOADING_DAY_COUNT }, (_, dayOffset) => today + dayOffset * DAY_MS);
}

export function addRecentRegion(recentRegions: Region[], region: Region): Region[] {
  const otherRegions = recentRegions.filter(({ code }) => code !== region.code);
  return [region, ...otherRegions].slice(0, MAX_RECENT_REGIONS);
}
