import { encodePolyline, HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import {
  applyCommands,
  CHANGSHA,
  DELIVER,
  FOSHAN,
  LOAD,
  MARK_LOADED,
  NOW,
  PAY,
} from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { estimateArrival } from './arrival';

// The route is 690 km and takes 10 hours.
const MIDPOINT = { lat: (FOSHAN.lat + CHANGSHA.lat) / 2, lng: (FOSHAN.lng + CHANGSHA.lng) / 2 };

function buildTrip(commands, routePath = [FOSHAN, CHANGSHA]) {
  const order = applyCommands(commands);
  return { ...order, load: { ...order.load, route_polyline: encodePolyline(routePath) } };
}

function buildPing({ lat, lng }, recorded_at) {
  return { order_id: 'order', lat, lng, speed_kmh: 70, recorded_at };
}

test('before Loaded, the trip starts with the loading window', () => {
  const estimate = estimateArrival(buildTrip([PAY]), buildPing(MIDPOINT, NOW), NOW);
  expect(estimate).toEqual({ arrivalAt: LOAD.load_from + 10 * HOUR_MS, remainingKm: null });
});

test('at the midpoint, half the distance and duration remain', () => {
  const now = NOW + 7 * HOUR_MS;
  const estimate = estimateArrival(buildTrip([PAY, MARK_LOADED]), buildPing(MIDPOINT, now), now);
  expect(estimate.remainingKm).toBeCloseTo(345, 0);
  expect((estimate.arrivalAt - now) / HOUR_MS).toBeCloseTo(5, 1);
});

test('a position from before Loaded is not progress', () => {
  const ping = buildPing(MIDPOINT, NOW - HOUR_MS);
  const { arrivalAt } = estimateArrival(buildTrip([PAY, MARK_LOADED]), ping, NOW);
  expect(arrivalAt).toBe(NOW + 10 * HOUR_MS);
});

test('a truck at the destination arrives now, not in the past', () => {
  const now = NOW + 2 * MINUTE_MS;
  const estimate = estimateArrival(buildTrip([PAY, MARK_LOADED]), buildPing(CHANGSHA, NOW), now);
  expect(estimate.arrivalAt).toBe(now);
});

test('there is no arrival time once a silent truck is overdue', () => {
  const now = NOW + 6 * HOUR_MS;
  const estimate = estimateArrival(buildTrip([PAY, MARK_LOADED]), buildPing(MIDPOINT, NOW), now);
  expect(estimate.arrivalAt).toBeNull();
});

test('a route line of zero length gives the whole duration', () => {
  const order = buildTrip([PAY, MARK_LOADED], [FOSHAN, FOSHAN]);
  expect(estimateArrival(order, buildPing(FOSHAN, NOW), NOW).arrivalAt).toBe(NOW + 10 * HOUR_MS);
});

test('a delivered order has no estimate', () => {
  const order = buildTrip([PAY, MARK_LOADED, DELIVER]);
  expect(estimateArrival(order, null, NOW)).toEqual({ arrivalAt: null, remainingKm: null });
});
