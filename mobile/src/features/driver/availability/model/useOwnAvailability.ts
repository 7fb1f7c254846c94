import { collections, type AvailableTruck } from '@camelbell/domain';
import { mapQueryState, useLiveDocument, type QueryState } from '@/shared/api';
import { useUserId } from '@/shared/session';
import { getActiveAvailability } from '../lib/position';

/** The data is null while the "Available" switch is off. */
export function useOwnAvailability(now: number): QueryState<AvailableTruck | null> {
  const state = useLiveDocument(collections.availableTrucks, useUserId());
  return mapQueryState(state, (availability) => getActiveAvailability(availability, now));
}
