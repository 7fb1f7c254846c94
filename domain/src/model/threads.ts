import type { PartyIds, Profile, Role } from './accounts';
import { getOtherRole } from './accounts';
import type { LoadSummary } from './loads';
import type { Truck } from './trucks';

export type OfferStatus = 'active' | 'countered' | 'accepted' | 'withdrawn' | 'rejected';

export interface Offer extends PartyIds {
  id: string;
  load_id: string;
  from_role: Role;
  price_cny: number;
  message: string | null;
  status: OfferStatus;
  /** The load's revision and the driver's vehicle at the time of the offer. */
  load_revision: number;
  vehicle_id: string;
  /** What ended the offer, unless it is active or a newer offer superseded it. */
  end_event: ThreadEvent | null;
  created_at: number;
}

export type ThreadEvent =
  | 'invited'
  | 'invitation_declined'
  | 'offer_withdrawn'
  | 'offer_declined'
  | 'booked'
  | 'order_cancelled'
  | 'load_edited'
  | 'load_cancelled'
  | 'load_expired'
  | 'load_booked_by_other'
  | 'load_reopened'
  | 'driver_booked_elsewhere'
  | 'driver_unavailable'
  | 'account_deleted';

export type MessageContent =
  | { kind: 'text'; text: string }
  | {
      kind: 'offer';
      offer_id: string;
      price_cny: number;
      previous_price_cny: number | null;
      text: string | null;
    }
  | { kind: 'event'; event: ThreadEvent };

export interface Message extends PartyIds {
  id: string;
  /** Position in the thread, from 1. Messages are ordered by it. */
  sequence: number;
  /** Null if neither party caused the message. */
  from_role: Role | null;
  content: MessageContent;
  created_at: number;
}

/**
 * - `invited`: the shipper asked for a quote and the driver has not answered.
 * - `negotiating`: `offer` is active.
 * - `idle`: no offer is active, and the driver may quote.
 * - `booked`: `order_id` names the order. Text messages continue.
 * - `closed`: the load was cancelled, expired or went to another driver.
 */
export type ThreadStatus = 'invited' | 'negotiating' | 'idle' | 'booked' | 'closed';

/** The conversation between a load's shipper and one driver. Its id is `getThreadId(...)`. */
export interface Thread extends PartyIds {
  id: string;
  load_id: string;
  load: LoadSummary;
  shipper: Profile;
  driver: Profile;
  /** The plate is masked; the order carries the full plate. */
  truck: Truck;
  status: ThreadStatus;
  /** The newest offer, in any status. Every earlier offer is superseded. */
  offer: Offer | null;
  /** The newest price that each side named. */
  last_prices_cny: Record<Role, number | null>;
  order_id: string | null;
  last_message: Message;
  /** Fixed-window counters for MAX_THREAD_MESSAGES_PER_MINUTE. */
  rate_windows: Record<Role, RateWindow | null>;
  created_at: number;
  /** Equals `last_message.created_at`. */
  updated_at: number;
}

export interface RateWindow {
  started_at: number;
  count: number;
}

/**
 * The last message that the owner has seen in a thread. Stored under the thread's id. The support
 * chat's mark has the id `support`, and its `sequence` follows `User.support_reply_count`.
 */
export interface ReadMark {
  thread_id: string;
  sequence: number;
  /** `created_at` of that message, so that marks sort in the same order as threads. */
  message_at: number;
}

export function getThreadId(loadId: string, driverId: string): string {
  return `${loadId}_${driverId}`;
}

/** Returns the role that the thread waits for, or null if it waits for nobody. */
export function getThreadTurn(thread: Pick<Thread, 'status' | 'offer'>): Role | null {
  if (thread.status === 'invited') return 'driver';
  if (thread.status === 'negotiating' && thread.offer) return getOtherRole(thread.offer.from_role);
  return null;
}
