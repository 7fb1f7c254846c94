import { useEffect } from 'react';
import type { MarkerKind } from '@/shared/device';
import { usePlaceDetails, type PlaceDetailsOptions } from '../model/usePlaceDetails';
import { MapPinStep } from './MapPinStep';
import { PlaceDetailsStep } from './PlaceDetailsStep';

interface PlaceEditorProps extends PlaceDetailsOptions {
  title: string;
  markerKind: MarkerKind;
  isMapOpen: boolean;
  onOpenMap: () => void;
  onDirtyChange: (isDirty: boolean) => void;
  onBack: () => void;
}

/** Owns the form, so that the typed text outlives a visit to the map. */
export function PlaceEditor({
  title,
  markerKind,
  isMapOpen,
  onOpenMap,
  onDirtyChange,
  onBack,
  ...options
}: PlaceEditorProps) {
  const details = usePlaceDetails(options);
  const { isDirty } = details;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  if (!isMapOpen) {
    return (
      <PlaceDetailsStep
        title={title}
        details={details}
        alwaysSave={options.alwaysSave}
        onOpenMap={onOpenMap}
        onBack={onBack}
      />
    );
  }
  return (
    <MapPinStep
      initialPlace={details.location}
      markerKind={markerKind}
      onBack={onBack}
      onSelect={(place) => {
        details.setLocation(place);
        onBack();
      }}
    />
  );
}
