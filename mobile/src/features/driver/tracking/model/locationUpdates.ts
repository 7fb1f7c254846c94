import { SECOND_MS, type TrackingMode } from '@camelbell/domain';
import pTimeout from 'p-timeout';
import type { DeviceAdapters, LocationFix } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { recordFixes } from './recordFixes';
import { syncTracking } from './syncTracking';
import { setTrackingMode } from './tripStore';

const SIGN_OUT_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

let removeWatcher: (() => void) | null = null;
let lastTransition: Promise<void> = Promise.resolve();

/** Runs transitions one at a time, so that a slow start cannot complete after a later stop. */
function enqueueTransition(device: DeviceAdapters, transition: () => Promise<void> | void) {
  lastTransition = lastTransition.then(transition).catch((cause: unknown) => {
    device.crashReporter.reportError(new Error('Changing location updates failed.', { cause }));
  });
  return lastTransition;
}

function stopWatcher(): void {
  removeWatcher?.();
  removeWatcher = null;
}

function handleForegroundFix(fix: LocationFix): void {
  if (recordFixes([fix])) void syncTracking();
}

/** Returns the mode achieved: the next lower one if the system refuses `mode`. */
async function startUpdates(device: DeviceAdapters, mode: TrackingMode): Promise<TrackingMode> {
  try {
    if (mode === 'background') {
      await device.location.startBackgroundUpdates({
        title: i18n.t('notification.title', { ns: 'tracking' }),
        body: i18n.t('notification.body', { ns: 'tracking' }),
      });
    } else if (mode === 'foreground') {
      removeWatcher = await device.location.watchFixes(handleForegroundFix);
    }
    return mode;
  } catch (cause) {
    device.crashReporter.reportError(new Error(`Starting mode=${mode} failed.`, { cause }));
    return startUpdates(device, mode === 'background' ? 'foreground' : 'off');
  }
}

/** Switches location updates to `mode` and reports the result. The app must be on screen. */
export function applyTrackingMode(device: DeviceAdapters, mode: TrackingMode): Promise<void> {
  return enqueueTransition(device, async () => {
    stopWatcher();
    // A running task continues under while-using permission unless it is stopped.
    if (mode !== 'background') await device.location.stopBackgroundUpdates();
    setTrackingMode(await startUpdates(device, mode));
    void syncTracking();
  });
}

export function pauseForegroundUpdates(device: DeviceAdapters): Promise<void> {
  return enqueueTransition(device, stopWatcher);
}

/** Stops all updates, and makes a last attempt to upload the queue before sign-out deletes it. */
export async function stopTrackingForSignOut(device: DeviceAdapters): Promise<void> {
  await applyTrackingMode(device, 'off');
  await pTimeout(syncTracking(), { milliseconds: SIGN_OUT_SYNC_TIMEOUT_MS, message: false });
}
