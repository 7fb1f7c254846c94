import type { CollectionPath } from '@camelbell/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

/** Reads that bypass the security rules. */
export function createDocumentReaders(firestore: Firestore) {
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

  return { findDocument, getDocument, listDocuments };
}
