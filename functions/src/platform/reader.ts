import type { CollectionPath } from '@camelbell/domain';
import { RefusalError } from '@camelbell/domain';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

export type Ref<Document = unknown> = DocumentReference<Document>;

/** The documents that a tuple of references points to. A missing document is null. */
export type Documents<Refs extends readonly Ref[]> = {
  [Index in keyof Refs]: Refs[Index] extends Ref<infer Document> ? Document | null : never;
};

/** The reads that a `Database` and a `Transaction` have in common. */
export abstract class Reader {
  constructor(readonly firestore: Firestore) {}

  collection<Document>({ path }: CollectionPath<Document>): CollectionReference<Document> {
    return this.firestore.collection(path) as CollectionReference<Document>;
  }

  doc<Document>(collectionPath: CollectionPath<Document>, id: string): Ref<Document> {
    return this.collection(collectionPath).doc(id);
  }

  /** Reads all of `refs` in one round trip. */
  abstract getAll<const Refs extends readonly Ref[]>(refs: Refs): Promise<Documents<Refs>>;

  abstract list<Document>(query: Query<Document>): Promise<Document[]>;

  async get<Document>(ref: Ref<Document>): Promise<Document | null> {
    const [document] = await this.getAll([ref]);
    return document;
  }

  /** @throws RefusalError `not_found` if the document does not exist. */
  async getRequired<Document>(ref: Ref<Document>): Promise<Document> {
    return requireFound(await this.get(ref));
  }
}

export function requireFound<Document>(document: Document | null | undefined): Document {
  if (document === null || document === undefined) throw new RefusalError({ code: 'not_found' });
  return document;
}
