import {
  formatYuan,
  getDriverTotal,
  getHeldForDriver,
  isInfoFeeHeld,
  isOrderEnded,
  type Order,
} from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { Divider, ValueRow } from '@/shared/ui';

/** What the driver is still to receive, and who pays the information fee. */
export function EarningsRow({ order }: { order: Order }) {
  const { t } = useTranslation('trip');
  if (isOrderEnded(order) || order.status === 'disputed') return null;

  const isPaid = order.status !== 'awaiting_payment';
  const hasReceivedFee = isPaid && !isInfoFeeHeld(order);
  return (
    <>
      <Divider />
      <ValueRow
        emphasized
        label={t(isPaid ? 'held' : 'agreed')}
        value={isPaid ? getHeldForDriver(order) : getDriverTotal(order)}
        tone={isPaid ? 'success' : 'secondary'}
        hint={t(hasReceivedFee ? 'feeReceived' : 'feePayer', {
          amount: formatYuan(order.info_fee_cny),
        })}
        testID="trip-earnings"
      />
    </>
  );
}
