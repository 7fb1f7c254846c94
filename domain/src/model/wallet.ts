export interface SavedCard {
  id: string;
  last_four: string;
}

/** Stored under the user's id. Created when the role is chosen. */
export interface Wallet {
  user_id: string;
  available_cny: number;
  /** A shipper's money in escrow, summed over her orders. */
  escrow_cny: number;
  pending_payout_cny: number;
  /** Freight and information fees held in escrow for a driver. */
  incoming_cny: number;
  points: number;
  /** Most recently used first. The gateway's tokens are server-only. */
  cards: SavedCard[];
}

export const WALLET_TXN_TYPES = [
  'top_up',
  'escrow_in',
  'release',
  'refund',
  'info_fee',
  'withdraw',
  'reward',
] as const;
export type WalletTxnType = (typeof WALLET_TXN_TYPES)[number];

export type WalletTxnStatus = 'pending' | 'done' | 'failed';

/** One user's view of a journal entry. */
export interface WalletTxn {
  id: string;
  user_id: string;
  type: WalletTxnType;
  /** The change of the available balance: negative when money leaves it. */
  amount_cny: number;
  status: WalletTxnStatus;
  order_id: string | null;
  lane: LaneNames | null;
  card_last_four: string | null;
  created_at: number;
}

export interface LaneNames {
  origin: { city: string; city_en: string };
  dest: { city: string; city_en: string };
}

export function getFrozenBalance(wallet: Wallet): number {
  return wallet.escrow_cny + wallet.pending_payout_cny;
}

export function createEmptyWallet(userId: string): Wallet {
  return {
    user_id: userId,
    available_cny: 0,
    escrow_cny: 0,
    pending_payout_cny: 0,
    incoming_cny: 0,
    points: 0,
    cards: [],
  };
}
