import type { OrderStep } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Button, Dialog, ErrorNotice, SwitchRow, ValuePanel } from '@/shared/ui';
import { useCancelOrder } from '../model/useCancelOrder';
import { useTransferRows } from '../model/useTransferRows';

interface CancelDialogProps {
  step: OrderStep;
  now: number;
  onClose: () => void;
}

/** States the exact refund before cancelling. The dialog is open while it is mounted. */
export function CancelDialog({ step, now, onClose }: CancelDialogProps) {
  const { t } = useTranslation('order');
  const role = useRole();
  const getTransferRows = useTransferRows();
  const cancellation = useCancelOrder(step, onClose);

  const { before: order, entry } = cancellation.step;
  const paidStage = order.arrived_at === null ? 'paid' : 'arrived';
  const stage = order.status === 'awaiting_payment' ? 'unpaid' : paidStage;
  const canReopenLoad = now < order.load.load_to;

  const actions = (
    <>
      <Button
        variant="danger"
        label={t('cancel.action')}
        loading={cancellation.isPending}
        disabled={cancellation.isOffline}
        onPress={() => void cancellation.cancelOrder()}
        testID="dialog-confirm"
      />
      <Button
        variant="outline"
        label={t('cancel.keep')}
        disabled={cancellation.isPending}
        onPress={onClose}
      />
    </>
  );

  return (
    <Dialog
      title={t('cancel.title')}
      body={t(`cancel.body.${stage}`)}
      onClose={onClose}
      actions={actions}
    >
      <ValuePanel rows={getTransferRows(entry.transfers)} />
      {role === 'shipper' && canReopenLoad && (
        <SwitchRow
          label={t('cancel.withLoad')}
          hint={t('cancel.withLoadHint')}
          value={cancellation.shouldCancelLoad}
          onChange={cancellation.setShouldCancelLoad}
        />
      )}
      <ErrorNotice message={cancellation.errorMessage} />
    </Dialog>
  );
}
