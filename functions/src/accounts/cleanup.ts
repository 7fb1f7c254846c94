import type { User } from '@camelbell/domain';
import { collections, defineCollection } from '@camelbell/domain';
import * as logger from 'firebase-functions/logger';
import { endLoadIfOpen } from '../loads/lifecycle';
import { withdrawDriverOffers } from '../offers/threadEvents';
import type { ServerContext } from '../platform/context';
import { scanPages } from '../platform/paging';
import { defineSweepTask } from '../platform/sweep';
import type { Transaction } from '../platform/transaction';
import {
  deleteFamiliarTruck,
  selectFamiliarEntries,
  toFamiliarTruckBody,
} from '../trucks/familiarTrucks';
import { driverActivities } from './activity';
import { erasePersonalData } from './erasure';

/**
 * A suspension, a deletion or a change of truck has consequences in more documents than one
 * transaction should hold. It leaves a job under the user's id, which stays until it succeeds.
 */
const accountCleanups = defineCollection<{ created_at: number }>('accountCleanups');

export function scheduleCleanup(tx: Transaction, userId: string, now: number): void {
  tx.set(tx.doc(accountCleanups, userId), { created_at: now });
}

/** Ends a driver's active offers and availability. */
export async function endDriverListings(tx: Transaction, driverId: string, now: number) {
  const { negotiations } = await tx.getRequired(tx.doc(driverActivities, driverId));
  const loadIds = negotiations.map(({ load_id }) => load_id);
  await withdrawDriverOffers(tx, driverId, loadIds, { event: 'driver_unavailable', now });
  tx.delete(tx.doc(collections.availableTrucks, driverId));
}

async function endUserListings({ db, ports }: ServerContext, user: User): Promise<void> {
  if (user.role === 'driver') {
    await db.transact((tx) => endDriverListings(tx, user.id, ports.clock.now()));
    return;
  }
  const openLoads = db
    .collection(collections.loads)
    .where('shipper_id', '==', user.id)
    .where('status', '==', 'open');
  for await (const page of scanPages(openLoads)) {
    for (const { id } of page) {
      await db.transact((tx) => endLoadIfOpen(tx, id, 'cancelled', ports.clock.now()));
    }
  }
}

/** Shows the driver's current truck in shippers' lists, or removes him if he has none. */
async function syncFamiliarEntries({ db }: ServerContext, driverId: string): Promise<void> {
  const vehicle = await db.get(db.doc(collections.vehicles, driverId));
  for await (const page of scanPages(selectFamiliarEntries(db, driverId))) {
    for (const snapshot of page) {
      const { shipper_id, truck } = snapshot.data();
      if (vehicle) await snapshot.ref.update({ truck: toFamiliarTruckBody(vehicle, truck.plate) });
      else await db.transact((tx) => deleteFamiliarTruck(tx, shipper_id, driverId));
    }
  }
}

/** Every step is idempotent, so a job that failed midway can run again. */
async function runCleanup(context: ServerContext, userId: string): Promise<void> {
  const { db } = context;
  const job = await db.doc(accountCleanups, userId).get();
  if (!job.updateTime) return;
  const user = await db.getRequired(db.doc(collections.users, userId));
  const isDeleted = user.deleted_at !== null;

  if (user.suspended || isDeleted) await endUserListings(context, user);
  if (user.role === 'driver') await syncFamiliarEntries(context, userId);
  if (isDeleted) await erasePersonalData(context, user);
  // The precondition keeps a job that was scheduled again meanwhile.
  await job.ref.delete({ lastUpdateTime: job.updateTime });
}

/** Ends the user's loads or offers immediately. The sweep does the rest of the job. */
export async function startCleanup(context: ServerContext, user: User): Promise<void> {
  try {
    await endUserListings(context, user);
  } catch (error) {
    logger.warn(`Cleanup of userId=${user.id} is left to the sweep`, error);
  }
}

export const runAccountCleanups = defineSweepTask({
  name: 'runAccountCleanups',
  selectDue: (db) => db.collection(accountCleanups).orderBy('created_at'),
  processItem: runCleanup,
});
