import { useLiveList, useLiveQuery } from '@/shared/api';
import { selectOwnThreads, selectReadMarks } from '@/shared/api/queries/threads';
import { useRole, useUserId } from '@/shared/session';
import { getUnreadThreadIds } from '../lib/unread';

/** The user's threads, most recently updated first, and the ids of the unread ones among them. */
export function useInbox() {
  const role = useRole();
  const userId = useUserId();
  const threadsState = useLiveList(selectOwnThreads(role, userId));
  const threads = threadsState.data ?? [];
  const { data: readMarks } = useLiveQuery(
    threads.length === 0 ? null : selectReadMarks(userId, threads.length),
  );

  const unreadThreadIds = readMarks
    ? getUnreadThreadIds(threads, role, readMarks)
    : new Set<string>();
  return { threadsState, unreadThreadIds };
}
