import type { Order, OrderActor, OrderEvent, TimelineEntry } from '../model';
import { ORDER_EVENTS } from '../model';
import { applyTransition } from './applyTransition';
import type { OrderCommand, OrderTransition } from './table';
import { ORDER_TRANSITIONS } from './table';

/** A change of one order. `entry.transfers` is the money that it moves. */
export interface OrderStep {
  kind: 'step';
  transition: OrderTransition;
  before: Order;
  after: Order;
  entry: TimelineEntry;
}

export type OrderPlan = OrderStep | { kind: 'repeat' } | { kind: 'refusal' };

function findStep(order: Order, command: OrderCommand): OrderStep | null {
  const transition = ORDER_TRANSITIONS.find(
    (row) =>
      row.event === command.event &&
      row.from.includes(order.status) &&
      row.by.includes(command.by) &&
      (row.isAllowed?.(order, command) ?? true),
  );
  if (!transition) return null;
  const { order: after, entry } = applyTransition(order, transition, command);
  return { kind: 'step', transition, before: order, after, entry };
}

/** A decision with other terms than the recorded one is a new command, not a repeat. */
function isRepeat(order: Order, command: OrderCommand): boolean {
  const decision = order.dispute?.resolution?.decision;
  if (decision?.event === command.event && command.by === 'support') {
    return decision.event === 'decide_for_driver'
      ? decision.deduction_cny === (command.deduction_cny ?? 0)
      : decision.finding === (command.finding ?? 'none');
  }
  return order.timeline.some(({ event, by }) => event === command.event && by === command.by);
}

/** Returns the step that a passed deadline requires at `now`, or null if none has passed. */
export function findDueStep(order: Order, now: number): OrderStep | null {
  return (
    findStep(order, { event: 'expire_payment', by: 'clock', now }) ??
    findStep(order, { event: 'auto_release', by: 'clock', now })
  );
}

/** Returns the order as it stands at `now`, whether or not the sweep has reached it. */
export function getOrderAt(order: Order, now: number): Order {
  return findDueStep(order, now)?.after ?? order;
}

/** Decides what `command` does. After a deadline only the clock's own step is possible. */
export function planOrderCommand(order: Order, command: OrderCommand): OrderPlan {
  if (isRepeat(order, command)) return { kind: 'repeat' };
  if (command.by !== 'clock' && findDueStep(order, command.now)) return { kind: 'refusal' };
  return findStep(order, command) ?? { kind: 'refusal' };
}

/** Returns the events by which `actor` can change the order at `now`. */
export function listAvailableEvents(order: Order, actor: OrderActor, now: number): OrderEvent[] {
  return ORDER_EVENTS.filter(
    (event) => planOrderCommand(order, { event, by: actor, now }).kind === 'step',
  );
}
