import { formatYuan } from '@camelbell/domain';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';
import { undoReplacement, type PasteReplacement } from '../lib/draft';
import { isBlankForm } from '../lib/formValues';
import type { DraftForm } from '../model/useDraftForm';

/** Says where the values came from, and offers to undo a replacement. */
export function DraftNotice({ draftForm }: { draftForm: DraftForm }) {
  const { t } = useTranslation(['postLoad', 'common']);
  const { formatMetres, formatTonnes, formatVolume } = useFormat();
  const { draft, isRestored, updateDraft } = draftForm;
  const { replacement } = draft;

  /** Repeats the parsed values that are outside the viewport. */
  function describePaste({ values, parsedFields, pricePerTonneCny }: PasteReplacement) {
    const weight = values.weight_t && formatTonnes(Number(values.weight_t));
    const total = values.target_price_cny && formatYuan(Number(values.target_price_cny));
    return [
      t('draft.pasted', { count: parsedFields.length }),
      joinFacts(
        values.cargo_name,
        weight,
        values.volume_m3 && formatVolume(Number(values.volume_m3)),
        values.min_length_m && formatMetres(Number(values.min_length_m)),
        values.truck_type && t(`common:truckType.${values.truck_type}`),
        pricePerTonneCny === null && total,
      ),
      pricePerTonneCny !== null &&
        t('price.perTonne', { rate: String(pricePerTonneCny), weight, total }),
      !parsedFields.includes('window') && t('draft.noWindow'),
    ];
  }

  if (replacement === null) {
    return isRestored ? (
      <Notice tone="neutral" icon="document-text" message={t('draft.restored')} />
    ) : null;
  }
  const action = { label: t('draft.undo'), onPress: () => updateDraft(undoReplacement) };
  if (replacement.source === 'reset')
    return <Notice tone="neutral" message={t('draft.cleared')} action={action} />;

  const lines = [
    ...(replacement.source === 'paste' ? describePaste(replacement) : [t('draft.repeated')]),
    !isBlankForm({ ...replacement.previousValues, pasted_text: '' }) && t('draft.replaced'),
  ];
  return (
    <Notice
      tone="info"
      icon="sparkles"
      message={lines.filter(Boolean).join('\n')}
      action={action}
    />
  );
}
