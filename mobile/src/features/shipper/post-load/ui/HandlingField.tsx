import { HANDLING_TAGS } from '@camelbell/domain';
import { memo } from 'react';
import { useTranslation } from '@/shared/i18n';
import type { MemoizedFieldProps } from './sectionProps';

export const HandlingField = memo(function HandlingField({
  form,
  autoFilled,
}: Omit<MemoizedFieldProps<'handling_tags'>, 'value'>) {
  const { t } = useTranslation();
  return (
    <form.AppField name="handling_tags">
      {(field) => (
        <field.MultiChipGroup
          optional
          label={t('load.handling')}
          options={HANDLING_TAGS.map((tag) => ({ value: tag, label: t(`handlingTag.${tag}`) }))}
          autoFilled={autoFilled}
        />
      )}
    </form.AppField>
  );
});
