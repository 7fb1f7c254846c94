import type { JournalEntry, Order, Wallet } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { journal } from '../../functions/src/wallet/ledger';
import type { SimulationContext } from './context';
import type { ModelOrder, ModelState } from './model/state';
import { getEntry } from './model/state';

const ORDER_FIELDS = [
  'id',
  'status',
  'info_fee_cny',
  'premium_cny',
  'escrow_cny',
  'points',
  'policy_status',
  'collection_count',
  'pending_collection_id',
] as const;
const WALLET_FIELDS = [
  'user_id',
  'available_cny',
  'escrow_cny',
  'pending_payout_cny',
  'incoming_cny',
  'points',
] as const;

/** The stored values that the model predicts, by document id. */
export interface Snapshot {
  wallets: Record<string, Pick<Wallet, (typeof WALLET_FIELDS)[number]>>;
  orders: Record<string, Pick<Order, (typeof ORDER_FIELDS)[number]>>;
}

export function sumBy<Item>(items: Item[], getAmount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getAmount(item), 0);
}

export async function readSnapshot(
  { world, users }: SimulationContext,
  orderIds: string[],
): Promise<Snapshot> {
  async function readFields(path: string, ids: string[], fields: readonly string[]) {
    if (ids.length === 0) return {};
    const refs = ids.map((id) => world.firestore.collection(path).doc(id));
    const documents = await world.firestore.getAll(...refs, { fieldMask: [...fields] });
    return Object.fromEntries(documents.map((document) => [document.id, document.data()]));
  }
  const [wallets, orders] = await Promise.all([
    readFields(collections.wallets.path, Object.keys(users), WALLET_FIELDS),
    readFields(collections.orders.path, orderIds, ORDER_FIELDS),
  ]);
  return { wallets, orders } as Snapshot;
}

export async function readJournalSince({ world }: SimulationContext, startTime: number) {
  const query = world.firestore.collection(journal.path).where('created_at', '>=', startTime);
  return (await query.get()).docs.map((document) => document.data() as JournalEntry);
}

function getIncomingAmount(order: ModelOrder): number {
  if (order.escrow === 0) return 0;
  return order.freight + (order.isPickupSettled ? 0 : order.fee);
}

function predictWallet(state: ModelState, userId: string) {
  const orders = Object.values(state.orders);
  const pendingPayouts = Object.values(state.payouts).filter(
    (payout) => payout.userId === userId && payout.status === 'pending',
  );
  const { available, points } = getEntry(state.users, userId);
  return {
    user_id: userId,
    available_cny: available,
    escrow_cny: sumBy(orders, (order) => (order.shipperId === userId ? order.escrow : 0)),
    pending_payout_cny: sumBy(pendingPayouts, ({ amount }) => amount),
    incoming_cny: sumBy(orders, (order) =>
      order.driverId === userId ? getIncomingAmount(order) : 0,
    ),
    points,
  };
}

function predictOrder(state: ModelState, id: string) {
  const order = getEntry(state.orders, id);
  const collectionCount = order.collections.length;
  return {
    id,
    status: order.status,
    info_fee_cny: order.fee,
    premium_cny: order.premium,
    escrow_cny: order.escrow,
    points: order.points,
    policy_status: order.policyStatus,
    collection_count: collectionCount,
    pending_collection_id: order.collections.at(-1)?.isPending
      ? `collection_${id}_${collectionCount}`
      : null,
  };
}

export function predictSnapshot(state: ModelState, orderIds: string[]) {
  return {
    wallets: Object.fromEntries(
      Object.keys(state.users).map((id) => [id, predictWallet(state, id)]),
    ),
    orders: Object.fromEntries(orderIds.map((id) => [id, predictOrder(state, id)])),
  };
}
