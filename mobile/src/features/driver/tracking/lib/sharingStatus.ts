import type { TrackingMode } from '@camelbell/domain';
import type { LocationAccess } from '@/shared/device';

export type SharingStatus =
  | 'not_started'
  | 'denied'
  | 'disabled'
  | 'foreground_permission'
  | 'foreground_preference'
  | 'approximate'
  | 'no_fix'
  | 'sharing';

/** Returns the most that the system and the driver permit. */
export function getPermittedMode(access: Omit<LocationAccess, 'accuracy'>): TrackingMode {
  if (access.permission === 'undetermined' || access.permission === 'denied') return 'off';
  return access.isForegroundOnly ? 'foreground' : access.permission;
}

export function getSharingStatus(
  access: LocationAccess,
  trip: { isStarted: boolean; hasRecentFix: boolean },
): SharingStatus {
  if (!trip.isStarted || access.permission === 'undetermined') return 'not_started';
  // iOS also reports the permission as denied while location is disabled.
  if (access.accuracy === 'disabled') return 'disabled';
  if (access.permission === 'denied') return 'denied';
  if (access.isForegroundOnly) return 'foreground_preference';
  if (access.permission === 'foreground') return 'foreground_permission';
  if (access.accuracy === 'approximate') return 'approximate';
  return trip.hasRecentFix ? 'sharing' : 'no_fix';
}
