import type { Thread, ThreadEvent } from '@camelbell/domain';
import { collections, getThreadId, maskPhones, RefusalError } from '@camelbell/domain';
import { defineTransaction } from '../platform/handler';
import { addOffer } from './addOffer';
import { acceptOffer, bookInstantly } from './booking';
import { declineInvitation, inviteDrivers } from './invitations';
import { assertBelowOfferLimit, assertBelowThreadLimit } from './limits';
import {
  assertLoadRevision,
  getLoadLockKeys,
  getNegotiation,
  getOwnThread,
  hasConflictingTrip,
  listNegotiationRefs,
  listThreadRefs,
  requireActiveOffer,
} from './negotiation';
import { recordThreadEvent } from './threadEvents';
import { countUserMessage, saveThread } from './threadStore';

const makeOffer = defineTransaction('makeOffer', {
  listRefs: listNegotiationRefs,
  getLockKeys: getLoadLockKeys,
  async run(input, { tx, user, now }) {
    const negotiation = await getNegotiation(tx, user, input, now);
    // The driver names the first price. Otherwise shippers could use up his active offers.
    if (user.role === 'shipper' && negotiation.thread.offer === null) {
      throw new RefusalError({ code: 'forbidden' });
    }
    assertLoadRevision(negotiation.load, input.load_revision);

    // A running negotiation is already counted, and a conflicting booking would have ended it.
    if (negotiation.thread.status !== 'negotiating') {
      assertBelowThreadLimit(negotiation);
      assertBelowOfferLimit(negotiation, now);
      if (await hasConflictingTrip(tx, negotiation, now)) {
        if (user.role === 'shipper') throw new RefusalError({ code: 'driver_booked_elsewhere' });
        if (!input.allow_schedule_conflict) throw new RefusalError({ code: 'schedule_conflict' });
      }
    }

    const thread = countUserMessage(negotiation.thread, user.role, now);
    await addOffer(
      tx,
      { ...negotiation, thread },
      {
        id: input.request_id,
        from: user.role,
        priceCny: input.price_cny,
        message: input.message === '' ? null : maskPhones(input.message),
        now,
      },
    );
    return { offer_id: input.request_id };
  },
});

function hasOfferEndedBy({ offer }: Thread, offerId: string, event: ThreadEvent): boolean {
  return offer?.id === offerId && offer.end_event === event;
}

const withdrawOffer = defineTransaction('withdrawOffer', {
  listRefs: listThreadRefs,
  async run(input, { tx, user, now }) {
    const event = 'offer_withdrawn';
    const thread = await getOwnThread(tx, user, input);
    if (hasOfferEndedBy(thread, input.offer_id, event)) return null;
    const offer = requireActiveOffer(thread, input.offer_id);
    if (offer.from_role !== user.role) throw new RefusalError({ code: 'forbidden' });
    await recordThreadEvent(tx, thread, {
      event,
      by: user.role,
      status: 'idle',
      offerStatus: 'withdrawn',
      now,
    });
    return null;
  },
});

const declineOffer = defineTransaction('declineOffer', {
  listRefs: listThreadRefs,
  async run(input, { tx, user, now }) {
    const event = 'offer_declined';
    const thread = await getOwnThread(tx, user, input);
    if (hasOfferEndedBy(thread, input.offer_id, event)) return null;
    const offer = requireActiveOffer(thread, input.offer_id);
    if (offer.from_role === user.role) throw new RefusalError({ code: 'own_offer' });
    await recordThreadEvent(tx, thread, { event, by: user.role, status: 'idle', now });
    return null;
  },
});

const sendMessage = defineTransaction('sendMessage', {
  listRefs: (tx, { load_id, driver_id }) => [
    tx.doc(collections.threads, getThreadId(load_id, driver_id)),
  ],
  async run(input, { tx, user, now }) {
    const thread = await getOwnThread(tx, user, input);
    const hasLoadExpired = thread.status !== 'booked' && now >= thread.load.load_to;
    if (thread.status === 'closed' || hasLoadExpired)
      throw new RefusalError({ code: 'thread_closed' });
    if (user.suspended && thread.status !== 'booked') {
      throw new RefusalError({ code: 'account_suspended' });
    }
    await saveThread(tx, countUserMessage(thread, user.role, now), {
      id: input.request_id,
      from: user.role,
      content: { kind: 'text', text: maskPhones(input.text) },
      now,
    });
    return null;
  },
});

export const offerHandlers = [
  makeOffer,
  acceptOffer,
  bookInstantly,
  withdrawOffer,
  declineOffer,
  sendMessage,
  inviteDrivers,
  declineInvitation,
];
