import { listAvailableEvents, TRIP_STEPS, type Order, type TripStep } from '@camelbell/domain';

/** Returns the steps that the driver can mark, the next one first. None follows Delivered. */
export function listTripSteps(order: Order, now: number): TripStep[] {
  if (order.delivered_at !== null) return [];
  const events = listAvailableEvents(order, 'driver', now);
  return TRIP_STEPS.filter((step) => events.includes(step));
}
