import { TRUCK_TYPES } from '@camelbell/domain';
import { memo } from 'react';
import { useTranslation } from '@/shared/i18n';
import { ChipGrid } from './ChipGrid';
import type { MemoizedFieldProps } from './sectionProps';

export const TruckTypeField = memo(function TruckTypeField({
  form,
  value,
  autoFilled,
}: MemoizedFieldProps<'truck_type'>) {
  const { t } = useTranslation(['postLoad', 'common']);
  const chips = TRUCK_TYPES.map((truckType) => ({
    label: t(`common:truckType.${truckType}`),
    selected: truckType === value,
    onPress: () => form.setFieldValue('truck_type', truckType),
  }));
  return (
    <form.AppField name="truck_type">
      {(field) => (
        <field.Field label={t('fields.truck_type')} autoFilled={autoFilled}>
          <ChipGrid label={t('fields.truck_type')} columnCount={3} chips={chips} />
        </field.Field>
      )}
    </form.AppField>
  );
});
