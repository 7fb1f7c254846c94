import { useAppSettings } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { LanguageSwitch, ListGroup, ListRow, Screen, Stack, TopBar } from '@/shared/ui';
import { LocationGroup } from './LocationGroup';
import { NotificationGroup } from './NotificationGroup';
import { SignOutRow } from './SignOutRow';
import { SupportGroup } from './SupportGroup';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const { appVersion } = useAppSettings();
  return (
    <Screen
      testID="settings-screen"
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
    >
      <LocationGroup />
      <NotificationGroup />
      <ListGroup title={t('common:language')}>
        <Stack padding="md">
          <LanguageSwitch />
        </Stack>
      </ListGroup>
      <SupportGroup />
      <ListGroup title={t('about')}>
        <ListRow
          icon="map-outline"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow icon="information-circle-outline" title={t('version')} value={appVersion} />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
