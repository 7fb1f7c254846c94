import { HOUR_MS, isSamePlace, toPlaceRef, type Place } from '@camelbell/domain';
import { useCallQuery } from '@/shared/api';

/** Returns null until there are two different places. */
export function useRouteEstimate(origin: Place | null, dest: Place | null) {
  const stops = origin && dest && { origin: toPlaceRef(origin), dest: toPlaceRef(dest) };
  const input = stops && !isSamePlace(stops.origin, stops.dest) ? stops : null;
  const route = useCallQuery('estimateRoute', input, { staleTimeMs: HOUR_MS });
  return input && route;
}
