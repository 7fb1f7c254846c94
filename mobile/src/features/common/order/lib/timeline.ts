import {
  isFarFromStop,
  type Order,
  type OrderEvent,
  type Place,
  type Role,
  type TimelineEntry,
} from '@camelbell/domain';
import { previewStep } from './previews';

const DELIVERY_SEQUENCE: [OrderEvent, Role][] = [
  ['pay', 'shipper'],
  ['arrive', 'driver'],
  ['load', 'driver'],
  ['deliver', 'driver'],
  ['confirm', 'shipper'],
];

export function getEventStop({ load }: Order, event: OrderEvent): Place {
  return event === 'deliver' ? load.dest : load.origin;
}

/** The clock's entry is dated at its deadline, however late the sweep applied it. */
export function listPastEntries(order: Order): TimelineEntry[] {
  return order.timeline.map((entry) =>
    entry.by === 'clock' ? { ...entry, at: order.ended_at ?? entry.at } : entry,
  );
}

/** Projects the remaining steps of an undisputed delivery, with the money that each will move. */
export function listUpcomingEntries(order: Order): TimelineEntry[] {
  if (order.status === 'disputed') return [];
  const entries: TimelineEntry[] = [];
  let projectedOrder = order;
  for (const [event, role] of DELIVERY_SEQUENCE) {
    // No deadline has passed at `created_at`, so none interrupts the projection.
    const step = previewStep(projectedOrder, event, role, order.created_at);
    if (step === null) continue;
    entries.push(step.entry);
    projectedOrder = step.after;
  }
  return entries;
}

/** Returns the distance from the stop at which a step was marked, or null unless it was far. */
export function getRemoteDistanceKm(
  order: Order,
  { event, position }: TimelineEntry,
): number | null {
  if (position === null) return null;
  return isFarFromStop(getEventStop(order, event), position.distance_km)
    ? position.distance_km
    : null;
}
