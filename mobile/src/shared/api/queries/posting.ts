import { collections, MAX_SAVED_PLACES, type Load, type SavedPlace } from '@camelbell/domain';
import type { QuerySpec } from './querySpec';

const RECENT_LOAD_COUNT = 30;

export function selectRecentLoads(shipperId: string): QuerySpec<Load> {
  return {
    collection: collections.loads,
    filters: [{ field: 'shipper_id', operator: '==', value: shipperId }],
    orderBy: { field: 'created_at', direction: 'desc' },
    limit: RECENT_LOAD_COUNT,
  };
}

export function selectSavedPlaces(userId: string): QuerySpec<SavedPlace> {
  return {
    collection: collections.savedPlaces(userId),
    filters: [],
    orderBy: { field: 'saved_at', direction: 'desc' },
    limit: MAX_SAVED_PLACES,
  };
}
