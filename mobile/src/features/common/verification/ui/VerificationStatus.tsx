import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useCurrentUser, useOwnVehicle, useRole } from '@/shared/session';
import { BottomBar, Button, Card, EmptyState, Screen, Stack, TopBar, ValueRow } from '@/shared/ui';
import { useGoHome } from '../model/useGoHome';
import { TruckRows } from './TruckRows';

const STATUS_ICONS = {
  pending: { icon: 'time', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
} as const;

export function VerificationStatus({ status }: { status: 'pending' | 'verified' }) {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const goHome = useGoHome();
  const role = useRole();
  const user = useCurrentUser();
  const { data: vehicle } = useOwnVehicle();

  return (
    <Screen
      testID="verification-screen"
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
      bottomBar={
        <BottomBar>
          <Button label={t('goHome')} onPress={goHome} />
        </BottomBar>
      }
    >
      <Stack aria-live="polite">
        <EmptyState
          {...STATUS_ICONS[status]}
          title={t(`${status}.title`)}
          body={t(`${status}.${role}`)}
        />
      </Stack>
      <Card>
        <ValueRow label={t('fields.legal_name')} value={user.legal_name ?? ''} />
        {vehicle && (
          <>
            <ValueRow label={t('fields.plate')} value={vehicle.plate} />
            <TruckRows truck={vehicle} />
          </>
        )}
      </Card>
    </Screen>
  );
}
