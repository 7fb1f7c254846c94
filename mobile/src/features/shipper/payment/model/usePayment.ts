import { getShipperTotal, type Order, type PaymentOutcome } from '@camelbell/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';
import { call, useCall, useErrorMessage } from '@/shared/api';
import { useIsScreenActive } from '@/shared/hooks';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';
import { getPaymentPhase, isOrderPaid, isPaymentUnresolved } from '../lib/paymentPhase';

interface PaymentAttempt {
  sequence: number;
  outcome: PaymentOutcome | null;
  orderAtLostReply: Order | null;
}

const REFRESH_RETRY_COUNT = 4;
const NO_ATTEMPT: PaymentAttempt = { sequence: 0, outcome: null, orderAtLostReply: null };

export type Payment = ReturnType<typeof usePayment>;

/**
 * Only `submitPayment` moves money, and only a press calls it. `refreshPayment` is automatic: after
 * each attempt, when the order's collection changes, on reconnection and on resume.
 */
export function usePayment(order: Order) {
  const { t } = useTranslation('payment');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isScreenActive = useIsScreenActive();
  const payOrder = useCall('payOrder');
  const [attempt, setAttempt] = useState(NO_ATTEMPT);

  const mayHaveStarted = order.collection_count > 0 || attempt.orderAtLostReply !== null;
  const refresh = useQuery({
    queryKey: [
      'payment',
      order.id,
      order.collection_count,
      order.pending_collection_id,
      attempt.sequence,
    ],
    queryFn: () => call('refreshPayment', { order_id: order.id }),
    enabled: isScreenActive && mayHaveStarted && !isOrderPaid(order) && !payOrder.isPending,
    retry: REFRESH_RETRY_COUNT,
    gcTime: 0,
  });

  async function openCheckout(checkoutUrl: string): Promise<void> {
    await Linking.openURL(checkoutUrl).catch(() => showToast(t('checkoutFailed'), 'danger'));
  }

  async function submitPayment(): Promise<void> {
    const reply = await payOrder.send({ order_id: order.id, total_cny: getShipperTotal(order) });
    const outcome = reply.ok ? reply.result : null;
    const orderAtLostReply = !reply.ok && reply.error.isOutcomeUnknown ? order : null;
    setAttempt(({ sequence }) => ({ sequence: sequence + 1, outcome, orderAtLostReply }));
    if (outcome?.status === 'checkout') await openCheckout(outcome.checkout_url);
  }

  async function checkPayment(): Promise<void> {
    const { data, error } = await refresh.refetch();
    if (error) showToast(getErrorMessage(error), 'info');
    else if (data && isPaymentUnresolved(data)) showToast(t('stillWaiting'), 'info');
  }

  return {
    phase: getPaymentPhase({
      order,
      outcome: refresh.data ?? attempt.outcome,
      orderAtLostReply: attempt.orderAtLostReply,
    }),
    submitPayment,
    openCheckout,
    checkPayment,
    isPaying: payOrder.isPending,
    isChecking: refresh.isFetching,
    isOffline: payOrder.isOffline,
    refusalMessage: payOrder.error?.kind === 'refusal' ? payOrder.errorMessage : null,
  };
}
