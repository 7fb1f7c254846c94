import type { Load } from '@camelbell/domain';
import {
  isCreatedByUnansweredCall,
  useErrorMessage,
  useLostReplyRecovery,
  type ActionState,
  type ApiError,
} from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';

export interface BookingFailure {
  title?: string;
  message: string;
}

/** Handles the result of a call that books `load`. After a lost reply, it opens the order itself. */
export function useBookingResult(load: Load, bookingCall: ActionState<never, unknown>) {
  const { t } = useTranslation('offers');
  const role = useRole();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();

  function openOrder(orderId: string): void {
    navigation.navigate('Order', { orderId, openPayment: role === 'shipper' });
  }

  const isBooked = isCreatedByUnansweredCall(bookingCall.error, load.order_id);
  useLostReplyRecovery(bookingCall, isBooked, () => {
    if (load.order_id !== null) openOrder(load.order_id);
  });

  function describeFailure(error: ApiError): BookingFailure {
    const { refusal } = error;
    // Without a refusal the booking may have succeeded, so the title would be wrong.
    if (refusal === null) return { message: getErrorMessage(error) };
    const isOwnLoadBooked =
      role === 'shipper' && refusal.code === 'load_not_open' && refusal.status === 'booked';
    return {
      title: t('accept.failed'),
      message: isOwnLoadBooked ? t('accept.bookedByOther') : getErrorMessage(error),
    };
  }

  return { openOrder, failure: bookingCall.error && describeFailure(bookingCall.error) };
}
