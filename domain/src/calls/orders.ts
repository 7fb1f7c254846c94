import * as v from 'valibot';
import {
  amountSchema,
  coordinatesSchema,
  idSchema,
  ISSUE,
  messageSchema,
  photoSchema,
  requireText,
  timestampSchema,
} from '../input';
import { MAX_PINGS_PER_UPLOAD } from '../limits';
import { TRACKING_MODES } from '../model';
import type { AppCallTable } from './define';
import { ANY_ROLE, defineResult, DRIVER, NO_RESULT, SHIPPER } from './define';

export const TRIP_STEPS = ['arrive', 'load', 'deliver'] as const;
export type TripStep = (typeof TRIP_STEPS)[number];

const pingSchema = v.object({
  ...coordinatesSchema.entries,
  speed_kmh: v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0))),
  recorded_at: timestampSchema,
});

/** `keep_tracking` is false once the order takes no newer pings; the phone then stops for it. */
const trackingResult = defineResult<{ keep_tracking: boolean }>();

export const orderCalls = {
  /** `refund_cny` is the shipper's refund that the caller saw. Only a shipper can `cancel_load`. */
  cancelOrder: {
    access: ANY_ROLE,
    input: v.object({
      order_id: idSchema,
      refund_cny: amountSchema,
      cancel_load: v.optional(v.boolean(), false),
    }),
    result: NO_RESULT,
    errors: ['order_state_changed', 'refund_changed'],
  },
  markTripStep: {
    access: DRIVER,
    input: v.object({
      order_id: idSchema,
      step: v.picklist(TRIP_STEPS),
      position: v.nullable(coordinatesSchema),
    }),
    result: NO_RESULT,
    errors: ['order_state_changed'],
  },
  confirmDelivery: {
    access: SHIPPER,
    input: v.object({ order_id: idSchema }),
    result: NO_RESULT,
    errors: ['order_state_changed'],
  },
  openDispute: {
    access: ANY_ROLE,
    input: v.object({ order_id: idSchema, reason: requireText(messageSchema) }),
    result: NO_RESULT,
    errors: ['order_state_changed'],
  },
  /** Sets the statement of a party that did not open the dispute. */
  respondToDispute: {
    access: ANY_ROLE,
    input: v.object({ order_id: idSchema, text: requireText(messageSchema) }),
    result: NO_RESULT,
    errors: ['order_state_changed'],
  },
  /** See `canAddOrderPhoto`. */
  addOrderPhoto: {
    access: ANY_ROLE,
    input: v.object({
      request_id: idSchema,
      order_id: idSchema,
      kind: v.picklist(['delivery', 'dispute']),
      photo: photoSchema,
    }),
    result: NO_RESULT,
    errors: ['order_state_changed', 'limit_reached'],
  },
  getOrderPhoto: {
    access: ANY_ROLE,
    input: v.object({ photo_id: idSchema }),
    result: defineResult<{ photo: string }>(),
    errors: [],
  },
  rateOrder: {
    access: ANY_ROLE,
    input: v.object({
      order_id: idSchema,
      score: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(5)),
    }),
    result: NO_RESULT,
    errors: ['rating_closed'],
  },
  /** Returns a proxy number that connects the caller to the other party. */
  startMaskedCall: {
    access: ANY_ROLE,
    input: v.object({ order_id: idSchema }),
    result: defineResult<{ proxy_number: string }>(),
    errors: ['order_state_changed', 'gateway_unavailable', 'limit_reached'],
  },
  reportTrackingMode: {
    access: DRIVER,
    input: v.object({ order_id: idSchema, mode: v.picklist(TRACKING_MODES) }),
    result: trackingResult,
    errors: [],
  },
  /** Idempotent: a ping is stored under its `recorded_at`. Pings outside the trip are dropped. */
  uploadPings: {
    access: DRIVER,
    input: v.object({
      order_id: idSchema,
      pings: v.pipe(v.array(pingSchema), v.maxLength(MAX_PINGS_PER_UPLOAD, ISSUE.too_many_pings)),
    }),
    result: trackingResult,
    errors: [],
  },
} satisfies AppCallTable;
