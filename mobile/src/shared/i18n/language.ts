import type { Language } from '@camelbell/domain';
import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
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

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Most parts of a card call this, and `useTranslation` would copy `i18n` at each mount. */
export function useLanguage() {
  const language = useSyncExternalStore(subscribeToLanguage, () => toLanguage(i18n.language));
  return { language, setLanguage };
}
