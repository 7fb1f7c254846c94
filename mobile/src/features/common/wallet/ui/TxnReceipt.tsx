import { formatChinaTimestamp, WITHDRAWAL_FEE_CNY, type WalletTxn } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Notice, Receipt, type ValueRowProps } from '@/shared/ui';
import { TXN_STATUS_TONES, TxnStatusBadge } from './TxnStatusBadge';

export function TxnReceipt({ txn }: { txn: WalletTxn }) {
  const { t } = useTranslation(['wallet', 'common']);
  const { formatLane, formatSignedYuan } = useFormat();

  const rows: ValueRowProps[] = [
    { label: t('receipt.time'), value: formatChinaTimestamp(txn.created_at) },
  ];
  if (txn.lane) rows.push({ label: t('receipt.route'), value: formatLane(txn.lane) });
  if (txn.card_last_four !== null) {
    rows.push(
      { label: t('card.label'), value: t('card.name', { lastFour: txn.card_last_four }) },
      { label: t('withdraw.fee'), value: WITHDRAWAL_FEE_CNY, testID: 'withdrawal-fee' },
    );
  }

  function getExplanation(): string {
    if (txn.type === 'withdraw') return t(`withdrawalStatus.${txn.status}`);
    const isFeeReversal = txn.type === 'refund' && txn.amount_cny < 0;
    return t(`explanation.${isFeeReversal ? 'fee_reversal' : txn.type}`);
  }

  return (
    <>
      <Receipt
        caption={t(`common:walletTxnType.${txn.type}`)}
        amount={
          txn.status === 'failed' ? Math.abs(txn.amount_cny) : formatSignedYuan(txn.amount_cny)
        }
        badge={<TxnStatusBadge status={txn.status} />}
        rows={rows}
      />
      <Notice
        tone={txn.type === 'withdraw' ? TXN_STATUS_TONES[txn.status] : 'neutral'}
        message={getExplanation()}
      />
    </>
  );
}
