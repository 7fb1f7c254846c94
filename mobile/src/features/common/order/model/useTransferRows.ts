import type { OrderTransfer } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';

/** Returns a function that labels transfers from the user's point of view. */
export function useTransferRows() {
  const { t } = useTranslation('order');
  const role = useRole();

  function getLabel({ from, purpose }: OrderTransfer): string {
    if (from === 'driver' || from === 'insurer') return t(`reversal.${from}`);
    return t(`transfer.${role}.${purpose}`);
  }

  return (transfers: OrderTransfer[]) =>
    transfers.map((transfer) => ({ label: getLabel(transfer), value: transfer.amount_cny }));
}
