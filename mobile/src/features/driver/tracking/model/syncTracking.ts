import type { TrackingMode } from '@camelbell/domain';
import { create } from 'zustand';
import { call, toApiError } from '@/shared/api';
import { countQueuedPings, dequeueBatch, peekBatch, type PingBatch } from './pingQueue';
import { removeTrip, updateTrip, useTripStore } from './tripStore';

/** iOS reports no reconnection in the background, so the app's offline state may be out of date. */
const CALL_OPTIONS = { skipOnlineCheck: true };

/** `unsentCount` is the number of pings that the latest sync left in the queue. */
export const useSyncStore = create(() => ({ unsentCount: 0 }));

let activeSync: Promise<void> | null = null;

/** A retry cannot succeed for a missing order, and would block the other orders' pings. */
function handleMissingOrder(error: unknown): { keep_tracking: boolean } {
  if (toApiError(error).refusal?.code === 'not_found') return { keep_tracking: false };
  throw error;
}

async function reportMode(orderId: string, mode: TrackingMode): Promise<void> {
  // If the reply is lost, the server may hold either the old mode or the new one.
  updateTrip(orderId, { reportedMode: null });
  const input = { order_id: orderId, mode };
  const result = await call('reportTrackingMode', input, CALL_OPTIONS).catch(handleMissingOrder);
  if (result.keep_tracking) updateTrip(orderId, { reportedMode: mode });
  else removeTrip(orderId);
}

async function uploadBatch(batch: PingBatch): Promise<void> {
  const result = await call('uploadPings', batch, CALL_OPTIONS).catch(handleMissingOrder);
  dequeueBatch(batch);
  if (!result.keep_tracking) removeTrip(batch.order_id);
}

/** Returns false if there was nothing to send. */
async function sendNextRequest(): Promise<boolean> {
  const { trips, mode } = useTripStore.getState();
  const unreportedTrip = trips.find((trip) => trip.reportedMode !== mode);
  if (mode !== null && unreportedTrip) {
    await reportMode(unreportedTrip.orderId, mode);
    return true;
  }
  const batch = peekBatch();
  if (batch) await uploadBatch(batch);
  return batch !== null;
}

async function sendPendingRequests(): Promise<void> {
  try {
    while (await sendNextRequest()) continue;
  } catch {
    // Unconfirmed data stays stored. The next ping, reconnection or resume retries it.
  }
  useSyncStore.setState({ unsentCount: countQueuedPings() });
}

/** Sends unreported modes and queued pings. Concurrent callers share one run. Never rejects. */
export function syncTracking(): Promise<void> {
  activeSync ??= sendPendingRequests().finally(() => {
    activeSync = null;
  });
  return activeSync;
}
