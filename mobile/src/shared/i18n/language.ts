import type { Language } from '@camelbell/domain';
import { useTranslation } from 'react-i18next';
import { getLocales } from 'expo-localization';
import { i18n } from './i18n';

function toLanguage(languageCode: string | null): Language {
  return languageCode === 'zh' ? 'zh' : 'en';
}

export async function restoreLanguage(): Promise<void> {
  await i18n.changeLanguage(toLanguage(getLocales()[0].languageCode));
}

function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

export function useLanguage() {
  const translation = useTranslation();
  return { language: toLanguage(translation.i18n.language), setLanguage };
}
