import type { Offer, Role } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import type { Transaction } from '../platform/transaction';
import type { Negotiation } from './negotiation';
import type { ThreadDraft } from './threadStore';
import { saveThread } from './threadStore';

interface OfferTerms {
  id: string;
  from: Role;
  priceCny: number;
  message: string | null;
  now: number;
}

function createOffer({ load, thread, vehicle }: Negotiation, terms: OfferTerms): Offer {
  return {
    id: terms.id,
    load_id: load.id,
    shipper_id: thread.shipper_id,
    driver_id: thread.driver_id,
    from_role: terms.from,
    price_cny: terms.priceCny,
    message: terms.message,
    status: 'active',
    load_revision: load.revision,
    vehicle_id: vehicle.id,
    end_event: null,
    created_at: terms.now,
  };
}

/** Makes a new offer the thread's one active offer. Returns the thread that holds it. */
export async function addOffer(
  tx: Transaction,
  negotiation: Negotiation,
  terms: OfferTerms,
): Promise<ThreadDraft> {
  const previous = negotiation.thread.offer;
  if (previous?.status === 'active') {
    const status = previous.from_role === terms.from ? 'withdrawn' : 'countered';
    tx.set(tx.doc(collections.offers, previous.id), { ...previous, status });
  }

  const offer = createOffer(negotiation, terms);
  tx.create(tx.doc(collections.offers, offer.id), offer);
  const thread: ThreadDraft = {
    ...negotiation.thread,
    status: 'negotiating',
    offer,
    last_prices_cny: { ...negotiation.thread.last_prices_cny, [terms.from]: terms.priceCny },
  };
  await saveThread(tx, thread, {
    id: offer.id,
    from: terms.from,
    content: {
      kind: 'offer',
      offer_id: offer.id,
      price_cny: offer.price_cny,
      previous_price_cny: previous?.price_cny ?? null,
      text: offer.message,
    },
    now: terms.now,
  });
  return thread;
}
