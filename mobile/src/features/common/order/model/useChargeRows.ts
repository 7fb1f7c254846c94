import type { OrderCharges } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import type { ValueRowProps } from '@/shared/ui';

/** Returns a function that itemises the freight, the information fee and any premium. */
export function useChargeRows() {
  const { t } = useTranslation();
  return (charges: OrderCharges, infoFeeHint?: string): ValueRowProps[] => {
    const rows = [
      { label: t('money.freight'), value: charges.freight_cny, testID: 'charge-freight' },
      {
        label: t('money.infoFee'),
        value: charges.info_fee_cny,
        hint: infoFeeHint,
        testID: 'charge-info-fee',
      },
      { label: t('money.premium'), value: charges.premium_cny, testID: 'charge-premium' },
    ];
    return rows.filter((row) => row.value > 0);
  };
}
