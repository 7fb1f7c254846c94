import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { EmptyState, ErrorState, LoadingState, Notice } from '../../ui';
import type { QueryState } from '../queryState';
import { useErrorMessage } from '../useErrorMessage';
import { useConnectivity } from './Connectivity';

export function QueryFailure({ state }: { state: QueryState<unknown> }) {
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(state.error);
  if (state.error?.kind === 'refusal') return <EmptyState title={message} />;
  return (
    <ErrorState offline={state.error?.kind === 'offline'} body={message} onRetry={state.retry} />
  );
}

/** Shown only for a fault of this query alone; the connectivity banner covers the others. */
export function StaleNotice({ state, banner }: { state: QueryState<unknown>; banner?: boolean }) {
  const { t } = useTranslation('errors');
  const connectivity = useConnectivity();
  if (state.status !== 'stale' || connectivity !== 'online') return null;
  const action = { label: t('banner.retry'), onPress: state.retry };
  return <Notice banner={banner} tone="warning" message={t('banner.stale')} action={action} />;
}

interface QueryViewProps<Data> {
  state: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
  /** Replaces the skeleton cards. */
  loading?: ReactNode;
  /** Shown for an empty array or a missing document. */
  empty?: ReactNode;
}

/** Renders the loading, failed, empty and stale states of a read, and `children` with its data. */
export function QueryView<Data>({ state, children, loading, empty }: QueryViewProps<Data>) {
  const { t } = useTranslation('errors');
  if (state.status === 'loading') return loading === undefined ? <LoadingState /> : loading;
  if (state.status === 'failed') return <QueryFailure state={state} />;

  const { data } = state;
  if (data === null) {
    return empty === undefined ? <EmptyState title={t('refusal.not_found')} /> : empty;
  }
  const isEmptyArray = Array.isArray(data) && data.length === 0;
  return (
    <>
      <StaleNotice state={state} />
      {isEmptyArray && empty !== undefined ? empty : children(data)}
    </>
  );
}
