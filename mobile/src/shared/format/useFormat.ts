import { useLanguage } from '../i18n';
import type { Formatters } from './createFormatters';
import { createFormatters } from './createFormatters';

const FORMATTERS = { en: createFormatters('en'), zh: createFormatters('zh') };

export function useFormat(): Formatters {
  return FORMATTERS[useLanguage().language];
}
