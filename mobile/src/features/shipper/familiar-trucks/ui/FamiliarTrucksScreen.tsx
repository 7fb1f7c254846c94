import { LiveList } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { BottomBar, Button, EmptyState, Screen, TopBar } from '@/shared/ui';
import { useFamiliarTrucks } from '../model/useFamiliarTrucks';
import { AddTruckSheet } from './AddTruckSheet';
import { ChooseLoadSheet } from './ChooseLoadSheet';
import { EditTruckSheet } from './EditTruckSheet';
import { FamiliarTruckCard } from './FamiliarTruckCard';

export function FamiliarTrucksScreen() {
  const { t } = useTranslation('familiarTrucks');
  const { formatLane } = useFormat();
  const navigation = useAppNavigation();
  const params = useRouteParams<'FamiliarTrucks'>();
  const {
    trucksState,
    inviteLoad,
    sheet,
    openAddSheet,
    openEditSheet,
    openInviteSheet,
    closeSheet,
  } = useFamiliarTrucks(params?.inviteLoadId ?? null);
  const savedDriverIds = (trucksState.data ?? []).map((truck) => truck.driver_id);

  return (
    <Screen
      scroll={false}
      testID="familiar-trucks-screen"
      topBar={
        <TopBar
          title={t('title')}
          subtitle={inviteLoad ? formatLane(inviteLoad) : undefined}
          onBack={navigation.goBack}
        />
      }
      bottomBar={
        <BottomBar>
          <Button icon="add" label={t('add.title')} onPress={openAddSheet} />
        </BottomBar>
      }
    >
      <LiveList
        state={trucksState}
        getKey={(truck) => truck.driver_id}
        renderItem={(truck) => (
          <FamiliarTruckCard
            truck={truck}
            inviteLoad={inviteLoad}
            onEdit={() => openEditSheet(truck)}
            onChooseLoad={() => openInviteSheet(truck)}
          />
        )}
        empty={<EmptyState icon="truck" title={t('emptyTitle')} body={t('emptyBody')} />}
      />
      {sheet?.kind === 'add' && (
        <AddTruckSheet savedDriverIds={savedDriverIds} onClose={closeSheet} />
      )}
      {sheet?.kind === 'edit' && <EditTruckSheet truck={sheet.truck} onClose={closeSheet} />}
      {sheet?.kind === 'invite' && <ChooseLoadSheet truck={sheet.truck} onClose={closeSheet} />}
    </Screen>
  );
}
