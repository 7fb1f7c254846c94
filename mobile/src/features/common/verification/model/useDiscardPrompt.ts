import { useTranslation } from '@/shared/i18n';
import { useLeaveConfirmation } from '@/shared/navigation';

/** Asks before the screen closes with values that its draft omits. `body` names those values. */
export function useDiscardPrompt(hasUnsavedValues: boolean, body: string): void {
  const { t } = useTranslation('verification');

  useLeaveConfirmation(hasUnsavedValues, {
    title: t('discard.title'),
    body,
    confirmLabel: t('discard.leave'),
    cancelLabel: t('discard.stay'),
  });
}
