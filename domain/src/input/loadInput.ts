import * as v from 'valibot';
import { getDistanceKm } from '../geo';
import { MAX_LOADING_HORIZON_MS, MIN_PIN_SEPARATION_KM } from '../limits';
import type { Load, Place } from '../model';
import { HANDLING_TAGS } from '../model';
import {
  addressSchema,
  cargoValueSchema,
  coordinatesSchema,
  messageSchema,
  nameSchema,
  priceSchema,
  requireText,
  timestampSchema,
  truckLengthSchema,
  truckTypeSchema,
  volumeSchema,
  weightSchema,
} from './fields';
import type { InputIssue } from './issues';
import { ISSUE } from './issues';
import { normalizeText } from './normalize';

export const divisionCodeSchema = v.pipe(v.string(), v.regex(/^\d{6}$/));

/** How a client names a place. The server looks up the names and the centre from `code`. */
export const placeRefSchema = v.object(
  { code: divisionCodeSchema, address: addressSchema, pin: v.nullable(coordinatesSchema) },
  ISSUE.required,
);
export type PlaceRef = v.InferOutput<typeof placeRefSchema>;

export function toPlaceRef({ code, address, pinned, lat, lng }: Place): PlaceRef {
  return { code, address, pin: pinned ? { lat, lng } : null };
}

function normalizeAddress(address: string): string {
  return normalizeText(address).replace(/\s/g, '').toLowerCase();
}

/** Two places in one city differ unless they have the same address or pins close together. */
export function isSamePlace(origin: PlaceRef, dest: PlaceRef): boolean {
  if (origin.pin && dest.pin) return getDistanceKm(origin.pin, dest.pin) <= MIN_PIN_SEPARATION_KM;
  const address = normalizeAddress(origin.address);
  if (origin.code !== dest.code || address !== normalizeAddress(dest.address)) return false;
  const hasPin = origin.pin !== null || dest.pin !== null;
  return address !== '' || !hasPin;
}

export type LoadingWindow = Pick<Load, 'load_from' | 'load_to'>;

/** Separate from `loadInputSchema` because it needs a clock, and an unchanged window skips it. */
export function findWindowIssue(window: LoadingWindow, now: number): InputIssue | null {
  if (window.load_from <= now) return 'window_in_past';
  if (window.load_to <= window.load_from) return 'window_ends_before_start';
  if (window.load_to > now + MAX_LOADING_HORIZON_MS) return 'window_too_far';
  return null;
}

export const loadInputSchema = v.pipe(
  v.object({
    origin: placeRefSchema,
    dest: placeRefSchema,
    cargo_name: requireText(nameSchema),
    weight_t: weightSchema,
    volume_m3: v.nullable(volumeSchema),
    truck_type: truckTypeSchema,
    min_length_m: v.nullable(truckLengthSchema),
    load_from: timestampSchema,
    load_to: timestampSchema,
    target_price_cny: v.nullable(priceSchema),
    instant_booking: v.boolean(),
    /** Null if the cargo is not insured. */
    cargo_value_cny: v.nullable(cargoValueSchema),
    handling_tags: v.pipe(v.array(v.picklist(HANDLING_TAGS)), v.maxLength(HANDLING_TAGS.length)),
    notes: messageSchema,
  }),
  v.forward(
    v.check((input) => !isSamePlace(input.origin, input.dest), ISSUE.same_place),
    ['dest'],
  ),
  v.forward(
    v.check(
      (input) => !input.instant_booking || input.target_price_cny !== null,
      ISSUE.price_required_for_instant_booking,
    ),
    ['target_price_cny'],
  ),
);
export type LoadInput = v.InferOutput<typeof loadInputSchema>;

export function toLoadInput(load: Load, cargoValueCny: number | null): LoadInput {
  return {
    origin: toPlaceRef(load.origin),
    dest: toPlaceRef(load.dest),
    cargo_name: load.cargo_name,
    weight_t: load.weight_t,
    volume_m3: load.volume_m3,
    truck_type: load.truck_type,
    min_length_m: load.min_length_m,
    load_from: load.load_from,
    load_to: load.load_to,
    target_price_cny: load.target_price_cny,
    instant_booking: load.instant_booking,
    cargo_value_cny: cargoValueCny,
    handling_tags: load.handling_tags,
    notes: load.notes,
  };
}

function listMaterialValues(input: LoadInput) {
  const { origin, dest } = input;
  return [
    ...[origin, dest].flatMap(({ code, address, pin }) => [code, address, pin?.lat, pin?.lng]),
    input.cargo_name,
    input.weight_t,
    input.volume_m3,
    input.truck_type,
    input.min_length_m,
    input.load_from,
    input.load_to,
  ];
}

/** True if `input` changes what drivers priced: the route, cargo, truck or window. */
export function isMaterialEdit(load: Load, input: LoadInput): boolean {
  const currentValues = listMaterialValues(toLoadInput(load, null));
  return listMaterialValues(input).some((value, index) => value !== currentValues[index]);
}
