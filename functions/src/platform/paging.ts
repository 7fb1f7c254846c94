import type { Page, PageCursor } from '@camelbell/domain';
import type { Query, QueryDocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';
import { FieldPath } from 'firebase-admin/firestore';

const SCAN_PAGE_SIZE = 200;
const LIST_PAGE_SIZE = 20;

type QueryRunner = <Document>(query: Query<Document>) => Promise<QuerySnapshot<Document>>;

/** Yields every match of `query` while holding one page in memory. */
export async function* scanPages<Document>(
  query: Query<Document>,
  runQuery: QueryRunner = (pageQuery) => pageQuery.get(),
): AsyncGenerator<QueryDocumentSnapshot<Document>[]> {
  let pageQuery = query.limit(SCAN_PAGE_SIZE);
  while (true) {
    const { docs } = await runQuery(pageQuery);
    if (docs.length > 0) yield docs;
    if (docs.length < SCAN_PAGE_SIZE) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(SCAN_PAGE_SIZE);
  }
}

export interface PageRequest<Document> {
  /** A numeric field. */
  orderBy: keyof Document & string;
  direction: 'asc' | 'desc';
  cursor: PageCursor | null;
  pageSize?: number;
}

/** Returns one page of `query` and the cursor from which a client asks for the next. */
export async function listPage<Document>(
  query: Query<Document>,
  { orderBy, direction, cursor, pageSize = LIST_PAGE_SIZE }: PageRequest<Document>,
): Promise<Page<Document>> {
  const ordered = query.orderBy(orderBy, direction).orderBy(FieldPath.documentId(), direction);
  const remaining = cursor ? ordered.startAfter(cursor.value, cursor.id) : ordered;
  const { docs } = await remaining.limit(pageSize).get();
  const last = docs[pageSize - 1];
  return {
    items: docs.map((snapshot) => snapshot.data()),
    next_cursor: last ? { value: Number(last.get(orderBy)), id: last.id } : null,
  };
}
