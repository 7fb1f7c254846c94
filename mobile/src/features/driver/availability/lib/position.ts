import type { AvailableTruck, Coordinates, Place } from '@camelbell/domain';

/** China ends at 53.6° N. Nearer the poles, no query's cells can cover a wide search. */
const MAX_SEARCH_LATITUDE = 60;

export interface DriverPosition {
  /** Where empty legs are measured from. */
  position: Coordinates | null;
  /** Set if `position` is the city in which the driver chose to be available. */
  chosenCity: Place | null;
}

/** Returns null from `expires_at`, even before the sweep deletes the document. */
export function getActiveAvailability(
  availability: AvailableTruck | null,
  now: number,
): AvailableTruck | null {
  return availability !== null && now < availability.expires_at ? availability : null;
}

/** A chosen city overrides GPS, because it is where the driver wants his next load. */
export function resolveDriverPosition(
  gpsPosition: Coordinates | null,
  availability: AvailableTruck | null,
): DriverPosition {
  if (availability !== null && !availability.position.pinned) {
    return { position: availability.position, chosenCity: availability.position };
  }
  const isSearchable = gpsPosition !== null && Math.abs(gpsPosition.lat) <= MAX_SEARCH_LATITUDE;
  return { position: isSearchable ? gpsPosition : null, chosenCity: null };
}
