import { combineQueryStates, useLiveQuery, type QueryState } from '@/shared/api';
import {
  mergeCandidates,
  NO_CANDIDATES,
  type CandidatePlan,
  type Candidates,
} from '../lib/candidates';

/** Listens to the queries of `plan`. A null `plan` disables the hook. */
export function useCandidates(plan: CandidatePlan | null): QueryState<Candidates> {
  const primaryState = useLiveQuery(plan?.primary ?? null);
  const secondaryState = useLiveQuery(plan?.secondary ?? null);

  return combineQueryStates(
    plan?.secondary ? [primaryState, secondaryState] : [primaryState],
    () =>
      plan
        ? mergeCandidates(plan, primaryState.data ?? [], secondaryState.data ?? [])
        : NO_CANDIDATES,
  );
}
