import { useStore, type AnyFormApi } from '@tanstack/react-form';
import type { ActionState } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { BottomBar, Button, ErrorNotice } from '@/shared/ui';

interface ReviewSubmitBarProps {
  form: AnyFormApi;
  submission: Pick<ActionState<unknown, unknown>, 'isPending' | 'errorMessage'>;
  label: string;
  photoLabel: string;
}

/** The button stays enabled. A press names the first invalid field, which may be out of view. */
export function ReviewSubmitBar({ form, submission, label, photoLabel }: ReviewSubmitBarProps) {
  const { t } = useTranslation('verification');
  const labelsByField = {
    legal_name: t('fields.legal_name'),
    id_number: t('fields.id_number'),
    photo: photoLabel,
    'truck.plate': t('fields.plate'),
    'truck.truck_type': t('fields.truck_type'),
    'truck.length_m': t('fields.length_m'),
    'truck.capacity_t': t('fields.capacity_t'),
  };
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const fieldMeta = useStore(form.store, (state) => state.fieldMeta);
  const [, invalidLabel] =
    Object.entries(labelsByField).find(([name]) => fieldMeta[name]?.isValid === false) ?? [];
  const message =
    wasSubmitted && invalidLabel
      ? t('checkField', { field: invalidLabel })
      : submission.errorMessage;

  return (
    <BottomBar summary={<ErrorNotice message={message} />}>
      <Button
        label={label}
        loading={submission.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </BottomBar>
  );
}
