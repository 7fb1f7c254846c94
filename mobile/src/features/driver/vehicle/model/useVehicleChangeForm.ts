import { photoSchema } from '@camelbell/domain';
import { useStore } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import {
  toTruckValues,
  truckFormSchema,
  useDiscardPrompt,
  type TruckValues,
} from '@/features/common/verification';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useOwnVehicle } from '@/shared/session';
import { createUserStore } from '@/shared/storage';
import { useAppForm } from '@/shared/ui';

const formSchema = v.object({ truck: truckFormSchema, photo: photoSchema });

/** Kept after submission, so that a rejected change can be corrected without typing it again. */
const draftStore = createUserStore<{ truck: TruckValues | null }>({
  name: 'vehicleChangeDraft',
  version: 1,
  initialState: { truck: null },
});

export function useVehicleChangeForm() {
  const { t } = useTranslation('vehicle');
  const navigation = useAppNavigation();
  const { data: vehicle } = useOwnVehicle();
  const submission = useCall('submitVehicleChange');
  const [draftTruck] = useState(() => draftStore.getState().truck);

  const form = useAppForm({
    defaultValues: { truck: draftTruck ?? toTruckValues(vehicle), photo: '' },
    validators: { onChange: formSchema },
    listeners: {
      onChange: ({ formApi }) => draftStore.setState({ truck: formApi.state.values.truck }),
    },
    onSubmit: ({ value }) => submission.send(v.parse(formSchema, value)),
  });

  // Read from the live document, so that the form also closes when the call's reply is lost.
  const isUnderReview = Boolean(vehicle?.pending_change);
  const hasPhoto = useStore(form.store, ({ values }) => values.photo !== '');
  useDiscardPrompt(hasPhoto && !isUnderReview, t('discardBody'));
  useEffect(() => {
    if (isUnderReview) navigation.popTo('Vehicle');
  }, [isUnderReview, navigation]);

  return { form, submission };
}
