import type { Load } from '@camelbell/domain';
import { DealAmounts, PriceSteps } from '@/features/common/threads';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { ErrorNotice, Notice, Sheet, Stack } from '@/shared/ui';
import { useTargetPriceForm } from '../model/useTargetPriceForm';

export function TargetPriceSheet({ load, onClose }: { load: Load; onClose: () => void }) {
  const { t } = useTranslation('loadDetail');
  const { formatYuan } = useFormat();
  const { form, priceCny, setPrice, saveCall } = useTargetPriceForm(load, onClose);
  const currentCny = load.target_price_cny;

  return (
    <Sheet
      title={t(currentCny === null ? 'price.set' : 'price.raise')}
      dismissible={!saveCall.isPending}
      onClose={onClose}
    >
      <Stack gap="sm">
        <form.AppField name="price">
          {(field) => (
            <field.AmountField
              label={t('price.target')}
              emphasized
              selectTextOnFocus
              hint={
                currentCny === null
                  ? t('price.firstHint')
                  : t('price.raiseHint', { amount: formatYuan(currentCny) })
              }
            />
          )}
        </form.AppField>
        <PriceSteps priceCny={priceCny} onChange={setPrice} />
      </Stack>
      <DealAmounts load={load} priceCny={priceCny} />
      {load.instant_booking && <Notice message={t('price.binding')} />}
      <ErrorNotice message={saveCall.errorMessage} />
      <form.AppForm>
        <form.SubmitButton label={t('price.save')} disabled={saveCall.isOffline} />
      </form.AppForm>
    </Sheet>
  );
}
