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
const ACTIVE_THREAD_PAGE_SIZE = 100;
export const MAX_READ_MARKS = 200;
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

/** The user's negotiations and unanswered invitations. */
export function selectActiveThreads(role: Role, userId: string): ListSpec<Thread> {
  return selectRecentThreads(
    [
      { field: `${role}_id`, operator: '==', value: userId },
      { field: 'status', operator: 'in', value: ['negotiating', 'invited'] },
    ],
    ACTIVE_THREAD_PAGE_SIZE,
  );
}

export function selectBookedThreads(role: Role, userId: string): ListSpec<Thread> {
  return selectRecentThreads(
    [
      { field: `${role}_id`, operator: '==', value: userId },
      { field: 'status', operator: '==', value: 'booked' },
    ],
    THREAD_PAGE_SIZE,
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

/** The marks of messages from `startAt` on, newest first. */
export function selectReadMarks(userId: string, startAt: number): QuerySpec<ReadMark> {
  return {
    collection: collections.readMarks(userId),
    filters: [{ field: 'message_at', operator: '>=', value: startAt }],
    orderBy: { field: 'message_at', direction: 'desc' },
    limit: MAX_READ_MARKS,
  };
}
