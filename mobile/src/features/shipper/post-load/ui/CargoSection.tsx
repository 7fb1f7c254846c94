import { SINGLE_TRUCK_WEIGHT_T } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Card, DeferredContent, Notice, Row, Section, Stack } from '@/shared/ui';
import { exceedsSingleTruck } from '../lib/estimates';
import { HandlingField } from './HandlingField';
import { LengthField } from './LengthField';
import type { SectionProps } from './sectionProps';
import { TruckTypeField } from './TruckTypeField';

export function CargoSection({ loadForm, autoFilledFields }: SectionProps) {
  const { t } = useTranslation(['postLoad', 'common']);
  const { formatTonnes } = useFormat();
  const { form, values } = loadForm;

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
      <DeferredContent>
        <TruckTypeField
          form={form}
          value={values.truck_type}
          autoFilled={autoFilledFields.includes('truck_type')}
        />
        <LengthField
          form={form}
          value={values.min_length_m}
          autoFilled={autoFilledFields.includes('min_length_m')}
        />
        <HandlingField form={form} autoFilled={autoFilledFields.includes('handling_tags')} />
      </DeferredContent>
    </Card>
  );
}
