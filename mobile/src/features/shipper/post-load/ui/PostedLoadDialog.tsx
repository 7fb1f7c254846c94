import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Button, Dialog, Notice, Panel, Text } from '@/shared/ui';
import type { Posting } from '../model/usePostLoad';

/** Asks what to do with edits made after an unanswered attempt that did create the load. */
export function PostedLoadDialog({ posting }: { posting: Posting }) {
  const { t } = useTranslation(['postLoad', 'common']);
  const { formatCargo, formatLane } = useFormat();
  const { postedLoad } = posting;
  const isEditable = postedLoad === undefined || postedLoad.status === 'open';
  const actions = (
    <>
      {isEditable && (
        <Button label={t('posted.update')} onPress={() => void posting.updatePostedLoad()} />
      )}
      <Button
        variant={isEditable ? 'secondary' : 'primary'}
        label={t('posted.postSeparately')}
        onPress={() => void posting.postSeparateLoad()}
      />
      <Button
        variant="outline"
        label={t('common:actions.notNow')}
        onPress={posting.dismissConflict}
      />
    </>
  );

  return (
    <Dialog
      title={t('posted.title')}
      body={t('posted.conflict')}
      actions={actions}
      onClose={posting.dismissConflict}
    >
      {postedLoad && (
        <Panel>
          <Text variant="title">{formatLane(postedLoad)}</Text>
          <Text variant="meta" tone="onTint">
            {formatCargo(postedLoad)}
          </Text>
        </Panel>
      )}
      {postedLoad && postedLoad.quote_count > 0 && (
        <Notice
          tone="warning"
          message={t('edit.offersNotice', { count: postedLoad.quote_count })}
        />
      )}
    </Dialog>
  );
}
