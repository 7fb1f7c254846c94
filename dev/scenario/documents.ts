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

  /** Returns the documents whose fields equal those of `filter`, in no particular order. */
  async function listDocuments<Document>(
    collection: CollectionPath<Document>,
    filter: NoInfer<Partial<Document>> = {},
  ) {
    let query: Query = firestore.collection(collection.path);
    for (const [field, value] of Object.entries(filter)) query = query.where(field, '==', value);
    return (await query.get()).docs.map((snapshot) => snapshot.data() as Document);
  }

  return { findDocument, getDocument, listDocuments };
}
