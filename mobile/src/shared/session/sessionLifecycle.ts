import { onAuthStateChanged, signInWithCustomToken, signOut as signOutOfAuth } from 'firebase/auth';
import { callSignIn } from '../api/calls/call';
import {
  getFirebaseServices,
  setFirebaseServices,
  type FirebaseServices,
} from '../api/firebaseServices';
import { stopAllListeners } from '../api/live/listenerRegistry';
import { clearCache } from '../api/persistedCache';
import { clearUserStores, openStorage, setStorageUser, type KeyValueStorage } from '../storage';
import { getSessionUserId, useSessionStore } from './sessionStore';

type Cleanup = () => void | Promise<void>;

const signOutCleanups = new Set<Cleanup>();
let isSessionRestored = false;

/** Runs `cleanup` at each sign-out, before the user's data is deleted. Returns its remover. */
export function registerSignOutCleanup(cleanup: Cleanup): () => void {
  signOutCleanups.add(cleanup);
  return () => void signOutCleanups.delete(cleanup);
}

async function deleteAccountData(): Promise<void> {
  await Promise.allSettled([...signOutCleanups].map(async (cleanup) => cleanup()));
  useSessionStore.setState({ userId: null, dataOwnerId: null });
  stopAllListeners();
  await Promise.allSettled([clearUserStores(), clearCache()]);
}

async function applyAuthUser(userId: string | null): Promise<void> {
  const session = useSessionStore.getState();
  if (userId === session.userId) return;
  const isOtherAccount = userId !== null && userId !== session.dataOwnerId;
  if (isOtherAccount && session.dataOwnerId !== null) await deleteAccountData();
  setStorageUser(userId);
  useSessionStore.setState({ userId, dataOwnerId: userId ?? session.dataOwnerId });
}

/** Makes calls and the saved user's stores usable. A background task also starts with this. */
export async function restoreSession(
  firebase: FirebaseServices,
  storage: KeyValueStorage,
): Promise<void> {
  setFirebaseServices(firebase);
  await openStorage(storage);
  // Hydrating again would re-render every subscriber of a user store at each location fix.
  if (!isSessionRestored) setStorageUser(getSessionUserId());
  isSessionRestored = true;
}

export function watchAuthState(): void {
  onAuthStateChanged(getFirebaseServices().auth, (user) => void applyAuthUser(user?.uid ?? null));
}

export async function signInWithCode(phone: string, code: string): Promise<void> {
  const { token } = await callSignIn('verifyCode', { phone, code });
  await signInWithCustomToken(getFirebaseServices().auth, token);
}

/** Signs out and deletes everything of the account from the phone. Works offline. */
export async function signOut(): Promise<void> {
  await deleteAccountData();
  await signOutOfAuth(getFirebaseServices().auth);
}
