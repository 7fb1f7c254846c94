import type { Load, Offer, Profile, Thread, User, Vehicle } from '@camelbell/domain';
import {
  assessFit,
  collections,
  getOrderAt,
  getPartyId,
  getThreadId,
  hasScheduleConflict,
  isOrderEnded,
  RefusalError,
  toLoadSummary,
  toPublicTruck,
} from '@camelbell/domain';
import type { DriverActivity } from '../accounts/activity';
import { driverActivities } from '../accounts/activity';
import { applyOrderDeadline } from '../loads/currentLoad';
import { assertLoadOpen } from '../loads/store';
import { isActiveUser } from '../platform/access';
import type { UserWithRole } from '../platform/handler';
import type { Transaction } from '../platform/transaction';
import type { ThreadDraft } from './threadStore';

export interface ThreadKey {
  load_id: string;
  driver_id: string;
}

/** An open load and a driver who may deal on it. */
export interface Negotiation {
  load: Load;
  /** The stored thread or a new one, with the driver's current profile and truck. */
  thread: ThreadDraft;
  isNewThread: boolean;
  vehicle: Vehicle;
  activity: DriverActivity;
}

/** The `getLockKeys` of the calls that many drivers make on one load at the same moment. */
export function getLoadLockKeys({ load_id }: { load_id: string }): string[] {
  return [load_id];
}

/** The documents that `getNegotiation` reads first. */
export function listNegotiationRefs(tx: Transaction, { load_id, driver_id }: ThreadKey) {
  return [
    tx.doc(collections.loads, load_id),
    tx.doc(collections.threads, getThreadId(load_id, driver_id)),
    tx.doc(collections.users, driver_id),
    tx.doc(collections.profiles, driver_id),
    tx.doc(collections.vehicles, driver_id),
    tx.doc(driverActivities, driver_id),
  ] as const;
}

function createThread(load: Load, driver: Profile, vehicle: Vehicle, now: number): ThreadDraft {
  return {
    id: getThreadId(load.id, driver.id),
    load_id: load.id,
    shipper_id: load.shipper_id,
    driver_id: driver.id,
    load: toLoadSummary(load),
    shipper: load.shipper,
    driver,
    truck: toPublicTruck(vehicle),
    status: 'idle',
    offer: null,
    last_prices_cny: { shipper: null, driver: null },
    order_id: null,
    rate_windows: { shipper: null, driver: null },
    created_at: now,
  };
}

function assertPartiesMayDeal(shipper: User | null, driver: User | null): void {
  if (!isActiveUser(shipper) || !isActiveUser(driver)) {
    throw new RefusalError({ code: 'counterparty_unavailable' });
  }
  if (shipper.id_number_hash === driver.id_number_hash) {
    throw new RefusalError({ code: 'same_identity' });
  }
}

/** @throws RefusalError unless `user` is a party, the load is open, and both sides may deal. */
export async function getNegotiation(
  tx: Transaction,
  user: UserWithRole,
  key: ThreadKey,
  now: number,
): Promise<Negotiation> {
  await applyOrderDeadline(tx, key.load_id, now);
  const [load, storedThread, driverUser, driver, vehicle, activity] = await tx.getAll(
    listNegotiationRefs(tx, key),
  );
  if (!load || getPartyId({ ...key, shipper_id: load.shipper_id }, user.role) !== user.id) {
    throw new RefusalError({ code: 'not_found' });
  }
  assertLoadOpen(load, now);

  const shipperUser = await tx.get(tx.doc(collections.users, load.shipper_id));
  assertPartiesMayDeal(shipperUser, driverUser);
  if (!driver || !activity || !vehicle?.verified) {
    throw new RefusalError({ code: 'counterparty_unavailable' });
  }
  if (assessFit(load, vehicle).mismatches.includes('overweight')) {
    const { capacity_t } = vehicle;
    throw new RefusalError({ code: 'over_capacity', weight_t: load.weight_t, capacity_t });
  }

  const thread = storedThread
    ? { ...storedThread, driver, truck: toPublicTruck(vehicle) }
    : createThread(load, driver, vehicle, now);
  return { load, thread, isNewThread: storedThread === null, vehicle, activity };
}

export async function getOwnThread(
  tx: Transaction,
  user: UserWithRole,
  { load_id, driver_id }: ThreadKey,
): Promise<Thread> {
  const thread = await tx.get(tx.doc(collections.threads, getThreadId(load_id, driver_id)));
  if (!thread || getPartyId(thread, user.role) !== user.id) {
    throw new RefusalError({ code: 'not_found' });
  }
  return thread;
}

/** A thread, and the documents that a change of its status updates. */
export function listThreadRefs(tx: Transaction, { load_id, driver_id }: ThreadKey) {
  return [
    tx.doc(collections.threads, getThreadId(load_id, driver_id)),
    tx.doc(collections.loads, load_id),
    tx.doc(driverActivities, driver_id),
  ];
}

/** Returns the offer if it is still the thread's active one, and otherwise says what replaced it. */
export function requireActiveOffer({ offer }: ThreadDraft, offerId: string): Offer {
  if (offer?.status !== 'active') {
    throw new RefusalError({ code: 'offer_not_active', cause: offer?.end_event ?? null });
  }
  if (offer.id !== offerId) {
    throw new RefusalError({ code: 'offer_superseded', price_cny: offer.price_cny });
  }
  return offer;
}

export function assertLoadRevision(load: Load, seenRevision: number): void {
  if (load.revision !== seenRevision) throw new RefusalError({ code: 'load_changed' });
}

/** Excludes an order past its payment deadline, which stays in `trips` until the sweep. */
export async function countLiveTrips(tx: Transaction, trips: DriverActivity['trips'], now: number) {
  const orders = await tx.getAll(trips.map(({ order_id }) => tx.doc(collections.orders, order_id)));
  return orders.filter((order) => order && !isOrderEnded(getOrderAt(order, now))).length;
}

export async function hasConflictingTrip(
  tx: Transaction,
  { load, activity }: Negotiation,
  now: number,
): Promise<boolean> {
  const trips = activity.trips.filter(({ schedule }) => hasScheduleConflict(schedule, load, now));
  return (await countLiveTrips(tx, trips, now)) > 0;
}
