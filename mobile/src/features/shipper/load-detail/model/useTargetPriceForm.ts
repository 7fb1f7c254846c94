import { MAX_PRICE_CNY, typedPriceSchema, type Load } from '@camelbell/domain';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import * as v from 'valibot';
import { getPriceSteps } from '@/features/common/threads';
import { useCall, useLostReplyRecovery } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { parseFieldOrNull } from '@/shared/parseFieldOrNull';
import { useAppForm, useToast } from '@/shared/ui';

const formSchema = v.object({ price: typedPriceSchema });

function getRaisedPriceText(targetPriceCny: number | null): string {
  if (targetPriceCny === null) return '';
  return String(Math.min(targetPriceCny + getPriceSteps(targetPriceCny).largeCny, MAX_PRICE_CNY));
}

export function useTargetPriceForm(load: Load, onSaved: () => void) {
  const { t } = useTranslation('loadDetail');
  const { formatYuan } = useFormat();
  const showToast = useToast();
  const saveCall = useCall('setTargetPrice');
  const [defaultValues] = useState({ price: getRaisedPriceText(load.target_price_cny) });
  const [sentPriceCny, setSentPriceCny] = useState(0);

  async function savePrice(priceCny: number): Promise<void> {
    setSentPriceCny(priceCny);
    const outcome = await saveCall.send({ load_id: load.id, target_price_cny: priceCny });
    if (outcome.ok) finishSaving(priceCny);
  }

  function finishSaving(priceCny: number): void {
    showToast(t('price.saved', { amount: formatYuan(priceCny) }));
    onSaved();
  }

  const isSaved = load.target_price_cny === sentPriceCny;
  useLostReplyRecovery(saveCall, isSaved, () => finishSaving(sentPriceCny));

  const form = useAppForm({
    defaultValues,
    validators: { onMount: formSchema, onChange: formSchema },
    onSubmit: ({ value }) => savePrice(v.parse(typedPriceSchema, value.price)),
  });
  const priceText = useStore(form.store, (state) => state.values.price);

  return {
    form,
    priceCny: parseFieldOrNull(typedPriceSchema, priceText),
    setPrice: (priceCny: number) => form.setFieldValue('price', String(priceCny)),
    saveCall,
  };
}
