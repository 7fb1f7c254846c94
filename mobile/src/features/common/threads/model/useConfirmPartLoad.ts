import { useTranslation } from '@/shared/i18n';
import { useConfirm } from '@/shared/ui';

/** Returns the prompt that follows a `schedule_conflict` refusal. */
export function useConfirmPartLoad(): () => Promise<boolean> {
  const { t } = useTranslation('offers');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('partLoad.title'),
      body: t('partLoad.body'),
      confirmLabel: t('partLoad.confirm'),
    });
}
