import type { Order, PaymentOutcome } from '@camelbell/domain';
import {
  collections,
  findTimelineEntry,
  getOrderAt,
  getOrderPricing,
  getShipperTotal,
  RefusalError,
  splitPayment,
} from '@camelbell/domain';
import {
  applyStep,
  createStateRefusal,
  getOwnCurrentOrder,
  getOwnOrder,
  listOrderRefs,
  requireStep,
} from '../orders/steps';
import { updateOrder } from '../orders/store';
import { isActiveUser } from '../platform/access';
import { defineHandler, defineTransaction } from '../platform/handler';
import { requireFound } from '../platform/reader';
import type { Transaction } from '../platform/transaction';
import type { PaymentCollection } from './collections';
import {
  getCollectionReference,
  paymentCollections,
  pollCollection,
  sendCollection,
  toPaymentOutcome,
} from './collections';

async function openCollection(tx: Transaction, order: Order, amountCny: number, now: number) {
  const collection_count = order.collection_count + 1;
  const reference = getCollectionReference(order.id, collection_count);
  const collection: PaymentCollection = {
    reference,
    order_id: order.id,
    payer_id: order.shipper_id,
    driver_id: order.driver_id,
    amount_cny: amountCny,
    order_total_cny: getShipperTotal(order),
    expires_at: order.payment_due_at,
    status: 'pending',
    created_at: now,
  };
  tx.create(tx.doc(paymentCollections, reference), collection);
  await updateOrder(tx, order, { collection_count, pending_collection_id: reference }, now);
  return collection;
}

/** The amount of a collection never changes, but pressing Pay agrees to the order's new total. */
async function resumeCollection(tx: Transaction, reference: string, totalCny: number) {
  const ref = tx.doc(paymentCollections, reference);
  const stored = await tx.getRequired(ref);
  const collection = { ...stored, order_total_cny: totalCny };
  if (stored.order_total_cny !== totalCny) tx.set(ref, collection);
  return collection;
}

/** Pays from the wallet and returns null, or returns the collection that must go to the gateway. */
async function preparePayment(
  tx: Transaction,
  order: Order,
  seenTotalCny: number,
  now: number,
): Promise<PaymentCollection | null> {
  const step = requireStep(order, { event: 'pay', by: 'shipper', now });
  if (!step) return null;
  const total_cny = getShipperTotal(order);
  if (total_cny !== seenTotalCny) throw new RefusalError({ code: 'total_changed', total_cny });

  const [driver, wallet] = await tx.getAll([
    tx.doc(collections.users, order.driver_id),
    tx.doc(collections.wallets, order.shipper_id),
    tx.doc(collections.wallets, order.driver_id),
  ]);
  if (!isActiveUser(driver)) throw new RefusalError({ code: 'counterparty_unavailable' });
  if (order.pending_collection_id !== null) {
    return resumeCollection(tx, order.pending_collection_id, total_cny);
  }

  const { shortfallCny } = splitPayment(total_cny, requireFound(wallet).available_cny);
  if (shortfallCny > 0) return openCollection(tx, order, shortfallCny, now);
  await applyStep(tx, step);
  return null;
}

const payOrder = defineTransaction('payOrder', {
  listRefs: listOrderRefs,
  async run({ order_id, total_cny }, context): Promise<PaymentOutcome> {
    const { tx, user, now, runAfterCommit } = context;
    const order = await getOwnCurrentOrder(tx, user, order_id, now);
    const collection = await preparePayment(tx, order, total_cny, now);
    if (!collection) return { status: 'paid' };
    runAfterCommit(() => sendCollection(context, collection));
    return { status: 'pending' };
  },
});

const refreshPayment = defineHandler(
  'refreshPayment',
  async ({ order_id }, context): Promise<PaymentOutcome> => {
    const { db, user, now } = context;
    const order = await getOwnOrder(db, user, order_id);
    if (findTimelineEntry(order, 'pay')) return { status: 'paid' };
    if (order.collection_count === 0) return { status: 'unpaid' };

    const reference = getCollectionReference(order.id, order.collection_count);
    const collection = await db.getRequired(db.doc(paymentCollections, reference));
    if (collection.status !== 'pending') return toPaymentOutcome(collection);

    // The checkout page of a cancelled order is not offered again.
    const outcome = await pollCollection(context, collection);
    const isPayable = getOrderAt(order, now).status === 'awaiting_payment';
    return outcome.status === 'checkout' && !isPayable ? { status: 'pending' } : outcome;
  },
);

const setOrderInsurance = defineTransaction('setOrderInsurance', {
  listRefs: listOrderRefs,
  async run({ order_id, cargo_value_cny }, { tx, user, now }) {
    const order = await getOwnCurrentOrder(tx, user, order_id, now);
    if (order.status !== 'awaiting_payment') throw createStateRefusal(order);
    await updateOrder(tx, order, getOrderPricing(order.freight_cny, cargo_value_cny), now);
    return null;
  },
});

export const paymentHandlers = [payOrder, refreshPayment, setOrderInsurance];
