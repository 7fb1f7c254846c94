import { isDeadlineDue } from './orders';
import type { ModelOrder, ModelState, Outcome } from './state';
import { calculatePremium, getEntry, getTotal } from './state';

const PAID_KEY = 'shipper:pay';
const MANUAL_RESOLUTION_DELAY_MS = 24 * 3_600_000;

export function hasBeenPaid(order: ModelOrder): boolean {
  return order.appliedKeys.includes(PAID_KEY);
}

function isPayable(order: ModelOrder, now: number): boolean {
  return order.status === 'awaiting_payment' && !isDeadlineDue(order, now);
}

function fundEscrow(state: ModelState, order: ModelOrder): void {
  getEntry(state.users, order.shipperId).available -= getTotal(order);
  order.escrow = getTotal(order);
  order.status = 'paid_escrow';
  order.policyStatus &&= 'active';
  order.appliedKeys.push(PAID_KEY);
  state.reachedRows.push('awaiting_payment: pay');
}

export function setInsurance(
  state: ModelState,
  orderId: string,
  cargoValue: number | null,
): Outcome {
  const order = getEntry(state.orders, orderId);
  if (!isPayable(order, state.now)) return 'order_state_changed';
  order.premium = calculatePremium(cargoValue);
  order.policyStatus = cargoValue === null ? null : 'quoted';
  return 'ok';
}

/** Pays from the wallet, or opens a collection of the shortfall, or resumes the pending one. */
export function startPayment(state: ModelState, orderId: string, expectedTotal: number): Outcome {
  const order = getEntry(state.orders, orderId);
  if (hasBeenPaid(order)) return 'ok';
  if (!isPayable(order, state.now)) return 'order_state_changed';
  if (expectedTotal !== getTotal(order)) return 'total_changed';
  const pendingCollection = order.collections.find(({ isPending }) => isPending);
  if (pendingCollection) {
    pendingCollection.agreedTotal = expectedTotal;
    return 'ok';
  }

  const shortfall = expectedTotal - getEntry(state.users, order.shipperId).available;
  if (shortfall <= 0) fundEscrow(state, order);
  else order.collections.push({ amount: shortfall, agreedTotal: expectedTotal, isPending: true });
  return 'ok';
}

/** Applies the gateway's final answer, once per collection. */
export function settleCollection(
  state: ModelState,
  orderId: string,
  index: number,
  isPaid: boolean,
): void {
  const order = getEntry(state.orders, orderId);
  const collection = order.collections[index];
  if (!collection?.isPending) return;
  collection.isPending = false;
  if (!isPaid) return;

  const shipper = getEntry(state.users, order.shipperId);
  shipper.available += collection.amount;
  state.deposited += collection.amount;
  const total = getTotal(order);
  const isCovered = collection.agreedTotal === total && shipper.available >= total;
  if (isCovered && isPayable(order, state.now)) fundEscrow(state, order);
}

export function reservePayout(
  state: ModelState,
  payoutId: string,
  userId: string,
  amount: number,
): Outcome {
  if (payoutId in state.payouts) return 'ok';
  const user = getEntry(state.users, userId);
  if (amount > user.available) return 'insufficient_balance';
  user.available -= amount;
  state.payouts[payoutId] = {
    userId,
    amount,
    status: 'pending',
    createdAt: state.now,
    retriesStopped: false,
  };
  return 'ok';
}

export function settlePayout(state: ModelState, payoutId: string, isPaid: boolean): void {
  const payout = getEntry(state.payouts, payoutId);
  if (payout.status !== 'pending') return;
  payout.status = isPaid ? 'done' : 'failed';
  if (isPaid) state.deposited -= payout.amount;
  else getEntry(state.users, payout.userId).available += payout.amount;
}

export function stopPayoutRetries(state: ModelState, payoutId: string): Outcome {
  const payout = getEntry(state.payouts, payoutId);
  if (payout.status !== 'pending') return 'already_decided';
  if (state.now < payout.createdAt + MANUAL_RESOLUTION_DELAY_MS) return 'payout_too_recent';
  payout.retriesStopped = true;
  return 'ok';
}

export function recordPayoutOutcome(state: ModelState, payoutId: string, isPaid: boolean): Outcome {
  const payout = getEntry(state.payouts, payoutId);
  if (payout.status === (isPaid ? 'done' : 'failed')) return 'ok';
  if (payout.status !== 'pending') return 'already_decided';
  if (!payout.retriesStopped) return 'payout_still_retrying';
  settlePayout(state, payoutId, isPaid);
  return 'ok';
}
