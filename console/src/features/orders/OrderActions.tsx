import type { OrderCase } from '@camelbell/domain';
import { canRecordClaim, formatYuan, listAvailableEvents } from '@camelbell/domain';
import { useApi } from '../../api/client';
import { ReasonForm } from '../../form';
import { useTranslation } from '../../i18n';
import { Card } from '../../ui';
import { DecisionCard } from './DecisionCard';

export function OrderActions({ orderCase }: { orderCase: OrderCase }) {
  const { t } = useTranslation();
  const api = useApi();
  const { order } = orderCase;
  const events = listAvailableEvents(order, 'support', api.getServerTime());
  return (
    <>
      {events.includes('decide_for_driver') && <DecisionCard orderCase={orderCase} />}
      {events.includes('dispute') && (
        <Card title={t('disputes.open')}>
          <ReasonForm
            draftKey={`openDisputeAsSupport:${order.id}`}
            hint={t('disputes.reasonHint')}
            submitLabel={t('disputes.open')}
            variant="danger"
            confirmation={{
              title: t('disputes.openTitle', { amount: formatYuan(order.escrow_cny) }),
            }}
            successText={t('disputes.opened')}
            onSubmit={(reason) => api.call('openDisputeAsSupport', { order_id: order.id, reason })}
          />
        </Card>
      )}
      {canRecordClaim(order) && (
        <Card title={t('order.claim')}>
          <ReasonForm
            draftKey={`recordClaim:${order.id}`}
            label={t('order.claimDetails')}
            submitLabel={t('order.recordClaim')}
            variant="secondary"
            confirmation={{ title: t('order.claimTitle') }}
            successText={t('order.claimRecorded')}
            onSubmit={(reason) => api.call('recordClaim', { order_id: order.id, reason })}
          />
        </Card>
      )}
    </>
  );
}
