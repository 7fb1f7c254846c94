import type { Load } from '@camelbell/domain';
import { mapQueryState, useLiveQuery } from '@/shared/api';
import { selectActiveLoadThreads, selectInactiveLoadThreads } from '@/shared/api/queries/threads';

/** The load's threads without an active offer: invitations or the booked one, then the others. */
export function useOtherThreads(load: Load) {
  const activeState = useLiveQuery(selectActiveLoadThreads(load.shipper_id, load.id));
  const inactiveState = useLiveQuery(selectInactiveLoadThreads(load.shipper_id, load.id));
  const invitations = (activeState.data ?? []).filter(({ status }) => status === 'invited');

  return mapQueryState(inactiveState, (threads) => {
    const leadingThreads = [...invitations, ...threads.filter(({ status }) => status === 'booked')];
    // Compared by id: a thread that changes status is in both results until both listeners fire.
    const remainingThreads = threads.filter(
      (thread) => !leadingThreads.some(({ id }) => id === thread.id),
    );
    return [...leadingThreads, ...remainingThreads];
  });
}
