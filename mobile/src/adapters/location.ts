import { MINUTE_MS, SECOND_MS, type Coordinates } from '@camelbell/domain';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { Linking } from 'react-native';
import type { LocationPermission, LocationService } from '@/shared/device';

/** Without Google Play services, Android never delivers a fix. */
const FIX_TIMEOUT_MS = 6 * SECOND_MS;
const MAX_FIX_AGE_MS = MINUTE_MS;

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
  requestForegroundPermission,
  openSettings: () => Linking.openSettings(),
  getCurrentPosition,
};
