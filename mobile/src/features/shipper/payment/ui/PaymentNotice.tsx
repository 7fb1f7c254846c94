import { formatYuan, type Order } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import type { Tone } from '@/shared/theme';
import { Notice } from '@/shared/ui';
import { getPaymentNoticeKind, type PaymentNoticeKind } from '../lib/paymentPhase';
import type { Payment } from '../model/usePayment';

const NOTICE_TONES: Record<PaymentNoticeKind, Tone> = {
  paid: 'success',
  checkout: 'info',
  pending: 'progress',
  unconfirmed: 'progress',
  not_received: 'warning',
  declined: 'danger',
  credited_to_wallet: 'warning',
  pending_after_cancellation: 'progress',
  credited_after_cancellation: 'success',
};

export function PaymentNotice({ order, payment }: { order: Order; payment: Payment }) {
  const { t } = useTranslation('payment');
  const { phase, isPaying } = payment;
  const kind = getPaymentNoticeKind(order, phase);
  if (kind === null || isPaying) return null;

  const amount = phase.status === 'credited_to_wallet' ? formatYuan(phase.amount_cny) : '';
  return (
    <Notice
      tone={NOTICE_TONES[kind]}
      title={t(`notice.${kind}.title`, { amount })}
      message={t(`notice.${kind}.body`)}
      testID="payment-notice"
    />
  );
}
