import type { Order, OrderStep, Role } from '@camelbell/domain';
import { collections, getOtherRole, getPartyId } from '@camelbell/domain';
import { isActiveUser } from '../platform/access';
import type { Transaction } from '../platform/transaction';
import { updateProfile } from './reputation';
import { updateOrder } from './store';

/** A missed payment deadline is the shipper's cancellation. */
function getCancellingRole({ entry }: OrderStep): Role {
  return entry.by === 'driver' ? 'driver' : 'shipper';
}

/** The user document that `recordCancellation` reads. */
export function getCounterpartyRef(tx: Transaction, step: OrderStep) {
  return tx.doc(collections.users, getPartyId(step.after, getOtherRole(getCancellingRole(step))));
}

function addCancellations(tx: Transaction, order: Order, role: Role, delta: number): Promise<void> {
  return updateProfile(tx, order, role, ({ cancellation_count }) => ({
    cancellation_count: cancellation_count + delta,
  }));
}

/** Counts the cancellation on a profile, unless the counterparty's suspension blocked payment. */
export async function recordCancellation(tx: Transaction, step: OrderStep): Promise<void> {
  const { before, after, entry } = step;
  const counterparty = await tx.get(getCounterpartyRef(tx, step));
  if (before.status !== 'awaiting_payment' || isActiveUser(counterparty)) {
    await addCancellations(tx, after, getCancellingRole(step), 1);
  } else if (entry.event === 'expire_payment') {
    await updateOrder(tx, after, { expiry_cause: 'driver_unavailable' }, entry.at);
  }
}

/**
 * Takes an expiry off the shipper's profile. The gateway takes no money after the deadline, so only
 * its response was late.
 */
export async function recordLateConfirmation(tx: Transaction, order: Order, now: number) {
  // An expiry that has a cause was never counted.
  if (order.expiry_cause) return;
  await updateOrder(tx, order, { expiry_cause: 'late_confirmation' }, now);
  await addCancellations(tx, order, 'shipper', -1);
}
