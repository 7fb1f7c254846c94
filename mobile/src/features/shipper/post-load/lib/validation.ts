import type { InputIssue, LoadingWindow, LoadInput } from '@camelbell/domain';
import {
  allowBlank,
  findWindowIssue,
  isSamePlace,
  loadInputSchema,
  toInputIssue,
  toPlaceRef,
  typedCargoValueSchema,
  typedPriceSchema,
  typedTruckLengthSchema,
  typedVolumeSchema,
  typedWeightSchema,
} from '@camelbell/domain';
import * as v from 'valibot';
import type { FieldName, LoadFormValues } from './formValues';
import { isSameWindow } from './loadingWindow';

/** In the order in which the form shows them. */
const VALIDATED_FIELDS = [
  'origin',
  'dest',
  'window',
  'cargo_name',
  'weight_t',
  'volume_m3',
  'truck_type',
  'min_length_m',
  'target_price_cny',
  'cargo_value_cny',
  'notes',
] as const satisfies FieldName[];

export type ValidatedField = (typeof VALIDATED_FIELDS)[number];
export type FormIssues = Partial<Record<ValidatedField, InputIssue>>;

const MISSING_VALUE_ISSUES: (InputIssue | undefined)[] = [
  'required',
  'price_required_for_instant_booking',
];

/** The call's own fields, with the numbers read from typed text. */
const typedLoadSchema = v.object({
  ...loadInputSchema.entries,
  weight_t: typedWeightSchema,
  volume_m3: allowBlank(typedVolumeSchema),
  min_length_m: allowBlank(typedTruckLengthSchema),
  target_price_cny: allowBlank(typedPriceSchema),
  cargo_value_cny: v.nullable(typedCargoValueSchema),
});

function toTypedLoad(values: LoadFormValues) {
  return {
    ...values,
    ...values.window,
    origin: values.origin.place && toPlaceRef(values.origin.place),
    dest: values.dest.place && toPlaceRef(values.dest.place),
    cargo_value_cny: values.insured ? values.cargo_value_cny : null,
  };
}

/** @param savedWindow the window of the load being edited, which is valid while unchanged. */
export function findFormIssues(
  values: LoadFormValues,
  now: number,
  savedWindow?: LoadingWindow,
): FormIssues {
  const typedLoad = toTypedLoad(values);
  const schemaIssues = v.safeParse(typedLoadSchema, typedLoad).issues ?? [];
  const issues: FormIssues = {};
  for (const name of VALIDATED_FIELDS) {
    const issue = schemaIssues.find(({ path }) => path?.[0].key === name);
    if (issue) issues[name] = toInputIssue(issue.message);
  }

  // `loadInputSchema` runs its cross-field checks only once every field is valid.
  const { origin, dest } = typedLoad;
  if (origin && dest && isSamePlace(origin, dest)) issues.dest = 'same_place';
  if (values.instant_booking && values.target_price_cny.trim() === '') {
    issues.target_price_cny = 'price_required_for_instant_booking';
  }

  const windowIssue = findWindowIssue(values.window, now);
  const isWindowUnchanged = savedWindow !== undefined && isSameWindow(values.window, savedWindow);
  if (windowIssue && !isWindowUnchanged) issues.window = windowIssue;
  return issues;
}

/** @throws ValiError if a field has an issue. */
export function parseLoadInput(values: LoadFormValues): LoadInput {
  return v.parse(typedLoadSchema, toTypedLoad(values));
}

export function groupIssueFields(issues: FormIssues) {
  const fields = VALIDATED_FIELDS.filter((name) => issues[name] !== undefined);
  return {
    missingFields: fields.filter((name) => MISSING_VALUE_ISSUES.includes(issues[name])),
    invalidFields: fields.filter((name) => !MISSING_VALUE_ISSUES.includes(issues[name])),
  };
}
