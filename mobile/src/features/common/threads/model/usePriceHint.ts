import { getOtherRole, type Load, type Thread } from '@camelbell/domain';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { isOfferAtLeastAsGood } from '../lib/prices';
import { getActiveOffer } from '../lib/threadActions';

/** Returns the line under the price field: `priceCny` per km, then the price to compare with. */
export function usePriceHint(load: Load, thread: Thread | null, priceCny: number | null): string {
  const { t } = useTranslation('offers');
  const { formatYuan, formatYuanPerKm } = useFormat();
  const role = useRole();
  const activeOffer = getActiveOffer(thread);
  const rate = priceCny !== null && formatYuanPerKm(priceCny / load.distance_km);

  if (activeOffer === null) {
    const targetCny = load.target_price_cny;
    return joinFacts(
      rate,
      targetCny !== null && t('hint.target', { amount: formatYuan(targetCny) }),
    );
  }
  const amount = formatYuan(activeOffer.price_cny);
  if (activeOffer.from_role === role) return joinFacts(rate, t('hint.own', { amount }));
  if (priceCny !== null && isOfferAtLeastAsGood(role, activeOffer.price_cny, priceCny)) {
    return t('hint.acceptInstead', { amount });
  }
  return joinFacts(rate, t(`hint.from.${getOtherRole(role)}`, { amount }));
}
