import * as v from 'valibot';
import {
  cargoValueSchema,
  pastedTextSchema,
  priceSchema,
  requireText,
  truckLengthSchema,
  volumeSchema,
  weightSchema,
  withdrawalAmountSchema,
} from './fields';
import {
  readCardNumber,
  readIdNumber,
  readLegalName,
  readPhone,
  readPlate,
  readSignInCode,
} from './identifiers';
import type { ReadResult } from './issues';
import { acceptValue, refuseValue, toInputIssue } from './issues';
import { readAmount, readLength, readVolume, readWeight } from './quantities';

/** Schemas that take text as people type or paste it and output the clean value. */

export function createTypedSchema<Value>(readValue: (text: string) => ReadResult<Value>) {
  return v.pipe(
    requireText(pastedTextSchema),
    v.rawTransform<string, Value>(({ dataset, addIssue, NEVER }) => {
      const result = readValue(dataset.value);
      if (result.ok) return result.value;
      addIssue({ message: result.issue });
      return NEVER;
    }),
  );
}

export const phoneSchema = createTypedSchema(readPhone);
export const signInCodeSchema = createTypedSchema(readSignInCode);
export const idNumberSchema = createTypedSchema(readIdNumber);
export const legalNameSchema = createTypedSchema(readLegalName);
export const plateSchema = createTypedSchema(readPlate);
export const cardNumberSchema = createTypedSchema(readCardNumber);

export const typedAmountSchema = createTypedSchema(readAmount);
export const typedPriceSchema = v.pipe(typedAmountSchema, priceSchema);
export const typedCargoValueSchema = v.pipe(typedAmountSchema, cargoValueSchema);
export const typedWithdrawalAmountSchema = v.pipe(typedAmountSchema, withdrawalAmountSchema);
export const typedWeightSchema = v.pipe(createTypedSchema(readWeight), weightSchema);
export const typedVolumeSchema = v.pipe(createTypedSchema(readVolume), volumeSchema);
export const typedTruckLengthSchema = v.pipe(createTypedSchema(readLength), truckLengthSchema);

/** Makes a typed field optional: blank text outputs null. */
export function allowBlank<Value>(schema: v.GenericSchema<string, Value>) {
  return v.pipe(
    v.string(),
    v.transform((text) => (text.trim() === '' ? null : text)),
    v.nullable(schema),
  );
}

/** Parses one value and returns its first issue as a code. */
export function parseField<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
): ReadResult<Value> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  return result.success
    ? acceptValue(result.output)
    : refuseValue(toInputIssue(result.issues[0].message));
}
