import type { FamiliarTruck } from '@camelbell/domain';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Button, ErrorNotice, Sheet, Stack } from '@/shared/ui';
import { useEditTruckForm } from '../model/useEditTruckForm';

export function EditTruckSheet({ truck, onClose }: { truck: FamiliarTruck; onClose: () => void }) {
  const { t } = useTranslation(['familiarTrucks', 'common']);
  const { formatPartyName } = useFormat();
  const { form, removeTruck, isRemoving, isOffline, errorMessage } = useEditTruckForm(
    truck,
    onClose,
  );

  return (
    <Sheet title={joinFacts(formatPartyName(truck.driver), truck.truck.plate)} onClose={onClose}>
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            label={t('note.label')}
            placeholder={t('note.placeholder')}
            hint={t('note.hint')}
          />
        )}
      </form.AppField>
      <ErrorNotice message={errorMessage} />
      <Stack gap="sm">
        <form.AppForm>
          <form.SubmitButton label={t('common:actions.save')} disabled={isOffline} />
        </form.AppForm>
        <Button
          variant="dangerGhost"
          label={t('remove.action')}
          loading={isRemoving}
          disabled={isOffline}
          onPress={removeTruck}
        />
      </Stack>
    </Sheet>
  );
}
