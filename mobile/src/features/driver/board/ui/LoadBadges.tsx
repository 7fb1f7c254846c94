import type { Load } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { Badge } from '@/shared/ui';

export function LoadBadges({ load }: { load: Load }) {
  const { t } = useTranslation('board');
  return (
    <>
      {load.instant_booking && <Badge tone="brand" icon="flash" label={t('card.instantBooking')} />}
      {load.quote_count > 0 && (
        <Badge tone="warning" label={t('card.quotes', { count: load.quote_count })} />
      )}
      {load.quote_count === 0 && !load.instant_booking && <Badge label={t('card.noQuotes')} />}
    </>
  );
}
