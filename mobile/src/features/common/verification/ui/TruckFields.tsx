import { COMMON_TRUCK_LENGTHS_M, TRUCK_TYPES } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { ChipGroup, Stack, withFieldGroup } from '@/shared/ui';
import { EMPTY_TRUCK_VALUES } from '../lib/truckValues';

const LENGTH_OPTIONS = COMMON_TRUCK_LENGTHS_M.map(String).map((value) => ({ value, label: value }));

export const TruckFields = withFieldGroup({
  defaultValues: EMPTY_TRUCK_VALUES,
  render: function TruckFieldGroup({ group }) {
    const { t } = useTranslation(['verification', 'common']);
    const typeOptions = TRUCK_TYPES.map((value) => ({
      value,
      label: t(`common:truckType.${value}`),
    }));

    return (
      <>
        <group.AppField name="plate">
          {(field) => (
            <field.TextField
              deferError
              label={t('fields.plate')}
              placeholder={t('placeholders.plate')}
              autoCapitalize="characters"
            />
          )}
        </group.AppField>
        <group.AppField name="truck_type">
          {(field) => <field.SelectField label={t('fields.truck_type')} options={typeOptions} />}
        </group.AppField>
        <group.AppField name="length_m">
          {(field) => (
            <Stack gap="sm">
              <ChipGroup
                label={t('fields.length_m')}
                options={LENGTH_OPTIONS}
                value={field.state.value}
                onChange={(value) => field.handleChange(value)}
              />
              <field.TextField
                hideLabel
                deferError
                label={t('fields.length_m')}
                placeholder={t('placeholders.length_m')}
                unit={t('common:unit.metre')}
                keyboardType="decimal-pad"
              />
            </Stack>
          )}
        </group.AppField>
        <group.AppField name="capacity_t">
          {(field) => (
            <field.TextField
              deferError
              label={t('fields.capacity_t')}
              placeholder={t('placeholders.capacity_t')}
              unit={t('common:unit.tonne')}
              keyboardType="decimal-pad"
            />
          )}
        </group.AppField>
      </>
    );
  },
});
