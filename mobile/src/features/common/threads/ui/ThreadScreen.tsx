import { collections } from '@camelbell/domain';
import {
  QueryFallbackScreen,
  treatMissingAsLoading,
  useLiveDocument,
  type QueryState,
} from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { TopBar } from '@/shared/ui';
import { useThread } from '../model/useThread';
import { Conversation } from './Conversation';

export function ThreadScreen() {
  const { t } = useTranslation('threads');
  const navigation = useAppNavigation();
  const { loadId, driverId } = useRouteParams<'Thread'>();
  // The reply to a first quote opens this screen, and can arrive before the new thread does.
  const threadState = treatMissingAsLoading(useThread(loadId, driverId));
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
