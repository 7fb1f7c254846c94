import type { ReadMark, Role, Thread } from '@camelbell/domain';

export function isThreadUnread(
  { last_message: message }: Pick<Thread, 'last_message'>,
  role: Role,
  readMark: ReadMark | null,
): boolean {
  if (message.from_role === role) return false;
  // A cancelled order adds this event to every rival's thread. It is addressed to the drivers.
  const isReopening = message.content.kind === 'event' && message.content.event === 'load_reopened';
  if (isReopening && role === 'shipper') return false;
  return message.sequence > (readMark?.sequence ?? 0);
}

export function getUnreadThreadIds(
  threads: Thread[],
  role: Role,
  readMarks: ReadMark[],
): Set<string> {
  const marksByThreadId = new Map(readMarks.map((mark) => [mark.thread_id, mark]));
  const unreadThreads = threads.filter((thread) =>
    isThreadUnread(thread, role, marksByThreadId.get(thread.id) ?? null),
  );
  return new Set(unreadThreads.map((thread) => thread.id));
}
