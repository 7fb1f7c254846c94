import type { SortDirection } from '../queries/querySpec';
import type { LiveSource, SourceHandle } from './source';

/** A row's position in the list: the sort field's value, then the document id. */
export interface Cursor {
  sortValue: number;
  id: string;
}

export interface PageRow<Document> extends Cursor {
  document: Document;
}

export interface PageRange {
  startAfter: Cursor | null;
  endAt: Cursor | null;
  limit: number;
}

export interface PagedData<Document> {
  documents: Document[];
  hasMore: boolean;
}

interface PagedSourceOptions<Document> {
  createPageSource(range: PageRange): LiveSource<PageRow<Document>[]>;
  direction: SortDirection;
  pageSize: number;
  firstPageSize: number;
}

interface Page<Document> extends PageRange {
  /** Null while the page's listener is not in sync with the server. */
  rows: PageRow<Document>[] | null;
  handle?: SourceHandle;
}

/**
 * Joins one listener per page into one list. Loading a page fixes the boundary with the page
 * before it, whose listener keeps running, so only the new page is read. A page is read again only
 * when new rows overflow its limit, which would otherwise leave a gap before the boundary.
 */
export function createPagedSource<Document>(
  options: PagedSourceOptions<Document>,
): LiveSource<PagedData<Document>> {
  function isBefore(first: Cursor, second: Cursor): boolean {
    const [lower, upper] = options.direction === 'asc' ? [first, second] : [second, first];
    if (lower.sortValue === upper.sortValue) return lower.id < upper.id;
    return lower.sortValue < upper.sortValue;
  }

  function getLastRowIfFull(page: Page<Document> | undefined): Cursor | undefined {
    return page?.rows?.[page.limit - 1];
  }

  function hasOverflowed(page: Page<Document>): boolean {
    const lastRow = getLastRowIfFull(page);
    return lastRow !== undefined && page.endAt !== null && isBefore(lastRow, page.endAt);
  }

  /** A listener that started before its boundary was fixed can return rows of the next page. */
  function getRowsInRange({ rows, endAt }: Page<Document>): PageRow<Document>[] {
    return (rows ?? []).filter((row) => endAt === null || !isBefore(endAt, row));
  }

  return (observer) => {
    const pages: Page<Document>[] = [];

    function publishList(): void {
      if (pages.some((page) => page.rows === null)) return;
      // A row whose sort value changed is in two pages until both listeners have fired.
      const rows = pages.flatMap(getRowsInRange);
      const documentsById = new Map(rows.map((row) => [row.id, row.document]));
      observer.onData({
        documents: [...documentsById.values()],
        hasMore: getLastRowIfFull(pages.at(-1)) !== undefined,
      });
    }

    function listenToPage(page: Page<Document>): void {
      const { startAfter, endAt, limit } = page;
      page.handle?.stop();
      page.rows = null;
      page.handle = options.createPageSource({ startAfter, endAt, limit })({
        onData(rows) {
          page.rows = rows;
          if (!hasOverflowed(page)) return publishList();
          page.limit *= 2;
          listenToPage(page);
        },
        onOutOfSync() {
          page.rows = null;
          observer.onOutOfSync();
        },
        onError: (error) => observer.onError(error),
      });
    }

    function appendPage(startAfter: Cursor | null, limit: number): void {
      const page: Page<Document> = { startAfter, endAt: null, limit, rows: null };
      pages.push(page);
      listenToPage(page);
    }

    appendPage(null, options.firstPageSize);

    return {
      stop: () => pages.forEach((page) => page.handle?.stop()),
      loadMore() {
        const lastPage = pages.at(-1);
        const boundary = getLastRowIfFull(lastPage);
        if (lastPage === undefined || boundary === undefined) return;
        lastPage.endAt = boundary;
        appendPage(boundary, options.pageSize);
      },
    };
  };
}
