import { STALE_LOCATION_MS, type Order, type Tracking } from '@camelbell/domain';
import type { QueryState } from '@/shared/api';

interface Staleness {
  since: number;
  cause: 'ping_timeout' | 'listener';
}

/** Returns null while the position is current, or while none is due yet. */
export function getStaleness(
  order: Order,
  tracking: QueryState<Tracking | null>,
  now: number,
): Staleness | null {
  // Pings are due from the first trip step at the latest.
  const since = tracking.data?.latest_ping?.recorded_at ?? order.arrived_at;
  if (tracking.error !== null) return { since: since ?? order.updated_at, cause: 'listener' };
  if (tracking.status === 'loading' || since === null) return null;
  return now - since >= STALE_LOCATION_MS ? { since, cause: 'ping_timeout' } : null;
}
