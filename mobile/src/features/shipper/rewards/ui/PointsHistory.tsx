import { formatInteger, type PointsEntry } from '@camelbell/domain';
import { LiveList, useLiveList, useNow } from '@/shared/api';
import { selectPointsEntries } from '@/shared/api/queries/rewards';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useUserId } from '@/shared/session';
import { Card, EmptyState, ListRow, Text } from '@/shared/ui';

function PointsEntryRow({ entry, now }: { entry: PointsEntry; now: number }) {
  const { t } = useTranslation('rewards');
  const { formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const { delta, order_id: orderId } = entry;
  const isDebit = delta < 0;
  return (
    <Card padding="none">
      <ListRow
        title={t(`history.${entry.reason}`)}
        subtitle={formatDateTime(entry.created_at, now)}
        trailing={
          <Text variant="section" tone={isDebit ? 'default' : 'success'}>
            {`${isDebit ? '-' : '+'}${formatInteger(Math.abs(delta))}`}
          </Text>
        }
        onPress={orderId === null ? undefined : () => navigation.navigate('Order', { orderId })}
      />
    </Card>
  );
}

export function PointsHistory() {
  const { t } = useTranslation('rewards');
  const entries = useLiveList(selectPointsEntries(useUserId()));
  const now = useNow();
  return (
    <LiveList
      state={entries}
      gap="sm"
      getKey={(entry) => entry.id}
      renderItem={(entry) => <PointsEntryRow entry={entry} now={now} />}
      empty={
        <EmptyState
          icon="sparkles-outline"
          title={t('history.emptyTitle')}
          body={t('history.emptyBody')}
        />
      }
    />
  );
}
