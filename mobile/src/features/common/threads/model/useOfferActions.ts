import { getOtherRole, type Load, type Offer, type Thread } from '@camelbell/domain';
import { useState } from 'react';
import { useCall, useErrorToast } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { useConfirm } from '@/shared/ui';
import { useAcceptPrompt } from './useAcceptPrompt';
import { useBookingResult } from './useBookingResult';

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
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const buildAcceptPrompt = useAcceptPrompt(load);
  const calls = {
    accept: useCall('acceptOffer'),
    decline: useCall('declineOffer'),
    withdraw: useCall('withdrawOffer'),
  };
  const { openOrder, failure: bookingFailure } = useBookingResult(load, calls.accept);
  const [acceptingOfferId, setAcceptingOfferId] = useState<string | null>(null);

  async function acceptOffer(thread: Thread, offer: Offer): Promise<void> {
    if (buildAcceptPrompt === null) return;
    if (!(await confirm(buildAcceptPrompt(offer.price_cny, thread)))) return;
    setAcceptingOfferId(offer.id);
    const outcome = await calls.accept.send(toOfferKey(offer));
    setAcceptingOfferId(null);
    if (outcome.ok) openOrder(outcome.result.order_id);
  }

  async function endOffer(action: 'decline' | 'withdraw', thread: Thread, offer: Offer) {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { amount: formatYuan(offer.price_cny) }),
      body: t(`${action}.body`, { name: formatPartyName(thread[getOtherRole(role)]) }),
      confirmLabel: t(`${action}.confirm`),
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await calls[action].send(toOfferKey(offer));
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  const isPending = Object.values(calls).some((call) => call.isPending);
  return {
    acceptOffer: (thread: Thread, offer: Offer) => void acceptOffer(thread, offer),
    declineOffer: (thread: Thread, offer: Offer) => void endOffer('decline', thread, offer),
    withdrawOffer: (thread: Thread, offer: Offer) => void endOffer('withdraw', thread, offer),
    acceptingOfferId,
    isDisabled: calls.accept.isOffline || isPending || buildAcceptPrompt === null,
    bookingFailure,
    dismissBookingFailure: calls.accept.reset,
  };
}
