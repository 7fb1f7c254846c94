import { calculateCharges, type Load } from '@camelbell/domain';
import { useChargeRows } from '@/features/common/order';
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
  const { t } = useTranslation('offers');
  const role = useRole();
  const getChargeRows = useChargeRows();
  const { isLoading, cargoValueCny } = useCargoValue(load);
  if (isLoading) return null;

  return (priceCny) => {
    const charges = calculateCharges(priceCny, cargoValueCny);
    return [
      ...getChargeRows(charges, role === 'driver' ? t('amounts.infoFeePayer') : undefined),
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
