import {
  assessFit,
  getOtherRole,
  MINUTE_MS,
  PAYMENT_TIMEOUT_MS,
  type Load,
  type Thread,
} from '@camelbell/domain';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import type { ConfirmOptions } from '@/shared/ui';
import { useDealRows } from './useDealRows';

/**
 * Returns a function that builds the booking confirmation, or null while the total is unknown.
 * Its `thread` is null for an instant booking.
 */
export function useAcceptPrompt(
  load: Load,
): ((priceCny: number, thread: Thread | null) => ConfirmOptions) | null {
  const { t } = useTranslation(['offers', 'common']);
  const { formatPartyName, formatTruckBody, formatYuan } = useFormat();
  const role = useRole();
  const getDealRows = useDealRows(load);
  if (getDealRows === null) return null;

  function describeMismatch({ truck }: Thread): string | undefined {
    const { fits, mismatches } = assessFit(load, truck);
    if (fits) return undefined;
    return t('accept.mismatch', {
      mismatches: joinFacts(...mismatches.map((mismatch) => t(`common:fitMismatch.${mismatch}`))),
      truck: formatTruckBody(truck.truck_type, truck.length_m),
      required: formatTruckBody(load.truck_type, load.min_length_m),
    });
  }

  return (priceCny, thread) => ({
    title: t(`accept.title.${role}`, {
      name: formatPartyName(thread?.[getOtherRole(role)] ?? load.shipper),
    }),
    body: t(`accept.body.${role}`, { minutes: String(PAYMENT_TIMEOUT_MS / MINUTE_MS) }),
    rows: getDealRows(priceCny),
    warning: thread ? describeMismatch(thread) : undefined,
    confirmLabel: t('accept.confirm', { amount: formatYuan(priceCny) }),
  });
}
