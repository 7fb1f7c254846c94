import { MINUTE_MS, type CallInput, type CallResult } from '@camelbell/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useIsScreenActive } from '../../hooks';
import { useSessionUserId } from '../../session/sessionStore';
import type { QueryState } from '../queryState';
import { useFetchedState } from '../useFetchedState';
import { call, type ReadOnlyCallName } from './call';

const RESULT_GC_TIME_MS = 5 * MINUTE_MS;

interface CallQueryOptions {
  /** How long a result is reused when the screen becomes active again. Default 0. */
  staleTimeMs?: number;
  /** Returns the previous input's result, unconfirmed, while the new one loads. */
  keepPrevious?: boolean;
}

/** Reads through a read-only call. A null `input` disables it. Results are not persisted. */
export function useCallQuery<Name extends ReadOnlyCallName>(
  name: Name,
  input: CallInput<Name> | null,
  { staleTimeMs = 0, keepPrevious = false }: CallQueryOptions = {},
): QueryState<CallResult<Name>> {
  const result = useQuery<CallResult<Name>>({
    queryKey: ['call', useSessionUserId(), name, input],
    queryFn: input === null ? skipToken : () => call(name, input),
    enabled: useIsScreenActive(),
    staleTime: staleTimeMs,
    gcTime: RESULT_GC_TIME_MS,
    placeholderData: keepPrevious && input !== null ? keepPreviousData : undefined,
  });
  return useFetchedState(result);
}
