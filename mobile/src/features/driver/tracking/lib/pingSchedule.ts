import {
  getDistanceKm,
  MIN_MOVING_SPEED_KMH,
  MOVING_PING_INTERVAL_MS,
  STOPPED_PING_INTERVAL_MS,
  type LocationPing,
} from '@camelbell/domain';

export type Ping = Omit<LocationPing, 'order_id'>;

/** Above the drift of a parked GPS. Network fixes report no speed, or a speed of 0. */
const MIN_MOVING_DISTANCE_KM = 0.1;
/** Without it, a fix that comes slightly early would postpone the ping to the next fix. */
const FIX_JITTER_MS = 500;

export function isPingDue(lastPing: Ping, candidate: Ping): boolean {
  const isMoving =
    (candidate.speed_kmh ?? 0) >= MIN_MOVING_SPEED_KMH ||
    getDistanceKm(lastPing, candidate) >= MIN_MOVING_DISTANCE_KM;
  const intervalMs = isMoving ? MOVING_PING_INTERVAL_MS : STOPPED_PING_INTERVAL_MS;
  return candidate.recorded_at - lastPing.recorded_at >= intervalMs - FIX_JITTER_MS;
}
