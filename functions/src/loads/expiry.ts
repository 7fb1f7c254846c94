import { collections } from '@camelbell/domain';
import { defineSweepTask } from '../platform/sweep';
import { endLoadIfOpen } from './lifecycle';

export const expireLoads = defineSweepTask({
  name: 'expireLoads',
  selectDue: (db, now) =>
    db
      .collection(collections.loads)
      .where('status', '==', 'open')
      .where('load_to', '<=', now)
      .orderBy('load_to'),
  getLockKeys: (load) => [load.shipper_id],
  processItem: ({ db, ports }, loadId) =>
    db.transact((tx) => endLoadIfOpen(tx, loadId, 'expired', ports.clock.now())),
});
