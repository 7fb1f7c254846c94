import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiError, toApiError } from './apiError';
import { useIsOffline } from './network';
import { toQueryState, type QueryState } from './queryState';

/** Converts the result of a one-off fetch to the state shape that live queries have. */
export function useFetchedState<Data>(result: UseQueryResult<Data>): QueryState<Data> {
  const { data, error, isSuccess, isFetching, refetch } = result;
  const isOffline = useIsOffline();
  return useMemo(() => {
    const fetchError = error === null ? null : toApiError(error);
    return toQueryState(data, {
      error: isOffline ? new ApiError('offline') : fetchError,
      isConfirmed: isSuccess && !isFetching,
      retry: () => void refetch(),
    });
  }, [data, error, isFetching, isOffline, isSuccess, refetch]);
}
