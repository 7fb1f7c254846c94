import type { CollectionPath } from '@camelbell/domain';
import {
  collection,
  doc,
  documentId,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { getFirebaseServices } from '../firebaseServices';
import type { ListSpec, QuerySpec } from '../queries/querySpec';
import type { PageRange, PageRow } from './pages';
import type { LiveSource, SourceObserver } from './source';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function buildQuery<Document>(spec: QuerySpec<Document>): Query {
  return query(
    collection(getFirebaseServices().getFirestore(), spec.collection.path),
    ...spec.filters.map(({ field, operator, value }) => where(field, operator, value)),
    ...(spec.orderBy ? [orderBy(spec.orderBy.field, spec.orderBy.direction)] : []),
    limit(spec.limit),
  );
}

/** A snapshot from Firestore's memory cache can be partial or empty, so it is never used as data. */
function forwardSnapshot<Data>(
  observer: SourceObserver<Data>,
  metadata: SnapshotMetadata,
  readData: () => Data,
): void {
  if (metadata.fromCache) observer.onOutOfSync();
  else observer.onData(readData());
}

function createRowsSource<Row>(
  firestoreQuery: Query,
  readRow: (snapshot: QueryDocumentSnapshot) => Row,
): LiveSource<Row[]> {
  return (observer) => ({
    stop: onSnapshot(
      firestoreQuery,
      LISTEN_OPTIONS,
      (snapshot) => forwardSnapshot(observer, snapshot.metadata, () => snapshot.docs.map(readRow)),
      (error) => observer.onError(error),
    ),
  });
}

export function createDocumentSource<Document>(
  { path }: CollectionPath<Document>,
  id: string,
): LiveSource<Document | null> {
  return (observer) => ({
    stop: onSnapshot(
      doc(getFirebaseServices().getFirestore(), path, id),
      LISTEN_OPTIONS,
      (snapshot) =>
        forwardSnapshot(observer, snapshot.metadata, () =>
          snapshot.exists() ? (snapshot.data() as Document) : null,
        ),
      (error) => observer.onError(error),
    ),
  });
}

/** Hooks call this on every render, so the query is built only when the source starts. */
export function createQuerySource<Document>(spec: QuerySpec<Document>): LiveSource<Document[]> {
  return (observer) =>
    createRowsSource(buildQuery(spec), (snapshot) => snapshot.data() as Document)(observer);
}

export function createPageSource<Document>(
  spec: ListSpec<Document>,
  range: PageRange,
): LiveSource<PageRow<Document>[]> {
  const pageQuery = query(
    buildQuery({ ...spec, limit: range.limit }),
    orderBy(documentId(), spec.orderBy.direction),
    ...(range.startAfter ? [startAfter(range.startAfter.sortValue, range.startAfter.id)] : []),
    ...(range.endAt ? [endAt(range.endAt.sortValue, range.endAt.id)] : []),
  );
  return createRowsSource(pageQuery, (snapshot) => ({
    id: snapshot.id,
    sortValue: snapshot.get(spec.orderBy.field) as number,
    document: snapshot.data() as Document,
  }));
}
