import type { Load } from '@camelbell/domain';
import { mapQueryState, useLiveQuery } from '@/shared/api';
import { selectActiveLoadThreads, selectInactiveLoadThreads } from '@/shared/api/queries/threads';

/** The load's threads without an active offer: invitations, then the most recent others. */
export function useOtherThreads(load: Load) {
  const activeState = useLiveQuery(selectActiveLoadThreads(load.shipper_id, load.id));
  const inactiveState = useLiveQuery(selectInactiveLoadThreads(load.shipper_id, load.id));
  const invitations = (activeState.data ?? []).filter(({ status }) => status === 'invited');

  // A thread that changes status is in both results until both listeners have fired.
  return mapQueryState(inactiveState, (threads) => [
    ...invitations,
    ...threads.filter((thread) => !invitations.some(({ id }) => id === thread.id)),
  ]);
}
