import type { InputIssue } from '../input';
import type { FitMismatch } from '../matching';
import type { LoadStatus, OrderStatus, ThreadEvent, VerifyStatus } from '../model';

type NoDetails = Record<never, never>;

export type DeletionBlocker = 'open_order' | 'pending_payment' | 'pending_payout' | 'balance';

export type LimitName =
  | 'open_loads'
  | 'threads_per_load'
  | 'total_threads_per_load'
  | 'active_offers'
  | 'messages_per_minute'
  | 'undelivered_orders'
  | 'familiar_trucks'
  | 'plate_lookups_per_day'
  | 'sign_in_codes_per_day'
  | 'saved_cards'
  | 'masked_calls_per_hour'
  | 'card_checks_per_day'
  | 'order_photos';

/** Every refusal that the server can give, with its details. The clients localize them. */
export interface ErrorDetails {
  // Any call
  invalid_input: { field: string; issue: InputIssue };
  unauthenticated: NoDetails;
  account_deleted: NoDetails;
  account_suspended: NoDetails;
  not_verified: { verify_status: VerifyStatus };
  forbidden: NoDetails;
  not_found: NoDetails;
  request_id_reused: NoDetails;

  limit_reached: { name: LimitName; limit: number };
  gateway_unavailable: NoDetails;

  // Accounts
  code_resend_too_soon: { retry_after_s: number };
  sign_in_busy: NoDetails;
  code_wrong: { attempts_left: number };
  code_expired: NoDetails;
  role_already_chosen: NoDetails;
  verification_already_submitted: NoDetails;
  deletion_blocked: { blocker: DeletionBlocker };
  forfeit_not_confirmed: { amount_cny: number };

  // Places and loads
  place_unknown: NoDetails;
  no_road_access: { city: string; city_en: string };
  load_not_open: { status: LoadStatus };
  load_changed: NoDetails;

  // Offers
  offer_superseded: { price_cny: number };
  /** `cause` is the event that ended the offer, if it is known. */
  offer_not_active: { cause: ThreadEvent | null };
  own_offer: NoDetails;
  over_capacity: { weight_t: number; capacity_t: number };
  truck_mismatch: { mismatches: FitMismatch[] };
  vehicle_changed: NoDetails;
  schedule_conflict: NoDetails;
  driver_booked_elsewhere: NoDetails;
  counterparty_unavailable: NoDetails;
  same_identity: NoDetails;
  instant_booking_unavailable: NoDetails;
  target_price_changed: { price_cny: number };
  thread_closed: NoDetails;

  // Orders and money
  order_state_changed: { status: OrderStatus };
  total_changed: { total_cny: number };
  refund_changed: { refund_cny: number };
  rating_closed: NoDetails;
  insufficient_balance: { available_cny: number };
  card_declined: NoDetails;

  // Trucks and rewards
  plate_not_found: NoDetails;
  already_familiar: NoDetails;
  insufficient_points: { points: number };
  out_of_stock: NoDetails;
  gift_cost_changed: { points_cost: number };

  // Support
  already_decided: NoDetails;
  own_case: NoDetails;
  id_number_mismatch: NoDetails;
  id_number_in_use: NoDetails;
  plate_in_use: NoDetails;
  payout_too_recent: { resolvable_at: number };
  payout_still_retrying: NoDetails;
  policy_not_claimable: NoDetails;
}

export type ErrorCode = keyof ErrorDetails;

/** A refusal as serialized in the `details` of a callable's error. */
export type Refusal = { [Code in ErrorCode]: { code: Code } & ErrorDetails[Code] }[ErrorCode];

/** The codes that any call can return, beside those in its own definition. */
export const COMMON_ERROR_CODES: readonly ErrorCode[] = [
  'invalid_input',
  'unauthenticated',
  'account_deleted',
  'account_suspended',
  'not_verified',
  'forbidden',
  'not_found',
  'request_id_reused',
];

/** A definite refusal by the server. Any other error leaves the call's outcome unknown. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`Call refused: ${JSON.stringify(refusal)}`);
    this.name = 'RefusalError';
    this.refusal = refusal;
  }
}
