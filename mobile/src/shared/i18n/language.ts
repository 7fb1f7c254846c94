import type { Language } from '@camelbell/domain';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { createDeviceStore } from '../storage';
import { i18n } from './i18n';

const languageStore = createDeviceStore<{ override: Language | null }>({
  name: 'language',
  version: 1,
  initialState: { override: null },
});

function toLanguage(languageCode: string | null): Language {
  return languageCode === 'zh' ? 'zh' : 'en';
}

/** Applies the stored override, or else the device's language. Call it after `openStorage`. */
export async function restoreLanguage(): Promise<void> {
  const { override } = languageStore.getState();
  await i18n.changeLanguage(override ?? toLanguage(getLocales()[0].languageCode));
}

function setLanguage(language: Language): void {
  languageStore.setState({ override: language });
  void i18n.changeLanguage(language);
}

export function useLanguage() {
  const translation = useTranslation();
  return { language: toLanguage(translation.i18n.language), setLanguage };
}
