import type { Offer, Thread } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { buildOffer, buildThread } from '@/features/common/threads/testing/fixtures';
import { listQuotes, type QuoteSort } from './quotes';

function buildQuotedThread(id: string, offer: Partial<Offer>, rating: number | null = null) {
  const ratings = { rating_sum: rating ?? 0, rating_count: rating === null ? 0 : 1 };
  return buildThread({
    id,
    offer: buildOffer(offer),
    driver: { ...buildThread().driver, ...ratings },
  });
}

function listThreadIds(threads: Thread[], sort: QuoteSort) {
  return listQuotes(threads, sort).map(({ thread }) => thread.id);
}

const THREADS = [
  buildQuotedThread('fiveStars', { price_cny: 2600, created_at: 2 }, 5),
  buildQuotedThread('unrated', { price_cny: 2400, created_at: 3 }),
  buildQuotedThread('oneStar', { price_cny: 2200, created_at: 1 }, 1),
];

test.each([
  ['price', ['oneStar', 'unrated', 'fiveStars']],
  ['rating', ['fiveStars', 'oneStar', 'unrated']],
  ['time', ['unrated', 'fiveStars', 'oneStar']],
] as const)('sorts by %s', (sort, expected) => {
  expect(listThreadIds(THREADS, sort)).toEqual(expected);
});

test("the shipper's counter-offer comes last although its price is the lowest", () => {
  const countered = buildQuotedThread('countered', { price_cny: 1800, from_role: 'shipper' });
  expect(listThreadIds([countered, ...THREADS], 'price').at(-1)).toBe('countered');
});

test('the earlier of two equal quotes comes first', () => {
  const threads = [
    buildQuotedThread('later', { created_at: 2 }),
    buildQuotedThread('earlier', { created_at: 1 }),
  ];
  expect(listThreadIds(threads, 'price')).toEqual(['earlier', 'later']);
});

test('an invitation after a declined offer is not a quote', () => {
  const thread = buildThread({ status: 'invited', offer: buildOffer({ status: 'rejected' }) });
  expect(listQuotes([thread], 'price')).toEqual([]);
});
