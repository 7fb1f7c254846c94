import { formatInteger, type Gift } from '@camelbell/domain';
import { useLanguage, useTranslation } from '@/shared/i18n';

export function useRewardText() {
  const { t } = useTranslation('rewards');
  const { language } = useLanguage();
  return {
    formatPoints: (count: number): string => t('points', { count, points: formatInteger(count) }),
    getGiftName: (gift: Pick<Gift, 'name' | 'name_en'>): string =>
      language === 'zh' ? gift.name : gift.name_en,
  };
}
