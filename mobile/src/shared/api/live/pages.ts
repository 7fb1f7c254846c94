import type { SortDirection } from '../queries/querySpec';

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

export interface Page<Document> extends PageRange {
  /** Outdated unless `status` is `synced`. */
  rows: PageRow<Document>[];
  /** The length of `rows` when they last reached the page's end. */
  completeRowCount: number;
  status: 'paused' | 'syncing' | 'synced';
}

/** Splits `rows` into paused pages, of which the last has no end. Returns at least one. */
export function createPages<Document>(
  rows: PageRow<Document>[],
  pageSize: number,
): Page<Document>[] {
  const pageCount = Math.max(1, Math.ceil(rows.length / pageSize));
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const startIndex = pageIndex * pageSize;
    const pageRows = rows.slice(startIndex, startIndex + pageSize);
    const isLastPage = pageIndex === pageCount - 1;
    return {
      startAfter: rows[startIndex - 1] ?? null,
      endAt: isLastPage ? null : (pageRows.at(-1) ?? null),
      // With `endAt`, a higher limit costs no read, and one new row does not overflow it.
      limit: isLastPage ? pageSize : 2 * pageSize,
      rows: pageRows,
      completeRowCount: pageRows.length,
      status: 'paused',
    };
  });
}

function isBefore(first: Cursor, second: Cursor, direction: SortDirection): boolean {
  const [lower, upper] = direction === 'asc' ? [first, second] : [second, first];
  if (lower.sortValue === upper.sortValue) return lower.id < upper.id;
  return lower.sortValue < upper.sortValue;
}

export function getLastRowIfFull(page: Page<unknown> | undefined): Cursor | undefined {
  return page?.rows[page.limit - 1];
}

/** True if the page's limit cut off rows before its end. */
export function hasOverflowed(page: Page<unknown>, direction: SortDirection): boolean {
  const lastRow = getLastRowIfFull(page);
  return lastRow !== undefined && page.endAt !== null && isBefore(lastRow, page.endAt, direction);
}

/** A listener that started before its boundary was fixed can return rows of the next page. */
function getRowsInRange<Document>({ rows, endAt }: Page<Document>, direction: SortDirection) {
  return rows.filter((row) => endAt === null || !isBefore(endAt, row, direction));
}

/** Returns each row once, although a row whose sort value changed can be in two pages. */
export function joinPages<Document>(
  pages: Page<Document>[],
  direction: SortDirection,
): PageRow<Document>[] {
  const rowsById = new Map<string, PageRow<Document>>();
  for (const page of pages) {
    for (const row of getRowsInRange(page, direction)) {
      // A synced page has the row's current version and position.
      if (page.status === 'synced') rowsById.delete(row.id);
      if (!rowsById.has(row.id)) rowsById.set(row.id, row);
    }
  }
  return [...rowsById.values()];
}

/**
 * Returns the pages that need a listener: those with a visible row, their neighbours, and the last,
 * which tells whether there are more. Returns all if no page has a row of `visibleRowIds`.
 */
export function selectLivePages<Document>(
  pages: Page<Document>[],
  visibleRowIds: string[],
): Page<Document>[] {
  const visibility = pages.map(({ rows }) => rows.some(({ id }) => visibleRowIds.includes(id)));
  if (!visibility.includes(true)) return pages;
  const firstIndex = visibility.indexOf(true) - 1;
  const lastIndex = visibility.lastIndexOf(true) + 1;
  return pages.filter(
    (_, index) => (index >= firstIndex && index <= lastIndex) || index === pages.length - 1,
  );
}
