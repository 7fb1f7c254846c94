import type { User, UserSummary } from '@camelbell/domain';
import { collections, idSchema, parseField, readPhone, readPlate } from '@camelbell/domain';
import { scheduleCleanup, startCleanup } from '../accounts/cleanup';
import { identities, phoneOwners, plateOwners } from '../accounts/registries';
import type { Database } from '../platform/database';
import { defineHandler } from '../platform/handler';
import { requireFound } from '../platform/reader';
import type { Transaction } from '../platform/transaction';

const RECENT_ORDER_COUNT = 20;

export function toUserSummary({ id_number_hash: _hash, ...summary }: User): UserSummary {
  return summary;
}

async function findUserId(db: Database, query: string): Promise<string | undefined> {
  const id = parseField(idSchema, query);
  if (id.ok) return id.value;
  const plate = readPlate(query);
  if (plate.ok) return (await db.get(db.doc(plateOwners, plate.value)))?.driver_id;
  const phone = readPhone(query);
  return phone.ok ? (await db.get(db.doc(phoneOwners, phone.value)))?.user_id : undefined;
}

const findUser = defineHandler('findUser', async ({ query }, { db, logAction }) => {
  const userId = requireFound(await findUserId(db, query));
  const [storedUser, vehicle, wallet] = await db.getAll([
    db.doc(collections.users, userId),
    db.doc(collections.vehicles, userId),
    db.doc(collections.wallets, userId),
  ]);
  const user = requireFound(storedUser);
  const recentOrders = db
    .collection(collections.orders)
    .where(user.role === 'driver' ? 'driver_id' : 'shipper_id', '==', userId)
    .orderBy('created_at', 'desc')
    .limit(RECENT_ORDER_COUNT);
  const [recent_orders] = await Promise.all([
    db.list(recentOrders),
    db.transact(async (tx) => logAction(tx, userId, null)),
  ]);
  return { user: toUserSummary(user), vehicle, wallet, recent_orders };
});

/** Marks the ID number of a verified user, and returns every account that shares it. */
async function setIdentitySuspension(tx: Transaction, user: User, suspended: boolean) {
  if (user.verify_status !== 'verified' || user.id_number_hash === null) return [user];
  const identityRef = tx.doc(identities, user.id_number_hash);
  const identity = await tx.getRequired(identityRef);
  tx.set(identityRef, { ...identity, suspended });

  const userIds = Object.values(identity.user_ids).filter((id) => id !== null);
  const users = await tx.getAll(userIds.map((id) => tx.doc(collections.users, id)));
  return users.map(requireFound);
}

const setSuspension = defineHandler('setSuspension', async (input, context) => {
  const { db, logAction, now } = context;
  const { suspended } = input;
  const users = await db.transact(async (tx) => {
    const subject = await tx.getRequired(tx.doc(collections.users, input.user_id));
    const affectedUsers = await setIdentitySuspension(tx, subject, suspended);
    for (const user of affectedUsers) {
      tx.set(tx.doc(collections.users, user.id), { ...user, suspended });
      if (suspended) scheduleCleanup(tx, user.id, now);
    }
    logAction(tx, subject.id, input.reason, suspended ? 'suspended' : 'reinstated');
    return affectedUsers;
  });
  if (suspended) await Promise.all(users.map((user) => startCleanup(context, user)));
  return null;
});

export const userHandlers = [findUser, setSuspension];
