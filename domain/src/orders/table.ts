import type {
  Coordinates,
  Order,
  OrderActor,
  OrderEvent,
  OrderStatus,
  OrderTransfer,
  RefundFinding,
} from '../model';
import {
  getArrivalRefundTransfers,
  getCompletionTransfers,
  getDisputeRefundTransfers,
  getFullRefundTransfers,
  getPaymentTransfers,
  getPickupTransfers,
  isInfoFeeHeld,
} from './transfers';

export interface OrderCommand {
  event: OrderEvent;
  by: OrderActor;
  now: number;
  /** `arrive`, `load` and `deliver`: the phone's position, if it has one. */
  position?: Coordinates | null;
  /** `dispute` and both decisions. */
  reason?: string;
  /** `decide_for_driver`: the part of the freight that goes back to the shipper. */
  deduction_cny?: number;
  /** `decide_for_shipper`. */
  finding?: RefundFinding;
  /** `decide_for_shipper` with `never_loaded`: the most that can be taken back from the driver. */
  driver_available_cny?: number;
}

export interface OrderTransition {
  name: string;
  from: readonly OrderStatus[];
  event: OrderEvent;
  by: readonly OrderActor[];
  /** A further condition on the row. */
  isAllowed?: (order: Order, command: OrderCommand) => boolean;
  to: OrderStatus;
  getTransfers?: (order: Order, command: OrderCommand) => OrderTransfer[];
}

/** Returns the findings open to support on this order. */
export function listRefundFindings(order: Order): RefundFinding[] {
  if (!isInfoFeeHeld(order)) return ['none', 'never_loaded'];
  return order.arrived_at === null ? ['none'] : ['none', 'arrival_upheld'];
}

/** The order state machine. The server enforces it, and the screens take their buttons from it. */
export const ORDER_TRANSITIONS: readonly OrderTransition[] = [
  {
    name: 'pay',
    from: ['awaiting_payment'],
    event: 'pay',
    by: ['shipper'],
    to: 'paid_escrow',
    getTransfers: getPaymentTransfers,
  },
  {
    name: 'cancel_unpaid',
    from: ['awaiting_payment'],
    event: 'cancel',
    by: ['shipper', 'driver'],
    to: 'cancelled',
  },
  {
    name: 'expire_payment',
    from: ['awaiting_payment'],
    event: 'expire_payment',
    by: ['clock'],
    isAllowed: (order, { now }) => now >= order.payment_due_at,
    to: 'cancelled',
  },
  { name: 'arrive', from: ['paid_escrow'], event: 'arrive', by: ['driver'], to: 'paid_escrow' },
  {
    name: 'cancel_before_arrival',
    from: ['paid_escrow'],
    event: 'cancel',
    by: ['shipper', 'driver'],
    isAllowed: (order) => order.arrived_at === null,
    to: 'cancelled',
    getTransfers: getFullRefundTransfers,
  },
  {
    // Not open to the driver, who could otherwise arrive, cancel and keep the fee.
    name: 'cancel_after_arrival',
    from: ['paid_escrow'],
    event: 'cancel',
    by: ['shipper'],
    isAllowed: (order) => order.arrived_at !== null,
    to: 'cancelled',
    getTransfers: getArrivalRefundTransfers,
  },
  {
    name: 'load',
    from: ['paid_escrow'],
    event: 'load',
    by: ['driver'],
    to: 'picked_up',
    getTransfers: getPickupTransfers,
  },
  { name: 'first_ping', from: ['picked_up'], event: 'ping', by: ['driver'], to: 'in_transit' },
  {
    name: 'deliver',
    from: ['picked_up', 'in_transit'],
    event: 'deliver',
    by: ['driver'],
    to: 'delivered',
  },
  {
    name: 'confirm',
    from: ['delivered'],
    event: 'confirm',
    by: ['shipper'],
    to: 'completed',
    getTransfers: (order) => getCompletionTransfers(order, 0),
  },
  {
    name: 'auto_release',
    from: ['delivered'],
    event: 'auto_release',
    by: ['clock'],
    isAllowed: (order, { now }) => order.auto_release_at !== null && now >= order.auto_release_at,
    to: 'completed',
    getTransfers: (order) => getCompletionTransfers(order, 0),
  },
  {
    name: 'dispute',
    from: ['paid_escrow', 'picked_up', 'in_transit', 'delivered'],
    event: 'dispute',
    by: ['shipper', 'driver', 'support'],
    to: 'disputed',
  },
  {
    name: 'arrive_in_dispute',
    from: ['disputed'],
    event: 'arrive',
    by: ['driver'],
    to: 'disputed',
  },
  { name: 'load_in_dispute', from: ['disputed'], event: 'load', by: ['driver'], to: 'disputed' },
  {
    name: 'deliver_in_dispute',
    from: ['disputed'],
    event: 'deliver',
    by: ['driver'],
    to: 'disputed',
  },
  {
    name: 'decide_for_driver',
    from: ['disputed'],
    event: 'decide_for_driver',
    by: ['support'],
    isAllowed: (order, { deduction_cny = 0 }) => deduction_cny <= order.freight_cny,
    to: 'completed',
    getTransfers: (order, { deduction_cny = 0 }) => getCompletionTransfers(order, deduction_cny),
  },
  {
    name: 'decide_for_shipper',
    from: ['disputed'],
    event: 'decide_for_shipper',
    by: ['support'],
    isAllowed: (order, { finding = 'none' }) => listRefundFindings(order).includes(finding),
    to: 'refunded',
    getTransfers: (order, { finding = 'none', driver_available_cny = 0 }) =>
      getDisputeRefundTransfers(order, finding, driver_available_cny),
  },
];
