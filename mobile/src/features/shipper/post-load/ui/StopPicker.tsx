import type { Place } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { PlacePickerModal } from '../../saved-places/ui/PlacePickerModal';
import { toStop, type Stop, type StopName } from '../lib/stops';
import type { StopFieldState } from '../model/useStopField';
import { StopShortcuts } from './StopShortcuts';

interface StopPickerProps {
  name: StopName;
  stopField: StopFieldState;
  onClose: () => void;
}

export function StopPicker({ name, stopField, onClose }: StopPickerProps) {
  const { t } = useTranslation();

  function selectStop(stop: Stop): void {
    stopField.setStop(stop);
    onClose();
  }
  const selectPlace = (place: Place) => selectStop(toStop(place));

  return (
    <PlacePickerModal
      title={t(`load.${name}`)}
      markerKind={name}
      initialText={stopField.stop.searchText}
      renderShortcuts={(query, editPlace) => (
        <StopShortcuts
          stopField={stopField}
          query={query}
          onSelect={selectPlace}
          onEdit={editPlace}
        />
      )}
      onSelect={selectPlace}
      onKeepText={(searchText) => selectStop({ place: null, searchText })}
      onClose={onClose}
    />
  );
}
