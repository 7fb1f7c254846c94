import { MINUTE_MS, PAYMENT_TIMEOUT_MS, type Load } from '@camelbell/domain';
import { useConfirmPartLoad, useDealRows } from '@/features/common/threads';
import { isCreatedByUnansweredCall, useCall, useLostReplyRecovery } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useVerificationGate } from '@/shared/session';
import { useConfirm } from '@/shared/ui';

/** "Book at this price". The call names the price and revision that the driver confirmed. */
export function useInstantBooking(load: Load) {
  const { t } = useTranslation('offers');
  const { formatYuan } = useFormat();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const confirmPartLoad = useConfirmPartLoad();
  const getDealRows = useDealRows(load);
  const { requireVerification } = useVerificationGate();
  const bookingCall = useCall('bookInstantly');

  function confirmAmounts(priceCny: number): Promise<boolean> {
    return confirm({
      title: t('accept.title.driver'),
      body: t('accept.body.driver', { minutes: String(PAYMENT_TIMEOUT_MS / MINUTE_MS) }),
      rows: getDealRows?.(priceCny),
      confirmLabel: t('accept.confirm', { amount: formatYuan(priceCny) }),
    });
  }

  async function bookLoad(priceCny: number): Promise<void> {
    if (!requireVerification() || !(await confirmAmounts(priceCny))) return;
    const input = { load_id: load.id, load_revision: load.revision, price_cny: priceCny };
    let outcome = await bookingCall.send(input);
    if (!outcome.ok && outcome.error.refusal?.code === 'schedule_conflict') {
      bookingCall.reset();
      if (!(await confirmPartLoad())) return;
      outcome = await bookingCall.send({ ...input, allow_schedule_conflict: true });
    }
    if (outcome.ok) navigation.navigate('Order', { orderId: outcome.result.order_id });
  }

  const { error, errorMessage } = bookingCall;
  useLostReplyRecovery(bookingCall, isCreatedByUnansweredCall(error, load.order_id), () => {
    if (load.order_id !== null) navigation.navigate('Order', { orderId: load.order_id });
  });

  // Without a refusal the booking may have succeeded, so the title would be wrong.
  const failureTitle = error?.refusal ? t('accept.failed') : undefined;
  return {
    bookLoad: (priceCny: number) => void bookLoad(priceCny),
    isPending: bookingCall.isPending,
    failure: errorMessage === null ? null : { title: failureTitle, message: errorMessage },
    dismissFailure: bookingCall.reset,
  };
}
