import { hashKey } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { ListSpec } from '../queries/querySpec';
import { mapQueryState, type QueryState } from '../queryState';
import { createPageSource } from './firestoreSources';
import { findListener } from './listenerRegistry';
import { createPagedSource } from './pagedSource';
import { useLiveSource } from './useLiveSource';

export interface Pagination {
  hasMore: boolean;
  loadMore: () => void;
}

export type ListState<Document> = QueryState<Document[]> & Pagination;

/** Like `mapQueryState`, and keeps the pagination of `state`. */
export function mapListState<Document, Mapped>(
  state: ListState<Document>,
  mapDocuments: (documents: Document[]) => Mapped[],
): ListState<Mapped> {
  return {
    ...mapQueryState(state, mapDocuments),
    hasMore: state.hasMore,
    loadMore: state.loadMore,
  };
}

/** A live list that grows by `spec.limit` documents per page. A null `spec` disables the hook. */
export function useLiveList<Document>(spec: ListSpec<Document> | null): ListState<Document> {
  const specHash = hashKey([spec]);
  // How many rows were shown when the user last asked for more.
  const [lastRequest, setLastRequest] = useState({ specHash, rowCount: 0 });
  if (lastRequest.specHash !== specHash) setLastRequest({ specHash, rowCount: 0 });

  const source =
    spec &&
    createPagedSource({
      createPageSource: (range) => createPageSource(spec, range),
      direction: spec.orderBy.direction,
      pageSize: spec.limit,
      // A screen that becomes active again keeps its rows, and so its scroll position.
      firstPageSize: lastRequest.rowCount + spec.limit,
    });
  const { state, keyHash } = useLiveSource('list', [spec], source);

  const rowCount = state.data?.documents.length ?? 0;
  const hasMore = state.data?.hasMore ?? false;
  // A request made while the list shows saved rows waits here until the listener is in sync.
  const needsNextPage = state.isConfirmed && hasMore && rowCount <= lastRequest.rowCount;
  useEffect(() => {
    if (needsNextPage) findListener(keyHash)?.loadMore();
  }, [keyHash, needsNextPage, rowCount, lastRequest]);

  return useMemo(
    () => ({
      ...mapQueryState(state, (data) => data.documents),
      hasMore,
      loadMore: () => {
        // FlashList repeats the request whenever its data is a new array, so a repeat must not render.
        if (hasMore && rowCount !== lastRequest.rowCount) setLastRequest({ specHash, rowCount });
        else if (needsNextPage) findListener(keyHash)?.loadMore();
      },
    }),
    [hasMore, keyHash, lastRequest.rowCount, needsNextPage, rowCount, specHash, state],
  );
}
