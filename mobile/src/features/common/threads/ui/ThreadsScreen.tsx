import { LiveList, useNow } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { EmptyState, Screen, TopBar } from '@/shared/ui';
import { useInbox } from '../model/useInbox';
import { ThreadCard } from './ThreadCard';

export function ThreadsScreen() {
  const { t } = useTranslation('threads');
  const navigation = useAppNavigation();
  const role = useRole();
  const now = useNow();
  const { threadsState, unreadThreadIds } = useInbox();

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title={t('list.title')} onBack={navigation.goBack} />}
      testID="threads-screen"
    >
      <LiveList
        state={threadsState}
        getKey={(thread) => thread.id}
        renderItem={(thread) => (
          <ThreadCard thread={thread} now={now} isUnread={unreadThreadIds.has(thread.id)} />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('list.emptyTitle')}
            body={t(`list.emptyBody.${role}`)}
          />
        }
      />
    </Screen>
  );
}
