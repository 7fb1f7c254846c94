import { getDistanceKm, type AvailableTruck, type Coordinates } from '@camelbell/domain';
import type { SearchArea } from '@/shared/api/queries/trucks';

const NEARBY_RADIUS_KM = 60;
const MIN_MAP_RADIUS_KM = 20;
/** Leaves room for a marker at the edge. */
const MAP_PADDING_FACTOR = 1.3;

/** Returns null, which is the whole country, for a shipper with no position and no load. */
export function getSearchArea(
  position: Coordinates | null,
  lastOrigin: Coordinates | null,
): SearchArea | null {
  const center = position ?? lastOrigin;
  return center && { center: { lat: center.lat, lng: center.lng }, radiusKm: NEARBY_RADIUS_KM };
}

export function filterAvailableTrucks(
  trucks: AvailableTruck[],
  area: SearchArea | null,
  now: number,
): AvailableTruck[] {
  return trucks.filter(
    (truck) =>
      truck.expires_at > now &&
      (area === null || getDistanceKm(area.center, truck.position) <= area.radiusKm),
  );
}

/** Zooms in as far as the nearest truck allows, because markers overlap at the search radius. */
export function getMapViewport(area: SearchArea, trucks: AvailableTruck[]): SearchArea {
  const distancesKm = trucks.map((truck) => getDistanceKm(area.center, truck.position));
  const nearestKm = Math.min(area.radiusKm, ...distancesKm);
  return { ...area, radiusKm: Math.max(nearestKm * MAP_PADDING_FACTOR, MIN_MAP_RADIUS_KM) };
}
