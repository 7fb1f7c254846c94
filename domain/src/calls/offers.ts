import * as v from 'valibot';
import { idSchema, ISSUE, messageSchema, priceSchema, requireText } from '../input';
import { MAX_INVITATIONS_PER_CALL } from '../limits';
import type { AppCallTable } from './define';
import {
  ACTIVE_DRIVER,
  ACTIVE_SHIPPER,
  ACTIVE_USER,
  ANY_ROLE,
  defineResult,
  DRIVER,
  NO_RESULT,
} from './define';
import type { Refusal } from './errors';

const threadKey = { load_id: idSchema, driver_id: idSchema };
const offerKeySchema = v.object({ ...threadKey, offer_id: idSchema });

const offerTerms = {
  request_id: idSchema,
  price_cny: priceSchema,
  /** The revision of the load that the caller saw. */
  load_revision: v.pipe(v.number(), v.safeInteger()),
  /** A driver sets this after the `schedule_conflict` warning, to take a part load. */
  allow_schedule_conflict: v.optional(v.boolean(), false),
};

const DEAL_ERRORS = [
  'load_not_open',
  'over_capacity',
  'counterparty_unavailable',
  'same_identity',
] as const;

export const offerCalls = {
  /** A driver's quote or either side's counter-offer. It supersedes the thread's active offer. */
  makeOffer: {
    access: ACTIVE_USER,
    input: v.object({ ...threadKey, ...offerTerms, message: v.optional(messageSchema, '') }),
    result: defineResult<{ offer_id: string }>(),
    errors: [
      ...DEAL_ERRORS,
      'load_changed',
      'schedule_conflict',
      'driver_booked_elsewhere',
      'limit_reached',
    ],
  },
  acceptOffer: {
    access: ACTIVE_USER,
    input: v.object({ request_id: idSchema, ...offerKeySchema.entries }),
    result: defineResult<{ order_id: string }>(),
    errors: [
      ...DEAL_ERRORS,
      'own_offer',
      'offer_superseded',
      'offer_not_active',
      'vehicle_changed',
    ],
  },
  /** "Book at this price". `price_cny` is the target price that the driver saw. */
  bookInstantly: {
    access: ACTIVE_DRIVER,
    input: v.object({ load_id: idSchema, ...offerTerms }),
    result: defineResult<{ order_id: string }>(),
    errors: [
      ...DEAL_ERRORS,
      'load_changed',
      'instant_booking_unavailable',
      'target_price_changed',
      'truck_mismatch',
      'schedule_conflict',
      'limit_reached',
    ],
  },
  withdrawOffer: {
    access: ANY_ROLE,
    input: offerKeySchema,
    result: NO_RESULT,
    errors: ['offer_superseded', 'offer_not_active'],
  },
  declineOffer: {
    access: ANY_ROLE,
    input: offerKeySchema,
    result: NO_RESULT,
    errors: ['own_offer', 'offer_superseded', 'offer_not_active'],
  },
  sendMessage: {
    access: ANY_ROLE,
    input: v.object({ request_id: idSchema, ...threadKey, text: requireText(messageSchema) }),
    result: NO_RESULT,
    errors: ['thread_closed', 'limit_reached'],
  },
  /** A driver who is already invited or negotiating counts as invited. */
  inviteDrivers: {
    access: ACTIVE_SHIPPER,
    input: v.object({
      load_id: idSchema,
      driver_ids: v.pipe(
        v.array(idSchema),
        v.nonEmpty(ISSUE.required),
        v.maxLength(MAX_INVITATIONS_PER_CALL, ISSUE.too_many_invitations),
      ),
    }),
    result: defineResult<{
      invited_driver_ids: string[];
      skipped: { driver_id: string; refusal: Refusal }[];
    }>(),
    errors: ['load_not_open'],
  },
  declineInvitation: {
    access: DRIVER,
    input: v.object({ load_id: idSchema }),
    result: NO_RESULT,
    errors: [],
  },
} satisfies AppCallTable;
