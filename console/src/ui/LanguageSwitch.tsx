import type { Language } from '@camelbell/domain';
import { LANGUAGES } from '@camelbell/domain';
import { setLanguage, useLanguage, useTranslation } from '../i18n';

const LANGUAGE_NAMES: Record<Language, string> = { zh: '中文', en: 'English' };

export function LanguageSwitch() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  return (
    <div className="segmented" role="group" aria-label={t('common.language')}>
      {LANGUAGES.map((language) => (
        <button
          key={language}
          type="button"
          lang={language}
          aria-pressed={language === currentLanguage}
          onClick={() => setLanguage(language)}
        >
          {LANGUAGE_NAMES[language]}
        </button>
      ))}
    </div>
  );
}
