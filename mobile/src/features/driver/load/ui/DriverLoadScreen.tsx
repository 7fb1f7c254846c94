import { collections } from '@camelbell/domain';
import { useThread } from '@/features/common/threads';
import { QueryFallbackScreen, useLiveDocument } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { useUserId } from '@/shared/session';
import { EmptyState, Screen, TopBar } from '@/shared/ui';
import { DriverLoad } from './DriverLoad';

export function DriverLoadScreen() {
  const { t } = useTranslation('driverLoad');
  const navigation = useAppNavigation();
  const { loadId } = useRouteParams<'DriverLoad'>();
  const loadState = useLiveDocument(collections.loads, loadId);
  const threadState = useThread(loadId, useUserId());
  const topBar = <TopBar title={t('title')} onBack={navigation.goBack} />;

  if (loadState.data && threadState.status !== 'loading') {
    return (
      <DriverLoad
        key={loadId}
        load={loadState.data}
        thread={threadState.data ?? null}
        loadState={loadState}
        topBar={topBar}
      />
    );
  }

  // A driver without a thread loses read access, and so the cause, when the load closes.
  const isClosed = loadState.data === null || loadState.error?.kind === 'refusal';
  if (isClosed) {
    return (
      <Screen topBar={topBar} testID="driver-load-screen">
        <EmptyState
          icon="cube-outline"
          title={t('gone.title')}
          body={t('gone.body')}
          action={{
            label: t('otherLoads'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Board' }),
          }}
        />
      </Screen>
    );
  }
  return <QueryFallbackScreen topBar={topBar} state={loadState} />;
}
