import type { Load } from '@camelbell/domain';
import { useCall, useErrorToast } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useConfirm } from '@/shared/ui';

export function useCancelLoad(load: Load) {
  const { t } = useTranslation('loadDetail');
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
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
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return { cancelLoad: () => void cancelLoad(), isCancelling: isPending };
}
