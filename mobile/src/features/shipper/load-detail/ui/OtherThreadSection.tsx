import type { Load } from '@camelbell/domain';
import { ThreadCard, useUnreadThreadIds } from '@/features/common/threads';
import { useTranslation } from '@/shared/i18n';
import { Section } from '@/shared/ui';
import { useOtherThreads } from '../model/useOtherThreads';
import { CollapsedList } from './CollapsedList';

const COLLAPSED_THREAD_COUNT = 3;

export function OtherThreadSection({ load, now }: { load: Load; now: number }) {
  const { t } = useTranslation('loadDetail');
  const { data: threads = [] } = useOtherThreads(load);
  const unreadThreadIds = useUnreadThreadIds(threads);
  if (threads.length === 0) return null;

  return (
    <Section title={t('threads')}>
      <CollapsedList collapsedCount={COLLAPSED_THREAD_COUNT}>
        {threads.map((thread) => (
          <ThreadCard
            key={thread.id}
            hideLoad
            thread={thread}
            now={now}
            isUnread={unreadThreadIds.has(thread.id)}
          />
        ))}
      </CollapsedList>
    </Section>
  );
}
