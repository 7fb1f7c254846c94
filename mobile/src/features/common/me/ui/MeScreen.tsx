import { SignOutRow, SupportGroup } from '@/features/common/settings';
import { VerificationNotice } from '@/features/common/verification';
import { useAppSettings } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useCurrentUser } from '@/shared/session';
import { ListGroup, ListRow, Screen, Text, TopBar } from '@/shared/ui';
import { DriverGroup } from './DriverGroup';
import { ProfileCard } from './ProfileCard';
import { ShipperGroup } from './ShipperGroup';

export function MeScreen() {
  const { t } = useTranslation(['me', 'settings', 'deleteAccount']);
  const navigation = useAppNavigation();
  const { role } = useCurrentUser();
  const { appVersion } = useAppSettings();

  return (
    <Screen testID="me-screen" topBar={<TopBar title={t('title')} />}>
      <ProfileCard />
      <VerificationNotice />
      {role === 'shipper' ? <ShipperGroup /> : <DriverGroup />}
      <SupportGroup />
      <ListGroup title={t('accountGroup')}>
        <ListRow
          icon="settings-outline"
          title={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <SignOutRow />
        <ListRow
          destructive
          icon="trash-outline"
          title={t('deleteAccount:title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <Text variant="meta" tone="secondary" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
