import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../storage';
import type { PagedData } from './live/pagedSource';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

/** Increment when a cached document's shape changes. The server refills a discarded cache. */
const CACHE_FORMAT_VERSION = '1';

/** Android cannot read back a value over 2 MB, and a Chinese character takes three bytes. */
export const MAX_CACHE_LENGTH = 600_000;

export const MAX_SAVED_LIST_ROWS = 60;

/** Query keys have the form `[kind, userId, ...]`. Call results, such as photos, are not saved. */
const PERSISTED_KINDS: unknown[] = ['document', 'query', 'list', 'count'];

type PersistedQuery = PersistedClient['clientState']['queries'][number];

let persister: Persister | null = null;

/** True for a document stored under the user's id. The app needs these to open offline. */
function isOwnDocument({ queryKey: [kind, userId, , documentId] }: PersistedQuery): boolean {
  return kind === 'document' && documentId === userId;
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(isOwnDocument(second)) - Number(isOwnDocument(first)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Without this, a long list would be serialized at every change and then dropped for its size. */
function truncateList(query: PersistedQuery): PersistedQuery {
  if (query.queryKey[0] !== 'list') return query;
  const { documents, cursors, hasMore } = query.state.data as PagedData<unknown>;
  const data: PagedData<unknown> = {
    documents: documents.slice(0, MAX_SAVED_LIST_ROWS),
    cursors: cursors?.slice(0, MAX_SAVED_LIST_ROWS),
    hasMore: hasMore || documents.length > MAX_SAVED_LIST_ROWS,
  };
  return { ...query, state: { ...query.state, data } };
}

/** Serializes the user's own documents, then the newest queries that fit in MAX_CACHE_LENGTH. */
export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of client.clientState.queries.map(truncateList).sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the saved cache and saves every later change. */
export async function restoreCache(storage: KeyValueStorage): Promise<void> {
  persister = createAsyncStoragePersister({ storage, key: 'cache', serialize: serializeCache });
  const options = { queryClient, persister, buster: CACHE_FORMAT_VERSION };
  await persistQueryClientRestore({ ...options, maxAge: CACHE_MAX_AGE_MS }).catch(
    (error: unknown) => console.warn('The saved cache was unreadable and is discarded.', error),
  );
  persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.status === 'success' && PERSISTED_KINDS.includes(queryKey[0]),
    },
  });
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await persister?.removeClient();
}
