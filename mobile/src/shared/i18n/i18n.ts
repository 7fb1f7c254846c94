import 'intl-pluralrules';
import type { Language } from '@camelbell/domain';
import { DEFAULT_PREFERENCES } from '@camelbell/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as namespaces from './messages';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function collectResources(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: collectResources('en'), zh: collectResources('zh') },
  lng: DEFAULT_PREFERENCES.language,
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // Values are rendered as native text, never as markup, and may be users' text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
