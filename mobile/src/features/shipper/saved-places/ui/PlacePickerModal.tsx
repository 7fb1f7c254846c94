import type { Place, SavedPlace } from '@camelbell/domain';
import { useState, type ReactNode } from 'react';
import { usePlaceSearch } from '@/features/common/place-search';
import type { MarkerKind } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { ConfirmDialog, FullScreenModal } from '@/shared/ui';
import { MapPinStep } from './MapPinStep';
import { PlaceEditor } from './PlaceEditor';
import { PlaceSearchStep } from './PlaceSearchStep';

interface PlacePickerModalProps {
  title: string;
  markerKind?: MarkerKind;
  initialText?: string;
  /** Skips the search and edits this saved place. */
  savedPlace?: SavedPlace;
  alwaysSave?: boolean;
  renderShortcuts?: (query: string, editPlace: (place: Place) => void) => ReactNode;
  onSelect: (place: Place) => void;
  /** Offered in place of the results while the search is unavailable. */
  onKeepText?: (searchText: string) => void;
  onClose: () => void;
}

/** A search or a map pin, followed by the street line. Open while it is mounted. */
export function PlacePickerModal({
  title,
  markerKind = 'origin',
  initialText,
  savedPlace,
  alwaysSave,
  renderShortcuts,
  onSelect,
  onKeepText,
  onClose,
}: PlacePickerModalProps) {
  const { t } = useTranslation('savedPlaces');
  const search = usePlaceSearch(initialText);
  const [place, setPlace] = useState(savedPlace?.place ?? null);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [isEditorDirty, setIsEditorDirty] = useState(false);
  const [isDiscardPromptOpen, setIsDiscardPromptOpen] = useState(false);
  const openMap = () => setIsMapOpen(true);

  function goBack(): void {
    if (isMapOpen) setIsMapOpen(false);
    else if (place === null) onClose();
    else if (isEditorDirty) setIsDiscardPromptOpen(true);
    else closeEditor();
  }

  function closeEditor(): void {
    setIsDiscardPromptOpen(false);
    if (savedPlace) onClose();
    else setPlace(null);
  }

  function editPlace(nextPlace: Place): void {
    setPlace(nextPlace);
    setIsMapOpen(false);
  }

  function renderStep() {
    if (place) {
      return (
        <PlaceEditor
          title={title}
          markerKind={markerKind}
          initialPlace={place}
          savedPlace={savedPlace}
          alwaysSave={alwaysSave}
          isMapOpen={isMapOpen}
          onOpenMap={openMap}
          onDirtyChange={setIsEditorDirty}
          onSelect={onSelect}
          onBack={goBack}
        />
      );
    }
    if (isMapOpen)
      return (
        <MapPinStep
          initialPlace={null}
          markerKind={markerKind}
          onSelect={editPlace}
          onBack={goBack}
        />
      );
    return (
      <PlaceSearchStep
        title={title}
        search={search}
        shortcuts={renderShortcuts?.(search.query, editPlace)}
        onSelect={editPlace}
        onKeepText={onKeepText}
        onOpenMap={openMap}
        onBack={goBack}
      />
    );
  }

  return (
    <FullScreenModal label={title} onRequestClose={goBack}>
      {renderStep()}
      {isDiscardPromptOpen && (
        <ConfirmDialog
          destructive
          title={t('discard.title')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={closeEditor}
          onCancel={() => setIsDiscardPromptOpen(false)}
        />
      )}
    </FullScreenModal>
  );
}
