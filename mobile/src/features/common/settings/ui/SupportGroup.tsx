import { useHasUnreadReply } from '@/features/common/support-chat';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, ListGroup, ListRow } from '@/shared/ui';
import { useHotline } from '../model/useHotline';

export function SupportGroup() {
  const { t } = useTranslation(['settings', 'supportChat']);
  const navigation = useAppNavigation();
  const { hotline, callHotline } = useHotline();
  const hasUnreadReply = useHasUnreadReply();
  return (
    <ListGroup title={t('support.title')}>
      <ListRow
        icon="headset-outline"
        title={t('support.chat')}
        trailing={hasUnreadReply && <Badge tone="danger" label={t('supportChat:unread.badge')} />}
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
