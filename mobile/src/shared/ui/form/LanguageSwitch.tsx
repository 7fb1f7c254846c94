import type { Language } from '@camelbell/domain';
import { useLanguage, useTranslation } from '../../i18n';
import { ChipGroup } from './ChipGroup';
import type { Option } from './options';

/** Each name is in its own language, so that it is readable whichever is active. */
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'zh', label: '简体中文' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch() {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  return (
    <ChipGroup
      hideLabel
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
