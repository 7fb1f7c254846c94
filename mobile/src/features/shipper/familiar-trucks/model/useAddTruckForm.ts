import { nameSchema, plateSchema, type CallInput } from '@camelbell/domain';
import * as v from 'valibot';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppForm, useToast } from '@/shared/ui';

const formSchema = v.object({ plate: plateSchema, note: nameSchema });

export function useAddTruckForm(onAdded: () => void) {
  const { t } = useTranslation('familiarTrucks');
  const showToast = useToast();
  const addCall = useCall('addFamiliarTruck');

  async function addTruck(source: CallInput<'addFamiliarTruck'>['source'], note: string) {
    const outcome = await addCall.send({ source, note });
    if (!outcome.ok) return;
    showToast(t('add.done'));
    onAdded();
  }

  const form = useAppForm({
    defaultValues: { plate: '', note: '' },
    validators: { onChange: formSchema },
    listeners: {
      onChange: () => {
        if (addCall.error) addCall.reset();
      },
    },
    onSubmit: ({ value }) => addTruck({ kind: 'plate', plate: value.plate }, value.note),
  });

  return {
    form,
    addCall,
    addByPlate: () => void form.handleSubmit(),
    addFromOrder: (orderId: string) =>
      void addTruck({ kind: 'order', order_id: orderId }, form.state.values.note),
  };
}
