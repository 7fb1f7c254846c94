import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

/** Documents by their full path. */
export type DatabaseDump = Record<string, DocumentData>;

async function dumpCollection(collection: CollectionReference, dump: DatabaseDump): Promise<void> {
  for (const snapshot of (await collection.get()).docs) dump[snapshot.ref.path] = snapshot.data();
  // Unlike a query, `listDocuments` includes a deleted document that still has subcollections.
  const refs = await collection.listDocuments();
  const subcollections = await Promise.all(refs.map((ref) => ref.listCollections()));
  await Promise.all(subcollections.flat().map((child) => dumpCollection(child, dump)));
}

/** Reads every document of every collection, at any depth. */
export async function dumpDatabase(firestore: Firestore): Promise<DatabaseDump> {
  const dump: DatabaseDump = {};
  const rootCollections = await firestore.listCollections();
  await Promise.all(rootCollections.map((collection) => dumpCollection(collection, dump)));
  return dump;
}

export async function writeDocuments(firestore: Firestore, dump: DatabaseDump): Promise<void> {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(dump)) batch.set(firestore.doc(path), data);
  await batch.commit();
}

/** Returns the paths of the documents whose path or content contains `text`. */
export function findPathsContaining(dump: DatabaseDump, text: string): string[] {
  return Object.entries(dump)
    .filter((entry) => JSON.stringify(entry).includes(text))
    .map(([path]) => path);
}
