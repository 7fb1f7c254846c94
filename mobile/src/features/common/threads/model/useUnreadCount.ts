import { useLiveList } from '@/shared/api';
import type { ThreadsTab } from '@/shared/navigation';
import { useRole, useUserId } from '@/shared/session';
import { selectTabThreads } from '../lib/threadTabs';
import { useUnreadThreadIds } from './useUnreadThreadIds';

/** Counts the unread threads among the latest, those that wait for the user and the booked ones. */
export function useUnreadCount(): number {
  const role = useRole();
  const userId = useUserId();
  const selectThreads = (tab: ThreadsTab) => selectTabThreads(tab, role, userId);

  const { data: latestThreads = [], hasMore } = useLiveList(selectThreads('all'));
  const { data: waitingThreads = [] } = useLiveList(hasMore ? selectThreads('own_turn') : null);
  const { data: bookedThreads = [] } = useLiveList(hasMore ? selectThreads('booked') : null);
  return useUnreadThreadIds([...latestThreads, ...waitingThreads, ...bookedThreads]).size;
}
