import { getOrderDistribution, type OrderStep } from '@camelbell/domain';
import { useState } from 'react';
import { useCall, useErrorToast } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';

/** @param liveStep The cancellation of the order as it stands now. */
export function useCancelOrder(liveStep: OrderStep, onClose: () => void) {
  const { t } = useTranslation('order');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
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
      onClose();
    } else if (outcome.error.refusal?.code === 'refund_changed') {
      setInitialStep(null);
    } else if (outcome.error.refusal?.code === 'order_state_changed') {
      showErrorToast(outcome.error);
      onClose();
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
