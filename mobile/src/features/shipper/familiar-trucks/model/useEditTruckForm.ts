import { nameSchema, type FamiliarTruck } from '@camelbell/domain';
import * as v from 'valibot';
import { useCall } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppForm, useConfirm } from '@/shared/ui';

const formSchema = v.object({ note: nameSchema });

export function useEditTruckForm({ driver, driver_id, note }: FamiliarTruck, onDone: () => void) {
  const { t } = useTranslation(['familiarTrucks', 'common']);
  const { formatPartyName } = useFormat();
  const confirm = useConfirm();
  const saveCall = useCall('setFamiliarTruckNote');
  const removeCall = useCall('removeFamiliarTruck');

  const form = useAppForm({
    defaultValues: { note: note ?? '' },
    validators: { onChange: formSchema },
    onSubmit: async ({ value }) => {
      const outcome = await saveCall.send({ driver_id, note: value.note });
      if (outcome.ok) onDone();
    },
  });

  async function removeTruck(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.title', { name: formatPartyName(driver) }),
      body: t('remove.body'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await removeCall.send({ driver_id });
    if (outcome.ok) onDone();
  }

  return {
    form,
    removeTruck: () => void removeTruck(),
    isRemoving: removeCall.isPending,
    isOffline: saveCall.isOffline,
    errorMessage: saveCall.errorMessage ?? removeCall.errorMessage,
  };
}
