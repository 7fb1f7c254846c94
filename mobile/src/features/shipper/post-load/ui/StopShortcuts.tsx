import type { Place } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { ListGroup } from '@/shared/ui';
import { findSavedPlace, getPlaceKey, matchesQuery } from '../../saved-places/lib/savedPlaces';
import { PlaceRow } from '../../saved-places/ui/PlaceRow';
import type { StopFieldState } from '../model/useStopField';

const MAX_RECENT_PLACES = 8;
/** Keeps the server's results in view. */
const MAX_ROWS_WHILE_SEARCHING = 3;

interface StopShortcutsProps {
  stopField: StopFieldState;
  query: string;
  onSelect: (place: Place) => void;
  onEdit: (place: Place) => void;
}

export function StopShortcuts({ stopField, query, onSelect, onEdit }: StopShortcutsProps) {
  const { t } = useTranslation(['postLoad', 'savedPlaces']);
  const currentPlace = stopField.stop.place;
  const isSearching = query !== '';
  const savedPlaces = stopField.savedPlaces
    .filter(({ place, label }) => matchesQuery(query, place, label))
    .slice(0, isSearching ? MAX_ROWS_WHILE_SEARCHING : undefined);
  const recentPlaces = stopField.recentPlaces
    .filter((place) => matchesQuery(query, place) && !findSavedPlace(stopField.savedPlaces, place))
    .slice(0, isSearching ? MAX_ROWS_WHILE_SEARCHING - savedPlaces.length : MAX_RECENT_PLACES);

  return (
    <>
      {currentPlace && !isSearching && (
        <ListGroup title={t('stop.current')}>
          <PlaceRow
            icon="create-outline"
            place={currentPlace}
            onPress={() => onEdit(currentPlace)}
          />
        </ListGroup>
      )}
      {savedPlaces.length > 0 && (
        <ListGroup title={t('savedPlaces:title')}>
          {savedPlaces.map(({ id, label, place }) => (
            <PlaceRow
              key={id}
              icon="bookmark"
              label={label}
              place={place}
              onPress={() => onSelect(place)}
            />
          ))}
        </ListGroup>
      )}
      {recentPlaces.length > 0 && (
        <ListGroup title={t('stop.recent')}>
          {recentPlaces.map((place) => (
            <PlaceRow
              key={getPlaceKey(place)}
              icon="time-outline"
              place={place}
              onPress={() => onSelect(place)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
