import {
  findTimelineEntry,
  listAvailableEvents,
  type ExpiryCause,
  type Order,
  type OrderEvent,
  type OrderStatus,
  type Role,
} from '@camelbell/domain';

/** The order states that have messages of their own. */
export type OrderStage =
  | Exclude<OrderStatus, 'picked_up' | 'cancelled'>
  | 'arrived'
  | 'payment_expired'
  | ExpiryCause
  | `cancelled_by_${Role}`;

/** The events that an order cannot advance without, unlike cancelling or disputing. */
const ADVANCING_EVENTS: OrderEvent[] = ['pay', 'arrive', 'load', 'deliver', 'confirm'];

function getCancellationStage(order: Order): OrderStage {
  const entry = findTimelineEntry(order, 'cancel');
  if (entry === undefined) return order.expiry_cause ?? 'payment_expired';
  return entry.by === 'driver' ? 'cancelled_by_driver' : 'cancelled_by_shipper';
}

export function getOrderStage(order: Order): OrderStage {
  switch (order.status) {
    case 'paid_escrow':
      return order.arrived_at === null ? 'paid_escrow' : 'arrived';
    case 'picked_up':
      return 'in_transit';
    case 'cancelled':
      return getCancellationStage(order);
    default:
      return order.status;
  }
}

export interface OrderDeadline {
  kind: 'payment' | 'release';
  at: number;
}

/** Returns the running timer, or null if the order has none. */
export function getOrderDeadline(order: Order): OrderDeadline | null {
  if (order.status === 'awaiting_payment') return { kind: 'payment', at: order.payment_due_at };
  return order.auto_release_at === null ? null : { kind: 'release', at: order.auto_release_at };
}

export function isDisputeResponseDue({ status, dispute }: Order, role: Role): boolean {
  if (status !== 'disputed' || dispute === null) return false;
  return dispute.opened_by !== role && dispute.responses[role] === null;
}

export function isOrderWaitingFor(order: Order, role: Role, now: number): boolean {
  if (order.status === 'disputed') return isDisputeResponseDue(order, role);
  return listAvailableEvents(order, role, now).some((event) => ADVANCING_EVENTS.includes(event));
}
