import type { FirebaseServices } from '@/shared/api';
import { watchConnectivity } from '@/shared/api/connectivity';
import { restoreCache } from '@/shared/api/persistedCache';
import type { AppSettings, DeviceAdapters } from '@/shared/device';
import { restoreLanguage } from '@/shared/i18n';
import { restoreSession, watchAuthState, watchSessionUserId } from '@/shared/session';
import type { KeyValueStorage } from '@/shared/storage';

/** Everything that an entry point supplies. */
export interface AppProps {
  firebase: FirebaseServices;
  storage: KeyValueStorage;
  device: DeviceAdapters;
  settings: AppSettings;
}

let startupPromise: Promise<void> | null = null;

async function runStartup({ firebase, storage, device }: AppProps): Promise<void> {
  await Promise.all([restoreSession(firebase, storage), restoreCache(storage)]);
  // Precedes the first render, so that the report of a crash at launch has the user id.
  watchSessionUserId(device.crashReporter.setUserId);
  await restoreLanguage();
  watchConnectivity(device.networkMonitor);
  watchAuthState();
}

/**
 * Restores what the phone saved, without using the network. It succeeds once per process, although
 * Android can mount the app several times in one.
 */
export function startApp(props: AppProps): Promise<void> {
  startupPromise ??= runStartup(props).catch((error: unknown) => {
    startupPromise = null;
    throw error;
  });
  return startupPromise;
}
