import { RATING_WINDOW_MS } from '../limits';
import type { Order, OrderPhoto, Place, Role } from '../model';
import { isOrderEnded } from '../model';
import { getOrderDistribution } from './transfers';

const PINNED_STOP_RADIUS_KM = 2;
/** A stop without a pin is a division's centre, and the real address may be anywhere in it. */
const DIVISION_STOP_RADIUS_KM = 30;

export function isFarFromStop(stop: Place, distanceKm: number): boolean {
  return distanceKm > (stop.pinned ? PINNED_STOP_RADIUS_KM : DIVISION_STOP_RADIUS_KM);
}

/** True from payment until the order ends. */
export function isOrderTrackable(order: Pick<Order, 'status'>): boolean {
  return order.status !== 'awaiting_payment' && !isOrderEnded(order);
}

export function canRateOrder(order: Order, role: Role, now: number): boolean {
  return (
    order.status === 'completed' &&
    order.ratings[role] === null &&
    order.ended_at !== null &&
    now <= order.ended_at + RATING_WINDOW_MS
  );
}

/** A delivery photo is the driver's, from Delivered on. Either side adds photos to a dispute. */
export function canAddOrderPhoto(order: Order, role: Role, kind: OrderPhoto['kind']): boolean {
  if (kind === 'dispute') return order.status === 'disputed';
  return role === 'driver' && order.delivered_at !== null;
}

/** A claim needs an active policy whose premium has reached the insurer. */
export function canRecordClaim(order: Order): boolean {
  return order.policy_status === 'active' && getOrderDistribution(order).insurer > 0;
}
