import { formatYuan, MIN_PREMIUM_CNY, PREMIUM_BASIS_POINTS } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { Card, Divider, Section } from '@/shared/ui';
import { estimateCharges, estimatePremium } from '../lib/estimates';
import { CostEstimate } from './CostEstimate';
import { PriceGuidanceChips } from './PriceGuidanceChips';
import type { SectionProps } from './sectionProps';
import { UnitPriceNotice } from './UnitPriceNotice';

interface PriceSectionProps extends SectionProps {
  pricePerTonneCny: number | null;
}

export function PriceSection({
  loadForm: { form, values },
  autoFilledFields,
  pricePerTonneCny,
}: PriceSectionProps) {
  const { t } = useTranslation('postLoad');
  const { origin, dest } = values;
  const charges = estimateCharges(values);
  const premiumCny = estimatePremium(values);
  const setPrice = (priceCny: number) => form.setFieldValue('target_price_cny', String(priceCny));

  return (
    <Card>
      <Section title={t('price.title')} />
      <form.AppField name="target_price_cny">
        {(field) => (
          <field.AmountField
            emphasized={field.state.value !== ''}
            deferError
            optional={!values.instant_booking}
            label={t('fields.target_price_cny')}
            placeholder={t('price.placeholder')}
            autoFilled={autoFilledFields.includes('target_price_cny')}
          />
        )}
      </form.AppField>
      {pricePerTonneCny !== null && (
        <UnitPriceNotice values={values} pricePerTonneCny={pricePerTonneCny} onSelect={setPrice} />
      )}
      {origin.place && dest.place && (
        <PriceGuidanceChips origin={origin.place} dest={dest.place} onSelect={setPrice} />
      )}
      <form.AppField name="instant_booking">
        {(field) => (
          <field.SwitchRow
            icon="flash-outline"
            label={t('price.instantBooking')}
            hint={t('price.instantBookingHint')}
          />
        )}
      </form.AppField>
      <Divider />
      <form.AppField name="insured">
        {(field) => (
          <field.SwitchRow
            icon="shield-checkmark-outline"
            label={t('price.insurance')}
            hint={t('price.insuranceHint', {
              percent: String(PREMIUM_BASIS_POINTS / 100),
              minimum: formatYuan(MIN_PREMIUM_CNY),
            })}
          />
        )}
      </form.AppField>
      <form.AppField name="cargo_value_cny">
        {(field) =>
          values.insured && (
            <field.AmountField
              label={t('fields.cargo_value_cny')}
              hint={
                premiumCny === null
                  ? undefined
                  : t('price.premium', { amount: formatYuan(premiumCny) })
              }
            />
          )
        }
      </form.AppField>
      {charges && <CostEstimate charges={charges} />}
    </Card>
  );
}
