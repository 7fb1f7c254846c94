import { MINUTE_MS, SECOND_MS, type Coordinates } from '@camelbell/domain';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import pTimeout from 'p-timeout';
import { Linking } from 'react-native';
import type {
  LocationAccuracy,
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/shared/device';

/** Without Google Play services, Android never delivers a fix. */
const FIX_TIMEOUT_MS = 6 * SECOND_MS;
const MAX_FIX_AGE_MS = MINUTE_MS;
/** The system persists this name, so it never changes. */
const TASK_NAME = 'trip-location';
const KMH_PER_METRE_PER_SECOND = 3.6;

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android only. The app applies its ping intervals to the fixes' times.
  timeInterval: 5 * SECOND_MS,
  // The default distance filter delivers no fix from a parked truck.
  distanceInterval: 0,
  // The dialog pauses the app, and each resume would open it again.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, and paused updates do not resume by themselves.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Batches fixes in the background, where iOS would otherwise run the task every second.
  deferredUpdatesInterval: 10 * SECOND_MS,
};

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { latitude, longitude, speed } = coords;
  // iOS reports an unknown speed as -1.
  const speedKmh =
    speed !== null && speed >= 0 ? Math.round(speed * KMH_PER_METRE_PER_SECOND) : null;
  return { lat: latitude, lng: longitude, speedKmh, timestamp };
}

async function getPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!foreground.granted) return 'denied';
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'background' : 'foreground';
}

async function requestForegroundPermission(): Promise<LocationPermission> {
  await Location.requestForegroundPermissionsAsync();
  return getPermission();
}

async function requestBackgroundPermission(): Promise<LocationPermission> {
  await Location.requestBackgroundPermissionsAsync();
  return getPermission();
}

async function getAccuracy(): Promise<LocationAccuracy> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

async function readPosition(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

function getCurrentPosition(): Promise<Coordinates | null> {
  return pTimeout(readPosition(), { milliseconds: FIX_TIMEOUT_MS }).catch(() => null);
}

export const expoLocation: LocationService = {
  getPermission,
  getAccuracy,
  requestForegroundPermission,
  requestBackgroundPermission,
  openSettings: () => Linking.openSettings(),
  getCurrentPosition,
  async watchFixes(onFix) {
    const subscription = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
      onFix(toFix(location)),
    );
    return () => subscription.remove();
  },
  defineBackgroundTask(onFixes) {
    // An error, such as a withdrawn permission, still runs the task so that it reports the mode.
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) =>
      onFixes(error ? [] : data.locations.map(toFix)),
    );
  },
  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...TASK_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),
  async stopBackgroundUpdates() {
    const isStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (isStarted) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
