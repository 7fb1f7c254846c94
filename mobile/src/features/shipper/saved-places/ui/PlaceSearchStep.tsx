import type { Place } from '@camelbell/domain';
import type { ReactNode } from 'react';
import {
  PlaceSearchField,
  PlaceSearchResults,
  type PlaceSearch,
} from '@/features/common/place-search';
import { useTranslation } from '@/shared/i18n';
import { ListGroup, ListRow, Screen, Text, TopBar } from '@/shared/ui';
import { PlaceRow } from './PlaceRow';

interface PlaceSearchStepProps {
  title: string;
  search: PlaceSearch;
  /** Places that are on the phone. They come before the server's results. */
  shortcuts: ReactNode;
  onSelect: (place: Place) => void;
  onKeepText?: (searchText: string) => void;
  onOpenMap: () => void;
  onBack: () => void;
}

export function PlaceSearchStep({
  title,
  search,
  shortcuts,
  onSelect,
  onKeepText,
  onOpenMap,
  onBack,
}: PlaceSearchStepProps) {
  const { t } = useTranslation('savedPlaces');
  const { query } = search;

  function renderResults() {
    if (query === '') {
      return (
        <Text variant="meta" tone="secondary" align="center">
          {t('search.hint')}
        </Text>
      );
    }
    if (onKeepText && search.results.error !== null) {
      return (
        <ListGroup>
          <ListRow
            icon="create-outline"
            title={t('search.keepText', { text: query })}
            subtitle={t('search.keepTextHint')}
            onPress={() => onKeepText(query)}
          />
        </ListGroup>
      );
    }
    return (
      <PlaceSearchResults
        search={search}
        renderRows={(places) =>
          places.map((place) => (
            <PlaceRow
              key={place.code}
              icon="location-outline"
              place={place}
              onPress={() => onSelect(place)}
            />
          ))
        }
      />
    );
  }

  return (
    <Screen
      topBar={<TopBar title={title} onBack={onBack} />}
      banner={<PlaceSearchField search={search} placeholder={t('search.placeholder')} />}
    >
      {query === '' && (
        <ListGroup>
          <ListRow icon="map-outline" title={t('map.title')} onPress={onOpenMap} />
        </ListGroup>
      )}
      {shortcuts}
      {renderResults()}
    </Screen>
  );
}
