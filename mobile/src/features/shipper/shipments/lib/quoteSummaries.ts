import type { Thread } from '@camelbell/domain';

/** The quotes on one load that wait for the shipper's answer. */
export interface QuoteSummary {
  count: number;
  lowestPriceCny: number;
  /** False if the query reached its limit, so that the load may have more or lower quotes. */
  isComplete: boolean;
}

/** Returns the summaries by load id. A load with no such quote has no entry. */
export function summarizeQuotes(
  unansweredThreads: Thread[],
  queryLimit: number,
): Map<string, QuoteSummary> {
  const summaries = new Map<string, QuoteSummary>();
  for (const { load_id: loadId, offer } of unansweredThreads) {
    if (offer === null) continue;
    const { count, lowestPriceCny } = summaries.get(loadId) ?? {
      count: 0,
      lowestPriceCny: Infinity,
    };
    summaries.set(loadId, {
      count: count + 1,
      lowestPriceCny: Math.min(lowestPriceCny, offer.price_cny),
      isComplete: unansweredThreads.length < queryLimit,
    });
  }
  return summaries;
}
