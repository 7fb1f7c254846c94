import {
  getThreadTurn,
  type Offer,
  type Role,
  type Thread,
  type ThreadStatus,
} from '@camelbell/domain';

/** What a new offer is to its author. */
export type OfferKind = 'quote' | 'counter' | 'revise' | 'propose';

export type ThreadAction =
  OfferKind | 'accept' | 'decline' | 'withdraw' | 'invite' | 'declineInvitation';

export function getActiveOffer(thread: Thread | null): Offer | null {
  return thread?.offer?.status === 'active' ? thread.offer : null;
}

export function getOfferKind(thread: Thread | null, role: Role): OfferKind {
  const activeOffer = getActiveOffer(thread);
  if (activeOffer) return activeOffer.from_role === role ? 'revise' : 'counter';
  return role === 'driver' ? 'quote' : 'propose';
}

/** Returns the status at `now`, which is `closed` from `load_to` even before the sweep runs. */
export function getThreadStatus(thread: Thread, now: number): ThreadStatus {
  return thread.status !== 'booked' && now >= thread.load.load_to ? 'closed' : thread.status;
}

export function isTurnOf(thread: Thread, role: Role, now: number): boolean {
  return getThreadTurn({ status: getThreadStatus(thread, now), offer: thread.offer }) === role;
}

/** Returns the bargaining actions open to `role`, with the main one last. */
export function listThreadActions(thread: Thread, role: Role, now: number): ThreadAction[] {
  switch (getThreadStatus(thread, now)) {
    case 'negotiating':
      return isTurnOf(thread, role, now)
        ? ['decline', 'counter', 'accept']
        : ['withdraw', 'revise'];
    case 'invited':
      return role === 'driver' ? ['declineInvitation', 'quote'] : [];
    case 'idle':
      if (role === 'driver') return ['quote'];
      // The server refuses a shipper's offer until the driver has quoted once.
      return thread.offer === null ? ['invite'] : ['propose'];
    case 'booked':
    case 'closed':
      return [];
  }
}

/** Returns the price that is on offer or was booked, or null if there is neither. */
export function getCurrentPrice(thread: Thread, now: number): number | null {
  const status = getThreadStatus(thread, now);
  const hasPrice = status === 'negotiating' || status === 'booked';
  return hasPrice && thread.offer ? thread.offer.price_cny : null;
}
