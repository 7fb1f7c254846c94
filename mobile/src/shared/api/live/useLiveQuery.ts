import type { CollectionPath } from '@camelbell/domain';
import type { QuerySpec } from '../queries/querySpec';
import type { QueryState } from '../queryState';
import { createDocumentSource, createQuerySource } from './firestoreSources';
import { useLiveSource } from './useLiveSource';

/** The data is null if the document does not exist. A null `id` disables the hook. */
export function useLiveDocument<Document>(
  collection: CollectionPath<Document>,
  id: string | null,
): QueryState<Document | null> {
  const source = id === null ? null : createDocumentSource(collection, id);
  return useLiveSource('document', [collection.path, id], source).state;
}

/** Returns up to `spec.limit` documents. A null `spec` disables the hook. */
export function useLiveQuery<Document>(spec: QuerySpec<Document> | null): QueryState<Document[]> {
  const source = spec === null ? null : createQuerySource(spec);
  return useLiveSource('query', [spec], source).state;
}
