import { buildOrder, LOAD, NOW } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import {
  MAX_FEED_LENGTH,
  mergeById,
  needsMoreLoads,
  rankFeed,
  selectShipmentsTab,
  type FeedItem,
} from './feed';

const EXPIRED_ITEM: FeedItem = {
  kind: 'load',
  document: { ...LOAD, status: 'expired' },
  needsAction: true,
};

function buildLoadItem(updatedAt: number, needsAction = false): FeedItem {
  return { kind: 'load', document: { ...LOAD, updated_at: updatedAt }, needsAction };
}

test('the most recently updated card comes first', () => {
  const [older, newer] = [buildLoadItem(1), buildLoadItem(2)];
  expect(rankFeed([older, newer])).toEqual([newer, older]);
});

test('an old load with a quote is not displaced by newer loads', () => {
  const quoted = buildLoadItem(1, true);
  const newerItems = Array.from({ length: MAX_FEED_LENGTH }, () => buildLoadItem(2));
  expect(rankFeed([...newerItems, quoted])).toEqual([quoted, ...newerItems.slice(1)]);
});

test('an unpaid order comes before a newer quote', () => {
  const unpaid: FeedItem = { kind: 'order', document: buildOrder(), needsAction: true };
  expect(rankFeed([buildLoadItem(NOW + 1, true), unpaid])[0]).toBe(unpaid);
});

test('a feed of expired loads leads to the Cancelled tab', () => {
  expect(selectShipmentsTab([EXPIRED_ITEM])).toBe('cancelled');
});

test.each([
  ['open', buildLoadItem(NOW)],
  ['under_way', { kind: 'order', document: buildOrder(), needsAction: false }],
])('the first active card selects the %s tab', (expectedTab, activeItem) => {
  expect(selectShipmentsTab([EXPIRED_ITEM, activeItem])).toBe(expectedTab);
});

test('a quoted load beyond the first page needs another page', () => {
  expect(needsMoreLoads([LOAD], [LOAD.id, 'older'])).toBe(true);
});

test('no page is needed once every quoted load is listed', () => {
  expect(needsMoreLoads([LOAD], [LOAD.id])).toBe(false);
});

test('no page is needed once quoted loads fill the feed', () => {
  const loads = Array.from({ length: MAX_FEED_LENGTH }, (_, index) => ({
    ...LOAD,
    id: `${index}`,
  }));
  expect(needsMoreLoads(loads, [...loads.map(({ id }) => id), 'older'])).toBe(false);
});

test('an order in both query results is listed once', () => {
  const [latest, older] = [buildOrder(), { ...buildOrder(), id: 'older' }];
  expect(mergeById([latest], [latest, older])).toEqual([latest, older]);
});
