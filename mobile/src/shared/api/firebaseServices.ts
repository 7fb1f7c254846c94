import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  functions: Functions;
  /** A function, so that Sign in and the background task run without loading the SDK. */
  getFirestore: () => Firestore;
}

let currentServices: FirebaseServices | null = null;

/** Called at launch, and by a background task that runs without the app's screens. */
export function setFirebaseServices(services: FirebaseServices): void {
  currentServices = services;
}

export function getFirebaseServices(): FirebaseServices {
  if (currentServices === null) {
    throw new Error('getFirebaseServices() was called before setFirebaseServices().');
  }
  return currentServices;
}
