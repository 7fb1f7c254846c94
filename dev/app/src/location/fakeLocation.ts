import { SECOND_MS } from '@camelbell/domain';
import {
  refreshLocationAccess,
  type LocationFix,
  type LocationPermission,
  type LocationService,
} from '@/shared/device';
import { readFix, startTruck } from './fakeTruck';
import { getTruckState, subscribeToTruckState, updateTruckState } from './truckState';

const FIX_INTERVAL_MS = SECOND_MS;

function subscribeToFixes(onFix: (fix: LocationFix) => void): () => void {
  const timer = setInterval(() => {
    const fix = readFix();
    if (fix) onFix(fix);
  }, FIX_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getPermission(): Promise<LocationPermission> {
  return Promise.resolve(getTruckState().location_permission);
}

/** The user accepts every prompt that the system would show. */
function upgradePermission(from: LocationPermission, to: LocationPermission) {
  if (getTruckState().location_permission === from) updateTruckState({ location_permission: to });
  return getPermission();
}

export function createFakeLocation(): LocationService {
  let runTask: ((fixes: LocationFix[]) => Promise<void>) | null = null;
  let stopTask: (() => void) | null = null;

  startTruck();
  // On a phone, a change of permission involves leaving the app, which reads it again on resume.
  subscribeToTruckState('location_permission', () => void refreshLocationAccess());

  return {
    getPermission,
    getAccuracy: () => Promise.resolve('precise'),
    requestForegroundPermission: () => upgradePermission('undetermined', 'foreground'),
    requestBackgroundPermission: () => upgradePermission('foreground', 'background'),
    openSettings: () => Promise.resolve(alert('A phone opens its system settings here.')),
    getCurrentPosition() {
      const fix = readFix();
      return Promise.resolve(fix && { lat: fix.lat, lng: fix.lng });
    },
    watchFixes: (onFix) => Promise.resolve(subscribeToFixes(onFix)),
    defineBackgroundTask(onFixes) {
      runTask = onFixes;
    },
    startBackgroundUpdates() {
      stopTask ??= subscribeToFixes((fix) => void runTask?.([fix]));
      return Promise.resolve();
    },
    stopBackgroundUpdates() {
      stopTask?.();
      stopTask = null;
      return Promise.resolve();
    },
  };
}
