import { listAvailableEvents, type Order } from '@camelbell/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { IconButton, ListGroup, ListRow, useToast } from '@/shared/ui';
import { previewStep } from '../lib/previews';
import { CancelDialog } from './CancelDialog';

interface OrderMenuProps {
  order: Order;
  now: number;
  /** The role's own `ListRow`s, shown first. */
  children?: ReactNode;
}

/** The actions that are not the order's next step. */
export function OrderMenu({ order, now, children }: OrderMenuProps) {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const role = useRole();
  const showToast = useToast();
  const [isCancelling, setIsCancelling] = useState(false);
  const cancelStep = previewStep(order, 'cancel', role, now);

  async function copyOrderId(): Promise<void> {
    if (await setStringAsync(order.id)) showToast(t('number.copied'));
  }

  return (
    <>
      <ListGroup>
        {children}
        {listAvailableEvents(order, role, now).includes('dispute') && (
          <ListRow
            icon="flag-outline"
            title={t('dispute.open')}
            onPress={() => navigation.navigate('Dispute', { orderId: order.id })}
          />
        )}
        {cancelStep && (
          <ListRow
            destructive
            icon="close-circle-outline"
            title={t('cancel.action')}
            onPress={() => setIsCancelling(true)}
          />
        )}
        <ListRow
          title={t('number.title')}
          subtitle={order.id}
          accessory={
            <IconButton
              icon="copy-outline"
              tone="secondary"
              label={t('number.copy')}
              onPress={() => void copyOrderId()}
            />
          }
        />
      </ListGroup>
      {isCancelling && cancelStep && (
        <CancelDialog step={cancelStep} now={now} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
