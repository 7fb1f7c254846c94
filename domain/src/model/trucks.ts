import type { Profile } from './accounts';
import type { Place } from './places';

export const TRUCK_TYPES = ['flatbed', 'box', 'stake', 'refrigerated', 'tipper', 'other'] as const;
export type TruckType = (typeof TRUCK_TYPES)[number];

export const COMMON_TRUCK_LENGTHS_M = [4.2, 6.8, 9.6, 13, 17.5] as const;

export interface Truck {
  plate: string;
  truck_type: TruckType;
  length_m: number;
  capacity_t: number;
}

/** Stored under the driver's id. `id` changes when support approves a change of truck. */
export interface Vehicle extends Truck {
  id: string;
  driver_id: string;
  verified: boolean;
  /** A replacement under review. The verified truck stays in use until it is approved. */
  pending_change: Truck | null;
  change_reject_reason: string | null;
}

/** Stored under the driver's id while the "Available" switch is on. Valid until `expires_at`. */
export interface AvailableTruck {
  driver_id: string;
  driver: Profile;
  /** The plate is masked. */
  truck: Truck;
  /** Coarsened to about 1 km. */
  position: Place;
  geo_cells: string[];
  updated_at: number;
  expires_at: number;
}

/** Stored under the driver's id in the shipper's subcollection, so a driver appears once. */
export interface FamiliarTruck {
  shipper_id: string;
  driver_id: string;
  driver: Profile;
  truck: Truck;
  note: string | null;
  added_at: number;
}

export function toTruck({ plate, truck_type, length_m, capacity_t }: Truck): Truck {
  return { plate, truck_type, length_m, capacity_t };
}

/** Returns the truck as others see it before booking: `粤B12345` becomes `粤B***45`. */
export function toPublicTruck(truck: Truck): Truck {
  return { ...toTruck(truck), plate: `${truck.plate.slice(0, 2)}***${truck.plate.slice(-2)}` };
}
