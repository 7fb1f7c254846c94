import type { Role, User } from './accounts';
import type { Order } from './orders';
import type { Redemption } from './rewards';
import type { Message } from './threads';
import type { LocationPing } from './tracking';
import type { Truck } from './trucks';

export interface SupportMessage {
  id: string;
  from: 'user' | 'support';
  text: string;
  created_at: number;
}

/** The views below reach only support staff, through calls. */

/** A user as staff see one. The ID number's hash stays on the server. */
export type UserSummary = Omit<User, 'id_number_hash'>;

/** A pending review of a new user's identity or of a driver's change of truck. */
export interface ReviewSummary {
  id: string;
  kind: 'identity' | 'vehicle';
  user_id: string;
  role: Role;
  phone: string;
  legal_name: string;
  truck: Truck | null;
  created_at: number;
}

export interface OrderCase {
  order: Order;
  shipper: UserSummary;
  driver: UserSummary;
  /** Bounds what a `never_loaded` finding can take back. */
  driver_available_cny: number;
  /** The newest messages and pings, each oldest first. */
  messages: Message[];
  pings: LocationPing[];
}

export interface PayoutSummary {
  id: string;
  user_id: string;
  payee_name: string;
  card_last_four: string;
  amount_cny: number;
  /** The reference to quote to the bank. */
  reference: string;
  attempt_count: number;
  retries_stopped: boolean;
  created_at: number;
}

export interface BalanceDifference {
  /** An `AccountId`, or `held:<user>` or `incoming:<user>` for a wallet's sums over orders. */
  account: string;
  expected_cny: number;
  actual_cny: number;
}

export interface ReconciliationReport {
  id: string;
  created_at: number;
  entry_count: number;
  wallet_count: number;
  open_order_count: number;
  /** Journal sums. `gateway` is negative by the money that the operator holds. */
  totals_cny: Record<
    'gateway' | 'insurer' | 'unclaimed' | 'available' | 'payout' | 'escrow',
    number
  >;
  difference_count: number;
  /** The first differences found. */
  differences: BalanceDifference[];
}

export interface SupportChat {
  user_id: string;
  phone: string;
  legal_name: string | null;
  last_message: SupportMessage;
  updated_at: number;
}

export interface RedemptionCase {
  redemption: Redemption;
  user: UserSummary;
  /** The user's recent points by the driver who hauled for them, largest first. */
  point_sources: {
    driver_id: string;
    driver_name: string | null;
    order_count: number;
    points: number;
  }[];
}

export type StaffActionOutcome =
  'suspended' | 'reinstated' | 'decide_for_driver' | 'decide_for_shipper' | 'done' | 'failed';

export interface StaffLogEntry {
  id: string;
  staff_id: string;
  staff_name: string;
  /** The name of the support call. */
  action: string;
  /** The id of the user, order, payout, gift or redemption acted on. */
  subject_id: string | null;
  /** Null for a look-up, a chat reply or an approval, where the action is its own reason. */
  reason: string | null;
  /** Which way an action with two directions went. */
  outcome: StaffActionOutcome | null;
  created_at: number;
}
