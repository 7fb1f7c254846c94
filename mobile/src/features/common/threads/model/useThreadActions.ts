import type { Load, Thread } from '@camelbell/domain';
import { useState } from 'react';
import { useCall, useErrorToast } from '@/shared/api';
import { useRole } from '@/shared/session';
import { getRepeatedCounterPrice } from '../lib/prices';
import { listThreadActions, type ThreadAction } from '../lib/threadActions';
import { useInviteDrivers } from './useInviteDrivers';
import { useOfferActions } from './useOfferActions';

export interface OfferSheetRequest {
  thread: Thread;
  initialPriceCny: number | null;
  onSubmitPrice: (priceCny: number) => void;
}

/** The actions on the threads of `load`, and the state of the offer sheet that some of them open. */
export function useThreadActions(load: Load, now: number) {
  const role = useRole();
  const showErrorToast = useErrorToast();
  const offerActions = useOfferActions(load);
  const invitations = useInviteDrivers();
  const declineInvitationCall = useCall('declineInvitation');
  const [offerSheet, setOfferSheet] = useState<OfferSheetRequest | null>(null);
  const [lastSentPriceCny, setLastSentPriceCny] = useState<number | null>(null);

  function openOfferSheet(thread: Thread, initialPriceCny: number | null): void {
    offerActions.dismissBookingFailure();
    setOfferSheet({ thread, initialPriceCny, onSubmitPrice: setLastSentPriceCny });
  }

  async function declineInvitation(): Promise<void> {
    const outcome = await declineInvitationCall.send({ load_id: load.id });
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  function runAction(thread: Thread, action: ThreadAction): void {
    const { offer } = thread;
    switch (action) {
      case 'quote':
      case 'counter':
      case 'revise':
      case 'propose':
        openOfferSheet(
          thread,
          getRepeatedCounterPrice(thread, role === 'shipper' ? lastSentPriceCny : null),
        );
        break;
      case 'accept':
        if (offer) offerActions.acceptOffer(thread, offer);
        break;
      case 'decline':
        if (offer) offerActions.declineOffer(thread, offer);
        break;
      case 'withdraw':
        if (offer) offerActions.withdrawOffer(thread, offer);
        break;
      case 'invite':
        void invitations.inviteDrivers(load.id, [thread.driver_id]);
        break;
      case 'declineInvitation':
        void declineInvitation();
        break;
    }
  }

  return {
    listActions: (thread: Thread) => listThreadActions(thread, role, now),
    runAction,
    isDisabled:
      offerActions.isDisabled || invitations.isDisabled || declineInvitationCall.isPending,
    acceptingOfferId: offerActions.acceptingOfferId,
    bookingFailure: offerActions.bookingFailure,
    dismissBookingFailure: offerActions.dismissBookingFailure,
    offerSheet,
    openOfferSheet,
    closeOfferSheet: () => setOfferSheet(null),
  };
}

export type ThreadActions = ReturnType<typeof useThreadActions>;
