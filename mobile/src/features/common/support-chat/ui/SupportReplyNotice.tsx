import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Notice } from '@/shared/ui';
import { useHasUnreadReply } from '../model/unreadReplies';

export function SupportReplyNotice() {
  const { t } = useTranslation('supportChat');
  const navigation = useAppNavigation();
  const hasUnreadReply = useHasUnreadReply();
  if (!hasUnreadReply) return null;

  return (
    <Notice
      icon="headset"
      message={t('unread.notice')}
      action={{ label: t('unread.open'), onPress: () => navigation.navigate('SupportChat') }}
      testID="support-reply-notice"
    />
  );
}
