import { MAX_PINGS_PER_UPLOAD, MAX_QUEUED_PINGS, MOVING_PING_INTERVAL_MS } from '@camelbell/domain';
import { beforeEach, expect, test } from 'vitest';
import { clearUserStores, listUserKeys, setStorageUser, userStorage } from '@/shared/storage';
import { countQueuedPings, dequeueBatch, enqueuePings, peekBatch } from './pingQueue';

const START_TIME = Date.parse('2027-03-10T09:00+08:00');

function buildPings(count, startIndex = 0) {
  return Array.from({ length: count }, (_item, index) => ({
    lat: 23.123456789,
    lng: 113.123456789,
    speed_kmh: 70,
    recorded_at: START_TIME + (startIndex + index) * MOVING_PING_INTERVAL_MS,
  }));
}

function drainQueue() {
  const pings = [];
  for (let batch = peekBatch(); batch; batch = peekBatch()) {
    pings.push(...batch.pings);
    dequeueBatch(batch);
  }
  return pings;
}

beforeEach(async () => {
  await clearUserStores();
  setStorageUser('driver');
});

test('a batch holds the oldest pings of one order, up to the upload limit', () => {
  enqueuePings({ order_id: 'newer', pings: buildPings(10, 200) });
  enqueuePings({ order_id: 'older', pings: buildPings(MAX_PINGS_PER_UPLOAD + 1) });
  expect(peekBatch()).toEqual({ order_id: 'older', pings: buildPings(MAX_PINGS_PER_UPLOAD) });
});

test('a ping enqueued during an upload stays queued', () => {
  enqueuePings({ order_id: 'order', pings: buildPings(2) });
  const batch = peekBatch();
  enqueuePings({ order_id: 'order', pings: buildPings(1, 2) });
  dequeueBatch(batch);
  expect(drainQueue()).toEqual(buildPings(1, 2));
});

test('past the cap, the oldest pings are thinned and the newest are all kept', () => {
  const pings = buildPings(MAX_QUEUED_PINGS + 1);
  enqueuePings({ order_id: 'order', pings });
  const retainedPings = drainQueue();
  expect(retainedPings.length).toBeLessThanOrEqual(MAX_QUEUED_PINGS);
  expect(retainedPings.slice(0, 2)).toEqual([pings[0], pings[2]]);
  expect(retainedPings.slice(-3000)).toEqual(pings.slice(-3000));
});

test('no stored value of a full queue exceeds 16 KB', () => {
  enqueuePings({ order_id: 'order', pings: buildPings(MAX_QUEUED_PINGS) });
  const valueSizes = listUserKeys().map((key) => userStorage.getItem(key).length);
  expect(Math.max(...valueSizes)).toBeLessThan(16_000);
});

test('reads format version 1', () => {
  const ping = '{"lat":23,"lng":113,"speed_kmh":null,"recorded_at":1800000000000}';
  userStorage.setItem(
    'pingQueue/500000/order',
    `{"version":1,"order_id":"order","pings":[${ping}]}`,
  );
  expect(drainQueue()).toEqual([JSON.parse(ping)]);
});

test('a corrupt chunk does not block the others', () => {
  userStorage.setItem('pingQueue/100000/order', '{"version":1,"pin');
  enqueuePings({ order_id: 'order', pings: buildPings(1) });
  expect(drainQueue()).toEqual(buildPings(1));
});

test('another account does not see the queue', () => {
  enqueuePings({ order_id: 'order', pings: buildPings(1) });
  setStorageUser('other-driver');
  expect(countQueuedPings()).toBe(0);
});
