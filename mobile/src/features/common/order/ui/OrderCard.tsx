import { getOrderAt, getOtherRole, isOrderEnded, MINUTE_MS, type Order } from '@camelbell/domain';
import { memo, type ReactNode } from 'react';
import { useConnectivity } from '@/shared/api';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { OrderStatusBadge, RouteCard, Row, Text } from '@/shared/ui';
import { getOrderDeadline, getOrderStage, isOrderWaitingFor } from '../lib/stage';

interface OrderCardProps {
  order: Order;
  now: number;
  /** Controls, placed outside the pressable area. */
  footer?: ReactNode;
}

/** An order in a list of either role. Pressing it opens the order. */
export const OrderCard = memo(function OrderCard({
  order: storedOrder,
  now,
  footer,
}: OrderCardProps) {
  const { t } = useTranslation('orderStage');
  const { formatAge, formatDuration, formatPartyName } = useFormat();
  const navigation = useAppNavigation();
  const role = useRole();

  // A saved copy may have been paid or disputed since, so its deadline is not applied.
  const order = useConnectivity() === 'online' ? getOrderAt(storedOrder, now) : storedOrder;
  const isWaiting = isOrderWaitingFor(order, role, now);
  const isUnpaid = order.status === 'awaiting_payment';
  const deadline = getOrderDeadline(order);
  // `now` can be a minute old, which would show 31 of 30 minutes on a new order.
  const latestTime = Math.max(now, order.updated_at);
  const time = deadline
    ? t(`timeLeft.${deadline.kind}`, {
        duration: formatDuration((deadline.at - latestTime) / MINUTE_MS),
      })
    : formatAge(order.ended_at ?? order.updated_at, now);

  return (
    <RouteCard
      load={order.load}
      now={now}
      badge={<OrderStatusBadge status={order.status} />}
      time={time}
      priceCny={order.freight_cny}
      highlighted={isWaiting}
      finished={isOrderEnded(order)}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      footer={footer}
      testID="order-card"
    >
      <Row wrap gap="xs" justify="space-between">
        <Text variant="meta" tone="secondary">
          {joinFacts(
            formatPartyName(order[getOtherRole(role)]),
            role === 'shipper' && order.truck.plate,
          )}
        </Text>
        {!isOrderEnded(order) && (
          <Text variant="label" tone={isUnpaid ? 'warning' : 'brand'}>
            {t(`${role}.${getOrderStage(order)}.title`)}
          </Text>
        )}
      </Row>
    </RouteCard>
  );
});
