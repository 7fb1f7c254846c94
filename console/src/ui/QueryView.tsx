import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { useErrorText } from '../i18n/useErrorText';
import { Button } from './Button';
import { Notice } from './Notice';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <p className="loading-state" role="status">
      {t('common.loading')}
    </p>
  );
}

export function EmptyState({ children }: { children: ReactNode }) {
  return <p className="empty-state">{children}</p>;
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data> | UseInfiniteQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query as loading, failed, loaded, or loaded earlier with a failed refresh. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const getErrorText = useErrorText('unreachable');
  const retryButton = <Button onClick={() => void query.refetch()}>{t('common.retry')}</Button>;

  if (query.isPending) return <LoadingState />;
  if (query.data === undefined) {
    return (
      <Notice tone="danger">
        <div>
          <strong>{t('common.loadFailed')}</strong>
          <p>{getErrorText(query.error)}</p>
        </div>
        {retryButton}
      </Notice>
    );
  }
  return (
    <>
      {query.isError && (
        <Notice tone="warning">
          {t('common.stale', { cause: getErrorText(query.error) })}
          {retryButton}
        </Notice>
      )}
      {children(query.data)}
    </>
  );
}

export function LoadMoreButton({ query }: { query: UseInfiniteQueryResult<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <div className="row row-centered">
      <Button disabled={query.isFetching} onClick={() => void query.fetchNextPage()}>
        {query.isFetchNextPageError ? t('common.retry') : t('common.loadMore')}
      </Button>
    </div>
  );
}

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyText: string;
  children: (items: Item[]) => ReactNode;
}

export function PagedList<Item>({ query, emptyText, children }: PagedListProps<Item>) {
  return (
    <QueryView query={query}>
      {(items) => (
        <>
          {items.length === 0 ? <EmptyState>{emptyText}</EmptyState> : children(items)}
          <LoadMoreButton query={query} />
        </>
      )}
    </QueryView>
  );
}
