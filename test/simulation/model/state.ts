/**
 * The model restates the money rules without importing anything from the product, so that a wrong
 * rule in `domain/` cannot agree with itself. Amounts are whole yuan; times are epoch milliseconds.
 */

export type Actor = 'shipper' | 'driver' | 'support' | 'clock';

interface ModelCollection {
  amount: number;
  /** The total at which the shipper last pressed Pay. */
  agreedTotal: number;
  isPending: boolean;
}

export interface ModelOrder {
  shipperId: string;
  driverId: string;
  status: string;
  freight: number;
  fee: number;
  premium: number;
  escrow: number;
  points: number;
  policyStatus: string | null;
  paymentDueAt: number;
  releaseAt: number | null;
  hasArrived: boolean;
  /** Loaded has sent the fee and the premium out of escrow. */
  isPickupSettled: boolean;
  /** Identifies each applied command and its actor, to recognise repeats. */
  appliedKeys: string[];
  /** Oldest first. Only the last can be pending. */
  collections: ModelCollection[];
}

export interface ModelPayout {
  userId: string;
  amount: number;
  status: 'pending' | 'done' | 'failed';
  createdAt: number;
  retriesStopped: boolean;
}

export interface ModelState {
  now: number;
  users: Record<string, { available: number; points: number }>;
  orders: Record<string, ModelOrder>;
  payouts: Record<string, ModelPayout>;
  insurer: number;
  /** Credited collections less completed payouts. */
  deposited: number;
  reachedRows: TableRow[];
}

export const TABLE_ROWS = [
  'accept an offer',
  'awaiting_payment: pay',
  'awaiting_payment: cancel',
  'awaiting_payment: 30 minutes pass',
  'paid_escrow: Arrived',
  'paid_escrow, not arrived: cancel',
  'paid_escrow, arrived: cancel',
  'paid_escrow: Loaded',
  'picked_up: first ping',
  'picked_up, in_transit: Delivered',
  'delivered: confirm',
  'delivered: 72 hours pass',
  'paid_escrow to delivered: dispute',
  'disputed: Arrived, Loaded, Delivered',
  'disputed: for the driver',
  'disputed: for the driver, with a deduction',
  'disputed: for the shipper',
  'disputed: for the shipper, arrival upheld',
  'disputed: for the shipper, never loaded',
] as const;
export type TableRow = (typeof TABLE_ROWS)[number];

/** `ok`, or the code of the refusal. */
export type Outcome = string;

export function getEntry<Value>(record: Record<string, Value>, key: string): Value {
  const value = record[key];
  if (value === undefined) throw new Error(`No entry has the key ${key}`);
  return value;
}

export function isEnded(order: Pick<ModelOrder, 'status'>): boolean {
  return ['completed', 'refunded', 'cancelled'].includes(order.status);
}

export function getTotal(order: ModelOrder): number {
  return order.freight + order.fee + order.premium;
}

export function calculateFee(freight: number): number {
  return Math.min(300, Math.max(20, Math.floor((freight + 10) / 20)));
}

export function calculatePremium(cargoValue: number | null): number {
  return cargoValue === null ? 0 : Math.max(5, Math.floor((cargoValue * 3 + 5000) / 10_000));
}
