import type { Order, Role } from '@camelbell/domain';
import {
  assessFit,
  collections,
  createOrder,
  getThreadId,
  hasScheduleConflict,
  MAX_UNDELIVERED_FOR_INSTANT_BOOKING,
  RefusalError,
} from '@camelbell/domain';
import { applyOrderDeadline } from '../loads/currentLoad';
import { updateLoad } from '../loads/store';
import { notifyBooking } from '../orders/notifications';
import { saveOrder } from '../orders/store';
import { defineTransaction } from '../platform/handler';
import { assertBelowLimit } from '../platform/rateLimit';
import { requireFound } from '../platform/reader';
import type { Transaction } from '../platform/transaction';
import { addOffer } from './addOffer';
import type { Negotiation } from './negotiation';
import {
  assertLoadRevision,
  countLiveTrips,
  getLoadLockKeys,
  getNegotiation,
  getOwnThread,
  hasConflictingTrip,
  listNegotiationRefs,
  requireActiveOffer,
} from './negotiation';
import {
  closeThreads,
  listThreadsOfLoad,
  recordThreadEvent,
  withdrawDriverOffers,
} from './threadEvents';

interface Acceptance {
  orderId: string;
  freightCny: number;
  by: Role;
  now: number;
}

/** Accepts the thread's active offer: creates the order and ends every offer that it rules out. */
async function bookLoad(
  tx: Transaction,
  { load, thread, vehicle, activity }: Negotiation,
  { orderId, freightCny, by, now }: Acceptance,
): Promise<Order> {
  const [threads, [shipper, cargoValue]] = await Promise.all([
    listThreadsOfLoad(tx, load.id),
    tx.getAll([
      tx.doc(collections.profiles, load.shipper_id),
      tx.doc(collections.cargoValues, load.id),
    ]),
  ]);

  const order = createOrder({
    orderId,
    load,
    shipper: requireFound(shipper),
    driver: thread.driver,
    vehicle,
    freightCny,
    cargoValueCny: cargoValue?.cargo_value_cny ?? null,
    now,
  });
  await saveOrder(tx, null, order);
  await updateLoad(tx, load.id, { status: 'booked', order_id: order.id }, now);
  await recordThreadEvent(
    tx,
    { ...thread, order_id: order.id },
    { event: 'booked', by, status: 'booked', offerStatus: 'accepted', now },
  );

  const rivalThreads = threads.filter(({ id }) => id !== thread.id);
  await closeThreads(tx, rivalThreads, 'load_booked_by_other', now);

  const unreachableLoadIds = activity.negotiations
    .filter(
      ({ load_id, schedule }) => load_id !== load.id && hasScheduleConflict(load, schedule, now),
    )
    .map(({ load_id }) => load_id);
  await withdrawDriverOffers(tx, thread.driver_id, unreachableLoadIds, {
    event: 'driver_booked_elsewhere',
    now,
  });

  notifyBooking(tx, order, by);
  return order;
}

export const acceptOffer = defineTransaction('acceptOffer', {
  listRefs: listNegotiationRefs,
  getLockKeys: getLoadLockKeys,
  async run(input, { tx, user, now }) {
    await applyOrderDeadline(tx, input.load_id, now);
    const thread = await getOwnThread(tx, user, input);
    if (thread.offer?.id === input.offer_id) {
      if (thread.offer.from_role === user.role) throw new RefusalError({ code: 'own_offer' });
      if (thread.order_id !== null) return { order_id: thread.order_id };
    }

    const negotiation = await getNegotiation(tx, user, input, now);
    const offer = requireActiveOffer(thread, input.offer_id);
    if (offer.vehicle_id !== negotiation.vehicle.id) {
      throw new RefusalError({ code: 'vehicle_changed' });
    }
    const order = await bookLoad(tx, negotiation, {
      orderId: input.request_id,
      freightCny: offer.price_cny,
      by: user.role,
      now,
    });
    return { order_id: order.id };
  },
});

function assertInstantBookingTerms({ load, vehicle }: Negotiation, priceCny: number) {
  if (!load.instant_booking || load.target_price_cny === null) {
    throw new RefusalError({ code: 'instant_booking_unavailable' });
  }
  if (load.target_price_cny !== priceCny) {
    throw new RefusalError({ code: 'target_price_changed', price_cny: load.target_price_cny });
  }
  const { fits, mismatches } = assessFit(load, vehicle);
  if (!fits) throw new RefusalError({ code: 'truck_mismatch', mismatches });
}

export const bookInstantly = defineTransaction('bookInstantly', {
  listRefs: (tx, { load_id }, userId) => listNegotiationRefs(tx, { load_id, driver_id: userId }),
  getLockKeys: getLoadLockKeys,
  async run(input, { tx, user, now }) {
    const key = { load_id: input.load_id, driver_id: user.id };
    await applyOrderDeadline(tx, input.load_id, now);
    const stored = await tx.get(tx.doc(collections.threads, getThreadId(input.load_id, user.id)));
    if (stored?.order_id && stored.offer?.price_cny === input.price_cny) {
      return { order_id: stored.order_id };
    }

    const negotiation = await getNegotiation(tx, user, key, now);
    assertLoadRevision(negotiation.load, input.load_revision);
    assertInstantBookingTerms(negotiation, input.price_cny);
    const tripCount = await countLiveTrips(tx, negotiation.activity.trips, now);
    assertBelowLimit('undelivered_orders', tripCount, MAX_UNDELIVERED_FOR_INSTANT_BOOKING);
    if (!input.allow_schedule_conflict && (await hasConflictingTrip(tx, negotiation, now))) {
      throw new RefusalError({ code: 'schedule_conflict' });
    }

    // The binding target price is the shipper's offer, which the driver accepts.
    const thread = await addOffer(tx, negotiation, {
      id: input.request_id,
      from: 'shipper',
      priceCny: input.price_cny,
      message: null,
      now,
    });
    const order = await bookLoad(
      tx,
      { ...negotiation, thread },
      { orderId: input.request_id, freightCny: input.price_cny, by: 'driver', now },
    );
    return { order_id: order.id };
  },
});
