import type { User, UserSummary } from '@camelbell/domain';
import {
  collections,
  idSchema,
  parseField,
  readPhone,
  readPlate,
  RefusalError,
} from '@camelbell/domain';
import { driverActivities } from '../accounts/activity';
import { startCleanup } from '../accounts/cleanup';
import { phoneOwners, plateOwners } from '../accounts/registries';
import { saveSuspension } from '../accounts/suspension';
import type { Database } from '../platform/database';
import { defineHandler, defineTransaction } from '../platform/handler';
import { requireFound } from '../platform/reader';
import { assertNotOwnCase } from '../platform/staff';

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

const setSuspension = defineTransaction('setSuspension', {
  listRefs: (tx, { user_id }) => [
    tx.doc(collections.users, user_id),
    tx.doc(driverActivities, user_id),
  ],
  async run({ user_id, suspended, reason }, context) {
    const { tx, staff, logAction, now, runAfterCommit } = context;
    assertNotOwnCase(staff, [user_id]);
    const subject = await tx.getRequired(tx.doc(collections.users, user_id));
    // Deletion erased the ID number's hash, so the change would reach nobody.
    if (subject.deleted_at !== null) throw new RefusalError({ code: 'not_found' });
    logAction(tx, subject.id, reason, suspended ? 'suspended' : 'reinstated');
    const users = await saveSuspension(tx, subject, suspended, now);

    // A shipper's open loads can be too many for one transaction.
    const shipper = users.find(({ role }) => role === 'shipper');
    runAfterCommit(async () => {
      if (suspended && shipper) await startCleanup(context, shipper);
      return null;
    });
    return null;
  },
});

export const userHandlers = [findUser, setSuspension];
