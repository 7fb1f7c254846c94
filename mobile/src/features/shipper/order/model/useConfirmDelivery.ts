import { formatInteger, type Order } from '@camelbell/domain';
import { previewStep, useTransferRows } from '@/features/common/order';
import { getNow, useCall, useErrorToast, useLostReplyRecovery } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useConfirm, useToast } from '@/shared/ui';

export function useConfirmDelivery(order: Order) {
  const { t } = useTranslation('shipperOrder');
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const getTransferRows = useTransferRows();
  const confirmCall = useCall('confirmDelivery');
  const { send, isPending, isOffline } = confirmCall;
  const reportCompletion = () => showToast(t('confirm.done'));
  useLostReplyRecovery(confirmCall, order.status === 'completed', reportCompletion);

  async function confirmDelivery(): Promise<void> {
    const step = previewStep(order, 'confirm', 'shipper', getNow());
    if (step === null) return;
    const isConfirmed = await confirm({
      title: t('confirm.title'),
      body: t('confirm.body'),
      rows: [
        ...getTransferRows(step.entry.transfers),
        { label: t('confirm.points'), value: `+${formatInteger(step.after.points)}` },
      ],
      confirmLabel: t('confirm.release'),
    });
    if (!isConfirmed) return;
    const outcome = await send({ order_id: order.id });
    if (outcome.ok) reportCompletion();
    else showErrorToast(outcome.error);
  }

  return { confirmDelivery, isPending, isOffline };
}
