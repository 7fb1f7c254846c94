import * as v from 'valibot';
import {
  addressSchema,
  amountSchema,
  cardNumberSchema,
  cargoValueSchema,
  hasCardCheckDigit,
  idSchema,
  ISSUE,
  requireText,
  withdrawalAmountSchema,
} from '../input';
import type { SavedCard } from '../model';
import type { AppCallTable } from './define';
import { ACTIVE_SHIPPER, ACTIVE_USER, ANY_ROLE, defineResult, NO_RESULT, SHIPPER } from './define';

export type PaymentOutcome =
  /** The order's total is, or has been, in escrow. */
  | { status: 'paid' }
  /** Nothing was collected and nothing is pending. */
  | { status: 'unpaid' }
  /** The gateway declined the latest collection. Pay starts a new one. */
  | { status: 'declined' }
  /** The shipper must finish on the gateway's page. */
  | { status: 'checkout'; checkout_url: string }
  /** The gateway has not answered. The server asks again in `refreshPayment` and in the sweep. */
  | { status: 'pending' }
  /** The money arrived when the order was no longer payable, and stays in the wallet. */
  | { status: 'credited_to_wallet'; amount_cny: number };

export const walletCalls = {
  setOrderInsurance: {
    access: SHIPPER,
    input: v.object({ order_id: idSchema, cargo_value_cny: v.nullable(cargoValueSchema) }),
    result: NO_RESULT,
    errors: ['order_state_changed'],
  },
  /** `total_cny` is the total that the shipper saw. A repeat resumes the pending collection. */
  payOrder: {
    access: ACTIVE_SHIPPER,
    input: v.object({ order_id: idSchema, total_cny: amountSchema }),
    result: defineResult<PaymentOutcome>(),
    errors: ['order_state_changed', 'total_changed', 'counterparty_unavailable'],
  },
  /** Finds out what happened to a payment. It never starts one. */
  refreshPayment: {
    access: SHIPPER,
    input: v.object({ order_id: idSchema }),
    result: defineResult<PaymentOutcome>(),
    errors: [],
  },
  /** `confirmed` states that the user checked a number whose check digit is wrong. */
  addCard: {
    access: ACTIVE_USER,
    input: v.pipe(
      v.object({
        request_id: idSchema,
        card_number: cardNumberSchema,
        confirmed: v.optional(v.boolean(), false),
      }),
      v.forward(
        v.check(
          (input) => input.confirmed || hasCardCheckDigit(input.card_number),
          ISSUE.card_check_digit,
        ),
        ['card_number'],
      ),
    ),
    result: defineResult<{ card: SavedCard }>(),
    errors: ['card_declined', 'gateway_unavailable', 'limit_reached'],
  },
  removeCard: {
    access: ANY_ROLE,
    input: v.object({ card_id: idSchema }),
    result: NO_RESULT,
    errors: [],
  },
  /** The wallet transaction carries the outcome: `done`, `failed` or still `pending`. */
  withdrawBalance: {
    access: ACTIVE_USER,
    input: v.object({
      request_id: idSchema,
      amount_cny: withdrawalAmountSchema,
      card_id: idSchema,
    }),
    result: defineResult<{ wallet_txn_id: string }>(),
    errors: ['insufficient_balance'],
  },
  /** `points_cost` is the cost that the shipper saw. */
  redeemGift: {
    access: ACTIVE_SHIPPER,
    input: v.object({
      request_id: idSchema,
      gift_id: idSchema,
      points_cost: v.pipe(v.number(), v.safeInteger()),
      shipping_address: requireText(addressSchema),
    }),
    result: defineResult<{ redemption_id: string }>(),
    errors: ['insufficient_points', 'out_of_stock', 'gift_cost_changed'],
  },
} satisfies AppCallTable;
