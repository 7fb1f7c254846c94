import type { WalletTxnType } from '@camelbell/domain';
import { memo } from 'react';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Avatar, Card, Row, Stack, Text, type IconName } from '@/shared/ui';
import type { WalletEntry } from '../lib/entries';
import { TxnStatusBadge } from './TxnStatusBadge';

const TXN_ICONS: Record<WalletTxnType, IconName> = {
  top_up: 'arrow-down',
  escrow_in: 'lock-closed-outline',
  release: 'truck',
  refund: 'arrow-undo-outline',
  info_fee: 'receipt-outline',
  withdraw: 'card-outline',
  reward: 'gift-outline',
};

interface EntryRowProps extends WalletEntry {
  now: number;
  onSelect: (txnId: string) => void;
}

export const EntryRow = memo(function EntryRow({ txn, startsMonth, now, onSelect }: EntryRowProps) {
  const { t } = useTranslation(['wallet', 'common']);
  const { formatDateTime, formatLane, formatMonth, formatSignedYuan } = useFormat();
  const isCredit = txn.amount_cny > 0;

  return (
    <Stack gap="sm">
      {startsMonth && (
        <Text role="heading" variant="label" tone="secondary">
          {formatMonth(txn.created_at)}
        </Text>
      )}
      <Card padding="md" onPress={() => onSelect(txn.id)} testID={`wallet-entry-${txn.type}`}>
        <Row gap="md">
          <Avatar size="sm" icon={TXN_ICONS[txn.type]} tone={isCredit ? 'success' : 'brand'} />
          <Stack flex gap="xxs">
            <Row>
              <Row flex wrap gap="xs">
                <Text variant="bodyStrong">{t(`common:walletTxnType.${txn.type}`)}</Text>
                {txn.status !== 'done' && <TxnStatusBadge status={txn.status} />}
              </Row>
              <Text
                variant="title"
                tone={isCredit ? 'success' : 'default'}
                strikethrough={txn.status === 'failed'}
              >
                {formatSignedYuan(txn.amount_cny)}
              </Text>
            </Row>
            <Row wrap gap="xs" justify="space-between">
              <Text variant="meta" tone="secondary">
                {txn.lane && formatLane(txn.lane)}
                {txn.card_last_four !== null && t('card.name', { lastFour: txn.card_last_four })}
              </Text>
              <Text variant="meta" tone="secondary">
                {formatDateTime(txn.created_at, now)}
              </Text>
            </Row>
          </Stack>
        </Row>
      </Card>
    </Stack>
  );
});
