import { collections } from '@camelbell/domain';
import { QueryFallbackScreen, useLiveDocument } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { TopBar } from '@/shared/ui';
import { LoadDetail } from './LoadDetail';

export function LoadDetailScreen() {
  const { t } = useTranslation('loadDetail');
  const navigation = useAppNavigation();
  const { loadId } = useRouteParams<'LoadDetail'>();
  const loadState = useLiveDocument(collections.loads, loadId);
  const topBar = <TopBar title={t('title')} onBack={navigation.goBack} />;

  if (loadState.data) return <LoadDetail key={loadId} load={loadState.data} topBar={topBar} />;
  return <QueryFallbackScreen topBar={topBar} state={loadState} />;
}
