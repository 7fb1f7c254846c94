import { useLiveQuery } from '@/shared/api';
import { selectSavedPlaces } from '@/shared/api/queries/posting';
import { useUserId } from '@/shared/session';

export function useSavedPlaces() {
  return useLiveQuery(selectSavedPlaces(useUserId()));
}
