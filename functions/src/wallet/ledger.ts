import type { AccountId, JournalEntry, Wallet, WalletTxn } from '@camelbell/domain';
import { collections, defineCollection } from '@camelbell/domain';
import type { Transaction } from '../platform/transaction';

export const journal = defineCollection<JournalEntry>('journal');

type WalletBalance = Exclude<keyof Wallet, 'user_id' | 'cards'>;

/** The accounts whose balance is a wallet field. An escrow's balance is a field of its order. */
const WALLET_BALANCE_BY_ACCOUNT_KIND: Record<string, WalletBalance> = {
  available: 'available_cny',
  payout: 'pending_payout_cny',
};

/** @throws Error if the balance would go below zero. Handlers refuse before that can happen. */
export async function adjustWallet(
  tx: Transaction,
  userId: string,
  field: WalletBalance,
  delta: number,
): Promise<void> {
  if (delta === 0) return;
  const ref = tx.doc(collections.wallets, userId);
  const wallet = await tx.getRequired(ref);
  const balance = wallet[field] + delta;
  if (!Number.isSafeInteger(balance) || balance < 0) {
    throw new Error(`Wallet userId=${userId} would have ${field}=${balance} after delta=${delta}`);
  }
  tx.set(ref, { ...wallet, [field]: balance });
}

async function adjustAccount(tx: Transaction, account: AccountId, delta: number): Promise<void> {
  const [kind = '', userId = ''] = account.split(':');
  const field = WALLET_BALANCE_BY_ACCOUNT_KIND[kind];
  if (field) await adjustWallet(tx, userId, field, delta);
}

/** The only way that money moves: appends the entry and updates the wallets that it names. */
export async function postEntry(tx: Transaction, entry: JournalEntry): Promise<void> {
  if (!Number.isSafeInteger(entry.amount_cny) || entry.amount_cny <= 0) {
    throw new Error(`Journal entry id=${entry.id} has amount_cny=${entry.amount_cny}`);
  }
  await adjustAccount(tx, entry.from, -entry.amount_cny);
  await adjustAccount(tx, entry.to, entry.amount_cny);
  tx.create(tx.doc(journal, entry.id), entry);
}

type NewWalletTxn = Pick<WalletTxn, 'id' | 'user_id' | 'type' | 'amount_cny' | 'created_at'> &
  Partial<WalletTxn>;

export function saveWalletTxn(tx: Transaction, txn: NewWalletTxn): void {
  tx.set(tx.doc(collections.walletTxns(txn.user_id), txn.id), {
    status: 'done',
    order_id: null,
    lane: null,
    card_last_four: null,
    ...txn,
  });
}
