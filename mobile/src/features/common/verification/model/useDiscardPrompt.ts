import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useConfirm } from '@/shared/ui';

/** Asks before the screen closes with values that its draft omits. `body` names those values. */
export function useDiscardPrompt(hasUnsavedValues: boolean, body: string): void {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedValues, ({ data }) => {
    void confirm({
      title: t('discard.title'),
      body,
      confirmLabel: t('discard.leave'),
      cancelLabel: t('discard.stay'),
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
