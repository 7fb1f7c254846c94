import type { Order } from '@camelbell/domain';
import { collections, findTimelineEntry, isOrderEnded, toTripSchedule } from '@camelbell/domain';
import { driverActivities } from '../accounts/activity';
import type { Transaction } from '../platform/transaction';

function syncPolicy(tx: Transaction, before: Order | null, after: Order): void {
  const { id, shipper_id, driver_id, cargo_value_cny, premium_cny, policy_status } = after;
  const isUnchanged =
    (before?.policy_status ?? null) === policy_status &&
    (before?.cargo_value_cny ?? null) === cargo_value_cny;
  if (isUnchanged) return;

  const ref = tx.doc(collections.policies, id);
  if (policy_status === null || cargo_value_cny === null) {
    tx.delete(ref);
    return;
  }
  const policy = { id, order_id: id, shipper_id, driver_id, cargo_value_cny, premium_cny };
  tx.set(ref, { ...policy, status: policy_status });
}

/** How an order occupies its driver's truck. */
function getTripStage(order: Order | null): 'none' | 'booked' | 'loaded' {
  if (order === null || isOrderEnded(order) || order.delivered_at !== null) return 'none';
  return findTimelineEntry(order, 'load') ? 'loaded' : 'booked';
}

async function syncDriverTrips(tx: Transaction, before: Order | null, after: Order) {
  const stage = getTripStage(after);
  if (stage === getTripStage(before)) return;

  const ref = tx.doc(driverActivities, after.driver_id);
  const activity = await tx.getRequired(ref);
  const trips = activity.trips.filter(({ order_id }) => order_id !== after.id);
  if (stage !== 'none') {
    const schedule = toTripSchedule(after.load);
    const loadedEntry = findTimelineEntry(after, 'load');
    if (loadedEntry) schedule.loaded_at = loadedEntry.at;
    trips.push({ order_id: after.id, schedule });
  }
  tx.set(ref, { ...activity, trips });
}

/**
 * Writes an order, and keeps its policy and its driver's list of trips consistent with it.
 * @param before null for a new order.
 */
export async function saveOrder(tx: Transaction, before: Order | null, after: Order) {
  const ref = tx.doc(collections.orders, after.id);
  if (before === null) tx.create(ref, after);
  else tx.set(ref, after);
  syncPolicy(tx, before, after);
  await syncDriverTrips(tx, before, after);
}

/** For changes outside the state machine, such as a rating or a photo. */
export async function updateOrder(
  tx: Transaction,
  order: Order,
  changes: Partial<Order>,
  now: number,
): Promise<Order> {
  const updated = { ...order, ...changes, updated_at: now };
  await saveOrder(tx, order, updated);
  return updated;
}
