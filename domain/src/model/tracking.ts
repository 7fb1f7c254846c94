import type { PartyIds } from './accounts';
import type { Coordinates } from './places';

export const TRACKING_MODES = ['background', 'foreground', 'off'] as const;
export type TrackingMode = (typeof TRACKING_MODES)[number];

export interface LocationPing extends Coordinates {
  order_id: string;
  speed_kmh: number | null;
  recorded_at: number;
}

/** Stored under the order's id, apart from the order, so that pings never contend with payments. */
export interface Tracking extends PartyIds {
  order_id: string;
  /** The mode that the driver's phone last reported, or null before its first report. */
  mode: TrackingMode | null;
  /** The ping with the greatest `recorded_at`. */
  latest_ping: LocationPing | null;
}
