import type { OrderCharges } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import type { ValueRowProps } from '@/shared/ui';

/** Itemises the freight, the information fee and any premium. */
export function useChargeRows(charges: OrderCharges): ValueRowProps[] {
  const { t } = useTranslation();
  const rows = [
    { label: t('money.freight'), value: charges.freight_cny, testID: 'charge-freight' },
    { label: t('money.infoFee'), value: charges.info_fee_cny, testID: 'charge-info-fee' },
    { label: t('money.premium'), value: charges.premium_cny, testID: 'charge-premium' },
  ];
  return rows.filter((row) => row.value > 0);
}
