import {
  calculatePremium,
  formatYuan,
  MAX_CARGO_VALUE_CNY,
  MIN_PREMIUM_CNY,
  parseField,
  PREMIUM_BASIS_POINTS,
  typedCargoValueSchema,
} from '@camelbell/domain';
import * as v from 'valibot';
import { useTranslation } from '@/shared/i18n';
import { Button, Dialog, ErrorNotice, useAppForm } from '@/shared/ui';
import type { Insurance } from '../model/useInsurance';

const formSchema = v.object({ cargoValue: typedCargoValueSchema });

const PREMIUM_TERMS = {
  percent: String(PREMIUM_BASIS_POINTS / 100),
  minimum: formatYuan(MIN_PREMIUM_CNY),
  limit: formatYuan(MAX_CARGO_VALUE_CNY),
};

/** A dialog, because Android's keyboard would cover a field at the bottom of the tall sheet. */
export function CargoValueDialog({ insurance }: { insurance: Insurance }) {
  const { t } = useTranslation(['payment', 'order', 'common']);
  const form = useAppForm({
    defaultValues: { cargoValue: String(insurance.suggestedValueCny ?? '') },
    validators: { onMount: formSchema, onChange: formSchema },
    onSubmit: ({ value }) => insurance.saveCargoValue(v.parse(formSchema, value).cargoValue),
  });

  function getPremiumHint(text: string): string | undefined {
    const cargoValue = parseField(typedCargoValueSchema, text);
    if (!cargoValue.ok) return undefined;
    return t('insurance.premium', { amount: formatYuan(calculatePremium(cargoValue.value)) });
  }

  const actions = (
    <form.AppForm>
      <form.SubmitButton label={t('common:actions.save')} />
      <Button
        variant="outline"
        label={t('common:actions.cancel')}
        disabled={insurance.isPending}
        onPress={insurance.stopEditing}
      />
    </form.AppForm>
  );

  return (
    <Dialog
      title={t('order:policy.title')}
      body={t('insurance.terms', PREMIUM_TERMS)}
      onClose={insurance.stopEditing}
      actions={actions}
    >
      <form.AppField name="cargoValue">
        {(field) => (
          <field.AmountField
            label={t('insurance.cargoValue')}
            emphasized
            autoFocus
            selectTextOnFocus
            hint={getPremiumHint(field.state.value)}
          />
        )}
      </form.AppField>
      <ErrorNotice message={insurance.errorMessage} />
    </Dialog>
  );
}
