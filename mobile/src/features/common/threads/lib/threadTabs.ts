import { getOtherRole, type Role, type Thread } from '@camelbell/domain';
import type { ListSpec } from '@/shared/api/queries/querySpec';
import {
  selectActiveThreads,
  selectBookedThreads,
  selectOwnThreads,
  selectUnansweredQuotes,
} from '@/shared/api/queries/threads';
import type { ThreadsTab } from '@/shared/navigation';
import { isTurnOf } from './threadActions';

/** The result can hold threads of other tabs, which `filterTabThreads` removes. */
export function selectTabThreads(tab: ThreadsTab, role: Role, userId: string): ListSpec<Thread> {
  if (tab === 'all') return selectOwnThreads(role, userId);
  if (tab === 'booked') return selectBookedThreads(role, userId);
  if (tab === 'own_turn' && role === 'shipper') return selectUnansweredQuotes(userId);
  return selectActiveThreads(role, userId);
}

export function filterTabThreads(
  threads: Thread[],
  tab: ThreadsTab,
  role: Role,
  now: number,
): Thread[] {
  if (tab === 'all' || tab === 'booked') return threads;
  const answeringRole = tab === 'own_turn' ? role : getOtherRole(role);
  return threads.filter((thread) => isTurnOf(thread, answeringRole, now));
}
