import type { Load } from '@camelbell/domain';
import {
  useAcceptPrompt,
  useBookingResult,
  useScheduleConflictPrompt,
} from '@/features/common/threads';
import { useCall } from '@/shared/api';
import { useVerificationGate } from '@/shared/session';
import { useConfirm } from '@/shared/ui';

/** "Book at this price". The call names the price and revision that the driver confirmed. */
export function useInstantBooking(load: Load) {
  const confirm = useConfirm();
  const buildAcceptPrompt = useAcceptPrompt(load);
  const { requireVerification } = useVerificationGate();
  const bookingCall = useCall('bookInstantly');
  const sendWithConflictPrompt = useScheduleConflictPrompt(bookingCall);
  const { openOrder, failure } = useBookingResult(load, bookingCall);

  async function bookLoad(priceCny: number): Promise<void> {
    if (!requireVerification() || buildAcceptPrompt === null) return;
    if (!(await confirm(buildAcceptPrompt(priceCny, null)))) return;
    const outcome = await sendWithConflictPrompt({
      load_id: load.id,
      load_revision: load.revision,
      price_cny: priceCny,
    });
    if (outcome?.ok) openOrder(outcome.result.order_id);
  }

  return {
    bookLoad: (priceCny: number) => void bookLoad(priceCny),
    isPending: bookingCall.isPending,
    failure,
    dismissFailure: bookingCall.reset,
  };
}
