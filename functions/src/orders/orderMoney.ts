import type { LaneNames, Order, OrderStep, Role, WalletTxnType } from '@camelbell/domain';
import {
  collections,
  getHeldForDriver,
  getOrderAccountId,
  getPartyId,
  ROLES,
  WALLET_TXN_TYPE_BY_PURPOSE,
} from '@camelbell/domain';
import type { Transaction } from '../platform/transaction';
import { adjustWallet, postEntry, saveWalletTxn } from '../wallet/ledger';

export function getLaneNames({ load: { origin, dest } }: Order): LaneNames {
  return {
    origin: { city: origin.city, city_en: origin.city_en },
    dest: { city: dest.city, city_en: dest.city_en },
  };
}

/** Writes one wallet transaction for each type of transfer that touches `role`'s wallet. */
function saveWalletTxns(tx: Transaction, { after: order, entry }: OrderStep, role: Role): void {
  const amountsByType = new Map<WalletTxnType, number>();
  for (const { from, to, purpose, amount_cny } of entry.transfers) {
    const type = WALLET_TXN_TYPE_BY_PURPOSE[purpose];
    if (type === null || (from !== role && to !== role)) continue;
    const signedAmount = to === role ? amount_cny : -amount_cny;
    amountsByType.set(type, (amountsByType.get(type) ?? 0) + signedAmount);
  }
  for (const [type, amount_cny] of amountsByType) {
    saveWalletTxn(tx, {
      id: `order_${order.id}_${entry.event}_${type}`,
      user_id: getPartyId(order, role),
      type,
      amount_cny,
      order_id: order.id,
      lane: getLaneNames(order),
      created_at: entry.at,
    });
  }
}

async function grantPoints(tx: Transaction, order: Order, now: number): Promise<void> {
  await adjustWallet(tx, order.shipper_id, 'points', order.points);
  tx.create(tx.doc(collections.pointsEntries(order.shipper_id), order.id), {
    id: order.id,
    user_id: order.shipper_id,
    delta: order.points,
    reason: 'order_completed',
    order_id: order.id,
    driver_id: order.driver_id,
    created_at: now,
  });
}

/** Posts a step's transfers to the journal and to both wallets. */
export async function postStepTransfers(tx: Transaction, step: OrderStep): Promise<void> {
  const { before, after, entry } = step;
  for (const [index, transfer] of entry.transfers.entries()) {
    await postEntry(tx, {
      id: `order_${after.id}_${entry.event}_${index}`,
      from: getOrderAccountId(after, transfer.from),
      to: getOrderAccountId(after, transfer.to),
      amount_cny: transfer.amount_cny,
      purpose: transfer.purpose,
      order_id: after.id,
      created_at: entry.at,
    });
  }
  for (const role of ROLES) saveWalletTxns(tx, step, role);

  const incomingDelta = getHeldForDriver(after) - getHeldForDriver(before);
  await adjustWallet(tx, after.shipper_id, 'escrow_cny', after.escrow_cny - before.escrow_cny);
  await adjustWallet(tx, after.driver_id, 'incoming_cny', incomingDelta);
  if (after.points > 0) await grantPoints(tx, after, entry.at);
}
