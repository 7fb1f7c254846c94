import { formatYuan, getShipperTotal, type Order } from '@camelbell/domain';
import { useEffect } from 'react';
import { useIsScreenFocused } from '@/shared/hooks';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { useToast } from '@/shared/ui';
import type { PaymentPhase } from '../lib/paymentPhase';

/** The route's `openPayment` param opens the sheet. Payment or the order's end closes it. */
export function usePaymentSheet(order: Order, phase: PaymentPhase) {
  const { t } = useTranslation('payment');
  const navigation = useAppNavigation();
  const isFocused = useIsScreenFocused();
  const showToast = useToast();
  const { openPayment = false } = useRouteParams<'Order'>();
  const isPaid = phase.status === 'paid';
  const paidMessage = t('paidToast', { amount: formatYuan(getShipperTotal(order)) });

  useEffect(() => {
    if (!openPayment || !isPaid) return;
    navigation.setParams({ openPayment: false });
    showToast(paidMessage);
  }, [isPaid, navigation, openPayment, paidMessage, showToast]);

  return {
    isOpen: openPayment && isFocused && !isPaid && order.status === 'awaiting_payment',
    open: () => navigation.setParams({ openPayment: true }),
    close: () => navigation.setParams({ openPayment: false }),
  };
}
