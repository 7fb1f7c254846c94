import { expect, test } from 'vitest';
import { buildOffer, buildThread } from '@/features/common/threads/testing/fixtures';
import { summarizeQuotes } from './quoteSummaries';

const THREADS = [
  buildThread({ load_id: 'tiles', offer: buildOffer({ price_cny: 2200 }) }),
  buildThread({ load_id: 'steel', offer: buildOffer({ price_cny: 900 }) }),
  buildThread({ load_id: 'tiles', offer: buildOffer({ price_cny: 2400 }) }),
];

test('counts the quotes of each load and finds its lowest price', () => {
  expect(summarizeQuotes(THREADS, 100).get('tiles')).toEqual({
    count: 2,
    lowestPriceCny: 2200,
    isComplete: true,
  });
});

test('a result that reached the query limit is incomplete', () => {
  expect(summarizeQuotes(THREADS, THREADS.length).get('tiles')?.isComplete).toBe(false);
});
