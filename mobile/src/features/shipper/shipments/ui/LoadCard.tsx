import { getLoadStatus, type Load } from '@camelbell/domain';
import { memo } from 'react';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, LoadStatusBadge, RouteCard } from '@/shared/ui';
import type { QuoteSummary } from '../lib/quoteSummaries';
import { RepostButton } from './RepostButton';

interface LoadCardProps {
  load: Load;
  now: number;
  unansweredQuotes?: QuoteSummary;
}

export const LoadCard = memo(function LoadCard({ load, now, unansweredQuotes }: LoadCardProps) {
  const { t } = useTranslation(['shipments', 'loadDetail']);
  const { formatAge } = useFormat();
  const navigation = useAppNavigation();
  const status = getLoadStatus(load, now);
  const isOpen = status === 'open';
  const needsAnswer = isOpen && unansweredQuotes !== undefined;
  const summary = needsAnswer && unansweredQuotes.isComplete ? unansweredQuotes : null;

  function renderBadge() {
    if (summary) {
      return <Badge tone="warning" label={t('card.unanswered', { count: summary.count })} />;
    }
    if (isOpen && load.quote_count > 0) {
      const label = t('card.quotes', { count: load.quote_count });
      return <Badge tone={needsAnswer ? 'warning' : 'info'} label={label} />;
    }
    return <LoadStatusBadge status={status} />;
  }

  function getPriceCaption(): string | undefined {
    if (summary) return t('card.lowestQuote');
    if (load.target_price_cny === null) return undefined;
    return t(load.instant_booking ? 'loadDetail:price.fixed' : 'loadDetail:price.target');
  }

  return (
    <RouteCard
      load={load}
      now={now}
      badge={
        <>
          {renderBadge()}
          {isOpen && load.invitation_count > 0 && (
            <Badge label={t('card.invitations', { count: load.invitation_count })} />
          )}
        </>
      }
      time={formatAge(load.updated_at, now)}
      priceCny={summary?.lowestPriceCny ?? load.target_price_cny}
      priceCaption={getPriceCaption()}
      highlighted={needsAnswer}
      finished={!isOpen}
      onPress={() => navigation.navigate('LoadDetail', { loadId: load.id })}
      footer={!isOpen && <RepostButton loadId={load.id} />}
      testID="load-card"
    />
  );
});
