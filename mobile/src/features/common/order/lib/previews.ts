import {
  planOrderCommand,
  type Order,
  type OrderEvent,
  type OrderStep,
  type Role,
} from '@camelbell/domain';

/** Returns what `event` would do to the order, or null if `role` cannot apply it at `now`. */
export function previewStep(
  order: Order,
  event: OrderEvent,
  role: Role,
  now: number,
): OrderStep | null {
  const plan = planOrderCommand(order, { event, by: role, now });
  return plan.kind === 'step' ? plan : null;
}
