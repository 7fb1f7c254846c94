import type { JournalEntry, Order } from '@camelbell/domain';
import { collections, formatChinaTimestamp } from '@camelbell/domain';
import { stringify } from 'csv-stringify/sync';
import { defineHandler } from '../platform/handler';
import { listPage } from '../platform/paging';
import { journal } from '../wallet/ledger';
import { reconciliations, runReconciliation } from '../wallet/reconciliation';

const EXPORT_PAGE_SIZE = 500;
const EXPORT_COLUMNS = [
  'id',
  'time_utc8',
  'purpose',
  'from',
  'to',
  'amount_cny',
  'order_id',
  'cargo_name',
  'decision_reason',
];

/** The journal holds no text that people wrote. The export takes it from the order. */
function toExportRow(entry: JournalEntry, order: Order | null | undefined) {
  return {
    ...entry,
    time_utc8: formatChinaTimestamp(entry.created_at),
    cargo_name: order?.load.cargo_name,
    decision_reason: order?.dispute?.resolution?.reason,
  };
}

const exportJournal = defineHandler('exportJournal', async (input, { db, logAction }) => {
  const { items: entries, next_cursor } = await listPage(
    db.collection(journal).where('created_at', '>=', input.from).where('created_at', '<', input.to),
    { orderBy: 'created_at', direction: 'asc', cursor: input.cursor, pageSize: EXPORT_PAGE_SIZE },
  );
  const orderIds = [...new Set(entries.flatMap(({ order_id }) => order_id ?? []))];
  const orders = await db.getAll(orderIds.map((id) => db.doc(collections.orders, id)));
  const ordersById = new Map(orders.map((order) => [order?.id ?? null, order]));

  const isFirstPage = input.cursor === null;
  if (isFirstPage) await db.transact(async (tx) => logAction(tx, null, null));
  const rows = entries.map((entry) => toExportRow(entry, ordersById.get(entry.order_id)));
  const csv = stringify(rows, {
    columns: EXPORT_COLUMNS,
    header: isFirstPage,
    // Without a byte order mark, Excel reads Chinese text in the system's code page.
    bom: isFirstPage,
    escape_formulas: true,
  });
  return { csv, next_cursor };
});

export const accountingHandlers = [
  exportJournal,
  defineHandler('runReconciliation', async (_input, context) => {
    const report = await runReconciliation(context);
    await context.db.transact(async (tx) => context.logAction(tx, report.id, null));
    return report;
  }),
  defineHandler('listReconciliations', ({ cursor }, { db }) =>
    listPage(db.collection(reconciliations), { orderBy: 'created_at', direction: 'desc', cursor }),
  ),
];
