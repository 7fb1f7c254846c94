import { getOtherRole, listAvailableEvents, type Order } from '@camelbell/domain';
import { useState } from 'react';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { Button, Card, PartyRow, Row } from '@/shared/ui';
import { previewStep } from '../lib/previews';
import { CancelDialog } from './CancelDialog';

/** The other party, with the buttons to dispute and to cancel where the order allows them. */
export function CounterpartyCard({ order, now }: { order: Order; now: number }) {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const role = useRole();
  const [isCancelling, setIsCancelling] = useState(false);
  const cancelStep = previewStep(order, 'cancel', role, now);
  const canDispute = listAvailableEvents(order, role, now).includes('dispute');

  return (
    <Card>
      <PartyRow
        profile={order[getOtherRole(role)]}
        truck={role === 'shipper' ? order.truck : undefined}
      />
      {(canDispute || cancelStep) && (
        <Row align="stretch">
          {canDispute && (
            <Button
              flex
              variant="outline"
              size="small"
              label={t('dispute.open')}
              onPress={() => navigation.navigate('Dispute', { orderId: order.id })}
            />
          )}
          {cancelStep && (
            <Button
              flex
              variant="outline"
              size="small"
              label={t('cancel.action')}
              onPress={() => setIsCancelling(true)}
            />
          )}
        </Row>
      )}
      {isCancelling && cancelStep && (
        <CancelDialog step={cancelStep} now={now} onClose={() => setIsCancelling(false)} />
      )}
    </Card>
  );
}
