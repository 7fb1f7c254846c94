import { SECOND_MS, type CollectionPath } from '@camelbell/domain';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { toApiError } from './apiError';
import { getFirebaseServices } from './firebaseServices';
import { assertOnline } from './network';

/** Firestore leaves a write pending for as long as the server does not answer. */
const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

async function runWrite(write: () => Promise<void>): Promise<void> {
  assertOnline();
  try {
    await pTimeout(write(), { milliseconds: WRITE_TIMEOUT_MS });
  } catch (cause) {
    throw toApiError(cause, { isWrite: true });
  }
}

/** Writes a whole owner-written document: preferences, a saved place or a read mark. */
export function setOwnDocument<Document extends object>(
  collection: CollectionPath<Document>,
  id: string,
  document: Document,
): Promise<void> {
  return runWrite(() =>
    setDoc(doc(getFirebaseServices().getFirestore(), collection.path, id), document),
  );
}

export function deleteOwnDocument(collection: CollectionPath<object>, id: string): Promise<void> {
  return runWrite(() => deleteDoc(doc(getFirebaseServices().getFirestore(), collection.path, id)));
}
