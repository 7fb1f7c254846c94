import type { Order, OrderCommand, OrderStep } from '@camelbell/domain';
import {
  collections,
  findDueStep,
  getOrderDistribution,
  getPartyId,
  planOrderCommand,
  RefusalError,
  ROLES,
} from '@camelbell/domain';
import { releaseLoad } from '../loads/lifecycle';
import type { UserWithRole } from '../platform/handler';
import type { Reader, Ref } from '../platform/reader';
import type { Transaction } from '../platform/transaction';
import { haulCounts } from '../trucks/haulCounts';
import { getCounterpartyRef, recordCancellation } from './cancellations';
import { notifyStep } from './notifications';
import { postStepTransfers } from './orderMoney';
import { listProfileRefs, updateProfile } from './reputation';
import { saveOrder } from './store';

interface StepOptions {
  /** Whether a cancellation also cancels the load instead of reopening it. */
  cancelLoad?: boolean;
}

function listStepRefs(tx: Transaction, step: OrderStep): Ref[] {
  const { after, entry } = step;
  const walletRefs = ROLES.map((role) => tx.doc(collections.wallets, getPartyId(after, role)));
  const changesProfiles = after.status === 'completed' || after.status === 'cancelled';
  return [
    ...(entry.transfers.length > 0 ? walletRefs : []),
    ...(changesProfiles ? listProfileRefs(tx, after) : []),
    ...(after.status === 'cancelled' ? [getCounterpartyRef(tx, step)] : []),
  ];
}

async function recordCompletion(tx: Transaction, order: Order): Promise<void> {
  for (const role of ROLES) {
    await updateProfile(tx, order, role, ({ trip_count }) => ({ trip_count: trip_count + 1 }));
  }
  tx.increment(tx.doc(haulCounts(order.shipper_id), order.driver_id), 'count', 1);
}

/** Writes a step's status, journal entries, outbox items and other consequences together. */
export async function applyStep(
  tx: Transaction,
  step: OrderStep,
  { cancelLoad = false }: StepOptions = {},
): Promise<void> {
  const { before, after, entry } = step;
  await Promise.all([saveOrder(tx, before, after), tx.prefetch(listStepRefs(tx, step))]);
  await postStepTransfers(tx, step);
  notifyStep(tx, step);

  if (entry.event === 'load') tx.delete(tx.doc(collections.availableTrucks, after.driver_id));
  if (after.status === 'completed') await recordCompletion(tx, after);
  if (after.status === 'cancelled') {
    await recordCancellation(tx, step);
    await releaseLoad(tx, after, { cancelLoad, now: entry.at });
  }
}

export function createStateRefusal(order: Order): RefusalError {
  return new RefusalError({ code: 'order_state_changed', status: order.status });
}

/** Returns the step that `command` causes, or null for a harmless repeat. */
export function requireStep(order: Order, command: OrderCommand): OrderStep | null {
  const plan = planOrderCommand(order, command);
  if (plan.kind === 'refusal') throw createStateRefusal(order);
  return plan.kind === 'step' ? plan : null;
}

export function assertRefundUnchanged(step: OrderStep, expectedRefundCny: number): void {
  const refund_cny = getOrderDistribution(step.after).shipper;
  if (refund_cny !== expectedRefundCny) {
    throw new RefusalError({ code: 'refund_changed', refund_cny });
  }
}

export async function runCommand(tx: Transaction, order: Order, command: OrderCommand) {
  const step = requireStep(order, command);
  if (step) await applyStep(tx, step);
}

/** The `listRefs` of a call that starts by reading the order that it names. */
export function listOrderRefs(tx: Transaction, { order_id }: { order_id: string }): Ref[] {
  return [tx.doc(collections.orders, order_id)];
}

/** Reads an order and applies a passed deadline first, so that a late sweep changes no outcome. */
export async function getCurrentOrder(tx: Transaction, orderId: string, now: number) {
  const orderRef = tx.doc(collections.orders, orderId);
  const dueStep = findDueStep(await tx.getRequired(orderRef), now);
  if (dueStep) await applyStep(tx, dueStep);
  return tx.getRequired(orderRef);
}

/** Returns the stored order. Someone else's is `not_found`, so that ids reveal nothing. */
export async function getOwnOrder(reader: Reader, user: UserWithRole, orderId: string) {
  const order = await reader.get(reader.doc(collections.orders, orderId));
  if (!order || getPartyId(order, user.role) !== user.id) {
    throw new RefusalError({ code: 'not_found' });
  }
  return order;
}

export async function getOwnCurrentOrder(
  tx: Transaction,
  user: UserWithRole,
  orderId: string,
  now: number,
): Promise<Order> {
  await getOwnOrder(tx, user, orderId);
  return getCurrentOrder(tx, orderId, now);
}
