import {
  getOrderAt,
  isOrderEnded,
  type Order,
  type OrderStatus,
  type Thread,
} from '@camelbell/domain';
import { isTurnOf } from '@/features/common/threads/lib/threadActions';

/** Most urgent first. A delivered order needs nothing more from the driver. */
const CURRENT_TRIP_STATUSES: OrderStatus[] = [
  'in_transit',
  'picked_up',
  'paid_escrow',
  'awaiting_payment',
  'disputed',
];

/** Drops the orders that a deadline has ended, even before the sweep runs. */
export function listOpenOrders(orders: Order[], now: number): Order[] {
  return orders.filter((order) => !isOrderEnded(getOrderAt(order, now)));
}

export function findCurrentTrip(openOrders: Order[]): Order | undefined {
  const getPriority = ({ status }: Order) => CURRENT_TRIP_STATUSES.indexOf(status);
  return openOrders
    .filter(({ status }) => CURRENT_TRIP_STATUSES.includes(status))
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) || first.load.load_from - second.load.load_from,
    )[0];
}

/** Splits the threads on loads that can still be booked by the role that must answer. */
export function groupThreadsByTurn(threads: Thread[], now: number) {
  return {
    driver: threads.filter((thread) => isTurnOf(thread, 'driver', now)),
    shipper: threads.filter((thread) => isTurnOf(thread, 'shipper', now)),
  };
}
