import { useState } from 'react';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';
import {
  countActiveFilters,
  DEFAULT_FILTERS,
  requiresPosition,
  type BoardFilters,
} from '../lib/filters';
import { saveFilters, useFilterStore } from './filterStore';
import { useDriverContext } from './useDriverContext';
import { useLoadSearch } from './useLoadSearch';

type FilterEditor = 'origin' | 'dest' | 'sheet';

export function useBoard() {
  const { t } = useTranslation('board');
  const showToast = useToast();
  const driver = useDriverContext();
  const { filters: savedFilters, recentRegions } = useFilterStore();
  const search = useLoadSearch(savedFilters, driver);
  const [editor, setEditor] = useState<FilterEditor | null>(null);

  async function locateDriver(): Promise<void> {
    if ((await driver.requestPosition()) === null) showToast(t('position.unavailable'), 'info');
  }

  function updateFilters(patch: Partial<BoardFilters>): void {
    saveFilters(patch);
    if (requiresPosition(patch) && driver.position === null) void driver.requestPosition();
  }

  return {
    ...search,
    driver,
    recentRegions,
    savedSort: savedFilters.sort,
    filterCount: countActiveFilters(search.filters),
    isPositionMissing:
      requiresPosition(savedFilters) && driver.position === null && !driver.isLocating,
    editor,
    openEditor: (nextEditor: FilterEditor) => setEditor(nextEditor),
    closeEditor: () => setEditor(null),
    updateFilters,
    clearFilters: () => saveFilters({ ...DEFAULT_FILTERS, sort: savedFilters.sort }),
    locateDriver: () => void locateDriver(),
  };
}

export type Board = ReturnType<typeof useBoard>;
