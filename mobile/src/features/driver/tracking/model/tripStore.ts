import type { TrackingMode } from '@camelbell/domain';
import { createUserStore } from '@/shared/storage';
import type { Ping } from '../lib/pingSchedule';

interface TrackedTrip {
  orderId: string;
  /** The mode that the server has confirmed, or null if that is unknown. */
  reportedMode: TrackingMode | null;
  lastPing: Ping | null;
}

interface TripState {
  trips: TrackedTrip[];
  /** The mode in effect, or null while location updates are starting. */
  mode: TrackingMode | null;
}

export const useTripStore = createUserStore<TripState>({
  name: 'trackedTrips',
  version: 1,
  initialState: { trips: [], mode: null },
});

export function listTrips(): TrackedTrip[] {
  return useTripStore.getState().trips;
}

export function hasTrip(orderId: string): boolean {
  return listTrips().some((trip) => trip.orderId === orderId);
}

export function addTrip(orderId: string): void {
  if (hasTrip(orderId)) return;
  const trips = [...listTrips(), { orderId, reportedMode: null, lastPing: null }];
  useTripStore.setState({ trips, mode: null });
}

export function updateTrip(orderId: string, patch: Partial<TrackedTrip>): void {
  const trips = listTrips().map((trip) =>
    trip.orderId === orderId ? { ...trip, ...patch } : trip,
  );
  useTripStore.setState({ trips });
}

/** Pings already queued for the order are still uploaded. */
export function removeTrip(orderId: string): void {
  useTripStore.setState({ trips: listTrips().filter((trip) => trip.orderId !== orderId) });
}

/** Returns true if the mode changed. */
export function setTrackingMode(mode: TrackingMode): boolean {
  const isChanged = useTripStore.getState().mode !== mode;
  if (isChanged) useTripStore.setState({ mode });
  return isChanged;
}
