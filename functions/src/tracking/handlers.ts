import type { LocationPing, Order, Tracking } from '@camelbell/domain';
import {
  collections,
  DAY_MS,
  findTimelineEntry,
  isOrderTrackable,
  MINUTE_MS,
} from '@camelbell/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getOwnCurrentOrder, runCommand } from '../orders/steps';
import type { Database } from '../platform/database';
import type { UserWithRole } from '../platform/handler';
import { defineTransaction } from '../platform/handler';
import type { Transaction } from '../platform/transaction';

/** A ping dated further ahead would hold the marker still until real time caught up. */
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;
const PING_TTL_MS = 180 * DAY_MS;

/**
 * Returns the time after which the order takes no pings, or null while it takes them. A shipper
 * must not follow the truck on its next job, so the next pickup ends a delivered or disputed order's.
 */
async function findTrackingEnd(db: Database, order: Order): Promise<number | null> {
  const stoppedEntry = order.timeline.find(
    ({ event }) => event === 'deliver' || event === 'dispute',
  );
  if (!stoppedEntry) return order.ended_at;
  // A part load's pickup can precede the delivery or dispute; tracking then ends at that event.
  const tripStartAt = Math.min(order.arrived_at ?? Infinity, stoppedEntry.at);
  const laterPickups = await db.list(
    db
      .collection(collections.orders)
      .where('driver_id', '==', order.driver_id)
      .where('arrived_at', '>=', tripStartAt)
      .orderBy('arrived_at')
      .limit(2),
  );
  const nextPickupAt = laterPickups.find(({ id }) => id !== order.id)?.arrived_at ?? null;
  if (nextPickupAt === null) return order.ended_at;
  return Math.min(Math.max(nextPickupAt, stoppedEntry.at), order.ended_at ?? Infinity);
}

function listTripRefs(tx: Transaction, { order_id }: { order_id: string }) {
  return [tx.doc(collections.orders, order_id), tx.doc(collections.tracking, order_id)];
}

async function getTrip(
  { tx, db, user, now }: { tx: Transaction; db: Database; user: UserWithRole; now: number },
  orderId: string,
) {
  const trackingRef = tx.doc(collections.tracking, orderId);
  const storedTracking = await tx.get(trackingRef);
  const order = await getOwnCurrentOrder(tx, user, orderId, now);
  const tracking: Tracking = storedTracking ?? {
    order_id: order.id,
    shipper_id: order.shipper_id,
    driver_id: order.driver_id,
    mode: null,
    latest_ping: null,
  };
  const trackingEndAt = await findTrackingEnd(db, order);
  const keepTracking = isOrderTrackable(order) && trackingEndAt === null;
  return { order, tracking, trackingRef, trackingEndAt, keepTracking };
}

const reportTrackingMode = defineTransaction('reportTrackingMode', {
  listRefs: listTripRefs,
  async run({ order_id, mode }, context) {
    const { tracking, trackingRef, keepTracking } = await getTrip(context, order_id);
    if (keepTracking && tracking.mode !== mode) context.tx.set(trackingRef, { ...tracking, mode });
    return { keep_tracking: keepTracking };
  },
});

function getPingExpiry({ recorded_at }: LocationPing): Timestamp {
  return Timestamp.fromMillis(recorded_at + PING_TTL_MS);
}

function savePing(tx: Transaction, order: Order, ping: LocationPing): void {
  const document = {
    ...ping,
    shipper_id: order.shipper_id,
    driver_id: order.driver_id,
    ttl_at: getPingExpiry(ping),
  };
  tx.set(tx.doc(collections.pings(order.id), String(ping.recorded_at)), document);
}

const uploadPings = defineTransaction('uploadPings', {
  listRefs: listTripRefs,
  async run(input, context) {
    const { tx, now } = context;
    const trip = await getTrip(context, input.order_id);
    const { order, tracking } = trip;
    const result = { keep_tracking: trip.keepTracking };

    const earliestAt = findTimelineEntry(order, 'pay')?.at ?? Infinity;
    const latestAt = trip.trackingEndAt ?? now + MAX_CLOCK_SKEW_MS;
    const pings = input.pings
      .filter(({ recorded_at }) => recorded_at >= earliestAt && recorded_at <= latestAt)
      .map((ping) => ({ ...ping, order_id: order.id }))
      .sort((a, b) => a.recorded_at - b.recorded_at);
    const newestPing = pings.at(-1);
    if (!newestPing) return result;

    for (const ping of pings) savePing(tx, order, ping);
    if (newestPing.recorded_at > (tracking.latest_ping?.recorded_at ?? 0)) {
      const document = { ...tracking, latest_ping: newestPing, ttl_at: getPingExpiry(newestPing) };
      tx.set(trip.trackingRef, document);
    }
    const loadedAt = findTimelineEntry(order, 'load')?.at ?? Infinity;
    if (order.status === 'picked_up' && newestPing.recorded_at >= loadedAt) {
      await runCommand(tx, order, { event: 'ping', by: 'driver', now });
    }
    return result;
  },
});

export const trackingHandlers = [reportTrackingMode, uploadPings];
