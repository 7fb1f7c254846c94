import { formatInteger } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useOwnWallet } from '@/shared/session';
import { ListGroup, ListRow } from '@/shared/ui';

export function ShipperGroup() {
  const { t } = useTranslation(['me', 'familiarTrucks', 'savedPlaces', 'rewards']);
  const navigation = useAppNavigation();
  const points = useOwnWallet().data?.points;
  const pointsText =
    points === undefined
      ? undefined
      : t('rewards:points', { count: points, points: formatInteger(points) });

  return (
    <ListGroup title={t('workGroup.shipper')}>
      <ListRow
        icon="people-outline"
        title={t('familiarTrucks:title')}
        onPress={() => navigation.navigate('FamiliarTrucks')}
      />
      <ListRow
        icon="bookmark-outline"
        title={t('savedPlaces:title')}
        onPress={() => navigation.navigate('SavedPlaces')}
      />
      <ListRow
        icon="gift-outline"
        title={t('rewards:title')}
        value={pointsText}
        onPress={() => navigation.navigate('Rewards')}
      />
    </ListGroup>
  );
}
