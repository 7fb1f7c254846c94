import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';
import { useEditLoad } from '../model/useEditLoad';
import type { SourceLoad } from '../model/useSourceLoad';
import { LoadFormScreen } from './LoadFormScreen';
import { SubmitBar } from './SubmitBar';

export function EditLoadForm({ title, source }: { title: string; source: SourceLoad }) {
  const { t } = useTranslation('postLoad');
  const { load, cargoValueCny } = source;
  const { loadForm, status, isPending, error, saveChanges } = useEditLoad(load, cargoValueCny);
  const isOpen = status === 'open';
  const bottomBar = (
    <SubmitBar
      loadForm={loadForm}
      label={t('edit.save')}
      offlineMessage={t('edit.offline')}
      isPending={isPending}
      error={isOpen ? error : null}
      disabled={!isOpen}
      onSubmit={() => void saveChanges()}
    />
  );

  return (
    <LoadFormScreen
      title={title}
      loadForm={loadForm}
      bottomBar={bottomBar}
      banner={!isOpen && <Notice banner tone="warning" message={t(`edit.closed.${status}`)} />}
    >
      {load.quote_count > 0 && (
        <Notice message={t('edit.offersNotice', { count: load.quote_count })} />
      )}
    </LoadFormScreen>
  );
}
