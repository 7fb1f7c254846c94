import type { Thread } from '@camelbell/domain';
import { ThreadCard, useUnreadThreadIds } from '@/features/common/threads';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Section } from '@/shared/ui';

const MAX_SHOWN_THREADS = 3;

export function WaitingThreads({ threads, now }: { threads: Thread[]; now: number }) {
  const { t } = useTranslation(['driverHome', 'common']);
  const navigation = useAppNavigation();
  const unreadThreadIds = useUnreadThreadIds(threads);
  if (threads.length === 0) return null;

  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Threads', { tab: 'own_turn' }),
  };
  return (
    <Section
      title={t('waiting')}
      action={threads.length > MAX_SHOWN_THREADS ? seeAllAction : undefined}
    >
      {threads.slice(0, MAX_SHOWN_THREADS).map((thread) => (
        <ThreadCard
          key={thread.id}
          thread={thread}
          now={now}
          isUnread={unreadThreadIds.has(thread.id)}
        />
      ))}
    </Section>
  );
}
