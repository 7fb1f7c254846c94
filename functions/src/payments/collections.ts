import type { Order, PaymentOutcome } from '@camelbell/domain';
import {
  collections,
  defineCollection,
  findTimelineEntry,
  getShipperTotal,
  MINUTE_MS,
  planOrderCommand,
} from '@camelbell/domain';
import * as logger from 'firebase-functions/logger';
import { recordLateConfirmation } from '../orders/cancellations';
import { getLaneNames } from '../orders/orderMoney';
import { applyStep, getCurrentOrder } from '../orders/steps';
import { updateOrder } from '../orders/store';
import { isActiveUser } from '../platform/access';
import type { ServerContext } from '../platform/context';
import { defineSweepTask } from '../platform/sweep';
import type { Transaction } from '../platform/transaction';
import type { CollectionRequest, CollectionResponse } from '../ports/types';
import { postEntry, saveWalletTxn } from '../wallet/ledger';

/** Allows for the difference between the gateway's clock and ours. */
const EXPIRY_GRACE_MS = 5 * MINUTE_MS;
const UNKNOWN_OUTCOME: CollectionResponse = { status: 'pending', checkout_url: null };

/** One attempt to collect an order's shortfall. Stored under its reference before it is sent. */
export interface PaymentCollection extends CollectionRequest {
  order_id: string;
  driver_id: string;
  /** The total that the shipper agreed to pay. */
  order_total_cny: number;
  /** `paid` funded the order's escrow. `credited` was collected, but funded only the wallet. */
  status: 'pending' | 'declined' | 'paid' | 'credited';
  created_at: number;
}

export const paymentCollections = defineCollection<PaymentCollection>('paymentCollections');

export function getCollectionReference(orderId: string, attemptNumber: number): string {
  return `collection_${orderId}_${attemptNumber}`;
}

export function toPaymentOutcome({ status, amount_cny }: PaymentCollection): PaymentOutcome {
  return status === 'credited' ? { status: 'credited_to_wallet', amount_cny } : { status };
}

async function creditWallet(
  tx: Transaction,
  { reference, payer_id, amount_cny }: PaymentCollection,
  order: Order,
  now: number,
): Promise<void> {
  const entry = { id: reference, amount_cny, order_id: order.id, created_at: now };
  await postEntry(tx, {
    ...entry,
    from: 'gateway',
    to: `available:${payer_id}`,
    purpose: 'top_up',
  });
  saveWalletTxn(tx, { ...entry, user_id: payer_id, type: 'top_up', lane: getLaneNames(order) });
}

/**
 * Pays the order if it is still payable, at the agreed total, and covered by the wallet. A party
 * who was suspended while the collection was pending makes it unpayable.
 */
async function payIfPossible(tx: Transaction, order: Order, agreedTotalCny: number, now: number) {
  const plan = planOrderCommand(order, { event: 'pay', by: 'shipper', now });
  const wallet = await tx.getRequired(tx.doc(collections.wallets, order.shipper_id));
  const parties = await tx.getAll([
    tx.doc(collections.users, order.shipper_id),
    tx.doc(collections.users, order.driver_id),
  ]);
  const isCovered =
    getShipperTotal(order) === agreedTotalCny && wallet.available_cny >= agreedTotalCny;
  const canPay = plan.kind === 'step' && parties.every(isActiveUser) && isCovered;
  if (canPay) await applyStep(tx, plan);
  if (isCovered && findTimelineEntry(order, 'expire_payment')) {
    await recordLateConfirmation(tx, order, now);
  }
  return canPay;
}

/** Records the gateway's final status, once per reference. */
function settleCollection(
  { db, ports }: ServerContext,
  { reference, order_id, payer_id, driver_id }: PaymentCollection,
  gatewayStatus: 'paid' | 'declined',
): Promise<PaymentCollection> {
  return db.transact(async (tx) => {
    const now = ports.clock.now();
    const ref = tx.doc(paymentCollections, reference);
    await tx.prefetch([
      ref,
      tx.doc(collections.orders, order_id),
      tx.doc(collections.wallets, payer_id),
      tx.doc(collections.wallets, driver_id),
      tx.doc(collections.users, payer_id),
      tx.doc(collections.users, driver_id),
    ]);
    const collection = await tx.getRequired(ref);
    if (collection.status !== 'pending') return collection;

    const current = await getCurrentOrder(tx, order_id, now);
    const order = await updateOrder(tx, current, { pending_collection_id: null }, now);
    let status: PaymentCollection['status'] = 'declined';
    if (gatewayStatus === 'paid') {
      await creditWallet(tx, collection, order, now);
      const isPaid = await payIfPossible(tx, order, collection.order_total_cny, now);
      status = isPaid ? 'paid' : 'credited';
    }
    tx.set(ref, { ...collection, status });
    return { ...collection, status };
  });
}

/** Sends the gateway request, outside any transaction, and records a final status. */
async function resolveCollection(
  context: ServerContext,
  collection: PaymentCollection,
  sendRequest: () => Promise<CollectionResponse>,
): Promise<PaymentOutcome> {
  const response = await sendRequest().catch((error: unknown) => {
    logger.warn(`Gateway request failed for reference=${collection.reference}`, error);
    return UNKNOWN_OUTCOME;
  });
  if (response.status !== 'pending') {
    return toPaymentOutcome(await settleCollection(context, collection, response.status));
  }
  const { checkout_url } = response;
  return checkout_url === null ? { status: 'pending' } : { status: 'checkout', checkout_url };
}

/** Starts the collection at the gateway, or resumes it under the same reference. */
export function sendCollection(context: ServerContext, collection: PaymentCollection) {
  const { reference, payer_id, amount_cny, expires_at } = collection;
  return resolveCollection(context, collection, () =>
    context.ports.paymentGateway.requestCollection({ reference, payer_id, amount_cny, expires_at }),
  );
}

/** Queries a collection's status without starting it. */
export function pollCollection(context: ServerContext, collection: PaymentCollection) {
  const { clock, paymentGateway } = context.ports;
  return resolveCollection(context, collection, async () => {
    // A request that the gateway has not seen may still be in flight, until it expires.
    const hasExpired = clock.now() >= collection.expires_at + EXPIRY_GRACE_MS;
    const response = await paymentGateway.findCollection(collection.reference);
    return response ?? (hasExpired ? { status: 'declined' } : UNKNOWN_OUTCOME);
  });
}

export const pollPendingCollections = defineSweepTask({
  name: 'pollPendingCollections',
  selectDue: (db) =>
    db.collection(paymentCollections).where('status', '==', 'pending').orderBy('created_at'),
  getLockKeys: (collection) => [collection.payer_id, collection.driver_id],
  async processItem(context, reference) {
    const collection = await context.db.getRequired(context.db.doc(paymentCollections, reference));
    if (collection.status === 'pending') await pollCollection(context, collection);
  },
});
