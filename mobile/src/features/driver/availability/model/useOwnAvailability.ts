import type { AvailableTruck } from '@camelbell/domain';
import { mapQueryState, useLiveQuery, type QueryState } from '@/shared/api';
import { selectOwnAvailability } from '@/shared/api/queries/trucks';
import { useUserId } from '@/shared/session';
import { getActiveAvailability } from '../lib/position';

/** The data is null while the "Available" switch is off. */
export function useOwnAvailability(now: number): QueryState<AvailableTruck | null> {
  const state = useLiveQuery(selectOwnAvailability(useUserId()));
  return mapQueryState(state, ([truck]) => getActiveAvailability(truck ?? null, now));
}
