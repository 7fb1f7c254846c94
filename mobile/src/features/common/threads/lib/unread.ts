import {
  getChinaDayStart,
  type ReadMark,
  type Role,
  type Thread,
  type ThreadEvent,
} from '@camelbell/domain';

/** One change of a load adds such an event to each of its threads, to inform the drivers. */
const LOAD_EVENTS: ThreadEvent[] = [
  'load_edited',
  'load_cancelled',
  'load_expired',
  'load_booked_by_other',
  'load_reopened',
];

export function isThreadUnread(
  { last_message: message }: Pick<Thread, 'last_message'>,
  role: Role,
  readMark: ReadMark | null,
): boolean {
  if (message.from_role === role) return false;
  const isLoadEvent =
    message.content.kind === 'event' && LOAD_EVENTS.includes(message.content.event);
  if (isLoadEvent && role === 'shipper') return false;
  return message.sequence > (readMark?.sequence ?? 0);
}

/**
 * Returns a time from which the read marks decide every one of `threads`, or null if none can be
 * unread. The mark of a fully read thread has the thread's `updated_at` as its `message_at`.
 */
export function getReadMarkStartTime(threads: Thread[], role: Role): number | null {
  const updateTimes = threads
    .filter((thread) => isThreadUnread(thread, role, null))
    .map((thread) => thread.updated_at);
  // Whole days keep the listener running as threads change.
  return updateTimes.length === 0 ? null : getChinaDayStart(Math.min(...updateTimes));
}

/** `readMarks` is newest first. At `queryLimit`, a thread older than all of them counts as read. */
export function getUnreadThreadIds(
  threads: Thread[],
  role: Role,
  readMarks: ReadMark[],
  queryLimit: number,
): Set<string> {
  const cutoffAt = readMarks[queryLimit - 1]?.message_at ?? 0;
  const marksByThreadId = new Map(readMarks.map((mark) => [mark.thread_id, mark]));
  const unreadThreads = threads.filter(
    (thread) =>
      thread.updated_at > cutoffAt &&
      isThreadUnread(thread, role, marksByThreadId.get(thread.id) ?? null),
  );
  return new Set(unreadThreads.map((thread) => thread.id));
}
