import {
  collections,
  decodePolyline,
  HOUR_MS,
  listPathSegments,
  projectOntoPath,
  SECOND_MS,
  type Coordinates,
  type Order,
} from '@camelbell/domain';
import { listTrips } from '@/features/driver/tracking/model/tripStore';
import { queryClient } from '@/shared/api/queryClient';
import type { LocationFix } from '@/shared/device';
import { getSessionUserId } from '@/shared/session';
import { getTruckState, updateTruckState } from './truckState';

const SPEED_KMH = 80;
const DRIVE_INTERVAL_MS = 3 * SECOND_MS;

/** Returns the route of the newest tracked trip, from the app's cache. */
function getRoutePath(): Coordinates[] {
  const orderId = listTrips().at(-1)?.orderId;
  const queryKey = ['document', getSessionUserId(), collections.orders.path, orderId];
  return decodePolyline(queryClient.getQueryData<Order>(queryKey)?.load.route_polyline ?? '');
}

/** Returns null beyond the end of `path`. */
function findPositionAt(path: Coordinates[], distanceKm: number): Coordinates | null {
  const segment = listPathSegments(path).find(
    ({ startKm, lengthKm }) => distanceKm <= startKm + lengthKm,
  );
  if (!segment) return null;
  const { from, to, startKm, lengthKm } = segment;
  const fraction = (distanceKm - startKm) / lengthKm;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

function advanceTruck(): void {
  const { position, drive_rate } = getTruckState();
  if (position === null || drive_rate === 0) return;
  const path = getRoutePath();
  const projection = projectOntoPath(path, position);
  if (projection === null) return;
  const stepKm = (SPEED_KMH * drive_rate * DRIVE_INTERVAL_MS) / HOUR_MS;
  const nextPosition = findPositionAt(path, projection.travelledKm + stepKm);
  if (nextPosition) updateTruckState({ position: nextPosition });
  else updateTruckState({ position: path.at(-1) ?? position, drive_rate: 0 });
}

/** While the desk says so, drives from the route's nearest point to its end, and parks there. */
export function startTruck(): void {
  setInterval(advanceTruck, DRIVE_INTERVAL_MS);
}

/** Returns null without permission or without a GPS signal. */
export function readFix(): LocationFix | null {
  const { location_permission: permission, position, drive_rate } = getTruckState();
  const isGranted = permission === 'foreground' || permission === 'background';
  if (!isGranted || position === null) return null;
  return { ...position, speedKmh: drive_rate > 0 ? SPEED_KMH : 0, timestamp: Date.now() };
}
