import { MAX_SAVED_PLACES, type SavedPlace } from '@camelbell/domain';
import { useState } from 'react';
import { QueryView } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  Notice,
  Screen,
  TopBar,
} from '@/shared/ui';
import { useRemoveSavedPlace } from '../model/useRemoveSavedPlace';
import { useSavedPlaces } from '../model/useSavedPlaces';
import { PlacePickerModal } from './PlacePickerModal';
import { PlaceRow } from './PlaceRow';

export function SavedPlacesScreen() {
  const { t } = useTranslation('savedPlaces');
  const { formatPlace } = useFormat();
  const navigation = useAppNavigation();
  const state = useSavedPlaces();
  const removeSavedPlace = useRemoveSavedPlace();
  const [picker, setPicker] = useState<{ savedPlace?: SavedPlace } | null>(null);
  const closePicker = () => setPicker(null);
  const isFull = (state.data?.length ?? 0) >= MAX_SAVED_PLACES;
  const limit = String(MAX_SAVED_PLACES);

  function renderRow(savedPlace: SavedPlace) {
    const { id, label, place } = savedPlace;
    const removeButton = (
      <IconButton
        icon="trash-outline"
        tone="secondary"
        label={t('remove.label', { name: label || formatPlace(place) })}
        onPress={() => void removeSavedPlace(savedPlace)}
      />
    );
    return (
      <PlaceRow
        key={id}
        icon="bookmark"
        place={place}
        label={label}
        accessory={removeButton}
        onPress={() => setPicker({ savedPlace })}
      />
    );
  }

  const bottomBar = (
    <BottomBar summary={isFull && <Notice tone="warning" message={t('limitReached', { limit })} />}>
      <Button
        icon="add"
        label={t('add')}
        disabled={isFull || state.status !== 'ready'}
        onPress={() => setPicker({})}
      />
    </BottomBar>
  );

  return (
    <>
      <Screen
        topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
        bottomBar={bottomBar}
      >
        <QueryView
          state={state}
          empty={
            <EmptyState icon="bookmark-outline" title={t('empty.title')} body={t('empty.body')} />
          }
        >
          {(savedPlaces) => (
            <ListGroup title={t('usage', { used: String(savedPlaces.length), limit })}>
              {savedPlaces.map(renderRow)}
            </ListGroup>
          )}
        </QueryView>
      </Screen>
      {picker && (
        <PlacePickerModal
          alwaysSave
          title={t(picker.savedPlace ? 'edit' : 'add')}
          savedPlace={picker.savedPlace}
          onSelect={closePicker}
          onClose={closePicker}
        />
      )}
    </>
  );
}
