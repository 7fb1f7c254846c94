import { PAYMENT_TIMEOUT_MS } from '../limits';
import type { Load, Order, Profile, Vehicle } from '../model';
import { toLoadDetails, toTruck } from '../model';
import { calculateCharges } from '../money';

export interface Booking {
  orderId: string;
  load: Load;
  shipper: Profile;
  driver: Profile;
  vehicle: Vehicle;
  freightCny: number;
  /** Null if the cargo is not insured. */
  cargoValueCny: number | null;
  now: number;
}

/** Returns the order fields that follow from the freight and the insured value. */
export function getOrderPricing(freightCny: number, cargoValueCny: number | null) {
  return {
    ...calculateCharges(freightCny, cargoValueCny),
    cargo_value_cny: cargoValueCny,
    policy_status: cargoValueCny === null ? null : 'quoted',
  } satisfies Partial<Order>;
}

export function createOrder(booking: Booking): Order {
  const { load, shipper, driver, vehicle, now } = booking;
  return {
    id: booking.orderId,
    load_id: load.id,
    shipper_id: shipper.id,
    driver_id: driver.id,
    vehicle_id: vehicle.id,
    load: toLoadDetails(load),
    shipper,
    driver,
    truck: toTruck(vehicle),
    status: 'awaiting_payment',
    ...getOrderPricing(booking.freightCny, booking.cargoValueCny),
    escrow_cny: 0,
    collection_count: 0,
    pending_collection_id: null,
    payment_due_at: now + PAYMENT_TIMEOUT_MS,
    arrived_at: null,
    delivered_at: null,
    auto_release_at: null,
    overdue_at: null,
    ended_at: null,
    timeline: [],
    dispute: null,
    photos: [],
    ratings: { shipper: null, driver: null },
    points: 0,
    created_at: now,
    updated_at: now,
  };
}
