import type { Coordinates } from '@camelbell/domain';

/** `foreground` is "while using the app"; `background` is "always". */
export type LocationPermission = 'undetermined' | 'denied' | 'foreground' | 'background';

/** `disabled` means that location is switched off for the whole phone. */
export type LocationAccuracy = 'precise' | 'approximate' | 'disabled';

export interface LocationFix extends Coordinates {
  speedKmh: number | null;
  /** Epoch milliseconds on the device's clock, possibly fractional. */
  timestamp: number;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  getAccuracy(): Promise<LocationAccuracy>;
  /** Asks for while-using permission and returns the resulting one. */
  requestForegroundPermission(): Promise<LocationPermission>;
  /** Needs while-using permission. The system may refuse without showing a prompt. */
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Opens the app's page in the system's settings, where the permission can be changed. */
  openSettings(): Promise<void>;
  /** Never prompts or rejects. Returns null without permission or without a timely fix. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Delivers fixes while the app is in the foreground. Resolves to the function that stops it. */
  watchFixes(onFix: (fix: LocationFix) => void): Promise<() => void>;
  /** Sets the receiver of background updates. Must be called while the entry module loads. */
  defineBackgroundTask(onFixes: (fixes: LocationFix[]) => Promise<void>): void;
  /** Updates outlive the process. Android shows `notification`, and rejects while off screen. */
  startBackgroundUpdates(notification: { title: string; body: string }): Promise<void>;
  /** Idempotent. */
  stopBackgroundUpdates(): Promise<void>;
}
