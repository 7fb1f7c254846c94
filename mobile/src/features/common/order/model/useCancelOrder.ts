import { getOrderDistribution, type OrderStep } from '@camelbell/domain';
import { useState } from 'react';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';

/** @param liveStep The cancellation of the order as it stands now. */
export function useCancelOrder(liveStep: OrderStep, onCancelled: () => void) {
  const { t } = useTranslation('order');
  const showToast = useToast();
  const { send, isPending, isOffline, errorMessage } = useCall('cancelOrder');
  const [shouldCancelLoad, setShouldCancelLoad] = useState(false);

  // The amounts stay as first shown until the server refuses them, so that no change goes unseen.
  const [initialStep, setInitialStep] = useState<OrderStep | null>(liveStep);
  const step = initialStep ?? liveStep;

  async function cancelOrder(): Promise<void> {
    const outcome = await send({
      order_id: step.before.id,
      refund_cny: getOrderDistribution(step.after).shipper,
      cancel_load: shouldCancelLoad,
    });
    if (outcome.ok) {
      showToast(t('cancel.done'));
      onCancelled();
    } else if (outcome.error.refusal?.code === 'refund_changed') {
      setInitialStep(null);
    }
  }

  return {
    step,
    shouldCancelLoad,
    setShouldCancelLoad,
    cancelOrder,
    isPending,
    isOffline,
    errorMessage,
  };
}
