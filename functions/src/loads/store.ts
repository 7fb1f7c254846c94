import type { Load, LoadStatus } from '@camelbell/domain';
import { collections, getLoadStatus, RefusalError } from '@camelbell/domain';
import { shipperActivities } from '../accounts/activity';
import type { Reader } from '../platform/reader';
import type { Transaction } from '../platform/transaction';

/** Another shipper's load is `not_found`, so that ids reveal nothing. */
export async function getOwnLoad(reader: Reader, shipperId: string, loadId: string): Promise<Load> {
  const load = await reader.get(reader.doc(collections.loads, loadId));
  if (load?.shipper_id !== shipperId) throw new RefusalError({ code: 'not_found' });
  return load;
}

export function assertLoadOpen(load: Load, now: number): void {
  const status = getLoadStatus(load, now);
  if (status !== 'open') throw new RefusalError({ code: 'load_not_open', status });
}

export function getThreadCount(load: Load): number {
  return load.thread_count ?? load.quote_count + load.invitation_count;
}

function countOpen(status: LoadStatus): number {
  return status === 'open' ? 1 : 0;
}

/** Every change of a stored load goes through here, which keeps `open_load_count` exact. */
export async function updateLoad(
  tx: Transaction,
  loadId: string,
  changes: Partial<Load>,
  now: number,
): Promise<Load> {
  const ref = tx.doc(collections.loads, loadId);
  const before = await tx.getRequired(ref);
  const after = { ...before, ...changes, updated_at: now };
  tx.set(ref, after);

  const openDelta = countOpen(after.status) - countOpen(before.status);
  if (openDelta !== 0) {
    tx.increment(tx.doc(shipperActivities, after.shipper_id), 'open_load_count', openDelta);
  }
  return after;
}
