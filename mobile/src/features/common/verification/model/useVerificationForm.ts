import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import * as v from 'valibot';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useCurrentUser, useOwnVehicle, useRole } from '@/shared/session';
import { createUserStore } from '@/shared/storage';
import { useAppForm } from '@/shared/ui';
import { toTruckValues, type TruckValues } from '../lib/truckValues';
import { verificationSchemas } from '../lib/verificationSchemas';
import { useDiscardPrompt } from './useDiscardPrompt';

/** The ID number and the photo are never written to the device's storage. */
interface VerificationDraft {
  legal_name: string;
  truck: TruckValues;
}

const draftStore = createUserStore<{ draft: VerificationDraft | null }>({
  name: 'verificationDraft',
  version: 1,
  initialState: { draft: null },
});

function saveDraft({ legal_name, truck }: VerificationDraft): void {
  draftStore.setState({ draft: { legal_name, truck } });
}

/** Starts from the phone's draft, or else from the rejected submission. */
export function useVerificationForm() {
  const { t } = useTranslation('verification');
  const user = useCurrentUser();
  const schema = verificationSchemas[useRole()];
  const { data: vehicle } = useOwnVehicle();
  const submission = useCall('submitVerification');
  const [initialDraft] = useState(() => draftStore.getState().draft);

  const form = useAppForm({
    defaultValues: {
      legal_name: initialDraft?.legal_name ?? user.legal_name ?? '',
      id_number: '',
      photo: '',
      truck: initialDraft?.truck ?? toTruckValues(vehicle),
    },
    validators: { onChange: schema },
    listeners: { onChange: ({ formApi }) => saveDraft(formApi.state.values) },
    onSubmit: ({ value }) => submission.send(v.parse(schema, value)),
  });

  const hasUnsavedValues = useStore(
    form.store,
    ({ values }) => values.id_number !== '' || values.photo !== '',
  );
  useDiscardPrompt(hasUnsavedValues, t('discard.body'));

  return { form, submission };
}
