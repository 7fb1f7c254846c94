import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { ListGroup, ListRow } from '@/shared/ui';
import { useHotline } from '../model/useHotline';

export function SupportGroup() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { hotline, callHotline } = useHotline();
  return (
    <ListGroup title={t('support.title')}>
      <ListRow
        icon="headset-outline"
        title={t('support.chat')}
        onPress={() => navigation.navigate('SupportChat')}
      />
      <ListRow
        icon="call-outline"
        title={t('support.hotline')}
        value={hotline}
        onPress={callHotline}
      />
    </ListGroup>
  );
}
