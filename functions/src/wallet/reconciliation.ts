import { randomUUID } from 'node:crypto';
import type { BalanceDifference, ReconciliationReport } from '@camelbell/domain';
import {
  collections,
  defineCollection,
  formatChinaTimestamp,
  formatYuan,
  getHeldForDriver,
  OPEN_ORDER_STATUSES,
} from '@camelbell/domain';
import type { Query, Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database';
import { enqueueMessage } from '../platform/outbox';
import { scanPages } from '../platform/paging';
import type { Mail } from '../ports/types';
import { journal } from './ledger';

const MAX_REPORTED_DIFFERENCES = 100;
/** These are sums over the journal, with no stored balance to compare. */
const JOURNAL_ONLY_ACCOUNTS = ['gateway', 'insurer', 'unclaimed'];

export const reconciliations = defineCollection<ReconciliationReport>('reconciliations');

/** Non-zero balances by account. Dropping zeros keeps settled escrow accounts out of memory. */
class Balances extends Map<string, number> {
  add(account: string, delta: number): void {
    const balance = (this.get(account) ?? 0) + delta;
    if (balance === 0) this.delete(account);
    else this.set(account, balance);
  }

  sumByKind(kind: string): number {
    let sum = 0;
    for (const [account, balance] of this) if (account.split(':')[0] === kind) sum += balance;
    return sum;
  }
}

/** Visits every match as it stood at `readTime`, without locks. Returns the number of matches. */
async function scanSnapshot<Document>(
  query: Query<Document>,
  readTime: Timestamp,
  visit: (document: Document) => void,
): Promise<number> {
  const pages = scanPages(query, (pageQuery) =>
    query.firestore.runTransaction((tx) => tx.get(pageQuery), { readOnly: true, readTime }),
  );
  let count = 0;
  for await (const page of pages) {
    for (const snapshot of page) visit(snapshot.data());
    count += page.length;
  }
  return count;
}

function listDifferences(expected: Balances, actual: Balances): BalanceDifference[] {
  return [...new Set([...expected.keys(), ...actual.keys()])]
    .filter((account) => !JOURNAL_ONLY_ACCOUNTS.includes(account))
    .map((account) => ({
      account,
      expected_cny: expected.get(account) ?? 0,
      actual_cny: actual.get(account) ?? 0,
    }))
    .filter(({ expected_cny, actual_cny }) => expected_cny !== actual_cny);
}

/** All scans share one read time, so payments that go on meanwhile cause no difference. */
async function compareBalances(db: Database, now: number): Promise<ReconciliationReport> {
  const { readTime } = await db.collection(journal).limit(1).get();
  const expected = new Balances();
  const actual = new Balances();

  const entries = db.collection(journal).orderBy('created_at');
  const entryCount = await scanSnapshot(entries, readTime, (entry) => {
    expected.add(entry.from, -entry.amount_cny);
    expected.add(entry.to, entry.amount_cny);
  });

  const openOrders = db.collection(collections.orders).where('status', 'in', OPEN_ORDER_STATUSES);
  const openOrderCount = await scanSnapshot(openOrders, readTime, (order) => {
    actual.add(`escrow:${order.id}`, order.escrow_cny);
    expected.add(`held:${order.shipper_id}`, order.escrow_cny);
    expected.add(`incoming:${order.driver_id}`, getHeldForDriver(order));
  });

  const walletCount = await scanSnapshot(db.collection(collections.wallets), readTime, (wallet) => {
    actual.add(`available:${wallet.user_id}`, wallet.available_cny);
    actual.add(`payout:${wallet.user_id}`, wallet.pending_payout_cny);
    actual.add(`held:${wallet.user_id}`, wallet.escrow_cny);
    actual.add(`incoming:${wallet.user_id}`, wallet.incoming_cny);
  });

  const differences = listDifferences(expected, actual);
  return {
    id: randomUUID(),
    created_at: now,
    entry_count: entryCount,
    wallet_count: walletCount,
    open_order_count: openOrderCount,
    totals_cny: {
      gateway: expected.sumByKind('gateway'),
      insurer: expected.sumByKind('insurer'),
      unclaimed: expected.sumByKind('unclaimed'),
      available: expected.sumByKind('available'),
      payout: expected.sumByKind('payout'),
      escrow: expected.sumByKind('escrow'),
    },
    difference_count: differences.length,
    differences: differences.slice(0, MAX_REPORTED_DIFFERENCES),
  };
}

function composeAlert(report: ReconciliationReport): Mail {
  const lines = report.differences.map(
    ({ account, expected_cny, actual_cny }) =>
      `${account}: expected ${formatYuan(expected_cny)}, found ${formatYuan(actual_cny)}`,
  );
  const heading = `Reconciliation at ${formatChinaTimestamp(report.created_at)} (UTC+8)`;
  return {
    subject: `[Camelbell] 对账不平 Unbalanced books: ${report.difference_count}`,
    text: [heading, '', ...lines].join('\n'),
  };
}

/** Checks wallets against the journal and escrow against open orders, and mails any difference. */
export async function runReconciliation({ db, ports }: ServerContext) {
  const report = await compareBalances(db, ports.clock.now());
  await db.transact(async (tx) => {
    tx.set(tx.doc(reconciliations, report.id), report);
    if (report.difference_count > 0) {
      const message = { kind: 'mail', mail: composeAlert(report) } as const;
      enqueueMessage(tx, `reconciliation_${report.id}`, message, report.created_at);
    }
  });
  return report;
}
