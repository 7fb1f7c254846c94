import type { Load, Order, OrderActor, OrderEvent, Place, Profile, Role, Vehicle } from '../model';
import type { OrderCommand } from '../orders';
import { createOrder, planOrderCommand } from '../orders';
import { HOUR_MS } from '../time';

export const NOW = Date.parse('2027-03-10T09:00+08:00');

export const FOSHAN: Place = {
  lat: 23.03,
  lng: 113.13,
  code: '440600',
  city_code: '440600',
  province_code: '440000',
  city: '佛山市',
  city_en: 'Foshan',
  district: null,
  district_en: null,
  province: '广东省',
  province_en: 'Guangdong',
  address: '',
  pinned: false,
  approximate: false,
};

export const CHANGSHA: Place = {
  ...FOSHAN,
  lat: 28.2,
  lng: 112.97,
  code: '430100',
  city_code: '430100',
  province_code: '430000',
  city: '长沙市',
  city_en: 'Changsha',
  province: '湖南省',
  province_en: 'Hunan',
};

export const VEHICLE: Vehicle = {
  id: 'vehicle',
  driver_id: 'driver',
  plate: '粤E52718',
  truck_type: 'stake',
  length_m: 9.6,
  capacity_t: 18,
  verified: true,
  pending_change: null,
  change_reject_reason: null,
};

function buildProfile(role: Role): Profile {
  const counts = { rating_sum: 0, rating_count: 0, trip_count: 0, cancellation_count: 0 };
  return { id: role, role, surname: '林', ...counts };
}

export const LOAD: Load = {
  id: 'load',
  shipper_id: 'shipper',
  shipper: buildProfile('shipper'),
  origin: FOSHAN,
  dest: CHANGSHA,
  cargo_name: '铝材',
  weight_t: 18,
  volume_m3: null,
  truck_type: 'stake',
  min_length_m: 9.6,
  load_from: NOW + 2 * HOUR_MS,
  load_to: NOW + 6 * HOUR_MS,
  distance_km: 690,
  duration_min: 600,
  handling_tags: [],
  notes: '',
  route_polyline: '',
  route_approximate: false,
  target_price_cny: 2000,
  instant_booking: false,
  insured: true,
  status: 'open',
  revision: 1,
  quote_count: 0,
  invitation_count: 0,
  geo_cells: [],
  order_id: null,
  created_at: NOW,
  updated_at: NOW,
};

/** Returns an unpaid order for ¥2,000 of freight. With the default cargo value it totals ¥2,130. */
export function buildOrder(cargoValueCny: number | null = 100_000): Order {
  return createOrder({
    orderId: 'order',
    load: LOAD,
    shipper: LOAD.shipper,
    driver: buildProfile('driver'),
    vehicle: VEHICLE,
    freightCny: 2000,
    cargoValueCny,
    now: NOW,
  });
}

export function buildCommand(
  event: OrderEvent,
  by: OrderActor,
  overrides: Partial<OrderCommand> = {},
): OrderCommand {
  return { event, by, now: NOW, ...overrides };
}

export const PAY = buildCommand('pay', 'shipper');
export const ARRIVE = buildCommand('arrive', 'driver');
export const MARK_LOADED = buildCommand('load', 'driver');
export const PING = buildCommand('ping', 'driver');
export const DELIVER = buildCommand('deliver', 'driver');
export const CONFIRM = buildCommand('confirm', 'shipper');
export const CANCEL = buildCommand('cancel', 'shipper');
export const DISPUTE = buildCommand('dispute', 'shipper', { reason: '货损' });
export const DECIDE_FOR_DRIVER = buildCommand('decide_for_driver', 'support');
export const DECIDE_FOR_SHIPPER = buildCommand('decide_for_shipper', 'support');

/** @throws Error if a command is a refusal or a repeat. */
export function applyCommands(commands: OrderCommand[], initialOrder = buildOrder()): Order {
  return commands.reduce((order, command) => {
    const plan = planOrderCommand(order, command);
    if (plan.kind !== 'step') {
      throw new Error(`event=${command.event} at status=${order.status} is a ${plan.kind}`);
    }
    return plan.after;
  }, initialOrder);
}
