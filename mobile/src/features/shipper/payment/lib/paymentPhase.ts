import { findTimelineEntry, type Order, type PaymentOutcome } from '@camelbell/domain';

export type PaymentPhase =
  | PaymentOutcome
  /** Pay got no reply, and the server has not said since what happened. */
  | { status: 'unconfirmed' }
  /** Pay got no reply, and the server has no record of it. */
  | { status: 'not_received' };

export interface PaymentPhaseInput {
  order: Order;
  /** The server's latest answer since the last Pay. */
  outcome: PaymentOutcome | null;
  /** The order as it was at the last Pay, if that call got no reply. */
  orderAtLostReply: Order | null;
}

export function isOrderPaid(order: Order): boolean {
  return findTimelineEntry(order, 'pay') !== undefined;
}

/** A missing response is never reported as a failure. */
export function getPaymentPhase({
  order,
  outcome,
  orderAtLostReply,
}: PaymentPhaseInput): PaymentPhase {
  if (isOrderPaid(order)) return { status: 'paid' };
  if (outcome === null) {
    if (order.pending_collection_id !== null) return { status: 'pending' };
    return { status: orderAtLostReply === null ? 'unpaid' : 'unconfirmed' };
  }
  // If the lost call started no collection, a decline belongs to an earlier attempt.
  const startedNoCollection = orderAtLostReply?.collection_count === order.collection_count;
  const collectedNothing = outcome.status === 'unpaid' || outcome.status === 'declined';
  return startedNoCollection && collectedNothing ? { status: 'not_received' } : outcome;
}

/** True while money may still arrive for the total that the shipper agreed to. */
export function isPaymentUnresolved({ status }: PaymentPhase): boolean {
  return status === 'checkout' || status === 'pending' || status === 'unconfirmed';
}

export type PaymentNoticeKind =
  | Exclude<PaymentPhase['status'], 'unpaid'>
  | 'pending_after_cancellation'
  | 'credited_after_cancellation';

/** Returns null if `order.status` needs no further notice. */
export function getPaymentNoticeKind(order: Order, phase: PaymentPhase): PaymentNoticeKind | null {
  if (order.status === 'awaiting_payment') return phase.status === 'unpaid' ? null : phase.status;
  if (phase.status === 'credited_to_wallet') return 'credited_after_cancellation';
  return isPaymentUnresolved(phase) ? 'pending_after_cancellation' : null;
}
