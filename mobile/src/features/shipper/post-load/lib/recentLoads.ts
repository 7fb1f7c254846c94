import type { Load, Place } from '@camelbell/domain';
import { getPlaceKey } from '../../saved-places/lib/savedPlaces';
import type { StopName } from './stops';

const MAX_RECENT_ROUTES = 8;

function listDistinct<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) === index);
}

/** Returns the newest load per route and cargo. `loads` is sorted newest first. */
export function listRecentRoutes(loads: Load[]): Load[] {
  const getRouteKey = (load: Load) =>
    getPlaceKey(load.origin) + getPlaceKey(load.dest) + load.cargo_name;
  return listDistinct(loads, getRouteKey).slice(0, MAX_RECENT_ROUTES);
}

/** Places that were used as `stopName` come before those used at the other end. */
export function listRecentPlaces(loads: Load[], stopName: StopName): Place[] {
  const otherStopName = stopName === 'origin' ? 'dest' : 'origin';
  const places = [
    ...loads.map((load) => load[stopName]),
    ...loads.map((load) => load[otherStopName]),
  ];
  return listDistinct(places, getPlaceKey);
}
