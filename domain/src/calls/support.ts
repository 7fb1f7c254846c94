import * as v from 'valibot';
import {
  amountSchema,
  idNumberSchema,
  idSchema,
  messageSchema,
  nameSchema,
  requireText,
  timestampSchema,
} from '../input';
import type {
  Gift,
  Order,
  OrderCase,
  PayoutSummary,
  ReconciliationReport,
  RedemptionCase,
  ReviewSummary,
  StaffLogEntry,
  SupportChat,
  SupportMessage,
  UserSummary,
  Vehicle,
  Wallet,
} from '../model';
import { REFUND_FINDINGS } from '../model';
import type { CallTable } from './define';
import { defineResult, NO_RESULT } from './define';

/** The sort value and id of the last item on the previous page. */
const cursorSchema = v.object({ value: v.number(), id: v.pipe(v.string(), v.regex(/^[\w-]+$/)) });
export type PageCursor = v.InferOutput<typeof cursorSchema>;

export interface Page<Item> {
  items: Item[];
  next_cursor: PageCursor | null;
}

const paging = { cursor: v.optional(v.nullable(cursorSchema), null) };
const reasonSchema = requireText(messageSchema);
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const orderActionSchema = v.object({ order_id: idSchema, reason: reasonSchema });

function defineListCall<Item>() {
  return { input: v.object(paging), result: defineResult<Page<Item>>(), errors: [] };
}

/** Calls for support staff. Each one that changes something writes the staff log. */
export const supportCalls = {
  getStaffProfile: { input: v.object({}), result: defineResult<{ name: string }>(), errors: [] },
  listStaffLog: defineListCall<StaffLogEntry>(),
  /** `photo_id` is a review's id or the id of an order's photo. */
  getPhoto: {
    input: v.object({ photo_id: idSchema }),
    result: defineResult<{ photo: string }>(),
    errors: [],
  },

  listReviews: defineListCall<ReviewSummary>(),
  /** `id_number` is typed from the photo. It is null for a vehicle review. */
  approveReview: {
    input: v.object({ review_id: idSchema, id_number: v.nullable(idNumberSchema) }),
    result: NO_RESULT,
    errors: [
      'already_decided',
      'own_case',
      'id_number_mismatch',
      'id_number_in_use',
      'plate_in_use',
    ],
  },
  rejectReview: {
    input: v.object({ review_id: idSchema, reason: reasonSchema }),
    result: NO_RESULT,
    errors: ['already_decided'],
  },

  /** `query` is a phone number, a plate or a user id. */
  findUser: {
    input: v.object({ query: requireText(nameSchema) }),
    result: defineResult<{
      user: UserSummary;
      vehicle: Vehicle | null;
      wallet: Wallet | null;
      recent_orders: Order[];
    }>(),
    errors: [],
  },
  /** Applies to every account that shares the user's ID number. */
  setSuspension: {
    input: v.object({ user_id: idSchema, suspended: v.boolean(), reason: reasonSchema }),
    result: NO_RESULT,
    errors: ['own_case'],
  },

  listDisputedOrders: defineListCall<Order>(),
  listOverdueOrders: defineListCall<Order>(),
  getOrderCase: {
    input: v.object({ order_id: idSchema }),
    result: defineResult<OrderCase>(),
    errors: [],
  },
  openDisputeAsSupport: {
    input: orderActionSchema,
    result: NO_RESULT,
    errors: ['order_state_changed'],
  },
  /** The console previews a decision with `planOrderCommand`. */
  decideDispute: {
    input: v.object({
      ...orderActionSchema.entries,
      decision: v.variant('event', [
        v.object({
          event: v.literal('decide_for_driver'),
          deduction_cny: v.pipe(amountSchema, v.minValue(0)),
        }),
        v.object({ event: v.literal('decide_for_shipper'), finding: v.picklist(REFUND_FINDINGS) }),
      ]),
      /**
       * The shipper's refund in the preview. Required with `never_loaded`, the only decision whose
       * refund depends on the driver's balance.
       */
      refund_cny: v.optional(amountSchema),
    }),
    result: NO_RESULT,
    errors: ['order_state_changed', 'refund_changed', 'own_case'],
  },
  /** See `canRecordClaim`. */
  recordClaim: {
    input: orderActionSchema,
    result: NO_RESULT,
    errors: ['policy_not_claimable', 'own_case'],
  },

  listPendingPayouts: defineListCall<PayoutSummary>(),
  /** Stops the retries, so that the bank's answer cannot change while support asks for it. */
  stopPayoutRetries: {
    input: v.object({ payout_id: idSchema, reason: reasonSchema }),
    result: NO_RESULT,
    errors: ['already_decided', 'payout_too_recent'],
  },
  recordPayoutOutcome: {
    input: v.object({
      payout_id: idSchema,
      outcome: v.picklist(['done', 'failed']),
      reason: reasonSchema,
    }),
    result: NO_RESULT,
    errors: ['already_decided', 'own_case', 'payout_still_retrying'],
  },

  runReconciliation: {
    input: v.object({}),
    result: defineResult<ReconciliationReport>(),
    errors: [],
  },
  listReconciliations: defineListCall<ReconciliationReport>(),
  /** Entries with `from <= created_at < to`. Concatenate the pages; the first has the header. */
  exportJournal: {
    input: v.object({ from: timestampSchema, to: timestampSchema, ...paging }),
    result: defineResult<{ csv: string; next_cursor: PageCursor | null }>(),
    errors: [],
  },

  listSupportChats: defineListCall<SupportChat>(),
  /** Newest first. */
  listSupportMessages: {
    input: v.object({ user_id: idSchema, ...paging }),
    result: defineResult<Page<SupportMessage>>(),
    errors: [],
  },
  replyToUser: {
    input: v.object({ request_id: idSchema, user_id: idSchema, text: requireText(messageSchema) }),
    result: NO_RESULT,
    errors: [],
  },

  listGifts: defineListCall<Gift>(),
  /** Creates the gift if `gift_id` is new. `stock_change` is relative, so no redemption is lost. */
  saveGift: {
    input: v.object({
      request_id: idSchema,
      gift_id: idSchema,
      name: requireText(nameSchema),
      name_en: requireText(nameSchema),
      points_cost: v.pipe(countSchema, v.minValue(1)),
      stock_change: v.pipe(v.number(), v.safeInteger()),
      reason: reasonSchema,
    }),
    result: NO_RESULT,
    errors: ['out_of_stock'],
  },
  listRedemptions: defineListCall<RedemptionCase>(),
  shipRedemption: {
    input: v.object({ redemption_id: idSchema, reason: reasonSchema }),
    result: NO_RESULT,
    errors: ['own_case'],
  },
} satisfies CallTable;
