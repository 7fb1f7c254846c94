import { createFirebaseServices } from './api/firebaseServices';
import { mountConsole } from './app/mountConsole';

declare global {
  interface ImportMetaEnv {
    readonly FIREBASE_API_KEY: string;
    readonly FIREBASE_PROJECT_ID: string;
    readonly FUNCTIONS_REGION: string;
  }
}

mountConsole(
  createFirebaseServices({
    apiKey: import.meta.env.FIREBASE_API_KEY,
    projectId: import.meta.env.FIREBASE_PROJECT_ID,
    region: import.meta.env.FUNCTIONS_REGION,
  }),
);
