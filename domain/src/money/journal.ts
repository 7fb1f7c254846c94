import type { OrderParty, OrderTransfer, PartyIds, WalletTxnType } from '../model';

/** `gateway`, `insurer` and `unclaimed` have no balance document; they are sums over the journal. */
export type AccountId =
  | 'gateway'
  | 'insurer'
  | 'unclaimed'
  | `available:${string}`
  | `payout:${string}`
  | `escrow:${string}`;

export type JournalPurpose =
  | OrderTransfer['purpose']
  | 'top_up'
  | 'payout_reserved'
  | 'payout_paid'
  | 'payout_returned'
  | 'unclaimed';

/** Debits `from` and credits `to` by one positive amount, so every entry sums to zero. */
export interface JournalEntry {
  /** Derived from the order or gateway reference and the step, so a step cannot post twice. */
  id: string;
  from: AccountId;
  to: AccountId;
  amount_cny: number;
  purpose: JournalPurpose;
  order_id: string | null;
  created_at: number;
}

export function getOrderAccountId(order: PartyIds & { id: string }, party: OrderParty): AccountId {
  switch (party) {
    case 'shipper':
      return `available:${order.shipper_id}`;
    case 'driver':
      return `available:${order.driver_id}`;
    case 'escrow':
      return `escrow:${order.id}`;
    case 'insurer':
      return 'insurer';
  }
}

/** How an order's transfer appears in a wallet. The premium never touches one. */
export const WALLET_TXN_TYPE_BY_PURPOSE: Record<OrderTransfer['purpose'], WalletTxnType | null> = {
  payment: 'escrow_in',
  freight: 'release',
  info_fee: 'info_fee',
  refund: 'refund',
  premium: null,
};
