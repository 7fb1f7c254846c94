import { getOtherRole, type Load, type Offer, type Thread } from '@camelbell/domain';
import { useState } from 'react';
import {
  isCreatedByUnansweredCall,
  useCall,
  useErrorMessage,
  useLostReplyRecovery,
  type ApiError,
} from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { useConfirm, useToast } from '@/shared/ui';
import { useAcceptPrompt } from './useAcceptPrompt';

function toOfferKey({ load_id, driver_id, id }: Offer) {
  return { load_id, driver_id, offer_id: id };
}

/**
 * Accepts, declines and withdraws offers on `load`, each after a confirmation. A call names the
 * offer that the user saw, so the server refuses it if that offer was superseded meanwhile.
 */
export function useOfferActions(load: Load) {
  const { t } = useTranslation('offers');
  const { formatPartyName, formatYuan } = useFormat();
  const role = useRole();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const buildAcceptPrompt = useAcceptPrompt(load);
  const calls = {
    accept: useCall('acceptOffer'),
    decline: useCall('declineOffer'),
    withdraw: useCall('withdrawOffer'),
  };
  const [acceptingOfferId, setAcceptingOfferId] = useState<string | null>(null);

  async function acceptOffer(thread: Thread, offer: Offer): Promise<void> {
    if (buildAcceptPrompt === null || !(await confirm(buildAcceptPrompt(thread, offer)))) return;
    setAcceptingOfferId(offer.id);
    const outcome = await calls.accept.send(toOfferKey(offer));
    setAcceptingOfferId(null);
    if (outcome.ok) openOrder(outcome.result.order_id);
  }

  function openOrder(orderId: string): void {
    navigation.navigate('Order', { orderId, openPayment: role === 'shipper' });
  }

  const isBooked = isCreatedByUnansweredCall(calls.accept.error, load.order_id);
  useLostReplyRecovery(calls.accept, isBooked, () => {
    if (load.order_id !== null) openOrder(load.order_id);
  });

  async function endOffer(action: 'decline' | 'withdraw', thread: Thread, offer: Offer) {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { amount: formatYuan(offer.price_cny) }),
      body: t(`${action}.body`, { name: formatPartyName(thread[getOtherRole(role)]) }),
      confirmLabel: t(`${action}.confirm`),
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await calls[action].send(toOfferKey(offer));
    if (!outcome.ok) showToast(getErrorMessage(outcome.error), 'danger');
  }

  function describeBookingFailure(error: ApiError): { title?: string; message: string } {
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

  const isPending = Object.values(calls).some((call) => call.isPending);
  return {
    acceptOffer: (thread: Thread, offer: Offer) => void acceptOffer(thread, offer),
    declineOffer: (thread: Thread, offer: Offer) => void endOffer('decline', thread, offer),
    withdrawOffer: (thread: Thread, offer: Offer) => void endOffer('withdraw', thread, offer),
    acceptingOfferId,
    isDisabled: calls.accept.isOffline || isPending || buildAcceptPrompt === null,
    bookingFailure: calls.accept.error && describeBookingFailure(calls.accept.error),
    dismissBookingFailure: calls.accept.reset,
  };
}
