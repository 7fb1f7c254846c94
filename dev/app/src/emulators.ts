import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { keepSessionDuringAuthOutage } from '@/adapters/authOutage';
import type { FirebaseServices } from '@/shared/api';
import { FUNCTIONS_REGION, PROJECT_ID } from '../../control/addresses';
import { deviceName, stackPorts } from './page';

// Chromium allows six connections per host. Following the page's host name lets the desk spread
// its phones over `localhost` and `127.0.0.1`.
const host = location.hostname;

keepSessionDuringAuthOutage();

const app = initializeApp({ apiKey: 'demo-api-key', projectId: PROJECT_ID }, deviceName);
const auth = initializeAuth(app, { persistence: browserLocalPersistence });
const functions = getFunctions(app, FUNCTIONS_REGION);

connectAuthEmulator(auth, `http://${host}:${stackPorts.auth}`, { disableWarnings: true });
connectFunctionsEmulator(functions, host, stackPorts.functions);

function getEmulatedFirestore() {
  const firestore = getFirestore(app);
  // A repeated call with the same address does nothing.
  connectFirestoreEmulator(firestore, host, stackPorts.firestore);
  return firestore;
}

export const emulatorServices: FirebaseServices = {
  auth,
  functions,
  getFirestore: getEmulatedFirestore,
};

/** Signs in with the custom token that the desk or a test got from `verifyCode`. */
export async function signInFromUrl(): Promise<void> {
  const url = new URL(location.href);
  const token = url.searchParams.get('token');
  if (token === null) return;
  await signInWithCustomToken(auth, token);
  url.searchParams.delete('token');
  history.replaceState(null, '', url);
}
