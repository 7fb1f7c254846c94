import type { FamiliarTruck, Vehicle } from '@camelbell/domain';
import {
  collections,
  DAY_MS,
  MAX_FAMILIAR_TRUCKS,
  MAX_PLATE_LOOKUPS_PER_DAY,
  RefusalError,
  toPublicTruck,
  toTruck,
} from '@camelbell/domain';
import type { Query } from 'firebase-admin/firestore';
import { shipperActivities } from '../accounts/activity';
import { plateOwners } from '../accounts/registries';
import { getOwnOrder } from '../orders/steps';
import type { Database } from '../platform/database';
import { defineTransaction } from '../platform/handler';
import type { RateLimit } from '../platform/rateLimit';
import { assertBelowLimit, consumeRateLimit } from '../platform/rateLimit';
import type { Transaction } from '../platform/transaction';

const PLATE_LOOKUP_RATE_LIMIT: RateLimit = {
  name: 'plate_lookups_per_day',
  limit: MAX_PLATE_LOOKUPS_PER_DAY,
  windowMs: DAY_MS,
};

/** A driver, and the plate by which the shipper knows him. */
interface KnownTruck {
  driverId: string;
  plate: string;
}

async function lookUpPlate(
  tx: Transaction,
  shipperId: string,
  plate: string,
  now: number,
): Promise<KnownTruck | null> {
  const activityRef = tx.doc(shipperActivities, shipperId);
  const activity = await tx.getRequired(activityRef);
  const plate_lookups = consumeRateLimit(PLATE_LOOKUP_RATE_LIMIT, activity.plate_lookups, now);
  tx.set(activityRef, { ...activity, plate_lookups });
  const owner = await tx.get(tx.doc(plateOwners, plate));
  return owner && { driverId: owner.driver_id, plate };
}

/** The full plate shows only if it is the one that the shipper already knows. */
export function toFamiliarTruckBody(vehicle: Vehicle, knownPlate: string) {
  return vehicle.plate === knownPlate ? toTruck(vehicle) : toPublicTruck(vehicle);
}

export const addFamiliarTruck = defineTransaction('addFamiliarTruck', {
  listRefs: (tx, { source }, userId) => [
    tx.doc(shipperActivities, userId),
    source.kind === 'plate'
      ? tx.doc(plateOwners, source.plate)
      : tx.doc(collections.orders, source.order_id),
  ],
  async run({ source, note }, { tx, user, now }) {
    let knownTruck: KnownTruck | null;
    if (source.kind === 'plate') {
      knownTruck = await lookUpPlate(tx, user.id, source.plate, now);
    } else {
      const order = await getOwnOrder(tx, user, source.order_id);
      knownTruck = { driverId: order.driver_id, plate: order.truck.plate };
    }
    // Returned, not thrown, so that the failed look-up is counted.
    if (!knownTruck) return new RefusalError({ code: 'plate_not_found' });

    const [driver, vehicle] = await tx.getAll([
      tx.doc(collections.profiles, knownTruck.driverId),
      tx.doc(collections.vehicles, knownTruck.driverId),
    ]);
    if (!driver || !vehicle) throw new RefusalError({ code: 'counterparty_unavailable' });
    const activityRef = tx.doc(shipperActivities, user.id);
    const activity = await tx.getRequired(activityRef);
    const savedIds = activity.familiar_driver_ids;
    if (savedIds.includes(driver.id)) throw new RefusalError({ code: 'already_familiar' });
    assertBelowLimit('familiar_trucks', savedIds.length, MAX_FAMILIAR_TRUCKS);

    tx.set(activityRef, { ...activity, familiar_driver_ids: [driver.id, ...savedIds] });
    tx.set(tx.doc(collections.familiarTrucks(user.id), driver.id), {
      shipper_id: user.id,
      driver_id: driver.id,
      driver,
      truck: toFamiliarTruckBody(vehicle, knownTruck.plate),
      note: note || null,
      added_at: now,
    });
    return { driver_id: driver.id };
  },
});

export const setFamiliarTruckNote = defineTransaction('setFamiliarTruckNote', {
  listRefs: (tx, { driver_id }, userId) => [tx.doc(collections.familiarTrucks(userId), driver_id)],
  async run({ driver_id, note }, { tx, user }) {
    const ref = tx.doc(collections.familiarTrucks(user.id), driver_id);
    tx.set(ref, { ...(await tx.getRequired(ref)), note: note || null });
    return null;
  },
});

export async function deleteFamiliarTruck(tx: Transaction, shipperId: string, driverId: string) {
  const activityRef = tx.doc(shipperActivities, shipperId);
  const activity = await tx.getRequired(activityRef);
  const familiar_driver_ids = activity.familiar_driver_ids.filter((id) => id !== driverId);
  tx.set(activityRef, { ...activity, familiar_driver_ids });
  tx.delete(tx.doc(collections.familiarTrucks(shipperId), driverId));
}

export const removeFamiliarTruck = defineTransaction('removeFamiliarTruck', {
  listRefs: (tx, _input, userId) => [tx.doc(shipperActivities, userId)],
  async run({ driver_id }, { tx, user }) {
    await deleteFamiliarTruck(tx, user.id, driver_id);
    return null;
  },
});

/** Selects a driver's entry in every shipper's list. */
export function selectFamiliarEntries(db: Database, driverId: string): Query<FamiliarTruck> {
  const entries = db.firestore.collectionGroup('familiarTrucks') as Query as Query<FamiliarTruck>;
  return entries.where('driver_id', '==', driverId);
}
