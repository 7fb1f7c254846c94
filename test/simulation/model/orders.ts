import type { Actor, ModelOrder, ModelState, Outcome, TableRow } from './state';
import { calculateFee, calculatePremium, getEntry } from './state';

const PAYMENT_TIMEOUT_MS = 30 * 60_000;
const RELEASE_DELAY_MS = 72 * 3_600_000;
const DISPUTABLE_STATUSES = ['paid_escrow', 'picked_up', 'in_transit', 'delivered'];

export type Command =
  | { event: 'arrive' | 'load' | 'deliver' | 'confirm' | 'dispute' }
  | { event: 'cancel'; expectedRefund: number }
  | { event: 'decide_for_driver'; deduction: number }
  | { event: 'decide_for_shipper'; finding: 'none' | 'arrival_upheld' }
  | { event: 'decide_for_shipper'; finding: 'never_loaded'; expectedRefund: number };

export interface Booking {
  shipperId: string;
  driverId: string;
  freight: number;
  cargoValue: number | null;
}

export function bookOrder(state: ModelState, orderId: string, booking: Booking): Outcome {
  if (orderId in state.orders) return 'ok';
  const { cargoValue, ...terms } = booking;
  state.orders[orderId] = {
    ...terms,
    status: 'awaiting_payment',
    fee: calculateFee(booking.freight),
    premium: calculatePremium(cargoValue),
    escrow: 0,
    points: 0,
    policyStatus: cargoValue === null ? null : 'quoted',
    paymentDueAt: state.now + PAYMENT_TIMEOUT_MS,
    releaseAt: null,
    hasArrived: false,
    isPickupSettled: false,
    appliedKeys: [],
    collections: [],
  };
  state.reachedRows.push('accept an offer');
  return 'ok';
}

function payFromEscrow(state: ModelState, order: ModelOrder, userId: string, amount: number) {
  order.escrow -= amount;
  getEntry(state.users, userId).available += amount;
}

function settlePickup(state: ModelState, order: ModelOrder): void {
  payFromEscrow(state, order, order.driverId, order.fee);
  order.escrow -= order.premium;
  state.insurer += order.premium;
  order.isPickupSettled = true;
}

function completeOrder(state: ModelState, order: ModelOrder, deduction: number): void {
  if (!order.isPickupSettled) settlePickup(state, order);
  payFromEscrow(state, order, order.driverId, order.freight - deduction);
  payFromEscrow(state, order, order.shipperId, deduction);
  order.points = Math.floor((order.freight - deduction) / 10);
  getEntry(state.users, order.shipperId).points += order.points;
  order.status = 'completed';
}

function refundOrder(state: ModelState, order: ModelOrder, status: string, driverShare: number) {
  payFromEscrow(state, order, order.driverId, driverShare);
  payFromEscrow(state, order, order.shipperId, order.escrow);
  if (order.policyStatus !== null && !order.isPickupSettled) order.policyStatus = 'void';
  order.status = status;
}

function getRecoverableFee(state: ModelState, order: ModelOrder): number {
  return Math.min(order.fee, getEntry(state.users, order.driverId).available);
}

function reversePickup(state: ModelState, order: ModelOrder): void {
  const recoveredFee = getRecoverableFee(state, order);
  getEntry(state.users, order.driverId).available -= recoveredFee;
  state.insurer -= order.premium;
  order.escrow += recoveredFee + order.premium;
  order.isPickupSettled = false;
}

export function getCancellationRefund(order: ModelOrder): number {
  return order.escrow - (order.hasArrived ? Math.min(order.fee, order.escrow) : 0);
}

export function getNeverLoadedRefund(state: ModelState, order: ModelOrder): number {
  return order.escrow + order.premium + getRecoverableFee(state, order);
}

export function isDeadlineDue(order: ModelOrder, now: number): boolean {
  if (order.status === 'awaiting_payment') return now >= order.paymentDueAt;
  return order.status === 'delivered' && order.releaseAt !== null && now >= order.releaseAt;
}

export function applyDeadline(state: ModelState, orderId: string): void {
  const order = getEntry(state.orders, orderId);
  if (!isDeadlineDue(order, state.now)) return;
  if (order.status === 'delivered') {
    completeOrder(state, order, 0);
    state.reachedRows.push('delivered: 72 hours pass');
  } else {
    refundOrder(state, order, 'cancelled', 0);
    state.reachedRows.push('awaiting_payment: 30 minutes pass');
  }
}

/** Applies the row that lists the command and returns it, or changes nothing and returns null. */
function applyRow(
  state: ModelState,
  order: ModelOrder,
  actor: Actor,
  command: Command,
): TableRow | null {
  const { status } = order;
  const isTripStep = ['arrive', 'load', 'deliver'].includes(command.event);
  if (isTripStep && status === 'disputed') {
    order.hasArrived ||= command.event !== 'deliver';
    return 'disputed: Arrived, Loaded, Delivered';
  }

  switch (command.event) {
    case 'cancel':
      if (status !== 'awaiting_payment' && status !== 'paid_escrow') return null;
      if (order.hasArrived && actor === 'driver') return null;
      refundOrder(state, order, 'cancelled', order.hasArrived ? order.fee : 0);
      if (status === 'awaiting_payment') return 'awaiting_payment: cancel';
      return order.hasArrived ? 'paid_escrow, arrived: cancel' : 'paid_escrow, not arrived: cancel';
    case 'arrive':
      if (status !== 'paid_escrow') return null;
      order.hasArrived = true;
      return 'paid_escrow: Arrived';
    case 'load':
      if (status !== 'paid_escrow') return null;
      settlePickup(state, order);
      order.hasArrived = true;
      order.status = 'picked_up';
      return 'paid_escrow: Loaded';
    case 'deliver':
      if (status !== 'picked_up' && status !== 'in_transit') return null;
      order.releaseAt = state.now + RELEASE_DELAY_MS;
      order.status = 'delivered';
      return 'picked_up, in_transit: Delivered';
    case 'confirm':
      if (status !== 'delivered') return null;
      completeOrder(state, order, 0);
      return 'delivered: confirm';
    case 'dispute':
      if (!DISPUTABLE_STATUSES.includes(status)) return null;
      order.status = 'disputed';
      return 'paid_escrow to delivered: dispute';
    case 'decide_for_driver':
      if (status !== 'disputed') return null;
      completeOrder(state, order, command.deduction);
      return command.deduction > 0
        ? 'disputed: for the driver, with a deduction'
        : 'disputed: for the driver';
    case 'decide_for_shipper':
      return status === 'disputed' ? decideForShipper(state, order, command.finding) : null;
  }
}

function decideForShipper(state: ModelState, order: ModelOrder, finding: string): TableRow | null {
  if (finding === 'arrival_upheld') {
    if (!order.hasArrived || order.isPickupSettled) return null;
    refundOrder(state, order, 'refunded', order.fee);
    return 'disputed: for the shipper, arrival upheld';
  }
  if (finding === 'never_loaded') {
    if (!order.isPickupSettled) return null;
    reversePickup(state, order);
    refundOrder(state, order, 'refunded', 0);
    return 'disputed: for the shipper, never loaded';
  }
  refundOrder(state, order, 'refunded', 0);
  return 'disputed: for the shipper';
}

/** `actor` must be one who may make the call: only a driver sends `arrive`, for example. */
export function runCommand(
  state: ModelState,
  orderId: string,
  actor: Actor,
  command: Command,
): Outcome {
  const order = getEntry(state.orders, orderId);
  const key = `${actor}:${JSON.stringify({ ...command, expectedRefund: undefined })}`;
  if (order.appliedKeys.includes(key)) return 'ok';
  if (command.event === 'arrive' && order.hasArrived) return 'ok';
  if (isDeadlineDue(order, state.now)) return 'order_state_changed';

  const nextState = structuredClone(state);
  const nextOrder = getEntry(nextState.orders, orderId);
  const row = applyRow(nextState, nextOrder, actor, command);
  if (row === null) return 'order_state_changed';
  if ('expectedRefund' in command) {
    const refund =
      command.event === 'cancel'
        ? getCancellationRefund(order)
        : getNeverLoadedRefund(state, order);
    if (command.expectedRefund !== refund) return 'refund_changed';
  }
  nextOrder.appliedKeys.push(key);
  nextState.reachedRows.push(row);
  Object.assign(state, nextState);
  return 'ok';
}

export function recordPing(state: ModelState, orderId: string): Outcome {
  const order = getEntry(state.orders, orderId);
  if (order.status === 'picked_up') {
    order.status = 'in_transit';
    state.reachedRows.push('picked_up: first ping');
  }
  return 'ok';
}
