import { MessagesButton } from '@/features/common/threads';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Screen, TopBar, Wordmark } from '@/shared/ui';

export function ShipperHomeScreen() {
  const { t } = useTranslation('shipperHome');
  const navigation = useAppNavigation();
  return (
    <Screen topBar={<TopBar leading={<Wordmark />} actions={<MessagesButton />} />}>
      <Button icon="add" label={t('postLoad')} onPress={() => navigation.navigate('PostLoad')} />
    </Screen>
  );
}
