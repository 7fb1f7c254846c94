import { listAvailableEvents, type Order } from '@camelbell/domain';

export type MainAction = 'pay' | 'confirm' | 'view_load' | 'repost';

/** Selects the wide button of the shipper's bottom bar. */
export function getMainAction(order: Order, now: number): MainAction {
  const events = listAvailableEvents(order, 'shipper', now);
  if (events.includes('pay')) return 'pay';
  if (events.includes('confirm')) return 'confirm';
  // A cancellation usually reopens the load, and posting it again would then duplicate it.
  return order.status === 'cancelled' ? 'view_load' : 'repost';
}
