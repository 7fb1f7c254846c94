import { collections, isOrderEnded, MOVING_PING_INTERVAL_MS } from '@camelbell/domain';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useIsOffline, useLiveDocument } from '@/shared/api';
import { refreshLocationAccess, useDevice, useLocationAccess } from '@/shared/device';
import { useIsAppActive } from '@/shared/hooks';
import { registerSignOutCleanup } from '@/shared/session';
import { getPermittedMode } from '../lib/sharingStatus';
import {
  applyTrackingMode,
  pauseForegroundUpdates,
  stopTrackingForSignOut,
} from '../model/locationUpdates';
import { syncTracking } from '../model/syncTracking';
import { removeTrip, useTripStore } from '../model/tripStore';

function OrderEndListener({ orderId }: { orderId: string }): null {
  const { data: order } = useLiveDocument(collections.orders, orderId);
  const isEnded = order ? isOrderEnded(order) : false;
  useEffect(() => {
    if (isEnded) removeTrip(orderId);
  }, [isEnded, orderId]);
  return null;
}

/** Runs location updates for the tracked trips, whichever screen the driver is on. */
export function TrackingService() {
  const device = useDevice();
  const access = useLocationAccess();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const orderIds = useTripStore(useShallow((state) => state.trips.map((trip) => trip.orderId)));
  const canTrack = orderIds.length > 0 && access?.accuracy !== 'disabled';
  const mode = access && (canTrack ? getPermittedMode(access) : 'off');

  useEffect(() => registerSignOutCleanup(() => stopTrackingForSignOut(device)), [device]);

  // Also runs for each new trip, and at each resume, which retries a refused start.
  useEffect(() => {
    if (!isAppActive || mode === null) return;
    void applyTrackingMode(device, mode);
    return () => void pauseForegroundUpdates(device);
  }, [device, isAppActive, mode, orderIds]);

  useEffect(() => {
    if (isOffline) return;
    void syncTracking();
    if (!isAppActive) return;
    const timer = setInterval(() => {
      void syncTracking();
      // Android's quick settings switch location off without sending the app to the background.
      void refreshLocationAccess();
    }, MOVING_PING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAppActive, isOffline]);

  return orderIds.map((orderId) => <OrderEndListener key={orderId} orderId={orderId} />);
}
