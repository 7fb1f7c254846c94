import { getDistanceKm } from '../geo';
import { AUTO_RELEASE_DELAY_MS, DELIVERY_OVERDUE_MS, PICKUP_OVERDUE_MS } from '../limits';
import type { Dispute, Order, PolicyStatus, StepPosition, TimelineEntry } from '../model';
import { findTimelineEntry, isOrderEnded } from '../model';
import { calculatePoints } from '../money';
import { MINUTE_MS } from '../time';
import type { OrderCommand, OrderTransition } from './table';
import { getOrderDistribution } from './transfers';

function getStepPosition(order: Order, { event, position }: OrderCommand): StepPosition | null {
  if (!position) return null;
  const stop = event === 'deliver' ? order.load.dest : order.load.origin;
  const distanceKm = Math.round(getDistanceKm(position, stop) * 10) / 10;
  return { lat: position.lat, lng: position.lng, distance_km: distanceKm };
}

function getDispute(order: Order, command: OrderCommand): Dispute | null {
  const { event, by, now, reason = '', deduction_cny = 0, finding = 'none' } = command;
  if (event === 'dispute' && by !== 'clock') {
    const responses = { shipper: null, driver: null };
    return { opened_by: by, opened_at: now, reason, responses, resolution: null };
  }
  if (order.dispute && event === 'decide_for_driver') {
    return { ...order.dispute, resolution: { decision: { event, deduction_cny }, reason } };
  }
  if (order.dispute && event === 'decide_for_shipper') {
    return { ...order.dispute, resolution: { decision: { event, finding }, reason } };
  }
  return order.dispute;
}

function getPolicyStatus(order: Order): PolicyStatus | null {
  if (order.policy_status === null) return null;
  if (isOrderEnded(order) && getOrderDistribution(order).insurer === 0) return 'void';
  return order.policy_status === 'quoted' ? 'active' : order.policy_status;
}

function getOverdueAt(order: Order): number | null {
  if (order.status === 'paid_escrow') return order.load.load_to + PICKUP_OVERDUE_MS;
  const loadedEntry = findTimelineEntry(order, 'load');
  if (loadedEntry && (order.status === 'picked_up' || order.status === 'in_transit')) {
    return loadedEntry.at + order.load.duration_min * MINUTE_MS + DELIVERY_OVERDUE_MS;
  }
  return null;
}

/** The clock ends an order at its deadline, however late the step is applied. */
function getEndTime(order: Order, { by, now }: OrderCommand): number {
  return by === 'clock' ? (order.auto_release_at ?? order.payment_due_at) : now;
}

/** Returns the order after `transition`, and the timeline entry that records it. */
export function applyTransition(
  order: Order,
  transition: OrderTransition,
  command: OrderCommand,
): { order: Order; entry: TimelineEntry } {
  const { event, by, now } = command;
  const status = transition.to;
  const transfers = transition.getTransfers?.(order, command) ?? [];
  const entry: TimelineEntry = {
    event,
    by,
    at: now,
    position: getStepPosition(order, command),
    transfers: transfers.filter((transfer) => transfer.amount_cny > 0),
  };
  const impliesArrival = event === 'load' && order.arrived_at === null;
  const impliedEntries: TimelineEntry[] = impliesArrival
    ? [{ ...entry, event: 'arrive', transfers: [] }]
    : [];
  const advanced = { ...order, status, timeline: [...order.timeline, ...impliedEntries, entry] };
  const releasedFreight = entry.transfers.find((transfer) => transfer.purpose === 'freight');

  return {
    entry,
    order: {
      ...advanced,
      escrow_cny: getOrderDistribution(advanced).escrow,
      policy_status: getPolicyStatus(advanced),
      arrived_at: findTimelineEntry(advanced, 'arrive')?.at ?? null,
      delivered_at: findTimelineEntry(advanced, 'deliver')?.at ?? null,
      auto_release_at: status === 'delivered' ? now + AUTO_RELEASE_DELAY_MS : null,
      overdue_at: getOverdueAt(advanced),
      ended_at: isOrderEnded(advanced) ? getEndTime(order, command) : null,
      dispute: getDispute(order, command),
      points: calculatePoints(releasedFreight?.amount_cny ?? 0),
      updated_at: now,
    },
  };
}
