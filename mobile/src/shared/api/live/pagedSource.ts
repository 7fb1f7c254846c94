import type { SortDirection } from '../queries/querySpec';
import type { Cursor, Page, PageRange, PageRow } from './pages';
import { createPages, getLastRowIfFull, hasOverflowed, joinPages, selectLivePages } from './pages';
import type { LiveSource, SourceHandle } from './source';

export interface PagedData<Document> {
  documents: Document[];
  /** One for each document. A copy that was saved on the phone may have none. */
  cursors?: Cursor[];
  hasMore: boolean;
}

interface PagedSourceOptions<Document> {
  createPageSource(range: PageRange): LiveSource<PageRow<Document>[]>;
  direction: SortDirection;
  pageSize: number;
  /** Returns the rows to start from, so that a list that is shown again keeps its length. */
  getInitialRows(): PageRow<Document>[];
  /** The initial value of `setVisibleRowIds`. */
  visibleRowIds: string[];
}

/** A page that missed more rows than fill this many pages does not read them all. */
const MAX_CATCH_UP_PAGE_COUNT = 3;

export function toPageRows<Document>({
  documents,
  cursors = [],
}: PagedData<Document>): PageRow<Document>[] {
  return documents.flatMap((document, index) => {
    const cursor = cursors[index];
    return cursor ? [{ ...cursor, document }] : [];
  });
}

/**
 * Joins one listener per page into one list. Loading a page fixes the boundary with the page
 * before it, whose listener keeps running, so only the new page is read. A page far from the
 * visible rows keeps its rows without a listener, so the cost does not grow with the list. A page is
 * read again when the visible rows come near it, or when new rows overflow its limit, which would
 * otherwise leave a gap before the boundary.
 */
export function createPagedSource<Document>(
  options: PagedSourceOptions<Document>,
): LiveSource<PagedData<Document>> {
  const { direction, pageSize } = options;
  // These outlast a restart after an error.
  const pages: Page<Document>[] = [];
  let { visibleRowIds } = options;

  return (observer) => {
    if (pages.length === 0) pages.push(...createPages(options.getInitialRows(), pageSize));
    const handlesByPage = new Map<Page<Document>, SourceHandle>();
    let isNextPageRequested = false;

    function publishList(): void {
      if (pages.some((page) => page.status === 'syncing')) return;
      const rows = joinPages(pages, direction);
      observer.onData({
        documents: rows.map((row) => row.document),
        cursors: rows.map(({ id, sortValue }) => ({ id, sortValue })),
        hasMore: getLastRowIfFull(pages.at(-1)) !== undefined,
      });
    }

    function pausePage(page: Page<Document>): void {
      handlesByPage.get(page)?.stop();
      handlesByPage.delete(page);
      page.status = 'paused';
    }

    function updatePage(page: Page<Document>, rows: PageRow<Document>[]): void {
      const catchUpLimit = page.completeRowCount + MAX_CATCH_UP_PAGE_COUNT * pageSize;
      const canGrow = page.status === 'synced' || page.limit < catchUpLimit;
      page.rows = rows;
      page.status = 'synced';
      if (!hasOverflowed(page, direction)) {
        page.completeRowCount = rows.length;
        publishList();
        if (isNextPageRequested) loadMore();
        return;
      }

      pausePage(page);
      if (canGrow) {
        page.limit *= 2;
      } else {
        // Makes this the last page, which leaves no gap.
        pages.splice(pages.indexOf(page) + 1).forEach(pausePage);
        page.endAt = null;
        page.limit = pageSize;
      }
      listenToPage(page);
    }

    function listenToPage(page: Page<Document>): void {
      const { startAfter, endAt, limit } = page;
      page.status = 'syncing';
      const handle = options.createPageSource({ startAfter, endAt, limit })({
        onData: (rows) => updatePage(page, rows),
        onOutOfSync() {
          page.status = 'syncing';
          observer.onOutOfSync();
        },
        onError: (error) => observer.onError(error),
      });
      handlesByPage.set(page, handle);
    }

    function loadMore(): void {
      const lastPage = pages.at(-1);
      const boundary = getLastRowIfFull(lastPage);
      // The last row of a page that is out of sync may change, so the request waits for it.
      isNextPageRequested = boundary !== undefined && lastPage?.status !== 'synced';
      if (lastPage?.status !== 'synced' || boundary === undefined) return;
      lastPage.endAt = boundary;
      const range = { startAfter: boundary, endAt: null, limit: pageSize };
      const page: Page<Document> = { ...range, rows: [], completeRowCount: 0, status: 'paused' };
      pages.push(page);
      listenToPage(page);
    }

    function updateListeners(): void {
      const livePages = selectLivePages(pages, visibleRowIds);
      for (const page of pages) {
        if (!livePages.includes(page)) pausePage(page);
        else if (page.status === 'paused') listenToPage(page);
      }
    }

    updateListeners();

    return {
      stop: () => pages.forEach(pausePage),
      setVisibleRowIds(rowIds) {
        const wasSyncing = pages.some((page) => page.status === 'syncing');
        visibleRowIds = rowIds;
        updateListeners();
        // The page that the list was waiting for may be paused now.
        if (wasSyncing) publishList();
      },
      loadMore,
    };
  };
}
