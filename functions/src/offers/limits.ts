import {
  MAX_ACTIVE_OFFERS_PER_DRIVER,
  MAX_THREADS_PER_LOAD,
  MAX_TOTAL_THREADS_PER_LOAD,
} from '@camelbell/domain';
import { getThreadCount } from '../loads/store';
import { assertBelowLimit } from '../platform/rateLimit';
import type { Negotiation } from './negotiation';

/** These limit new negotiations. An instant booking starts none, so it is exempt. */

/** An invited driver is already counted. */
export function assertBelowThreadLimit({ load, thread, isNewThread }: Negotiation): void {
  if (thread.status === 'invited') return;
  const driverCount = load.quote_count + load.invitation_count;
  assertBelowLimit('threads_per_load', driverCount, MAX_THREADS_PER_LOAD);
  if (!isNewThread) return;
  assertBelowLimit('total_threads_per_load', getThreadCount(load), MAX_TOTAL_THREADS_PER_LOAD);
}

/** An offer on an expired load does not count, whether or not the sweep has ended it. */
export function assertBelowOfferLimit({ activity }: Negotiation, now: number): void {
  const unexpired = activity.negotiations.filter(({ schedule }) => now < schedule.load_to);
  assertBelowLimit('active_offers', unexpired.length, MAX_ACTIVE_OFFERS_PER_DRIVER);
}
