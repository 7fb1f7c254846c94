import { collections, type WalletTxn, type WalletTxnType } from '@camelbell/domain';
import type { ListSpec } from './querySpec';

const TXN_PAGE_SIZE = 20;

/** Newest first. A null `type` selects every type. */
export function selectWalletTxns(userId: string, type: WalletTxnType | null): ListSpec<WalletTxn> {
  return {
    collection: collections.walletTxns(userId),
    filters: type === null ? [] : [{ field: 'type', operator: '==', value: type }],
    orderBy: { field: 'created_at', direction: 'desc' },
    limit: TXN_PAGE_SIZE,
  };
}
