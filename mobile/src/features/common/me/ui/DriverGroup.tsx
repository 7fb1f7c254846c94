import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useOwnVehicle } from '@/shared/session';
import { ListGroup, ListRow } from '@/shared/ui';

export function DriverGroup() {
  const { t } = useTranslation(['me', 'vehicle']);
  const { formatTruck } = useFormat();
  const navigation = useAppNavigation();
  const { data: vehicle } = useOwnVehicle();
  return (
    <ListGroup title={t('workGroup.driver')}>
      <ListRow
        icon="truck"
        title={t('vehicle:title')}
        subtitle={vehicle?.verified ? formatTruck(vehicle) : undefined}
        onPress={() => navigation.navigate('Vehicle')}
      />
    </ListGroup>
  );
}
