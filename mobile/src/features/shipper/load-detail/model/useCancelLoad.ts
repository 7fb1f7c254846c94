import type { Load } from '@camelbell/domain';
import { useCall, useErrorMessage } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useConfirm, useToast } from '@/shared/ui';

export function useCancelLoad(load: Load) {
  const { t } = useTranslation('loadDetail');
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { send, isPending } = useCall('cancelLoad');

  async function cancelLoad(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      body: t('cancel.body'),
      warning:
        load.quote_count > 0 ? t('cancel.quotesEnd', { count: load.quote_count }) : undefined,
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await send({ load_id: load.id });
    if (!outcome.ok) showToast(getErrorMessage(outcome.error), 'danger');
  }

  return { cancelLoad: () => void cancelLoad(), isCancelling: isPending };
}
