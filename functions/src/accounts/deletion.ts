import type { DeletionBlocker, Role, User } from '@camelbell/domain';
import {
  collections,
  isOrderEnded,
  MIN_WITHDRAWAL_CNY,
  OPEN_ORDER_STATUSES,
  RefusalError,
} from '@camelbell/domain';
import { getCurrentOrder } from '../orders/steps';
import { paymentCollections } from '../payments/collections';
import { defineTransaction } from '../platform/handler';
import { staffMembers } from '../platform/staff';
import type { Transaction } from '../platform/transaction';
import { supportChats } from '../support/chat';
import { cardTokens } from '../wallet/cards';
import { postEntry } from '../wallet/ledger';
import { scheduleCleanup, startCleanup } from './cleanup';
import { identities, phoneOwners, plateOwners } from './registries';

/** Bounds the orders that one deletion locks and ends. The sweep ends any beyond it. */
export const MAX_ORDERS_PER_DELETION = 20;

/** Applies passed deadlines first, so that an order which only awaits the sweep does not count. */
async function hasOpenOrder(tx: Transaction, userId: string, role: Role, now: number) {
  const storedOrders = await tx.list(
    tx
      .collection(collections.orders)
      .where(`${role}_id`, '==', userId)
      .where('status', 'in', OPEN_ORDER_STATUSES)
      .limit(MAX_ORDERS_PER_DELETION + 1),
  );
  if (storedOrders.length > MAX_ORDERS_PER_DELETION) return true;
  for (const { id } of storedOrders) {
    if (!isOrderEnded(await getCurrentOrder(tx, id, now))) return true;
  }
  return false;
}

async function findBlocker(
  tx: Transaction,
  userId: string,
  role: Role,
  now: number,
): Promise<DeletionBlocker | null> {
  if (await hasOpenOrder(tx, userId, role, now)) return 'open_order';
  const [wallet, pendingCollections] = await Promise.all([
    tx.getRequired(tx.doc(collections.wallets, userId)),
    tx.list(
      tx
        .collection(paymentCollections)
        .where('payer_id', '==', userId)
        .where('status', '==', 'pending')
        .limit(1),
    ),
  ]);
  if (pendingCollections.length > 0) return 'pending_payment';
  if (wallet.pending_payout_cny > 0) return 'pending_payout';
  return wallet.available_cny >= MIN_WITHDRAWAL_CNY ? 'balance' : null;
}

/** Moves a balance too small to withdraw to unclaimed funds, if the user agreed to that amount. */
async function closeWallet(tx: Transaction, userId: string, forfeitCny: number, now: number) {
  const ref = tx.doc(collections.wallets, userId);
  const amount_cny = (await tx.getRequired(ref)).available_cny;
  if (amount_cny !== forfeitCny)
    throw new RefusalError({ code: 'forfeit_not_confirmed', amount_cny });
  if (amount_cny > 0) {
    await postEntry(tx, {
      id: `unclaimed_${userId}`,
      from: `available:${userId}`,
      to: 'unclaimed',
      amount_cny,
      purpose: 'unclaimed',
      order_id: null,
      created_at: now,
    });
  }
  tx.delete(ref);
}

/** Frees the user's ID number and plate for a new account. A suspension stays with the ID number. */
async function releaseIdentity(tx: Transaction, user: User, role: Role): Promise<void> {
  if (user.verify_status !== 'verified' || user.id_number_hash === null) return;
  const identityRef = tx.doc(identities, user.id_number_hash);
  const [vehicle] = await tx.getAll([tx.doc(collections.vehicles, user.id), identityRef]);
  if (vehicle) tx.delete(tx.doc(plateOwners, vehicle.plate));

  const identity = await tx.getRequired(identityRef);
  const user_ids = { ...identity.user_ids, [role]: null };
  const isInUse = identity.suspended || Object.values(user_ids).some((id) => id !== null);
  if (isInUse) tx.set(identityRef, { ...identity, user_ids });
  else tx.delete(identityRef);
}

const COLLECTIONS_KEYED_BY_USER = [
  collections.profiles,
  collections.preferences,
  collections.vehicles,
  collections.availableTrucks,
  cardTokens,
  supportChats,
  staffMembers,
];

export const deleteAccount = defineTransaction('deleteAccount', {
  listRefs: (tx, _input, userId) => [tx.doc(collections.wallets, userId)],
  async run({ forfeit_cny }, context) {
    const { tx, user, now, runAfterCommit } = context;
    if (user.role) {
      const blocker = await findBlocker(tx, user.id, user.role, now);
      if (blocker) throw new RefusalError({ code: 'deletion_blocked', blocker });
      await closeWallet(tx, user.id, forfeit_cny, now);
      await releaseIdentity(tx, user, user.role);
    }

    tx.delete(tx.doc(phoneOwners, user.phone));
    for (const path of COLLECTIONS_KEYED_BY_USER) tx.delete(tx.doc<unknown>(path, user.id));
    tx.set(tx.doc(collections.users, user.id), {
      ...user,
      phone: '',
      legal_name: null,
      id_number_hash: null,
      reject_reason: null,
      deleted_at: now,
    });
    scheduleCleanup(tx, user.id, now);
    runAfterCommit(async () => {
      await startCleanup(context, user);
      return null;
    });
    return null;
  },
});
