import {
  allowBlank,
  createTypedSchema,
  messageSchema,
  nameSchema,
  normalizeText,
  readNumber,
  requireText,
} from '@camelbell/domain';
import * as v from 'valibot';

const PLUS_SIGN_OR_UNIT = /^\+|(?:积?分|[个件份]|points?|pts|pcs)$/g;

const typedIntegerSchema = v.pipe(
  createTypedSchema((text) =>
    readNumber(normalizeText(text).toLowerCase().replace(PLUS_SIGN_OR_UNIT, ''), true),
  ),
  v.safeInteger('not_an_integer'),
);

export const giftFormSchema = v.object({
  name: requireText(nameSchema),
  name_en: requireText(nameSchema),
  points_cost: v.pipe(typedIntegerSchema, v.minValue(1, 'cost_too_low')),
  stock_change: v.pipe(
    allowBlank(typedIntegerSchema),
    v.transform((change) => change ?? 0),
  ),
  reason: requireText(messageSchema),
});
