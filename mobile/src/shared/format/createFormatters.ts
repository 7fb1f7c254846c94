import type { Language } from '@camelbell/domain';
import { createPlaceFormatters } from '@camelbell/domain';
import { i18n } from '../i18n/i18n';
import { createDateFormatters } from './dates';
import { createDurationFormatters } from './durations';
import { createPartyFormatters } from './parties';
import { createQuantityFormatters } from './quantities';

export function createFormatters(language: Language) {
  const t = i18n.getFixedT(language, 'common');
  return {
    ...createDateFormatters(t, language),
    ...createDurationFormatters(t),
    ...createQuantityFormatters(t),
    ...createPlaceFormatters(language),
    ...createPartyFormatters(t),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
