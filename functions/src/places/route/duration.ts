const LOCAL_SPEED_KMH = 35;
const CRUISING_SPEED_KMH = 70;
/** The part of every trip that is driven on local roads, both ends together. */
const LOCAL_DISTANCE_KM = 30;
const DRIVING_PERIOD_MINUTES = 240;
const REST_MINUTES = 20;

/** Returns a truck's driving time, with a rest after each full period that more driving follows. */
export function estimateDrivingMinutes(distanceKm: number): number {
  const localKm = Math.min(distanceKm, LOCAL_DISTANCE_KM);
  const drivingHours = localKm / LOCAL_SPEED_KMH + (distanceKm - localKm) / CRUISING_SPEED_KMH;
  const drivingMinutes = Math.round(drivingHours * 60);
  const restCount = Math.max(0, Math.ceil(drivingMinutes / DRIVING_PERIOD_MINUTES) - 1);
  return drivingMinutes + restCount * REST_MINUTES;
}
