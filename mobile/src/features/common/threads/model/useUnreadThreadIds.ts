import type { Thread } from '@camelbell/domain';
import { useLiveQuery } from '@/shared/api';
import { MAX_READ_MARKS, selectReadMarks } from '@/shared/api/queries/threads';
import { useRole, useUserId } from '@/shared/session';
import { getReadMarkStartTime, getUnreadThreadIds } from '../lib/unread';

/** Returns the ids of the unread ones among `threads`. It is empty until the read marks load. */
export function useUnreadThreadIds(threads: Thread[]): Set<string> {
  const role = useRole();
  const userId = useUserId();
  const startAt = getReadMarkStartTime(threads, role);
  const { data: readMarks } = useLiveQuery(
    startAt === null ? null : selectReadMarks(userId, startAt),
  );
  return readMarks ? getUnreadThreadIds(threads, role, readMarks, MAX_READ_MARKS) : new Set();
}
