import type { Load } from '@camelbell/domain';
import { useCargoValue, useUnreadThreadIds, type ThreadActions } from '@/features/common/threads';
import { QueryView } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { ChipGroup, LoadingState, Notice, Section } from '@/shared/ui';
import { QUOTE_SORTS } from '../lib/quotes';
import { useQuotes } from '../model/useQuotes';
import { CollapsedList } from './CollapsedList';
import { QuoteCard } from './QuoteCard';

const COLLAPSED_QUOTE_COUNT = 10;

interface QuoteSectionProps {
  load: Load;
  now: number;
  threadActions: ThreadActions;
}

export function QuoteSection({ load, now, threadActions }: QuoteSectionProps) {
  const { t } = useTranslation('loadDetail');
  const { quotesState, sort, setSort } = useQuotes(load);
  const unreadThreadIds = useUnreadThreadIds(quotesState.data?.map(({ thread }) => thread) ?? []);
  const cargoValue = useCargoValue(load);
  const quoteCount = quotesState.data?.length ?? 0;

  return (
    <Section
      title={quoteCount === 0 ? t('quotes.title') : t('quotes.count', { count: quoteCount })}
    >
      {quoteCount > 1 && (
        <ChipGroup
          hideLabel
          scroll
          label={t('quotes.sortLabel')}
          options={QUOTE_SORTS.map((value) => ({ value, label: t(`quotes.sort.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      )}
      <QueryView
        state={quotesState}
        loading={<LoadingState cardCount={1} />}
        empty={
          <Notice tone="progress" title={t('quotes.emptyTitle')} message={t('quotes.emptyBody')} />
        }
      >
        {(quotes) => (
          <CollapsedList collapsedCount={COLLAPSED_QUOTE_COUNT}>
            {quotes.map((quote) => (
              <QuoteCard
                key={quote.thread.id}
                quote={quote}
                now={now}
                isUnread={unreadThreadIds.has(quote.thread.id)}
                cargoValue={cargoValue}
                threadActions={threadActions}
              />
            ))}
          </CollapsedList>
        )}
      </QueryView>
    </Section>
  );
}
