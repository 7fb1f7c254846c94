import assert from 'node:assert/strict';
import type { JournalEntry, PaymentOutcome } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import type { SweepResult } from '../../functions/src/platform/sweep';
import type { SimulationContext } from './context';
import type { Invocation } from './faults';
import { parseReference } from './linearize';
import { hasBeenPaid } from './model/payments';
import type { ModelState } from './model/state';
import { getEntry, isEnded } from './model/state';
import type { Snapshot } from './snapshot';
import { predictSnapshot, readJournalSince, readSnapshot, sumBy } from './snapshot';

function assertEqual(invariant: string, actual: unknown, expected: unknown): void {
  assert.deepEqual({ [invariant]: actual }, { [invariant]: expected });
}

function getBalance(entries: JournalEntry[], account: string): number {
  const credits = sumBy(entries, ({ to, amount_cny }) => (to === account ? amount_cny : 0));
  const debits = sumBy(entries, ({ from, amount_cny }) => (from === account ? amount_cny : 0));
  return credits - debits;
}

/** The net of the transfers that the bank has paid and that are still pending on our side. */
function getUnrecordedAmount({ world, model }: SimulationContext): number {
  const paidTransfers = world.paymentGateway
    .listTransfers()
    .filter(({ status }) => status === 'paid');
  return sumBy(paidTransfers, ({ reference, kind, amount_cny }) => {
    const { id, index } = parseReference(reference);
    if (kind === 'payout') return model.payouts[id]?.status === 'pending' ? -amount_cny : 0;
    return model.orders[id]?.collections[index]?.isPending ? amount_cny : 0;
  });
}

/** `snapshot` has every wallet and at least every open order. `entries` is the whole journal. */
export function checkBooks(
  context: SimulationContext,
  snapshot: Snapshot,
  entries: JournalEntry[],
): void {
  const wallets = Object.values(snapshot.wallets);
  const orders = Object.values(snapshot.orders);
  for (const { user_id, ...balances } of wallets) {
    assert.ok(
      Math.min(...Object.values(balances)) >= 0,
      `Wallet ${user_id} has a negative balance`,
    );
    assertEqual(
      'available equals the journal',
      balances.available_cny,
      getBalance(entries, `available:${user_id}`),
    );
    assertEqual(
      'pending payouts equal the journal',
      balances.pending_payout_cny,
      getBalance(entries, `payout:${user_id}`),
    );
  }
  for (const order of orders) {
    assertEqual(
      'escrow equals the journal',
      order.escrow_cny,
      getBalance(entries, `escrow:${order.id}`),
    );
    if (isEnded(order)) assertEqual('an ended order holds nothing', order.escrow_cny, 0);
  }

  const gatewayBalance = getBalance(entries, 'gateway');
  const insurerBalance = getBalance(entries, 'insurer');
  const walletTotal = sumBy(wallets, (wallet) => wallet.available_cny + wallet.pending_payout_cny);
  const escrowTotal = sumBy(orders, (order) => order.escrow_cny);
  assertEqual(
    'all accounts sum to zero',
    gatewayBalance + insurerBalance + walletTotal + escrowTotal,
    0,
  );
  assertEqual('the insurer account equals the model', insurerBalance, context.model.insurer);
  assertEqual('the gateway account offsets the model', gatewayBalance + context.model.deposited, 0);
  assertEqual(
    "the gateway account equals the bank's record",
    getUnrecordedAmount(context) - gatewayBalance,
    context.world.paymentGateway.getNetBalance(),
  );
}

/** Checks what the server told the caller against the model before and after the step. */
export function checkResult(
  { operation, result, hasCrashed }: Invocation,
  before: ModelState,
  after: ModelState,
): void {
  if (operation.isSweep && !hasCrashed) {
    const failedTasks = (result as SweepResult[]).filter(({ failedCount }) => failedCount > 0);
    assertEqual('no sweep item fails', failedTasks, []);
  }
  const paymentStatus = (result as Partial<PaymentOutcome> | null | undefined)?.status;
  if (!operation.orderId || !paymentStatus) return;
  const isReportedPaid = paymentStatus === 'paid';
  const order = getEntry((isReportedPaid ? after : before).orders, operation.orderId);
  assertEqual('the payment outcome is true', isReportedPaid, hasBeenPaid(order));
}

async function checkUserRecords(
  { world, model }: SimulationContext,
  userId: string,
): Promise<void> {
  const txns = await world.listDocuments(collections.walletTxns(userId));
  assertEqual(
    'wallet transactions sum to the balance',
    sumBy(txns, ({ status, amount_cny }) => (status === 'failed' ? 0 : amount_cny)),
    getEntry(model.users, userId).available,
  );

  const withdrawals = txns.filter(({ type }) => type === 'withdraw');
  const payouts = Object.entries(model.payouts).filter(([, payout]) => payout.userId === userId);
  assertEqual(
    'withdrawals have the status of their payouts',
    new Map(withdrawals.map(({ id, status }) => [id, status])),
    new Map(payouts.map(([id, { status }]) => [id, status])),
  );

  const pointsEntries = await world.listDocuments(collections.pointsEntries(userId));
  const rewardedOrders = Object.entries(model.orders).filter(
    ([, order]) => order.shipperId === userId && order.points > 0,
  );
  assertEqual(
    'points are granted once',
    pointsEntries.map(({ order_id, delta }) => `${order_id} ${delta}`).sort(),
    rewardedOrders.map(([id, { points }]) => `${id} ${points}`).sort(),
  );
}

/** Rereads everything, including the ended orders that the check after each step skips. */
export async function auditDatabase(
  context: SimulationContext,
  seenEntries: JournalEntry[],
): Promise<void> {
  const { world, model } = context;
  const orderIds = Object.keys(model.orders);
  const snapshot = await readSnapshot(context, orderIds);
  const entries = await readJournalSince(context, 0);
  assertEqual('the database equals the model', snapshot, predictSnapshot(model, orderIds));
  assertEqual('the journal is append-only', entries, seenEntries);
  checkBooks(context, snapshot, entries);
  for (const userId of Object.keys(model.users)) await checkUserRecords(context, userId);

  const policies = await world.listDocuments(collections.policies);
  const insuredOrders = Object.entries(model.orders).filter(
    ([, order]) => order.policyStatus !== null,
  );
  assertEqual(
    'policies follow their orders',
    new Map(policies.map((policy) => [policy.order_id, [policy.status, policy.premium_cny]])),
    new Map(insuredOrders.map(([id, order]) => [id, [order.policyStatus, order.premium]])),
  );
  const { differences } = await world.service.runReconciliation();
  assertEqual('reconciliation finds no difference', differences, []);
}

export function checkNothingPending({ orders, payouts }: ModelState): void {
  const pendingCollections = Object.values(orders).flatMap((order) =>
    order.collections.filter(({ isPending }) => isPending),
  );
  const pendingPayouts = Object.values(payouts).filter(({ status }) => status === 'pending');
  assertEqual('no transfer stays pending', [...pendingCollections, ...pendingPayouts], []);
}
