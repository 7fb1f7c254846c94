import { getLoadStatus, isMaterialEdit, type Load } from '@camelbell/domain';
import { useEffect, useState } from 'react';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useLeaveConfirmation } from '@/shared/navigation';
import { useConfirm, useToast } from '@/shared/ui';
import { areValuesEqual, toEditValues } from '../lib/formValues';
import { useLoadForm } from './useLoadForm';

/** An edit has no draft, so it asks before unsaved changes are discarded. */
export function useEditLoad(load: Load, cargoValueCny: number | null) {
  const { t } = useTranslation('postLoad');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [initialValues] = useState(() => toEditValues(load, cargoValueCny));
  const [isSaved, setIsSaved] = useState(false);
  const loadForm = useLoadForm(initialValues, load);
  const { send, isPending, error } = useCall('editLoad');

  useLeaveConfirmation(!isSaved && !areValuesEqual(initialValues, loadForm.values), {
    title: t('edit.discardTitle'),
    confirmLabel: t('edit.discard'),
    cancelLabel: t('edit.keepEditing'),
    destructive: true,
  });

  // Leaves after the render in which `isSaved` has lifted the guard above.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function confirmEndingOffers(): Promise<boolean> {
    return confirm({
      title: t('edit.endOffersTitle', { count: load.quote_count }),
      body: t('edit.endOffersBody'),
      confirmLabel: t('edit.save'),
      cancelLabel: t('edit.keepEditing'),
    });
  }

  async function saveChanges(): Promise<void> {
    const input = loadForm.validateInput();
    if (input === null) return;
    const endsOffers = load.quote_count > 0 && isMaterialEdit(load, input);
    if (endsOffers && !(await confirmEndingOffers())) return;
    const outcome = await send({ load_id: load.id, load: input });
    if (!outcome.ok) return;
    showToast(t('edit.saved'));
    setIsSaved(true);
  }

  const status = getLoadStatus(load, loadForm.now);
  return { loadForm, status, isPending: isPending || isSaved, error, saveChanges };
}
