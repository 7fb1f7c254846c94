import { Linking } from 'react-native';
import { useAppSettings } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';

export function useHotline() {
  const { t } = useTranslation('settings');
  const { hotline } = useAppSettings();
  const showToast = useToast();

  function callHotline(): void {
    Linking.openURL(`tel:${hotline.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast(t('support.callFailed', { hotline }), 'danger'),
    );
  }

  return { hotline, callHotline };
}
