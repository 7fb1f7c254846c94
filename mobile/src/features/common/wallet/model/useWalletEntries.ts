import type { WalletTxnType } from '@camelbell/domain';
import { useMemo, useState } from 'react';
import { mapListState, useLiveList } from '@/shared/api';
import { selectWalletTxns } from '@/shared/api/queries/wallet';
import { useUserId } from '@/shared/session';
import { groupByMonth } from '../lib/entries';

export type TxnFilter = WalletTxnType | 'all';

export function useWalletEntries() {
  const [filter, setFilter] = useState<TxnFilter>('all');
  const [selectedTxnId, selectTxn] = useState<string | null>(null);
  const txnsState = useLiveList(selectWalletTxns(useUserId(), filter === 'all' ? null : filter));

  const entriesState = useMemo(() => mapListState(txnsState, groupByMonth), [txnsState]);
  const selectedTxn = txnsState.data?.find((txn) => txn.id === selectedTxnId);
  return { filter, setFilter, entriesState, selectedTxn, selectTxn };
}
