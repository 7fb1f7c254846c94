import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '@/shared/api';
import { keepSessionDuringAuthOutage } from './authOutage';
import { getBuildSettings } from './buildSettings';

keepSessionDuringAuthOutage();

const { firebase, functionsRegion, forceLongPolling } = getBuildSettings();
const app = initializeApp(firebase);

/** Created once per process, and shared by the app and its background tasks. */
export const firebaseServices: FirebaseServices = {
  auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
  functions: getFunctions(app, functionsRegion),
  // With equal settings, a repeated call returns the first instance.
  getFirestore: () => initializeFirestore(app, { experimentalForceLongPolling: forceLongPolling }),
};
