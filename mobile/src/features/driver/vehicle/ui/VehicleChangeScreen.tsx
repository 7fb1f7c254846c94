import { DocumentPhotoField, ReviewSubmitBar, TruckFields } from '@/features/common/verification';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Card, Notice, Screen, TopBar } from '@/shared/ui';
import { useVehicleChangeForm } from '../model/useVehicleChangeForm';

export function VehicleChangeScreen() {
  const { t } = useTranslation(['vehicle', 'verification']);
  const navigation = useAppNavigation();
  const { form, submission } = useVehicleChangeForm();

  return (
    <Screen
      testID="vehicle-change-screen"
      topBar={<TopBar title={t('change')} onBack={navigation.goBack} />}
      bottomBar={
        <ReviewSubmitBar
          form={form}
          submission={submission}
          label={t('verification:submit')}
          photoLabel={t('photo')}
        />
      }
    >
      <Notice message={t('changeNote')} />
      <Card gap="lg">
        <TruckFields form={form} fields="truck" />
        <form.AppField name="photo">
          {() => (
            <DocumentPhotoField
              route="VehicleChange"
              icon="document-text-outline"
              label={t('photo')}
              hint={t('photoHint')}
            />
          )}
        </form.AppField>
      </Card>
    </Screen>
  );
}
