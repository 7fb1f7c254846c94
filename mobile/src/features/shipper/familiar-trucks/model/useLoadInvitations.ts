import type { ThreadStatus } from '@camelbell/domain';
import { useInviteDrivers } from '@/features/common/threads';
import { useLiveQuery } from '@/shared/api';
import { selectActiveLoadThreads } from '@/shared/api/queries/threads';
import { useUserId } from '@/shared/session';

/** Invites drivers to one load, and tracks who is already invited or negotiating. */
export function useLoadInvitations(loadId: string) {
  const { inviteDrivers, pendingDriverIds, isDisabled } = useInviteDrivers();
  const { data: threads = [] } = useLiveQuery(selectActiveLoadThreads(useUserId(), loadId));

  /** Returns null for a driver who can be invited. */
  function getThreadStatus(driverId: string): ThreadStatus | null {
    return threads.find((thread) => thread.driver_id === driverId)?.status ?? null;
  }

  return {
    inviteDrivers: (driverIds: string[]) => void inviteDrivers(loadId, driverIds),
    getThreadStatus,
    pendingDriverIds,
    isDisabled,
  };
}

export type LoadInvitations = ReturnType<typeof useLoadInvitations>;
