import { collections } from '@camelbell/domain';
import type { Reader } from '../platform/reader';
import { defineSweepTask } from '../platform/sweep';
import { endLoadIfOpen } from './lifecycle';

/** Selects the loads that are past `load_to` but still stored as open. */
export function selectExpiredLoads(reader: Reader, now: number) {
  return reader
    .collection(collections.loads)
    .where('status', '==', 'open')
    .where('load_to', '<=', now)
    .orderBy('load_to');
}

export const expireLoads = defineSweepTask({
  name: 'expireLoads',
  selectDue: selectExpiredLoads,
  getLockKeys: (load) => [load.shipper_id],
  processItem: ({ db, ports }, loadId) =>
    db.transact((tx) => endLoadIfOpen(tx, loadId, 'expired', ports.clock.now())),
});
