import {
  addressSchema,
  collections,
  nameSchema,
  type Place,
  type SavedPlace,
} from '@camelbell/domain';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import * as v from 'valibot';
import { getNow, setOwnDocument, useAction } from '@/shared/api';
import { useUserId } from '@/shared/session';
import { useAppForm } from '@/shared/ui';
import { findFreeSlot, findSavedPlace } from '../lib/savedPlaces';
import { useSavedPlaces } from './useSavedPlaces';

const formSchema = v.variant('shouldSave', [
  v.object({ shouldSave: v.literal(true), address: addressSchema, label: nameSchema }),
  v.object({ shouldSave: v.literal(false), address: addressSchema, label: v.string() }),
]);

export interface PlaceDetailsOptions {
  initialPlace: Place;
  /** The saved place to overwrite. */
  savedPlace?: SavedPlace;
  /** Saves the place without offering the choice. */
  alwaysSave?: boolean;
  onSelect: (place: Place) => void;
}

export function usePlaceDetails({
  initialPlace,
  savedPlace,
  alwaysSave = false,
  onSelect,
}: PlaceDetailsOptions) {
  const userId = useUserId();
  const { data: savedPlaces = [], isConfirmed, error: listError } = useSavedPlaces();
  const [location, setLocation] = useState(initialPlace);
  const save = useAction((document: SavedPlace) =>
    setOwnDocument(collections.savedPlaces(userId), document.id, document),
  );

  /** Only a list that the server has confirmed tells which slot is free. */
  function findSlot(place: Place): string | null {
    if (!isConfirmed) return null;
    return (savedPlace ?? findSavedPlace(savedPlaces, place))?.id ?? findFreeSlot(savedPlaces);
  }

  const form = useAppForm({
    defaultValues: {
      address: initialPlace.address,
      label: savedPlace?.label ?? '',
      shouldSave: alwaysSave,
    },
    validators: { onChange: formSchema },
    onSubmit: async ({ value }) => {
      const { address, label, shouldSave } = v.parse(formSchema, value);
      const place = { ...location, address };
      if (!shouldSave) return onSelect(place);
      const id = findSlot(place);
      if (id === null) return;
      const outcome = await save.send({
        id,
        label,
        place,
        saved_at: savedPlace?.saved_at ?? getNow(),
      });
      if (outcome.ok) onSelect(place);
    },
  });

  const { address, shouldSave } = useStore(form.store, (state) => state.values);
  const hasDefaultValues = useStore(form.store, (state) => state.isDefaultValue);
  const isSaveBlocked = shouldSave && findSlot({ ...location, address }) === null;
  return {
    form,
    location,
    setLocation,
    isDirty: !hasDefaultValues || location !== initialPlace,
    shouldSave,
    isSaveBlocked,
    isListFull: isSaveBlocked && isConfirmed,
    isListUnavailable: isSaveBlocked && listError !== null,
    saveErrorMessage: shouldSave ? save.errorMessage : null,
  };
}

export type PlaceDetails = ReturnType<typeof usePlaceDetails>;
