import { initializeApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { browserSessionPersistence, initializeAuth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import { getFunctions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  functions: Functions;
}

interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  region: string;
}

export function createFirebaseServices({ region, ...options }: FirebaseSettings): FirebaseServices {
  const app = initializeApp(options);
  return {
    // Staff may share a computer, so the session ends with the browser tab.
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    functions: getFunctions(app, region),
  };
}
