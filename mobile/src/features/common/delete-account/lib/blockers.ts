import { MIN_WITHDRAWAL_CNY, type DeletionBlocker, type Wallet } from '@camelbell/domain';

/** Omits `pending_payment`, which only the server can detect. */
export function listKnownBlockers(wallet: Wallet, hasOpenOrder: boolean): DeletionBlocker[] {
  const blockers: DeletionBlocker[] = [];
  if (hasOpenOrder) blockers.push('open_order');
  if (wallet.pending_payout_cny > 0) blockers.push('pending_payout');
  if (wallet.available_cny >= MIN_WITHDRAWAL_CNY) blockers.push('balance');
  return blockers;
}

/** Returns the balance that is too small to withdraw, or 0. */
export function getForfeitAmount({ available_cny }: Wallet): number {
  return available_cny < MIN_WITHDRAWAL_CNY ? available_cny : 0;
}
