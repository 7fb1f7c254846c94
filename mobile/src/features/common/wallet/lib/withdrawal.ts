import { cardNumberSchema, typedWithdrawalAmountSchema } from '@camelbell/domain';
import * as v from 'valibot';

/** The `cardId` that selects the card number field. */
export const NEW_CARD = 'new';

const savedCardSchema = v.object({
  amount: typedWithdrawalAmountSchema,
  cardId: v.pipe(v.string(), v.notValue(NEW_CARD)),
  cardNumber: v.string(),
});

const newCardSchema = v.object({
  ...savedCardSchema.entries,
  cardId: v.literal(NEW_CARD),
  cardNumber: cardNumberSchema,
});

export const withdrawalSchema = v.variant('cardId', [newCardSchema, savedCardSchema]);

export type Withdrawal = v.InferOutput<typeof withdrawalSchema>;

/** Groups the digits in fours, as they are printed on a card. */
export function formatCardNumber(cardNumber: string): string {
  return cardNumber.replace(/\d{4}(?=\d)/g, '$& ');
}
