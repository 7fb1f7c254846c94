import {
  decodePolyline,
  findTimelineEntry,
  MINUTE_MS,
  projectOntoPath,
  STALE_LOCATION_MS,
  type Coordinates,
  type LoadDetails,
  type LocationPing,
  type Order,
} from '@camelbell/domain';

interface ArrivalEstimate {
  /** Null once delivered, and when the latest information is too old to give a future time. */
  arrivalAt: number | null;
  /** Null without a position since Loaded. */
  remainingKm: number | null;
}

function getRemainingFraction(load: LoadDetails, position: Coordinates): number {
  const projection = projectOntoPath(decodePolyline(load.route_polyline), position);
  if (projection === null) return 1;
  const { travelledKm, remainingKm, offsetKm } = projection;
  // A truck beside the route line converges on it, and does not drive straight back to it.
  return Math.hypot(remainingKm, offsetKm) / (travelledKm + remainingKm);
}

/** Scales the route's estimated duration and distance by the part that is left. */
export function estimateArrival(
  order: Order,
  ping: LocationPing | null,
  now: number,
): ArrivalEstimate {
  if (order.delivered_at !== null) return { arrivalAt: null, remainingKm: null };
  const { load } = order;
  const durationMs = load.duration_min * MINUTE_MS;
  const loadedAt = findTimelineEntry(order, 'load')?.at;
  if (loadedAt === undefined) {
    return { arrivalAt: Math.max(now, load.load_from) + durationMs, remainingKm: null };
  }

  const hasPosition = ping !== null && ping.recorded_at >= loadedAt;
  const fraction = hasPosition ? getRemainingFraction(load, ping) : 1;
  const arrivalAt = (hasPosition ? ping.recorded_at : loadedAt) + Math.round(fraction * durationMs);
  return {
    arrivalAt: now - arrivalAt < STALE_LOCATION_MS ? Math.max(arrivalAt, now) : null,
    remainingKm: hasPosition ? fraction * load.distance_km : null,
  };
}
