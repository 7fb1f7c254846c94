import type { Load, Order } from '@camelbell/domain';
import type { ShipmentsTab } from '@/shared/navigation';

export const MAX_FEED_LENGTH = 10;

export type FeedItem = { needsAction: boolean } & (
  { kind: 'load'; document: Load } | { kind: 'order'; document: Order }
);

/** An unpaid order comes first, because it is cancelled at its deadline. */
function getPriority({ needsAction, document }: FeedItem): number {
  if (!needsAction) return 0;
  return document.status === 'awaiting_payment' ? 2 : 1;
}

/** Returns Home's cards: those that need the shipper first, then the most recently updated. */
export function rankFeed(items: FeedItem[]): FeedItem[] {
  return [...items]
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        second.document.updated_at - first.document.updated_at,
    )
    .slice(0, MAX_FEED_LENGTH);
}

/** Returns the tab of the first active card, or that of expired loads if `items` has no other. */
export function selectShipmentsTab(items: FeedItem[]): ShipmentsTab {
  const activeItem = items.find(({ document }) => document.status !== 'expired');
  if (activeItem === undefined) return 'cancelled';
  return activeItem.kind === 'order' ? 'under_way' : 'open';
}

/** True if a load with unanswered quotes lies beyond `listedLoads` and the feed has room for it. */
export function needsMoreLoads(listedLoads: Load[], quotedLoadIds: string[]): boolean {
  const listedQuotedCount = listedLoads.filter(({ id }) => quotedLoadIds.includes(id)).length;
  return listedQuotedCount < Math.min(quotedLoadIds.length, MAX_FEED_LENGTH);
}

/** Appends those of `additions` that `documents` does not hold. */
export function mergeById<Document extends { id: string }>(
  documents: Document[],
  additions: Document[],
): Document[] {
  const ids = new Set(documents.map(({ id }) => id));
  return [...documents, ...additions.filter(({ id }) => !ids.has(id))];
}
