import {
  assessFit,
  getLoadStatus,
  type Load,
  type LoadStatus,
  type Thread,
  type Truck,
} from '@camelbell/domain';
import { isOverCapacity } from '@/features/driver/board/lib/ranking';

/** The state of a load for one driver. It selects the bottom bar. */
export type LoadSituation =
  | { kind: 'own_order'; orderId: string }
  | { kind: 'closed'; status: Exclude<LoadStatus, 'open'> }
  | { kind: 'over_capacity' }
  | { kind: 'negotiating' }
  | { kind: 'quotable' };

export function getLoadSituation(
  load: Load,
  thread: Pick<Thread, 'status' | 'order_id'> | null,
  truck: Truck | null,
  now: number,
): LoadSituation {
  if (thread?.status === 'booked' && thread.order_id !== null) {
    return { kind: 'own_order', orderId: thread.order_id };
  }
  const status = getLoadStatus(load, now);
  if (status !== 'open') return { kind: 'closed', status };
  if (thread?.status === 'negotiating') return { kind: 'negotiating' };
  return { kind: isOverCapacity(load, truck) ? 'over_capacity' : 'quotable' };
}

/** Returns the price at which `truck` can book `load` at once. A null `truck` is not yet verified. */
export function getInstantPrice(load: Load, truck: Truck | null): number | null {
  const isEligible = truck === null || assessFit(load, truck).fits;
  return load.instant_booking && isEligible ? load.target_price_cny : null;
}
