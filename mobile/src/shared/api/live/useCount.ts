import { skipToken, useQuery } from '@tanstack/react-query';
import { getCountFromServer } from 'firebase/firestore';
import { useEffect, useRef } from 'react';
import { useIsScreenActive } from '../../hooks';
import { useSessionUserId } from '../../session/sessionStore';
import type { QuerySpec } from '../queries/querySpec';
import type { QueryState } from '../queryState';
import { useFetchedState } from '../useFetchedState';
import { buildQuery } from './firestoreSources';

/** Firestore bills a count of up to 1,000 documents as one read. */
export const MAX_COUNT = 1000;

export async function fetchCount<Document>(spec: QuerySpec<Document>): Promise<number> {
  const snapshot = await getCountFromServer(buildQuery({ ...spec, limit: MAX_COUNT }));
  return snapshot.data().count;
}

/**
 * Counts the matches of `spec` up to MAX_COUNT, ignoring `spec.limit`. It counts again when the
 * screen becomes active and when the identity of `refreshKey`, such as a live list's data, changes.
 */
export function useCount<Document>(
  spec: QuerySpec<Document> | null,
  refreshKey?: unknown,
): QueryState<number> {
  const isEnabled = useIsScreenActive() && spec !== null;
  const result = useQuery({
    queryKey: ['count', useSessionUserId(), spec],
    queryFn: spec === null ? skipToken : () => fetchCount(spec),
    enabled: isEnabled,
  });

  const { refetch } = result;
  const previousRefreshKey = useRef(refreshKey);
  useEffect(() => {
    if (isEnabled && previousRefreshKey.current !== refreshKey) void refetch();
    previousRefreshKey.current = refreshKey;
  }, [isEnabled, refetch, refreshKey]);

  return useFetchedState(result);
}
