import type { Coordinates } from '@camelbell/domain';
import type { ComponentType } from 'react';
import type { LocationService } from './locationService';

export type MarkerKind = 'origin' | 'dest' | 'truck';

export interface MapMarker {
  id: string;
  kind: MarkerKind;
  position: Coordinates;
  /** Names the marker for screen readers, and in the text shown where no map is available. */
  label: string;
}

/** All coordinates are WGS-84. The map fills its parent. */
export interface MapProps {
  markers: MapMarker[];
  routePath?: Coordinates[];
  /** The area to show. Without it, the map fits the markers and the route. */
  viewport?: { center: Coordinates; radiusKm: number };
  /** Enables pan and zoom. Leave it off inside a scrolling screen. */
  interactive?: boolean;
  onPressPosition?: (position: Coordinates) => void;
  onPressMarker?: (markerId: string) => void;
}

/** The picker is open while it is mounted. Times are epoch milliseconds, picked in China time. */
export interface DateTimePickerProps {
  title: string;
  value: number;
  /** Android limits only the date, so the caller still validates the result. */
  minimum?: number;
  maximum?: number;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoResult =
  /** `base64` is a JPEG of at most MAX_PHOTO_BYTES, without a `data:` prefix. */
  { status: 'picked'; base64: string } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** Never rejects. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Returns the photo taken before Android killed the app, or `cancelled` if there is none. */
  recoverPhoto(): Promise<PhotoResult>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: Error): void;
}

export type PushTarget =
  { kind: 'order'; orderId: string } | { kind: 'thread'; loadId: string; driverId: string };

export interface PushMessage {
  title: string;
  body: string;
  target: PushTarget;
}

export interface PushChannel {
  /** Registers this phone for the signed-in user. */
  register(): Promise<void>;
  /** Returns the function that unsubscribes. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}

export interface DeviceAdapters {
  Map: ComponentType<MapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  location: LocationService;
  photoPicker: PhotoPicker;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
  pushChannel?: PushChannel;
}

export interface AppSettings {
  /** The customer service phone number. */
  hotline: string;
  appVersion: string;
}
