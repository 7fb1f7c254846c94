import type { OrderStatus } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { defineSweepTask } from '../platform/sweep';
import { getCurrentOrder } from './steps';

function defineDeadlineTask(
  name: string,
  status: OrderStatus,
  deadlineField: 'payment_due_at' | 'auto_release_at',
) {
  return defineSweepTask({
    name,
    selectDue: (db, now) =>
      db
        .collection(collections.orders)
        .where('status', '==', status)
        .where(deadlineField, '<=', now)
        .orderBy(deadlineField),
    getLockKeys: (order) => [order.shipper_id, order.driver_id],
    processItem: ({ db, ports }, orderId) =>
      db.transact((tx) => getCurrentOrder(tx, orderId, ports.clock.now())),
  });
}

export const applyPaymentDeadlines = defineDeadlineTask(
  'applyPaymentDeadlines',
  'awaiting_payment',
  'payment_due_at',
);

export const releaseDueOrders = defineDeadlineTask(
  'releaseDueOrders',
  'delivered',
  'auto_release_at',
);
