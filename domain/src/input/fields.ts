import * as v from 'valibot';
import * as limits from '../limits';
import { TRUCK_TYPES } from '../model';
import type { InputIssue } from './issues';
import { ISSUE } from './issues';

/** Schemas of single values in their clean form, as calls carry them. */

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const timestampSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const truckTypeSchema = v.picklist(TRUCK_TYPES, ISSUE.required);

export const coordinatesSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

export const amountSchema = v.pipe(v.number(), v.safeInteger(ISSUE.not_whole_yuan));

export const priceSchema = v.pipe(
  amountSchema,
  v.minValue(limits.MIN_PRICE_CNY, ISSUE.price_too_low),
  v.maxValue(limits.MAX_PRICE_CNY, ISSUE.price_too_high),
);

export const cargoValueSchema = v.pipe(
  amountSchema,
  v.minValue(1, ISSUE.cargo_value_too_low),
  v.maxValue(limits.MAX_CARGO_VALUE_CNY, ISSUE.cargo_value_too_high),
);

export const withdrawalAmountSchema = v.pipe(
  amountSchema,
  v.minValue(limits.MIN_WITHDRAWAL_CNY, ISSUE.withdrawal_too_low),
);

export const weightSchema = v.pipe(
  v.number(),
  v.gtValue(0, ISSUE.weight_not_positive),
  v.maxValue(limits.MAX_WEIGHT_T, ISSUE.weight_too_high),
);

export const volumeSchema = v.pipe(
  v.number(),
  v.gtValue(0, ISSUE.volume_out_of_range),
  v.maxValue(limits.MAX_VOLUME_M3, ISSUE.volume_out_of_range),
);

export const truckLengthSchema = v.pipe(
  v.number(),
  v.minValue(limits.MIN_TRUCK_LENGTH_M, ISSUE.length_out_of_range),
  v.maxValue(limits.MAX_TRUCK_LENGTH_M, ISSUE.length_out_of_range),
);

/** Left behind when text is cut inside an emoji. It is invalid UTF-8, which Firestore rejects. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

function createTextSchema(maxLength: number, issue: InputIssue) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(LONE_SURROGATE_PATTERN, '')),
    v.trim(),
    v.maxCodePoints(maxLength, issue),
  );
}

/** These accept the empty string; wrap one in `requireText` to refuse it. */
export const nameSchema = createTextSchema(limits.MAX_NAME_LENGTH, 'name_too_long');
export const addressSchema = createTextSchema(limits.MAX_ADDRESS_LENGTH, 'address_too_long');
export const messageSchema = createTextSchema(limits.MAX_MESSAGE_LENGTH, 'message_too_long');
export const pastedTextSchema = createTextSchema(
  limits.MAX_PASTED_TEXT_LENGTH,
  'pasted_text_too_long',
);

export function requireText(schema: v.GenericSchema<string>) {
  return v.pipe(schema, v.nonEmpty(ISSUE.required));
}

/** `/9j/` is the JPEG signature FF D8 FF in base64. */
const JPEG_BASE64_PATTERN = /^\/9j\/[A-Za-z\d+/]+={0,2}$/;

/** A JPEG in base64, without a `data:` prefix. */
export const photoSchema = v.pipe(
  v.string(ISSUE.required),
  v.nonEmpty(ISSUE.required),
  v.maxLength(Math.ceil(limits.MAX_PHOTO_BYTES / 3) * 4, ISSUE.photo_too_large),
  v.regex(JPEG_BASE64_PATTERN, ISSUE.photo_not_jpeg),
);
