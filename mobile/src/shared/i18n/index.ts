export { useTranslation } from 'react-i18next';
export { i18n } from './i18n';
export { restoreLanguage, useLanguage } from './language';
export { useIssueText } from './useIssueText';
