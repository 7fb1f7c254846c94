import type { CollectionPath } from '@camelbell/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Reads and writes that bypass the security rules. */
export function createDocumentAccess(firestore: Firestore) {
  async function findDocument<Document>(collection: CollectionPath<Document>, id: string) {
    const snapshot = await firestore.collection(collection.path).doc(id).get();
    return snapshot.exists ? (snapshot.data() as Document) : null;
  }

  async function getDocument<Document>(collection: CollectionPath<Document>, id: string) {
    const document = await findDocument(collection, id);
    if (document === null) throw new Error(`Document ${collection.path}/${id} does not exist`);
    return document;
  }

  /** Returns the documents whose scalar fields equal those of `filter`, in no particular order. */
  async function listDocuments<Document>(
    collection: CollectionPath<Document>,
    filter: NoInfer<Partial<Document>> = {},
  ) {
    const conditions = Object.entries(filter);
    let query: Query = firestore.collection(collection.path);
    // A second `where` would count as a composite index in the check of firestore.indexes.json.
    if (conditions[0]) query = query.where(conditions[0][0], '==', conditions[0][1]);
    return (await query.get()).docs
      .filter((snapshot) => conditions.every(([field, value]) => snapshot.get(field) === value))
      .map((snapshot) => snapshot.data() as Document);
  }

  /** Bypasses the handlers, for bulk data that is copied from a real document. */
  async function writeDocuments<Document extends object>(
    collection: CollectionPath<Document>,
    documents: Document[],
    getId: (document: Document) => string,
  ): Promise<void> {
    for (let startIndex = 0; startIndex < documents.length; startIndex += BATCH_SIZE) {
      const batch = firestore.batch();
      for (const document of documents.slice(startIndex, startIndex + BATCH_SIZE)) {
        batch.set(firestore.collection(collection.path).doc(getId(document)), document);
      }
      await batch.commit();
    }
  }

  return { findDocument, getDocument, listDocuments, writeDocuments };
}
