import type { OrderStatus } from '@camelbell/domain';
import { useTranslation } from '../../i18n';
import type { Tone } from '../../ui';
import { Badge } from '../../ui';

const TONE_BY_STATUS: Record<OrderStatus, Tone> = {
  awaiting_payment: 'warning',
  paid_escrow: 'info',
  picked_up: 'progress',
  in_transit: 'progress',
  delivered: 'success',
  disputed: 'danger',
  completed: 'neutral',
  refunded: 'neutral',
  cancelled: 'neutral',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge tone={TONE_BY_STATUS[status]}>{t(`enums.orderStatus.${status}`)}</Badge>;
}
