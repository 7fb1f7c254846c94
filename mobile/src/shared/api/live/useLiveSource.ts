import { hashKey, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useIsScreenActive } from '../../hooks';
import { useSessionUserId } from '../../session/sessionStore';
import { ApiError } from '../apiError';
import { useIsOffline } from '../network';
import { toQueryState, type QueryState } from '../queryState';
import { CONNECTING } from './listener';
import { findListener, retainListener, useSyncStatuses } from './listenerRegistry';
import type { LiveSource } from './source';

type SourceKind = 'document' | 'query' | 'list';

export function createLiveKey(
  kind: SourceKind,
  userId: string | null,
  identity: unknown[],
): QueryKey {
  return [kind, userId, ...identity];
}

/**
 * Listens to `source` while the screen is active, and returns its cached data. `kind` and
 * `identity` must determine the source. A null `source` disables the hook.
 */
export function useLiveSource<Data>(
  kind: SourceKind,
  identity: unknown[],
  source: LiveSource<Data> | null,
): { state: QueryState<Data>; keyHash: string; isListening: boolean } {
  const userId = useSessionUserId();
  const queryKey = createLiveKey(kind, userId, identity);
  const keyHash = hashKey(queryKey);
  const isEnabled = source !== null && userId !== null;
  const isListening = useIsScreenActive() && isEnabled;

  // `queryKey` and `source` are new objects on each render; only `keyHash` restarts the listener.
  const latestInputRef = useRef({ queryKey, source });
  useEffect(() => {
    latestInputRef.current = { queryKey, source };
  });
  useEffect(() => {
    if (!isListening || latestInputRef.current.source === null) return;
    return retainListener(latestInputRef.current.queryKey, latestInputRef.current.source);
  }, [keyHash, isListening]);

  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken });
  const syncStatus = useSyncStatuses((statuses) => statuses[keyHash] ?? CONNECTING);
  const isOffline = useIsOffline() && isEnabled;

  const state = useMemo(() => {
    // Saved data that the user may no longer read, such as a load that has closed, is withheld.
    const isDenied = syncStatus.error?.kind === 'refusal';
    return toQueryState(isDenied ? undefined : data, {
      error: isOffline ? new ApiError('offline') : syncStatus.error,
      isConfirmed: syncStatus.isConfirmed,
      retry: () => findListener(keyHash)?.restart(),
    });
  }, [data, isOffline, keyHash, syncStatus]);

  return { state, keyHash, isListening };
}
