import { MAX_RANKED_CANDIDATES, type Load } from '@camelbell/domain';
import { useEffect } from 'react';
import { mapQueryState, useLiveList, type ListState } from '@/shared/api';
import { selectOpenLoads } from '@/shared/api/queries/board';
import { NO_CANDIDATES } from '../lib/candidates';
import {
  isPagedView,
  isProximityView,
  resolveFilters,
  toLoadCriteria,
  type BoardFilters,
} from '../lib/filters';
import { rankLoads } from '../lib/ranking';
import { useCandidates } from './useCandidates';
import type { DriverContext } from './useDriverContext';
import { useProximityPlan } from './useProximityPlan';

const PAGE_SIZE = 20;
/** Fewer rows may not fill the screen, and then no scrolling requests the next page. */
const MIN_VISIBLE_ROWS = 5;

/** Reads the candidates of a ranked view. Null `filters` disable the hook. */
function useRankedCandidates(filters: BoardFilters | null, { position, truck }: DriverContext) {
  const criteria = filters && toLoadCriteria(filters, truck);
  const radiusKm = filters?.radiusKm ?? null;
  const center = filters !== null && isProximityView(filters) ? position : null;
  const proximityState = useProximityPlan(criteria && center && { criteria, center, radiusKm });

  const area = position !== null && radiusKm !== null ? { center: position, radiusKm } : null;
  const newestPlan = criteria && {
    primary: selectOpenLoads(criteria, area, MAX_RANKED_CANDIDATES),
  };
  const plan = center === null ? newestPlan : (proximityState.data ?? null);
  const candidatesState = useCandidates(plan);
  return plan === null ? mapQueryState(proximityState, () => NO_CANDIDATES) : candidatesState;
}

/** The live list of open loads for `savedFilters`, and the filters that were applicable. */
export function useLoadSearch(savedFilters: BoardFilters, driver: DriverContext) {
  const filters = resolveFilters(savedFilters, driver);

  // A query that starts before the truck and position are known would have to be read again.
  const isReady = isPagedView(savedFilters) || !(driver.isLocating || driver.isTruckLoading);
  const isPaged = isPagedView(filters);
  const pagedState = useLiveList(
    isReady && isPaged
      ? selectOpenLoads(toLoadCriteria(filters, driver.truck), null, PAGE_SIZE)
      : null,
  );
  const candidatesState = useRankedCandidates(isReady && !isPaged ? filters : null, driver);
  const { loads: candidateLoads, ...coverage } = candidatesState.data ?? NO_CANDIDATES;

  const sourceState = isPaged ? pagedState : mapQueryState(candidatesState, () => candidateLoads);
  const { hasMore, loadMore } = pagedState;
  const state: ListState<Load> = {
    ...pagedState,
    ...mapQueryState(sourceState, (loads) => rankLoads(loads, filters, driver)),
  };

  const needsMoreRows = hasMore && (state.data?.length ?? 0) < MIN_VISIBLE_ROWS;
  useEffect(() => {
    if (needsMoreRows) loadMore();
  }, [loadMore, needsMoreRows]);

  return { filters, state, ...coverage };
}
