import { hashKey } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { getSessionUserId } from '../../session/sessionStore';
import type { ListSpec } from '../queries/querySpec';
import { queryClient } from '../queryClient';
import { mapQueryState, type QueryState } from '../queryState';
import { createPageSource } from './firestoreSources';
import { findListener, reportVisibleRows } from './listenerRegistry';
import { createPagedSource, toPageRows, type PagedData } from './pagedSource';
import type { PageRow } from './pages';
import { createLiveKey, useLiveSource } from './useLiveSource';

export interface Pagination {
  hasMore: boolean;
  loadMore: () => void;
  /** Takes the ids of the documents on screen. Rows far from them are then not kept current. */
  setVisibleRowIds: (rowIds: string[]) => void;
}

export type ListState<Document> = QueryState<Document[]> & Pagination;

/** Like `mapQueryState`, and keeps the pagination of `state`. */
export function mapListState<Document, Mapped>(
  state: ListState<Document>,
  mapDocuments: (documents: Document[]) => Mapped[],
): ListState<Mapped> {
  return { ...state, ...mapQueryState(state, mapDocuments) };
}

function getCachedRows<Document>(spec: ListSpec<Document>): PageRow<Document>[] {
  const queryKey = createLiveKey('list', getSessionUserId(), [spec]);
  const data = queryClient.getQueryData<PagedData<Document>>(queryKey);
  return data ? toPageRows(data) : [];
}

interface PagingState {
  hasPaged: boolean;
  /** How many rows were shown when the user asked for more. Null once there are more. */
  pendingRowCount: number | null;
}

const FIRST_PAGE_ONLY: PagingState = { hasPaged: false, pendingRowCount: null };

/** A live list that grows by `spec.limit` documents per page. A null `spec` disables the hook. */
export function useLiveList<Document>(spec: ListSpec<Document> | null): ListState<Document> {
  const specHash = hashKey([spec]);
  const [paging, setPaging] = useState({ ...FIRST_PAGE_ONLY, specHash });
  const [visibleRowIds, setVisibleRowIds] = useState<string[]>([]);

  const source =
    spec &&
    createPagedSource({
      createPageSource: (range) => createPageSource(spec, range),
      direction: spec.orderBy.direction,
      pageSize: spec.limit,
      // A screen that becomes active again keeps its rows, and so its scroll position.
      getInitialRows: () => (paging.hasPaged ? getCachedRows(spec) : []),
      visibleRowIds,
    });
  const { state, keyHash, isListening } = useLiveSource('list', [spec], source);

  useEffect(() => {
    if (isListening) reportVisibleRows(keyHash, visibleRowIds);
  }, [isListening, keyHash, visibleRowIds]);

  const rowCount = state.data?.documents.length ?? 0;
  const hasMore = state.data?.hasMore ?? false;
  const { pendingRowCount } = paging;
  if (paging.specHash !== specHash) {
    setPaging({ ...FIRST_PAGE_ONLY, specHash });
  } else if (pendingRowCount !== null && rowCount > pendingRowCount) {
    setPaging({ ...paging, pendingRowCount: null });
  }

  // A request made while the list shows saved rows waits here until the listener is in sync.
  const needsNextPage = state.isConfirmed && hasMore && pendingRowCount !== null;
  useEffect(() => {
    if (needsNextPage) findListener(keyHash)?.loadMore();
  }, [keyHash, needsNextPage, rowCount]);

  return useMemo(
    () => ({
      ...mapQueryState(state, (data) => data.documents),
      hasMore,
      setVisibleRowIds,
      loadMore: () => {
        // FlashList repeats the request whenever its data is a new array, so a repeat must not render.
        if (hasMore && rowCount !== pendingRowCount) {
          setPaging({ specHash, hasPaged: true, pendingRowCount: rowCount });
        } else if (needsNextPage) {
          findListener(keyHash)?.loadMore();
        }
      },
    }),
    [hasMore, keyHash, needsNextPage, pendingRowCount, rowCount, specHash, state],
  );
}
