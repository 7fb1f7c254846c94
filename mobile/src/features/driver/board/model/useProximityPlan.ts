import { getDistanceKm, MINUTE_MS } from '@camelbell/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchCount, useFetchedState, type QueryState } from '@/shared/api';
import { useIsScreenActive } from '@/shared/hooks';
import { useUserId } from '@/shared/session';
import {
  planProximitySearch,
  type ProximityPlan,
  type ProximitySearch,
} from '../lib/proximityPlan';

const PLAN_STALE_TIME_MS = 10 * MINUTE_MS;
const REPLAN_DISTANCE_KM = 1;

/** A null `search` disables the hook. */
export function useProximityPlan(search: ProximitySearch | null): QueryState<ProximityPlan> {
  const isActive = useIsScreenActive();
  // The key omits the centre, so that a driver who has moved offline still has his saved list.
  const result = useQuery({
    queryKey: ['count', useUserId(), 'proximityPlan', search?.criteria, search?.radiusKm],
    queryFn: search === null ? skipToken : () => planProximitySearch(search, fetchCount),
    enabled: isActive,
    staleTime: PLAN_STALE_TIME_MS,
  });

  const { data: plan, refetch } = result;
  const hasMoved =
    search !== null &&
    plan !== undefined &&
    getDistanceKm(plan.center, search.center) > REPLAN_DISTANCE_KM;
  useEffect(() => {
    if (isActive && hasMoved) void refetch();
  }, [hasMoved, isActive, plan, refetch]);

  return useFetchedState(result);
}
