import type { ComponentType } from 'react';
import { QueryFallbackScreen } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { TopBar } from '@/shared/ui';
import { useSourceLoad, type SourceLoad } from '../model/useSourceLoad';
import { EditLoadForm } from './EditLoadForm';
import { NewLoadForm } from './NewLoadForm';

interface SourceLoadGateProps {
  title: string;
  loadId: string;
  Form: ComponentType<{ title: string; source: SourceLoad }>;
}

function SourceLoadGate({ title, loadId, Form }: SourceLoadGateProps) {
  const navigation = useAppNavigation();
  const { state, source } = useSourceLoad(loadId);
  if (source) return <Form title={title} source={source} />;
  return (
    <QueryFallbackScreen
      topBar={<TopBar title={title} onBack={navigation.goBack} />}
      state={state}
    />
  );
}

export function PostLoadScreen() {
  const { t } = useTranslation('postLoad');
  const { editLoadId, repostLoadId } = useRouteParams<'PostLoad'>() ?? {};
  if (editLoadId)
    return (
      <SourceLoadGate
        key={editLoadId}
        title={t('title.edit')}
        loadId={editLoadId}
        Form={EditLoadForm}
      />
    );
  if (repostLoadId)
    return (
      <SourceLoadGate
        key={repostLoadId}
        title={t('title.repost')}
        loadId={repostLoadId}
        Form={NewLoadForm}
      />
    );
  return <NewLoadForm title={t('title.new')} />;
}
