import type { PayoutSummary, WalletTxnStatus } from '@camelbell/domain';
import { defineCollection, MINUTE_MS } from '@camelbell/domain';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../platform/context';
import { defineSweepTask } from '../platform/sweep';
import type { Transaction } from '../platform/transaction';
import type { PayoutResponse } from '../ports/types';
import { postEntry, saveWalletTxn } from './ledger';

/** Longer than the gateway's timeout, so that a lease outlasts its request. */
const ATTEMPT_LEASE_MS = MINUTE_MS;

/** Stored under the withdrawal's `request_id`, which is also its wallet transaction's id. */
export interface Payout extends PayoutSummary {
  status: WalletTxnStatus;
  card_token: string;
  /** Until this time a request to the gateway may be in flight. */
  leased_until: number | null;
}

export const payouts = defineCollection<Payout>('payouts');

export function isAttemptInFlight(payout: Payout, now: number): boolean {
  return payout.leased_until !== null && now < payout.leased_until;
}

function savePayout(tx: Transaction, payout: Payout): void {
  tx.set(tx.doc(payouts, payout.id), payout);
  saveWalletTxn(tx, {
    id: payout.id,
    user_id: payout.user_id,
    type: 'withdraw',
    amount_cny: -payout.amount_cny,
    status: payout.status,
    card_last_four: payout.card_last_four,
    created_at: payout.created_at,
  });
}

type NewPayout = Pick<
  Payout,
  'id' | 'user_id' | 'payee_name' | 'card_token' | 'card_last_four' | 'amount_cny'
>;

/** Moves the amount out of the available balance. The caller holds the first attempt's lease. */
export async function reservePayout(
  tx: Transaction,
  request: NewPayout,
  now: number,
): Promise<Payout> {
  const payout: Payout = {
    ...request,
    reference: `payout_${request.id}`,
    status: 'pending',
    attempt_count: 1,
    leased_until: now + ATTEMPT_LEASE_MS,
    retries_stopped: false,
    created_at: now,
  };
  await postEntry(tx, {
    id: `${payout.reference}_reserved`,
    from: `available:${payout.user_id}`,
    to: `payout:${payout.user_id}`,
    amount_cny: payout.amount_cny,
    purpose: 'payout_reserved',
    order_id: null,
    created_at: now,
  });
  savePayout(tx, payout);
  return payout;
}

/** Records a pending payout's final outcome. A failed one returns to the available balance. */
export async function settlePayout(
  tx: Transaction,
  payout: Payout,
  status: 'done' | 'failed',
  now: number,
): Promise<void> {
  await postEntry(tx, {
    id: `${payout.reference}_settled`,
    from: `payout:${payout.user_id}`,
    to: status === 'done' ? 'gateway' : `available:${payout.user_id}`,
    amount_cny: payout.amount_cny,
    purpose: status === 'done' ? 'payout_paid' : 'payout_returned',
    order_id: null,
    created_at: now,
  });
  savePayout(tx, { ...payout, status, leased_until: null });
}

/** Only an explicit response is final. Any failure leaves the payout pending. */
async function requestPayout({ ports }: ServerContext, payout: Payout): Promise<PayoutResponse> {
  const { reference, card_token, payee_name, amount_cny } = payout;
  try {
    return await ports.paymentGateway.requestPayout({
      reference,
      card_token,
      payee_name,
      amount_cny,
    });
  } catch (error) {
    logger.warn(`Gateway request failed for reference=${reference}`, error);
    return { status: 'pending' };
  }
}

/** Sends a leased payout to the gateway, outside any transaction, and records the response. */
export async function attemptPayout(context: ServerContext, leased: Payout): Promise<void> {
  const { status } = await requestPayout(context, leased);
  await context.db.transact(async (tx) => {
    const ref = tx.doc(payouts, leased.id);
    const payout = await tx.getRequired(ref);
    if (payout.status !== 'pending') return;
    if (status !== 'pending') {
      const outcome = status === 'paid' ? 'done' : 'failed';
      await settlePayout(tx, payout, outcome, context.ports.clock.now());
    } else if (payout.attempt_count === leased.attempt_count) {
      tx.set(ref, { ...payout, leased_until: null });
    }
  });
}

function leasePayout({ db, ports }: ServerContext, id: string): Promise<Payout | null> {
  return db.transact(async (tx) => {
    const now = ports.clock.now();
    const payout = await tx.getRequired(tx.doc(payouts, id));
    if (payout.status !== 'pending' || payout.retries_stopped || isAttemptInFlight(payout, now)) {
      return null;
    }
    const leased = {
      ...payout,
      attempt_count: payout.attempt_count + 1,
      leased_until: now + ATTEMPT_LEASE_MS,
    };
    tx.set(tx.doc(payouts, id), leased);
    return leased;
  });
}

export const retryPendingPayouts = defineSweepTask({
  name: 'retryPendingPayouts',
  selectDue: (db) => db.collection(payouts).where('status', '==', 'pending').orderBy('created_at'),
  getLockKeys: (payout) => [payout.user_id],
  async processItem(context, id) {
    const leased = await leasePayout(context, id);
    if (leased) await attemptPayout(context, leased);
  },
});
