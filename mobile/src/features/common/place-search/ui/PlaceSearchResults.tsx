import type { Place } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { QueryFailure } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { EmptyState, ListGroup, Spinner } from '@/shared/ui';
import type { PlaceSearch } from '../model/usePlaceSearch';

interface PlaceSearchResultsProps {
  search: PlaceSearch;
  /** Returns one `ListRow` per result. */
  renderRows: (places: Place[]) => ReactNode;
}

export function PlaceSearchResults({ search: { results }, renderRows }: PlaceSearchResultsProps) {
  const { t } = useTranslation('placeSearch');
  // Stale results belong to an earlier query, so they count as a failure too.
  if (results.error !== null) return <QueryFailure state={results} />;
  if (results.data === undefined) return <Spinner />;
  if (results.data.length === 0) {
    return <EmptyState icon="search-outline" title={t('noResults')} body={t('noResultsBody')} />;
  }
  return <ListGroup>{renderRows(results.data)}</ListGroup>;
}
