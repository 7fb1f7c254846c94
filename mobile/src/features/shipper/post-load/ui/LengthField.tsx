import { COMMON_TRUCK_LENGTHS_M } from '@camelbell/domain';
import { memo, useState } from 'react';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Field } from '@/shared/ui';
import { ChipGrid } from './ChipGrid';
import type { MemoizedFieldProps } from './sectionProps';

export const LengthField = memo(function LengthField({
  form,
  value,
  autoFilled,
}: MemoizedFieldProps<'min_length_m'>) {
  const { t } = useTranslation(['postLoad', 'common']);
  const { formatMetres } = useFormat();
  const [isTyping, setIsTyping] = useState(false);
  const label = t('fields.min_length_m');
  const presets = [
    { text: '', label: t('cargo.anyLength') },
    ...COMMON_TRUCK_LENGTHS_M.map((lengthM) => ({
      text: String(lengthM),
      label: formatMetres(lengthM),
    })),
  ];
  const isCustom = isTyping || presets.every(({ text }) => text !== value);

  function selectPreset(text: string): void {
    setIsTyping(false);
    form.setFieldValue('min_length_m', text);
  }

  const chips = [
    ...presets.map((preset) => ({
      label: preset.label,
      selected: !isCustom && preset.text === value,
      onPress: () => selectPreset(preset.text),
    })),
    { label: t('cargo.otherLength'), selected: isCustom, onPress: () => setIsTyping(true) },
  ];

  return (
    <form.AppField name="min_length_m">
      {(field) => (
        <Field label={label} autoFilled={autoFilled}>
          <ChipGrid label={label} columnCount={4} chips={chips} />
          {isCustom && (
            <field.TextField
              hideLabel
              deferError
              selectTextOnFocus
              autoFocus={isTyping}
              label={label}
              unit={t('common:unit.metre')}
              keyboardType="decimal-pad"
              onFocus={() => setIsTyping(true)}
            />
          )}
        </Field>
      )}
    </form.AppField>
  );
});
