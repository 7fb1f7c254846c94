import {
  assessFit,
  findTimelineEntry,
  getEarliestArrival,
  HOUR_MS,
  isReturnLoad,
  MAX_RANKED_CANDIDATES,
  RETURN_LOAD_RADIUS_KM,
  toTripSchedule,
  type Load,
  type Order,
  type TripSchedule,
  type Truck,
} from '@camelbell/domain';
import type { CandidatePlan } from '@/features/driver/board';
import { sortLoads } from '@/features/driver/board/lib/ranking';
import { selectReturnCandidates } from '@/shared/api/queries/board';

const HOME_PROVINCE_LIMIT = 50;

export function getOrderSchedule(order: Order): TripSchedule {
  const schedule = {
    ...toTripSchedule(order.load),
    loaded_at: findTimelineEntry(order, 'load')?.at,
  };
  // A truck that was unloaded ahead of the estimate has no driving time left.
  return order.delivered_at === null ? schedule : { ...schedule, duration_min: 0 };
}

/** Reserves reads for loads to the trip's own province, which a busy city's others could displace. */
export function planReturnSearch(order: Order, now: number): CandidatePlan {
  const schedule = getOrderSchedule(order);
  const search = {
    originArea: { center: schedule.dest, radiusKm: RETURN_LOAD_RADIUS_KM },
    // Whole hours keep the listeners running as `now` advances.
    arrivalAt: Math.floor(getEarliestArrival(schedule, now) / HOUR_MS) * HOUR_MS,
  };
  return {
    primary: selectReturnCandidates(
      { ...search, destProvinceCode: order.load.origin.province_code },
      HOME_PROVINCE_LIMIT,
    ),
    secondary: selectReturnCandidates(
      { ...search, destProvinceCode: null },
      MAX_RANKED_CANDIDATES - HOME_PROVINCE_LIMIT,
    ),
  };
}

/** Loads that fit the truck come first, and within each group the shortest empty leg. */
export function rankReturnLoads(
  candidates: Load[],
  order: Order,
  truck: Truck,
  now: number,
): Load[] {
  const schedule = getOrderSchedule(order);
  const returnLoads = candidates.filter((load) => isReturnLoad(schedule, load, now));
  const getFitRank = (load: Load) => (assessFit(load, truck).fits ? 0 : 1);
  return sortLoads(returnLoads, 'nearest', schedule.dest).sort(
    (first, second) => getFitRank(first) - getFitRank(second),
  );
}
