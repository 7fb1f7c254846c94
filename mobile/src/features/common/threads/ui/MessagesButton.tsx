import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton } from '@/shared/ui';
import { useInbox } from '../model/useInbox';

export function MessagesButton() {
  const { t } = useTranslation('threads');
  const navigation = useAppNavigation();
  const { unreadThreadIds } = useInbox();
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={t('list.title')}
      count={unreadThreadIds.size}
      onPress={() => navigation.navigate('Threads')}
      testID="messages-button"
    />
  );
}
