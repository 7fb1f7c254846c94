import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';
import { undoReplacement } from '../lib/draft';
import { isBlankForm } from '../lib/formValues';
import type { DraftForm } from '../model/useDraftForm';

/** Says where the values came from, and offers to undo a replacement. */
export function DraftNotice({ draftForm }: { draftForm: DraftForm }) {
  const { t } = useTranslation('postLoad');
  const { draft, isRestored, updateDraft } = draftForm;
  const { replacement } = draft;
  if (replacement === null) {
    return isRestored ? (
      <Notice tone="neutral" icon="document-text" message={t('draft.restored')} />
    ) : null;
  }

  const action = { label: t('draft.undo'), onPress: () => updateDraft(undoReplacement) };
  if (replacement.source === 'reset')
    return <Notice tone="neutral" message={t('draft.cleared')} action={action} />;

  const isPaste = replacement.source === 'paste';
  const sentences = [
    isPaste ? t('draft.pasted', { count: replacement.parsedFields.length }) : t('draft.repeated'),
    isPaste && !replacement.parsedFields.includes('window') && t('draft.noWindow'),
    !isBlankForm({ ...replacement.previousValues, pasted_text: '' }) && t('draft.replaced'),
  ];
  return (
    <Notice
      tone="success"
      message={sentences.filter(Boolean).join(t('draft.sentenceSeparator'))}
      action={action}
    />
  );
}
