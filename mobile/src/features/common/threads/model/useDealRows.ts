import { calculateCharges, type Load } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import type { ValueRowProps } from '@/shared/ui';
import { getRoleTotal } from '../lib/prices';
import { useCargoValue } from './useCargoValue';

/**
 * Returns a function that itemises what the user would pay or receive at a freight price, or null
 * while the insured value, and so the total, is unknown.
 */
export function useDealRows(
  load: Pick<Load, 'id' | 'insured'>,
): ((priceCny: number) => ValueRowProps[]) | null {
  const { t } = useTranslation(['offers', 'common']);
  const role = useRole();
  const { isLoading, cargoValueCny } = useCargoValue(load);
  if (isLoading) return null;

  return (priceCny) => {
    const charges = calculateCharges(priceCny, cargoValueCny);
    const premiumRow = { label: t('common:money.premium'), value: charges.premium_cny };
    return [
      { label: t('common:money.freight'), value: charges.freight_cny },
      {
        label: t('common:money.infoFee'),
        value: charges.info_fee_cny,
        hint: role === 'driver' ? t('amounts.infoFeePayer') : undefined,
      },
      ...(cargoValueCny === null ? [] : [premiumRow]),
      {
        label: t(`amounts.total.${role}`),
        value: getRoleTotal(charges, role),
        emphasized: true,
        tone: 'brand',
        testID: 'deal-total',
      },
    ];
  };
}
