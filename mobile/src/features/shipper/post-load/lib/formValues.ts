import type { HandlingTag, Load, LoadingWindow, ParsedPosting, TruckType } from '@camelbell/domain';
import { getDefaultWindow, rollWindowForward } from './loadingWindow';
import { toStop, type Stop } from './stops';

/** Numbers are kept as typed. Drafts store this shape, so a change needs a migration. */
export interface LoadFormValues {
  pasted_text: string;
  origin: Stop;
  dest: Stop;
  window: LoadingWindow;
  cargo_name: string;
  weight_t: string;
  volume_m3: string;
  truck_type: TruckType | null;
  min_length_m: string;
  handling_tags: HandlingTag[];
  target_price_cny: string;
  instant_booking: boolean;
  insured: boolean;
  cargo_value_cny: string;
  notes: string;
}

export type FieldName = keyof LoadFormValues;

export function createBlankValues(now: number): LoadFormValues {
  return {
    pasted_text: '',
    origin: toStop(null),
    dest: toStop(null),
    window: getDefaultWindow(now),
    cargo_name: '',
    weight_t: '',
    volume_m3: '',
    truck_type: null,
    min_length_m: '',
    handling_tags: [],
    target_price_cny: '',
    instant_booking: false,
    insured: false,
    cargo_value_cny: '',
    notes: '',
  };
}

export function listChangedFields(before: LoadFormValues, after: LoadFormValues): FieldName[] {
  const fieldNames = Object.keys(before) as FieldName[];
  return fieldNames.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));
}

export function areValuesEqual(first: LoadFormValues, second: LoadFormValues): boolean {
  return listChangedFields(first, second).length === 0;
}

/** Excludes the window, which always has a value. */
function listNonBlankFields(values: LoadFormValues): FieldName[] {
  return listChangedFields({ ...createBlankValues(0), window: values.window }, values);
}

export function isBlankForm(values: LoadFormValues): boolean {
  return listNonBlankFields(values).length === 0;
}

function toFieldText(value: number | null): string {
  return value === null ? '' : String(value);
}

export function toEditValues(load: Load, cargoValueCny: number | null): LoadFormValues {
  return {
    pasted_text: '',
    origin: toStop(load.origin),
    dest: toStop(load.dest),
    window: { load_from: load.load_from, load_to: load.load_to },
    cargo_name: load.cargo_name,
    weight_t: toFieldText(load.weight_t),
    volume_m3: toFieldText(load.volume_m3),
    truck_type: load.truck_type,
    min_length_m: toFieldText(load.min_length_m),
    handling_tags: load.handling_tags,
    target_price_cny: toFieldText(load.target_price_cny),
    instant_booking: load.instant_booking,
    insured: load.insured,
    cargo_value_cny: toFieldText(cargoValueCny),
    notes: load.notes,
  };
}

export function toRepostValues(
  load: Load,
  cargoValueCny: number | null,
  now: number,
): LoadFormValues {
  return { ...toEditValues(load, cargoValueCny), window: rollWindowForward(load, now) };
}

/** Starts from a blank form, so that no earlier value can be mistaken for a parsed one. */
export function toPastedValues(posting: ParsedPosting, now: number) {
  const { load_from, load_to } = posting;
  const parsedWindow = load_from !== null && load_to !== null ? { load_from, load_to } : null;
  const values: LoadFormValues = {
    ...createBlankValues(now),
    origin: toStop(posting.origin),
    dest: toStop(posting.dest),
    window: parsedWindow ?? getDefaultWindow(now),
    cargo_name: posting.cargo_name ?? '',
    weight_t: toFieldText(posting.weight_t),
    volume_m3: toFieldText(posting.volume_m3),
    truck_type: posting.truck_type,
    min_length_m: toFieldText(posting.min_length_m),
    handling_tags: posting.handling_tags,
    target_price_cny: toFieldText(posting.target_price_cny),
  };
  const parsedFields = listNonBlankFields(values);
  if (parsedWindow) parsedFields.push('window');
  return { values, parsedFields };
}
