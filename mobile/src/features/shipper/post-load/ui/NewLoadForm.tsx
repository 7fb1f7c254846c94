import { VerificationNotice } from '@/features/common/verification';
import { getNow } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { BottomBar, Button, Notice } from '@/shared/ui';
import { listAutoFilledFields } from '../lib/draft';
import { createBlankValues, isBlankForm, toRepostValues } from '../lib/formValues';
import { NEW_LOAD_DRAFT_KEY } from '../model/draftStore';
import { useDraftForm } from '../model/useDraftForm';
import { usePostLoad } from '../model/usePostLoad';
import type { SourceLoad } from '../model/useSourceLoad';
import { DraftNotice } from './DraftNotice';
import { LoadFormScreen } from './LoadFormScreen';
import { PasteBox } from './PasteBox';
import { PostedLoadDialog } from './PostedLoadDialog';
import { RecentRoutes } from './RecentRoutes';
import { SubmitBar } from './SubmitBar';

/** @param source the load to post again. It gets a draft of its own, beside the blank form's. */
export function NewLoadForm({ title, source }: { title: string; source?: SourceLoad }) {
  const { t } = useTranslation('postLoad');
  const { formatLane } = useFormat();
  const createInitialValues = () =>
    source
      ? toRepostValues(source.load, source.cargoValueCny, getNow())
      : createBlankValues(getNow());
  const draftForm = useDraftForm(source?.load.id ?? NEW_LOAD_DRAFT_KEY, createInitialValues);
  const posting = usePostLoad(draftForm);
  const { loadForm, draft } = draftForm;
  const { postedLoad, replaceDraft } = posting;
  const paste = draft.replacement?.source === 'paste' ? draft.replacement : null;
  const canReset = source ? draftForm.isRestored : !isBlankForm(loadForm.values);

  const resetButton = canReset && (
    <Button
      variant="ghost"
      size="small"
      label={t('draft.clear')}
      onPress={() => replaceDraft({ source: 'reset', values: createInitialValues() })}
    />
  );
  const postedBanner = postedLoad && (
    <Notice banner tone="success" message={t('posted.banner', { lane: formatLane(postedLoad) })} />
  );
  const bottomBar =
    postedLoad && !draft.attempt?.isEdited ? (
      <BottomBar>
        <Button label={t('posted.view')} onPress={() => posting.openPostedLoad(postedLoad.id)} />
      </BottomBar>
    ) : (
      <SubmitBar
        loadForm={loadForm}
        label={t('submit.label')}
        offlineMessage={t('submit.offline')}
        isPending={posting.isPending}
        error={posting.error}
        onSubmit={() => void posting.postDraft()}
      />
    );

  return (
    <>
      <LoadFormScreen
        title={title}
        loadForm={loadForm}
        autoFilledFields={listAutoFilledFields(draft)}
        pricePerTonneCny={paste?.pricePerTonneCny}
        actions={resetButton}
        banner={postedBanner}
        bottomBar={bottomBar}
      >
        <VerificationNotice />
        {!source && (
          <>
            <PasteBox
              loadForm={loadForm}
              parsedText={paste?.values.pasted_text ?? ''}
              onFill={replaceDraft}
            />
            {!paste && <RecentRoutes onFill={replaceDraft} />}
          </>
        )}
        {!postedLoad && <DraftNotice draftForm={draftForm} />}
      </LoadFormScreen>
      {posting.hasConflict && <PostedLoadDialog posting={posting} />}
    </>
  );
}
