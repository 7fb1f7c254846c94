import type { RateWindow, TripSchedule } from '@camelbell/domain';
import { defineCollection } from '@camelbell/domain';

/**
 * Server-only indexes of one user's current business, created when the role is chosen. A limit
 * costs one read instead of a query, and transactions on the same user serialize on the document.
 */

export interface ShipperActivity {
  open_load_count: number;
  /** Newest first. */
  familiar_driver_ids: string[];
  plate_lookups: RateWindow | null;
}

export interface DriverActivity {
  /** The loads on which the driver's thread has an active offer. */
  negotiations: { load_id: string; schedule: TripSchedule }[];
  /** The driver's undelivered orders. */
  trips: { order_id: string; schedule: TripSchedule }[];
}

export const shipperActivities = defineCollection<ShipperActivity>('shipperActivities');
export const driverActivities = defineCollection<DriverActivity>('driverActivities');
