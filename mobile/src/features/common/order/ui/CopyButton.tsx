import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from '@/shared/i18n';
import { IconButton, useToast } from '@/shared/ui';

export function CopyButton({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation('order');
  const showToast = useToast();

  async function copyText(): Promise<void> {
    if (await setStringAsync(text)) showToast(t('copied'));
  }

  return (
    <IconButton icon="copy-outline" tone="brand" label={label} onPress={() => void copyText()} />
  );
}
