import { getDistanceKm, type AvailableTruck, type Coordinates } from '@camelbell/domain';
import type { SearchArea } from '@/shared/api/queries/trucks';

const NEARBY_RADIUS_KM = 60;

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
