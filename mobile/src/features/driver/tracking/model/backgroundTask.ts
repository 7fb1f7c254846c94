import { SECOND_MS } from '@camelbell/domain';
import pTimeout from 'p-timeout';
import type { FirebaseServices } from '@/shared/api';
import { getIsForegroundOnly, type DeviceAdapters, type LocationFix } from '@/shared/device';
import { restoreSession } from '@/shared/session';
import { tryFlushStorage, type KeyValueStorage } from '@/shared/storage';
import { getPermittedMode } from '../lib/sharingStatus';
import { recordFixes } from './recordFixes';
import { syncTracking } from './syncTracking';
import { listTrips, setTrackingMode } from './tripStore';

interface TaskDependencies {
  firebase: FirebaseServices;
  storage: KeyValueStorage;
  device: DeviceAdapters;
}

/** Android ends the task's job after 15 s. */
const UPLOAD_TIMEOUT_MS = 10 * SECOND_MS;

async function syncWhenAuthenticated({ auth }: FirebaseServices): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser !== null) await syncTracking();
}

/** Runs without any screen, possibly in a process that was started for these fixes. */
async function runTask({ firebase, storage, device }: TaskDependencies, fixes: LocationFix[]) {
  await restoreSession(firebase, storage);
  const permission = await device.location.getPermission();
  const mode = getPermittedMode({ permission, isForegroundOnly: getIsForegroundOnly() });

  const isModeChanged = setTrackingMode(mode);
  const hasEnqueued = mode === 'background' && recordFixes(fixes);
  if (isModeChanged || hasEnqueued) {
    await tryFlushStorage();
    const timeoutOptions = { milliseconds: UPLOAD_TIMEOUT_MS, message: false } as const;
    await pTimeout(syncWhenAuthenticated(firebase), timeoutOptions);
  }
  if (mode !== 'background' || listTrips().length === 0) {
    await device.location.stopBackgroundUpdates();
  }
}

/** An entry calls this at module scope: a task that is undefined at its event gets unregistered. */
export function defineTrackingTask(dependencies: TaskDependencies): void {
  dependencies.device.location.defineBackgroundTask((fixes) => runTask(dependencies, fixes));
}
