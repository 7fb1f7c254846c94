import {
  getChinaDayStart,
  type Message,
  type OfferStatus,
  type Role,
  type ThreadEvent,
} from '@camelbell/domain';

/** `inactive` is an offer that was replaced by its author, or that ended without an answer. */
export type OfferOutcome = OfferStatus | 'inactive';

export interface HistoryRow {
  message: Message;
  startsDay: boolean;
  /** Null unless the message is an offer. */
  offerOutcome: OfferOutcome | null;
}

const OUTCOME_BY_EVENT: Partial<Record<ThreadEvent, OfferOutcome>> = {
  booked: 'accepted',
  offer_withdrawn: 'withdrawn',
  offer_declined: 'rejected',
  load_booked_by_other: 'rejected',
};

/** The next offer or event ends an offer, so the outcome follows from `laterMessages` alone. */
function getOfferOutcome(offer: Message, laterMessages: Message[]): OfferOutcome {
  const endingMessage = laterMessages.find(({ content }) => content.kind !== 'text');
  if (endingMessage === undefined) return 'active';
  if (endingMessage.content.kind === 'event')
    return OUTCOME_BY_EVENT[endingMessage.content.event] ?? 'inactive';
  return endingMessage.from_role === offer.from_role ? 'inactive' : 'countered';
}

/** `messages` and the result are newest first. */
export function buildHistoryRows(messages: Message[]): HistoryRow[] {
  const dayStarts = messages.map((message) => getChinaDayStart(message.created_at));
  return messages.map((message, index) => ({
    message,
    startsDay: dayStarts[index] !== dayStarts[index + 1],
    offerOutcome:
      message.content.kind === 'offer'
        ? getOfferOutcome(message, messages.slice(0, index).reverse())
        : null,
  }));
}

/** Returns the key in the `threadEvents` namespace of `event` for `readerRole`. */
export function getEventKey(event: ThreadEvent, fromRole: Role | null, readerRole: Role) {
  if (event === 'offer_withdrawn' || event === 'offer_declined' || event === 'booked') {
    return fromRole === readerRole ? (`own.${event}` as const) : (`other.${event}` as const);
  }
  return `${readerRole}.${event}` as const;
}
