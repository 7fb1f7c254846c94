import { collections } from '@camelbell/domain';
import { QueryFallbackScreen, useLiveDocument, type QueryState } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { TopBar } from '@/shared/ui';
import { useThread } from '../model/useThread';
import { Conversation } from './Conversation';

export function ThreadScreen() {
  const { t } = useTranslation('threads');
  const navigation = useAppNavigation();
  const { loadId, driverId } = useRouteParams<'Thread'>();
  const threadState = useThread(loadId, driverId);
  const loadState = useLiveDocument(collections.loads, loadId);

  if (threadState.data && loadState.data) {
    return (
      <Conversation key={threadState.data.id} load={loadState.data} thread={threadState.data} />
    );
  }

  const incompleteState: QueryState<unknown> = threadState.data ? loadState : threadState;
  return (
    <QueryFallbackScreen
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
      state={incompleteState}
    />
  );
}
