import { getAverageRating, type Offer, type Thread } from '@camelbell/domain';
import { getActiveOffer } from '@/features/common/threads/lib/threadActions';

export const QUOTE_SORTS = ['price', 'rating', 'time'] as const;
export type QuoteSort = (typeof QUOTE_SORTS)[number];

/** A thread with its active offer. */
export interface Quote {
  thread: Thread;
  offer: Offer;
}

/** An unrated driver sorts after every rated one. */
function getSortableRating({ thread }: Quote): number {
  return getAverageRating(thread.driver) ?? 0;
}

function isOwnOffer({ offer }: Quote): boolean {
  return offer.from_role === 'shipper';
}

const COMPARATORS: Record<QuoteSort, (first: Quote, second: Quote) => number> = {
  price: (first, second) => first.offer.price_cny - second.offer.price_cny,
  rating: (first, second) => getSortableRating(second) - getSortableRating(first),
  time: (first, second) => second.offer.created_at - first.offer.created_at,
};

/** The shipper's own counter-offers come last, because she cannot accept those prices. */
export function listQuotes(threads: Thread[], sort: QuoteSort): Quote[] {
  return threads
    .flatMap((thread) => {
      const offer = getActiveOffer(thread);
      return offer ? [{ thread, offer }] : [];
    })
    .sort(
      (first, second) =>
        Number(isOwnOffer(first)) - Number(isOwnOffer(second)) ||
        COMPARATORS[sort](first, second) ||
        COMPARATORS.price(first, second) ||
        first.offer.created_at - second.offer.created_at,
    );
}
