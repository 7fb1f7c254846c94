import {
  collections,
  MAX_THREADS_PER_LOAD,
  type Message,
  type ReadMark,
  type Role,
  type Thread,
  type ThreadStatus,
} from '@camelbell/domain';
import type { ListSpec, QueryFilter, QuerySpec } from './querySpec';

const THREAD_PAGE_SIZE = 20;
const MESSAGE_PAGE_SIZE = 30;
const MAX_ACTIVE_DRIVER_THREADS = 100;
export const MAX_UNANSWERED_QUOTES = 100;

function selectRecentThreads(filters: QueryFilter<Thread>[], limit: number): ListSpec<Thread> {
  return {
    collection: collections.threads,
    filters,
    orderBy: { field: 'updated_at', direction: 'desc' },
    limit,
  };
}

export function selectOwnThreads(role: Role, userId: string): ListSpec<Thread> {
  return selectRecentThreads(
    [{ field: `${role}_id`, operator: '==', value: userId }],
    THREAD_PAGE_SIZE,
  );
}

/** The driver's negotiations and unanswered invitations. */
export function selectActiveDriverThreads(driverId: string): ListSpec<Thread> {
  return selectRecentThreads(
    [
      { field: 'driver_id', operator: '==', value: driverId },
      { field: 'status', operator: 'in', value: ['negotiating', 'invited'] },
    ],
    MAX_ACTIVE_DRIVER_THREADS,
  );
}

/** The threads, on all of the shipper's loads, whose active offer is the driver's. */
export function selectUnansweredQuotes(shipperId: string): ListSpec<Thread> {
  return selectRecentThreads(
    [
      { field: 'shipper_id', operator: '==', value: shipperId },
      { field: 'status', operator: '==', value: 'negotiating' },
      { field: 'offer.from_role', operator: '==', value: 'driver' },
    ],
    MAX_UNANSWERED_QUOTES,
  );
}

function createLoadFilters(
  shipperId: string,
  loadId: string,
  statuses: ThreadStatus[],
): QueryFilter<Thread>[] {
  return [
    { field: 'shipper_id', operator: '==', value: shipperId },
    { field: 'load_id', operator: '==', value: loadId },
    { field: 'status', operator: 'in', value: statuses },
  ];
}

/** Every negotiation and unanswered invitation on a load. The server enforces the same limit. */
export function selectActiveLoadThreads(shipperId: string, loadId: string): ListSpec<Thread> {
  const filters = createLoadFilters(shipperId, loadId, ['negotiating', 'invited']);
  return selectRecentThreads(filters, MAX_THREADS_PER_LOAD);
}

export function selectInactiveLoadThreads(shipperId: string, loadId: string): ListSpec<Thread> {
  const filters = createLoadFilters(shipperId, loadId, ['idle', 'booked', 'closed']);
  return selectRecentThreads(filters, THREAD_PAGE_SIZE);
}

/** Newest first. */
export function selectMessages(threadId: string): ListSpec<Message> {
  return {
    collection: collections.messages(threadId),
    filters: [],
    orderBy: { field: 'sequence', direction: 'desc' },
    limit: MESSAGE_PAGE_SIZE,
  };
}

/**
 * Includes the mark of every fully read thread among the newest `threadCount`, because the
 * `message_at` of such a mark equals its thread's `updated_at`.
 */
export function selectReadMarks(userId: string, threadCount: number): QuerySpec<ReadMark> {
  // Whole pages keep the listener stable. The additional page covers ties in `message_at`.
  const pageCount = Math.ceil(threadCount / THREAD_PAGE_SIZE) + 1;
  return {
    collection: collections.readMarks(userId),
    filters: [],
    orderBy: { field: 'message_at', direction: 'desc' },
    limit: pageCount * THREAD_PAGE_SIZE,
  };
}
