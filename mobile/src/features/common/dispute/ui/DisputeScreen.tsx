import { listAvailableEvents } from '@camelbell/domain';
import { OrderLoader, type LoadedOrderProps } from '@/features/common/order';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { EmptyState, Notice, Screen } from '@/shared/ui';
import { listStatements } from '../lib/statements';
import { DecisionCard } from './DecisionCard';
import { OpenDisputeForm } from './OpenDisputeForm';
import { StatementCard } from './StatementCard';

export function DisputeScreen() {
  const { t } = useTranslation('dispute');
  return <OrderLoader title={t('title')} Content={DisputeContent} />;
}

function DisputeContent(props: LoadedOrderProps) {
  const { order, now, screenProps } = props;
  const { t } = useTranslation(['dispute', 'errors']);
  const { formatDateTime, formatYuan } = useFormat();
  const role = useRole();
  const { dispute } = order;

  if (listAvailableEvents(order, role, now).includes('dispute'))
    return <OpenDisputeForm {...props} />;
  if (dispute === null) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="flag-outline"
          title={t('unavailable')}
          body={t(`errors:orderChanged.${order.status}`)}
        />
      </Screen>
    );
  }

  const openedCaption = t('openedAt', { time: formatDateTime(dispute.opened_at, now) });
  return (
    <Screen {...screenProps} testID="dispute-screen">
      {dispute.resolution ? (
        <DecisionCard order={order} {...dispute.resolution} />
      ) : (
        <Notice
          tone="progress"
          icon="lock-closed"
          title={t('frozen', { amount: formatYuan(order.escrow_cny) })}
          message={t('process')}
        />
      )}
      {listStatements(dispute).map((statement) => (
        <StatementCard
          key={statement.author}
          order={order}
          statement={statement}
          caption={statement.author === dispute.opened_by ? openedCaption : undefined}
        />
      ))}
    </Screen>
  );
}
