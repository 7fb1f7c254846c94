import type { PartyIds, Profile, Role } from './accounts';
import type { LoadDetails } from './loads';
import type { Coordinates } from './places';
import type { Truck } from './trucks';

export const OPEN_ORDER_STATUSES = [
  'awaiting_payment',
  'paid_escrow',
  'picked_up',
  'in_transit',
  'delivered',
  'disputed',
] as const;
export const ENDED_ORDER_STATUSES = ['completed', 'refunded', 'cancelled'] as const;
export const ORDER_STATUSES = [...OPEN_ORDER_STATUSES, ...ENDED_ORDER_STATUSES] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_ACTORS = ['shipper', 'driver', 'support', 'clock'] as const;
export type OrderActor = (typeof ORDER_ACTORS)[number];

export const ORDER_EVENTS = [
  'pay',
  'cancel',
  'expire_payment',
  'arrive',
  'load',
  'ping',
  'deliver',
  'confirm',
  'auto_release',
  'dispute',
  'decide_for_driver',
  'decide_for_shipper',
] as const;
export type OrderEvent = (typeof ORDER_EVENTS)[number];

export interface OrderCharges {
  freight_cny: number;
  info_fee_cny: number;
  premium_cny: number;
}

/** The four holders of one order's money. */
export type OrderParty = 'shipper' | 'driver' | 'escrow' | 'insurer';

export interface OrderTransfer {
  from: OrderParty;
  to: OrderParty;
  purpose: 'payment' | 'freight' | 'info_fee' | 'premium' | 'refund';
  amount_cny: number;
}

/** The phone's position at a trip step, and its distance from the stop. */
export interface StepPosition extends Coordinates {
  distance_km: number;
}

export interface TimelineEntry {
  event: OrderEvent;
  by: OrderActor;
  at: number;
  position: StepPosition | null;
  transfers: OrderTransfer[];
}

/** What support may find when it decides for the shipper. */
export const REFUND_FINDINGS = ['none', 'arrival_upheld', 'never_loaded'] as const;
export type RefundFinding = (typeof REFUND_FINDINGS)[number];

export type DisputeDecision =
  | { event: 'decide_for_driver'; deduction_cny: number }
  | { event: 'decide_for_shipper'; finding: RefundFinding };

export interface Dispute {
  opened_by: Role | 'support';
  opened_at: number;
  reason: string;
  /** The statement of each party that did not open the dispute. */
  responses: Record<Role, string | null>;
  resolution: { decision: DisputeDecision; reason: string } | null;
}

/** The image itself is server-only and comes through the `getOrderPhoto` call. */
export interface OrderPhoto {
  id: string;
  kind: 'delivery' | 'dispute';
  by: Role;
  added_at: number;
}

export type PolicyStatus = 'quoted' | 'active' | 'claimed' | 'void';

/** Stored under the order's id. */
export interface Policy extends PartyIds {
  id: string;
  order_id: string;
  cargo_value_cny: number;
  premium_cny: number;
  status: PolicyStatus;
}

/** Why an order missed its payment deadline through no fault of the shipper. */
export type ExpiryCause = 'late_confirmation' | 'driver_unavailable';

export interface Order extends PartyIds, OrderCharges {
  id: string;
  load_id: string;
  vehicle_id: string;
  load: LoadDetails;
  shipper: Profile;
  driver: Profile;
  truck: Truck;
  status: OrderStatus;
  /** Null if the cargo is not insured. */
  cargo_value_cny: number | null;
  policy_status: PolicyStatus | null;
  /** Balance of this order's escrow account. */
  escrow_cny: number;
  /** Number of gateway collections started for this order. */
  collection_count: number;
  /** The latest collection, while its result is not known. */
  pending_collection_id: string | null;
  payment_due_at: number;
  expiry_cause?: ExpiryCause;
  arrived_at: number | null;
  delivered_at: number | null;
  auto_release_at: number | null;
  /** When the order enters support's overdue list, unless it advances first. */
  overdue_at: number | null;
  ended_at: number | null;
  /** Every applied event, oldest first. An event applies once, which bounds the length. */
  timeline: TimelineEntry[];
  dispute: Dispute | null;
  photos: OrderPhoto[];
  /** The score that each role gave to the other. */
  ratings: Record<Role, number | null>;
  /** Reward points granted to the shipper at completion. */
  points: number;
  created_at: number;
  updated_at: number;
}

export function isOrderEnded(order: Pick<Order, 'status'>): boolean {
  return ENDED_ORDER_STATUSES.some((status) => status === order.status);
}

export function findTimelineEntry(
  order: Pick<Order, 'timeline'>,
  event: OrderEvent,
): TimelineEntry | undefined {
  return order.timeline.find((entry) => entry.event === event);
}
