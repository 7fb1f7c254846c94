import { distanceBetween } from 'geofire-common';
import type { Coordinates } from '../model';

/** Returns the great-circle distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}
