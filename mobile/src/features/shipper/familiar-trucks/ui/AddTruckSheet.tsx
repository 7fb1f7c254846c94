import { useTranslation } from '@/shared/i18n';
import { Button, Notice, Sheet } from '@/shared/ui';
import { useAddTruckForm } from '../model/useAddTruckForm';
import { PastDriverList } from './PastDriverList';

interface AddTruckSheetProps {
  savedDriverIds: string[];
  onClose: () => void;
}

export function AddTruckSheet({ savedDriverIds, onClose }: AddTruckSheetProps) {
  const { t } = useTranslation(['familiarTrucks', 'common']);
  const { form, addCall, addByPlate, addFromOrder } = useAddTruckForm(onClose);
  const isDuplicate = addCall.error?.refusal?.code === 'already_familiar';

  return (
    <Sheet title={t('add.title')} dismissible={!addCall.isPending} onClose={onClose}>
      <form.AppField name="plate">
        {(field) => (
          <field.TextField
            deferError
            label={t('add.plate')}
            placeholder={t('add.platePlaceholder')}
            autoCapitalize="characters"
            onSubmitEditing={addByPlate}
          />
        )}
      </form.AppField>
      <form.AppField name="note">
        {(field) => (
          <field.TextField optional label={t('note.label')} placeholder={t('note.placeholder')} />
        )}
      </form.AppField>
      {addCall.errorMessage !== null && (
        <Notice tone={isDuplicate ? 'warning' : 'danger'} message={addCall.errorMessage} />
      )}
      <Button
        label={t('common:actions.add')}
        loading={addCall.isPending}
        disabled={addCall.isOffline}
        onPress={addByPlate}
      />
      <PastDriverList
        savedDriverIds={savedDriverIds}
        disabled={addCall.isOffline || addCall.isPending}
        onAdd={addFromOrder}
      />
    </Sheet>
  );
}
