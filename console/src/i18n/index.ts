import type { Language } from '@camelbell/domain';
import { LANGUAGES } from '@camelbell/domain';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as namespaces from './messages';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof Namespaces]: Namespaces[Name]['en'] } };
  }
}

const LANGUAGE_STORAGE_KEY = 'camelbell.console.language.v1';

function getInitialLanguage(): Language {
  const preferredLanguage = localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? navigator.language;
  return LANGUAGES.find((language) => preferredLanguage.startsWith(language)) ?? 'en';
}

function getResources(language: Language) {
  const entries = Object.entries(namespaces).map(([name, tree]) => [name, tree[language]] as const);
  return { translation: Object.fromEntries(entries) };
}

const i18n = createInstance().use(initReactI18next);

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18n.init({
  resources: { en: getResources('en'), zh: getResources('zh') },
  lng: getInitialLanguage(),
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'zh' ? 'zh' : 'en';
}

export { useTranslation };
