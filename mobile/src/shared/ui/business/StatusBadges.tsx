import type { LoadStatus, OrderStatus, VerifyStatus } from '@camelbell/domain';
import { useTranslation } from '../../i18n';
import type { Tone } from '../../theme';
import { Badge } from '../feedback';

const LOAD_TONES: Record<LoadStatus, Tone> = {
  open: 'info',
  booked: 'progress',
  cancelled: 'neutral',
  expired: 'neutral',
};

const ORDER_TONES: Record<OrderStatus, Tone> = {
  awaiting_payment: 'warning',
  paid_escrow: 'success',
  picked_up: 'progress',
  in_transit: 'progress',
  delivered: 'success',
  disputed: 'danger',
  completed: 'neutral',
  refunded: 'neutral',
  cancelled: 'neutral',
};

const VERIFY_TONES: Record<VerifyStatus, Tone> = {
  unverified: 'neutral',
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
};

export function LoadStatusBadge({ status }: { status: LoadStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`loadStatus.${status}`)} tone={LOAD_TONES[status]} />;
}

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`orderStatus.${status}`)} tone={ORDER_TONES[status]} />;
}

export function VerifyStatusBadge({ status }: { status: VerifyStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`verifyStatus.${status}`)} tone={VERIFY_TONES[status]} />;
}
