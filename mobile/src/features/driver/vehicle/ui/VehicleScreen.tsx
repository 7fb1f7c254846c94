import { mapQueryState, QueryView } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useOwnVehicle } from '@/shared/session';
import { BottomBar, Button, EmptyState, LoadingState, Notice, Screen, TopBar } from '@/shared/ui';
import { TruckCard } from './TruckCard';

export function VehicleScreen() {
  const { t } = useTranslation('vehicle');
  const navigation = useAppNavigation();
  const state = mapQueryState(useOwnVehicle(), (vehicle) => (vehicle?.verified ? vehicle : null));
  const canChange = state.data?.pending_change === null;

  const emptyState = (
    <EmptyState
      icon="truck"
      title={t('empty.title')}
      body={t('empty.body')}
      action={{ label: t('empty.action'), onPress: () => navigation.navigate('Verification') }}
    />
  );
  return (
    <Screen
      testID="vehicle-screen"
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
      bottomBar={
        canChange && (
          <BottomBar>
            <Button label={t('change')} onPress={() => navigation.navigate('VehicleChange')} />
          </BottomBar>
        )
      }
    >
      <QueryView state={state} loading={<LoadingState cardCount={1} />} empty={emptyState}>
        {(vehicle) => (
          <>
            {vehicle.change_reject_reason !== null && (
              <Notice tone="danger" title={t('rejected')} message={vehicle.change_reject_reason} />
            )}
            <TruckCard caption={t('current')} truck={vehicle} status="verified" />
            {vehicle.pending_change !== null && (
              <>
                <TruckCard
                  caption={t('replacement')}
                  truck={vehicle.pending_change}
                  status="pending"
                />
                <Notice message={t('pendingNote')} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
