import type { Profile } from './accounts';
import type { Place } from './places';
import type { TruckType } from './trucks';

export type LoadStatus = 'open' | 'booked' | 'cancelled' | 'expired';

export const HANDLING_TAGS = [
  'tarpaulin',
  'fragile',
  'no_stacking',
  'forklift',
  'driver_helps',
  'signed_receipt',
] as const;
export type HandlingTag = (typeof HANDLING_TAGS)[number];

/** The part of a load that a route card shows. Threads embed a copy. */
export interface LoadSummary {
  origin: Place;
  dest: Place;
  cargo_name: string;
  weight_t: number;
  volume_m3: number | null;
  truck_type: TruckType;
  min_length_m: number | null;
  load_from: number;
  load_to: number;
  distance_km: number;
  duration_min: number;
}

/** Everything that a driver agrees to haul. An order embeds a copy taken at booking. */
export interface LoadDetails extends LoadSummary {
  handling_tags: HandlingTag[];
  notes: string;
  /** See `decodePolyline`. */
  route_polyline: string;
  route_approximate: boolean;
}

export interface Load extends LoadDetails {
  id: string;
  shipper_id: string;
  shipper: Profile;
  target_price_cny: number | null;
  /** "Book at this price": the target price binds. */
  instant_booking: boolean;
  insured: boolean;
  status: LoadStatus;
  /** Starts at 1 and increases with each edit that ends the active offers. */
  revision: number;
  /** Number of drivers with an active offer. Rivals learn nothing of each other but counts. */
  quote_count: number;
  /** Number of drivers who have not answered an invitation. */
  invitation_count: number;
  /** Number of threads of any status. If absent, it counts as the two numbers above together. */
  thread_count?: number;
  /** Grid cells that contain the origin; see `getGeoCells`. */
  geo_cells: string[];
  /** The order while `status` is `booked`. */
  order_id: string | null;
  created_at: number;
  updated_at: number;
}

/** Stored under the load's id, apart from the load, because drivers must not read it. */
export interface CargoValue {
  shipper_id: string;
  cargo_value_cny: number;
}

/** A lane is a directed pair of cities. */
export interface PriceGuidance {
  /** The freight of this shipper's latest paid order on the lane. */
  last_price_cny: number | null;
  lane_median: { price_cny: number; order_count: number } | null;
}

/** What a pasted message says about a load. A field that could not be read is null. */
export interface ParsedPosting {
  origin: Place | null;
  dest: Place | null;
  cargo_name: string | null;
  weight_t: number | null;
  volume_m3: number | null;
  truck_type: TruckType | null;
  min_length_m: number | null;
  load_from: number | null;
  load_to: number | null;
  target_price_cny: number | null;
  /** Set if the message gave a price per tonne; `target_price_cny` is then the computed total. */
  price_per_tonne_cny: number | null;
  handling_tags: HandlingTag[];
  /** The text of each load if the message lists several. No other field is then filled. */
  load_texts: string[];
}

export function createEmptyPosting(): ParsedPosting {
  return {
    origin: null,
    dest: null,
    cargo_name: null,
    weight_t: null,
    volume_m3: null,
    truck_type: null,
    min_length_m: null,
    load_from: null,
    load_to: null,
    target_price_cny: null,
    price_per_tonne_cny: null,
    handling_tags: [],
    load_texts: [],
  };
}

export function toLoadSummary(load: LoadSummary): LoadSummary {
  return {
    origin: load.origin,
    dest: load.dest,
    cargo_name: load.cargo_name,
    weight_t: load.weight_t,
    volume_m3: load.volume_m3,
    truck_type: load.truck_type,
    min_length_m: load.min_length_m,
    load_from: load.load_from,
    load_to: load.load_to,
    distance_km: load.distance_km,
    duration_min: load.duration_min,
  };
}

export function toLoadDetails(load: LoadDetails): LoadDetails {
  return {
    ...toLoadSummary(load),
    handling_tags: load.handling_tags,
    notes: load.notes,
    route_polyline: load.route_polyline,
    route_approximate: load.route_approximate,
  };
}

/** Returns the status at `now`, which is `expired` from `load_to` even before the sweep runs. */
export function getLoadStatus(load: Pick<Load, 'status' | 'load_to'>, now: number): LoadStatus {
  return load.status === 'open' && now >= load.load_to ? 'expired' : load.status;
}
