import { HANDLING_TAGS, SINGLE_TRUCK_WEIGHT_T, TRUCK_TYPES } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Card, Notice, Row, Section, Stack } from '@/shared/ui';
import { exceedsSingleTruck } from '../lib/estimates';
import { ChipGrid } from './ChipGrid';
import { LengthField } from './LengthField';
import type { SectionProps } from './sectionProps';

export function CargoSection({ loadForm, autoFilledFields }: SectionProps) {
  const { t } = useTranslation(['postLoad', 'common']);
  const { formatTonnes } = useFormat();
  const { form, values } = loadForm;
  const truckTypeChips = TRUCK_TYPES.map((truckType) => ({
    label: t(`common:truckType.${truckType}`),
    selected: truckType === values.truck_type,
    onPress: () => form.setFieldValue('truck_type', truckType),
  }));

  return (
    <Card gap="lg">
      <Section title={t('cargo.title')} />
      <form.AppField name="cargo_name">
        {(field) => (
          <field.TextField
            label={t('fields.cargo_name')}
            placeholder={t('cargo.namePlaceholder')}
            autoFilled={autoFilledFields.includes('cargo_name')}
          />
        )}
      </form.AppField>
      <Row gap="md" align="flex-start">
        <Stack flex>
          <form.AppField name="weight_t">
            {(field) => (
              <field.TextField
                label={t('fields.weight_t')}
                unit={t('common:unit.tonne')}
                keyboardType="decimal-pad"
                autoFilled={autoFilledFields.includes('weight_t')}
              />
            )}
          </form.AppField>
        </Stack>
        <Stack flex>
          <form.AppField name="volume_m3">
            {(field) => (
              <field.TextField
                label={t('fields.volume_m3')}
                placeholder={t('common:form.optional')}
                unit={t('common:unit.cubicMetre')}
                keyboardType="decimal-pad"
                autoFilled={autoFilledFields.includes('volume_m3')}
              />
            )}
          </form.AppField>
        </Stack>
      </Row>
      {exceedsSingleTruck(values) && (
        <Notice
          tone="warning"
          message={t('cargo.splitHint', { weight: formatTonnes(SINGLE_TRUCK_WEIGHT_T) })}
        />
      )}
      <form.AppField name="truck_type">
        {(field) => (
          <field.Field
            label={t('fields.truck_type')}
            autoFilled={autoFilledFields.includes('truck_type')}
          >
            <ChipGrid label={t('fields.truck_type')} columnCount={3} chips={truckTypeChips} />
          </field.Field>
        )}
      </form.AppField>
      <LengthField loadForm={loadForm} autoFilledFields={autoFilledFields} />
      <form.AppField name="handling_tags">
        {(field) => (
          <field.MultiChipGroup
            optional
            label={t('common:load.handling')}
            options={HANDLING_TAGS.map((tag) => ({
              value: tag,
              label: t(`common:handlingTag.${tag}`),
            }))}
            autoFilled={autoFilledFields.includes('handling_tags')}
          />
        )}
      </form.AppField>
    </Card>
  );
}
