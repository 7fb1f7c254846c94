import type { CollectionPath } from '@camelbell/domain';

/** A field of Document, or a dotted path one level into it, such as `origin.city_code`. */
export type FieldPath<Document> = {
  [Key in keyof Document & string]: NonNullable<Document[Key]> extends readonly unknown[]
    ? Key
    : NonNullable<Document[Key]> extends object
      ? Key | `${Key}.${keyof NonNullable<Document[Key]> & string}`
      : Key;
}[keyof Document & string];

export type FilterOperator =
  '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

type Scalar = string | number | boolean | null;

export interface QueryFilter<Document> {
  field: FieldPath<Document>;
  operator: FilterOperator;
  value: Scalar | readonly Scalar[];
}

export type SortDirection = 'asc' | 'desc';

export interface QueryOrder<Document> {
  field: FieldPath<Document>;
  direction: SortDirection;
}

/**
 * A Firestore query as plain data, which is also its cache key. A value that changes on every
 * render, such as the current time, would restart the listener each time.
 */
export interface QuerySpec<Document> {
  collection: CollectionPath<Document>;
  filters: QueryFilter<Document>[];
  orderBy?: QueryOrder<Document>;
  limit: number;
}

/** A paged query. `limit` is the page size, and `orderBy` names a numeric field. */
export interface ListSpec<Document> extends QuerySpec<Document> {
  orderBy: QueryOrder<Document>;
}
