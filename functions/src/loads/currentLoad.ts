import type { Load } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { getCurrentOrder } from '../orders/steps';
import type { Transaction } from '../platform/transaction';
import { assertLoadOpen, getOwnLoad } from './store';

/** Reopens a load whose order missed its payment deadline, if the sweep has not done so yet. */
export async function applyOrderDeadline(tx: Transaction, loadId: string, now: number) {
  const load = await tx.get(tx.doc(collections.loads, loadId));
  if (load?.order_id) await getCurrentOrder(tx, load.order_id, now);
}

/** @throws RefusalError unless the load belongs to `shipperId` and is open at `now`. */
export async function getOwnOpenLoad(
  tx: Transaction,
  shipperId: string,
  loadId: string,
  now: number,
): Promise<Load> {
  await applyOrderDeadline(tx, loadId, now);
  const load = await getOwnLoad(tx, shipperId, loadId);
  assertLoadOpen(load, now);
  return load;
}
