import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton } from '@/shared/ui';
import { useUnreadCount } from '../model/useUnreadCount';

export function MessagesButton() {
  const { t } = useTranslation('threads');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={t('list.title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Threads')}
      testID="messages-button"
    />
  );
}
