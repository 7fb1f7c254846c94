import type { Load } from '@camelbell/domain';
import { useLoadInvitations } from '@/features/shipper/familiar-trucks';
import { useCallQuery } from '@/shared/api';

export function useMatchingTrucks(load: Load) {
  const matchesState = useCallQuery('listMatchingTrucks', { load_id: load.id });
  const invitations = useLoadInvitations(load.id);

  const uninvitedDriverIds = (matchesState.data?.matches ?? [])
    .map((match) => match.available_truck.driver_id)
    .filter((driverId) => invitations.getThreadStatus(driverId) === null);

  return { matchesState, invitations, uninvitedDriverIds };
}
