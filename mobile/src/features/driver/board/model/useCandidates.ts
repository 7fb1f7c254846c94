import { mapQueryState, useLiveQuery, type QueryState } from '@/shared/api';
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

  // The result takes the status of a query that has no data, so that it is never wrongly short.
  const states = plan?.secondary ? [primaryState, secondaryState] : [primaryState];
  const decidingState =
    states.find(({ data }) => data === undefined) ??
    states.find(({ status }) => status === 'stale') ??
    primaryState;
  return mapQueryState(decidingState, () =>
    plan
      ? mergeCandidates(plan, primaryState.data ?? [], secondaryState.data ?? [])
      : NO_CANDIDATES,
  );
}
