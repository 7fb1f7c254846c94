import { STALE_LOCATION_MS } from '@camelbell/domain';
import { applyCommands, ARRIVE, NOW, PAY } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { getStaleness } from './staleness';

const ARRIVED_ORDER = applyCommands([PAY, ARRIVE]);
const PING_TIME = NOW + 1000;
const WITH_PING = {
  status: 'ready',
  error: null,
  data: { latest_ping: { recorded_at: PING_TIME } },
};
const WITHOUT_PING = { status: 'ready', error: null, data: null };

test.each([
  [STALE_LOCATION_MS - 1, null],
  [STALE_LOCATION_MS, { since: PING_TIME, cause: 'ping_timeout' }],
])('a ping age of %i ms gives %j', (pingAgeMs, expected) => {
  expect(getStaleness(ARRIVED_ORDER, WITH_PING, PING_TIME + pingAgeMs)).toEqual(expected);
});

test('a listener error makes a recent ping stale', () => {
  const tracking = { ...WITH_PING, status: 'stale', error: new Error('unavailable') };
  expect(getStaleness(ARRIVED_ORDER, tracking, PING_TIME)).toEqual({
    since: PING_TIME,
    cause: 'listener',
  });
});

test('without a ping, the timeout counts from the first trip step', () => {
  expect(getStaleness(ARRIVED_ORDER, WITHOUT_PING, NOW + STALE_LOCATION_MS).since).toBe(NOW);
});

test('no ping is due before the first trip step', () => {
  expect(getStaleness(applyCommands([PAY]), WITHOUT_PING, NOW + STALE_LOCATION_MS)).toBeNull();
});
