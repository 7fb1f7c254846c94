import type { Region } from '@/features/common/place-search';
import { createUserStore } from '@/shared/storage';
import { addRecentRegion, DEFAULT_FILTERS, type BoardFilters } from '../lib/filters';

interface BoardFilterStore {
  filters: BoardFilters;
  recentRegions: Region[];
}

export const useFilterStore = createUserStore<BoardFilterStore>({
  name: 'boardFilters',
  version: 1,
  initialState: { filters: DEFAULT_FILTERS, recentRegions: [] },
});

export function saveFilters(patch: Partial<BoardFilters>): void {
  const region = patch.originCity ?? patch.dest;
  useFilterStore.setState(({ filters, recentRegions }) => ({
    filters: { ...filters, ...patch },
    recentRegions: region ? addRecentRegion(recentRegions, region) : recentRegions,
  }));
}
