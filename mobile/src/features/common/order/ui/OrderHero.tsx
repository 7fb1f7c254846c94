import { getOrderDistribution, getShipperTotal, type Order } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { Button, Card, Notice, OrderStatusBadge, Stack, Text } from '@/shared/ui';
import { getOrderStage, isDisputeResponseDue, isOrderWaitingFor } from '../lib/stage';
import { DeadlineRow } from './DeadlineRow';

interface OrderHeroProps {
  order: Order;
  now: number;
  /** The role's own rows, at the bottom of the card. */
  children?: ReactNode;
}

/** Shows the order's status and its next step. */
export function OrderHero({ order, now, children }: OrderHeroProps) {
  const { t } = useTranslation(['orderStage', 'order']);
  const { formatYuan } = useFormat();
  const navigation = useAppNavigation();
  const role = useRole();

  const stage = getOrderStage(order);
  const distribution = getOrderDistribution(order);
  const amounts = {
    total: formatYuan(getShipperTotal(order)),
    escrow: formatYuan(distribution.escrow),
    driverShare: formatYuan(distribution.driver),
    refund: formatYuan(distribution.shipper),
  };

  return (
    <Card highlighted={isOrderWaitingFor(order, role, now)} testID="order-hero">
      <OrderStatusBadge status={order.status} />
      <Stack gap="xs" aria-live="polite">
        <Text role="heading" variant="place">
          {t(`${role}.${stage}.title`)}
        </Text>
        <Text tone="secondary">{t(`${role}.${stage}.body`, amounts)}</Text>
      </Stack>
      <DeadlineRow order={order} now={now} />
      {order.status === 'cancelled' && distribution[role] > 0 && (
        <Notice tone="success" message={t(`order:cancel.credit.${role}`, amounts)} />
      )}
      {order.dispute && (
        <Button
          variant="secondary"
          size="small"
          label={t(
            isDisputeResponseDue(order, role) ? 'order:dispute.respond' : 'order:dispute.view',
          )}
          onPress={() => navigation.navigate('Dispute', { orderId: order.id })}
        />
      )}
      {children}
    </Card>
  );
}
