import { toChinaDateTime, type Role, type WalletTxn, type WalletTxnType } from '@camelbell/domain';

/** The types that each role's filter offers. */
export const TXN_TYPES_BY_ROLE: Record<Role, WalletTxnType[]> = {
  shipper: ['escrow_in', 'refund', 'top_up', 'withdraw'],
  driver: ['release', 'info_fee', 'withdraw', 'refund'],
};

export interface WalletEntry {
  txn: WalletTxn;
  startsMonth: boolean;
}

function isSameChinaMonth(firstMs: number, secondMs: number): boolean {
  const [first, second] = [toChinaDateTime(firstMs), toChinaDateTime(secondMs)];
  return first.year === second.year && first.month === second.month;
}

/** Marks the first transaction of each calendar month in UTC+8. `txns` must be sorted by time. */
export function groupByMonth(txns: WalletTxn[]): WalletEntry[] {
  return txns.map((txn, index) => {
    const previous = txns[index - 1];
    return {
      txn,
      startsMonth: !previous || !isSameChinaMonth(previous.created_at, txn.created_at),
    };
  });
}
