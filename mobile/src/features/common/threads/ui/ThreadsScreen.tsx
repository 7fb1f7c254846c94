import { LiveList, useNow } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, type ThreadsTab } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { EmptyState, Screen, TopBar, UnderlinedTabs } from '@/shared/ui';
import { useInbox } from '../model/useInbox';
import { ThreadCard } from './ThreadCard';

const TABS: ThreadsTab[] = ['all', 'own_turn', 'other_turn', 'booked'];

export function ThreadsScreen() {
  const { t } = useTranslation('threads');
  const navigation = useAppNavigation();
  const role = useRole();
  const now = useNow();
  const { tab, setTab, threadsState, unreadThreadIds } = useInbox(now);
  const tabOptions = TABS.map((value) => ({ value, label: t(`list.tabs.${value}`) }));

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title={t('list.title')} onBack={navigation.goBack} />}
      banner={<UnderlinedTabs options={tabOptions} value={tab} onChange={setTab} />}
      testID="threads-screen"
    >
      <LiveList
        key={tab}
        state={threadsState}
        getKey={(thread) => thread.id}
        renderItem={(thread) => (
          <ThreadCard thread={thread} now={now} isUnread={unreadThreadIds.has(thread.id)} />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t(tab === 'all' ? 'list.emptyTitle' : `list.emptyTab.${tab}`)}
            body={t(`list.emptyBody.${role}`)}
          />
        }
      />
    </Screen>
  );
}
