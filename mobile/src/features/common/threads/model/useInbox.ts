import { useState } from 'react';
import { mapListState, useLiveList } from '@/shared/api';
import { useRouteParams, type ThreadsTab } from '@/shared/navigation';
import { useRole, useUserId } from '@/shared/session';
import { filterTabThreads, selectTabThreads } from '../lib/threadTabs';
import { useUnreadThreadIds } from './useUnreadThreadIds';

/** The selected tab's threads, most recently updated first, and the ids of the unread ones. */
export function useInbox(now: number) {
  const role = useRole();
  const userId = useUserId();
  const [tab, setTab] = useState<ThreadsTab>(useRouteParams<'Threads'>()?.tab ?? 'all');
  const listState = useLiveList(selectTabThreads(tab, role, userId));
  const threadsState = mapListState(listState, (threads) =>
    filterTabThreads(threads, tab, role, now),
  );

  return {
    tab,
    setTab,
    threadsState,
    unreadThreadIds: useUnreadThreadIds(threadsState.data ?? []),
  };
}
