import type { Order } from '@camelbell/domain';
import { collections, getThreadId, toLoadSummary } from '@camelbell/domain';
import { isPartyRedacted } from '../accounts/redaction';
import { closeThreads, listThreadsOfLoad, recordThreadEvent } from '../offers/threadEvents';
import { isActiveUser } from '../platform/access';
import type { Transaction } from '../platform/transaction';
import { updateLoad } from './store';

/** Ends a load without an order, and closes its threads. */
export async function endLoad(
  tx: Transaction,
  loadId: string,
  status: 'cancelled' | 'expired',
  now: number,
): Promise<void> {
  await closeThreads(tx, await listThreadsOfLoad(tx, loadId), `load_${status}`, now);
  await updateLoad(tx, loadId, { status, order_id: null }, now);
}

/** Ends the load if it is still open. For callers that found it outside the transaction. */
export async function endLoadIfOpen(
  tx: Transaction,
  loadId: string,
  status: 'cancelled' | 'expired',
  now: number,
): Promise<void> {
  const load = await tx.get(tx.doc(collections.loads, loadId));
  if (load?.status !== 'open') return;
  if (status === 'expired' && now < load.load_to) return;
  await endLoad(tx, loadId, status, now);
}

/** Puts a cancelled order's load back on the board, unless it is cancelled too or has expired. */
export async function releaseLoad(
  tx: Transaction,
  order: Order,
  { cancelLoad, now }: { cancelLoad: boolean; now: number },
): Promise<void> {
  const loadRef = tx.doc(collections.loads, order.load_id);
  const threadRef = tx.doc(collections.threads, getThreadId(order.load_id, order.driver_id));
  const [threads, [shipper]] = await Promise.all([
    listThreadsOfLoad(tx, order.load_id),
    tx.getAll([tx.doc(collections.users, order.shipper_id), loadRef]),
  ]);
  const load = await tx.getRequired(loadRef);
  const bookedThread = { ...(await tx.getRequired(threadRef)), order_id: null };

  const isCancelled = cancelLoad || !isActiveUser(shipper);
  if (isCancelled || now >= load.load_to) {
    await recordThreadEvent(tx, bookedThread, { event: 'order_cancelled', status: 'closed', now });
    const status = isCancelled ? 'cancelled' : 'expired';
    await updateLoad(tx, load.id, { status, order_id: null }, now);
    return;
  }

  await recordThreadEvent(tx, bookedThread, { event: 'order_cancelled', status: 'idle', now });
  for (const thread of threads.filter(({ id }) => id !== bookedThread.id)) {
    if (isPartyRedacted(thread, 'driver')) continue;
    const reopened = { ...thread, load: toLoadSummary(load) };
    await recordThreadEvent(tx, reopened, { event: 'load_reopened', status: 'idle', now });
  }
  await updateLoad(tx, load.id, { status: 'open', order_id: null, instant_booking: false }, now);
}
