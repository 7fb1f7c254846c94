import { PAYOUT_MANUAL_RESOLUTION_DELAY_MS, RefusalError } from '@camelbell/domain';
import { defineHandler, defineTransaction } from '../platform/handler';
import { listPage } from '../platform/paging';
import { assertNotOwnCase } from '../platform/staff';
import { isAttemptInFlight, payouts, settlePayout } from '../wallet/payouts';

const listPendingPayouts = defineHandler('listPendingPayouts', async ({ cursor }, { db }) => {
  const page = await listPage(db.collection(payouts).where('status', '==', 'pending'), {
    orderBy: 'created_at',
    direction: 'asc',
    cursor,
  });
  return { ...page, items: page.items.map(({ card_token: _token, ...summary }) => summary) };
});

const stopPayoutRetries = defineTransaction('stopPayoutRetries', {
  listRefs: (tx, { payout_id }) => [tx.doc(payouts, payout_id)],
  async run({ payout_id, reason }, { tx, logAction, now }) {
    const ref = tx.doc(payouts, payout_id);
    const payout = await tx.getRequired(ref);
    if (payout.status !== 'pending') throw new RefusalError({ code: 'already_decided' });
    if (payout.retries_stopped) return null;
    const resolvable_at = payout.created_at + PAYOUT_MANUAL_RESOLUTION_DELAY_MS;
    if (now < resolvable_at) throw new RefusalError({ code: 'payout_too_recent', resolvable_at });
    tx.set(ref, { ...payout, retries_stopped: true });
    logAction(tx, payout_id, reason);
    return null;
  },
});

const recordPayoutOutcome = defineTransaction('recordPayoutOutcome', {
  listRefs: (tx, { payout_id }) => [tx.doc(payouts, payout_id)],
  async run({ payout_id, outcome, reason }, { tx, staff, logAction, now }) {
    const payout = await tx.getRequired(tx.doc(payouts, payout_id));
    assertNotOwnCase(staff, [payout.user_id]);
    if (payout.status === outcome) return null;
    if (payout.status !== 'pending') throw new RefusalError({ code: 'already_decided' });
    if (!payout.retries_stopped || isAttemptInFlight(payout, now)) {
      throw new RefusalError({ code: 'payout_still_retrying' });
    }
    await settlePayout(tx, payout, outcome, now);
    logAction(tx, payout_id, reason, outcome);
    return null;
  },
});

export const payoutHandlers = [listPendingPayouts, stopPayoutRetries, recordPayoutOutcome];
