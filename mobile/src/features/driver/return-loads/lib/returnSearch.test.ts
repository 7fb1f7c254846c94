import {
  DAY_MS,
  getEarliestArrival,
  HOUR_MS,
  MAX_RANKED_CANDIDATES,
  MINUTE_MS,
} from '@camelbell/domain';
import {
  applyCommands,
  CHANGSHA,
  DELIVER,
  FOSHAN,
  LOAD,
  MARK_LOADED,
  NOW,
  PAY,
  VEHICLE,
} from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { getOrderSchedule, planReturnSearch, rankReturnLoads } from './returnSearch';

/** Loaded at NOW, with ten hours to drive. */
const LOADED_ORDER = applyCommands([PAY, MARK_LOADED]);
const DELIVERED_ORDER = applyCommands([DELIVER], LOADED_ORDER);
const RETURN_LOAD = { ...LOAD, origin: CHANGSHA, dest: FOSHAN, load_to: NOW + DAY_MS };
const FARTHER_LOAD = { ...RETURN_LOAD, origin: { ...CHANGSHA, lat: 27.8 } };

test('the arrival is counted from Loaded', () => {
  expect(getEarliestArrival(getOrderSchedule(LOADED_ORDER), NOW + HOUR_MS)).toBe(
    NOW + 10 * HOUR_MS,
  );
});

test('a delivered truck is free at once', () => {
  expect(getEarliestArrival(getOrderSchedule(DELIVERED_ORDER), NOW + HOUR_MS)).toBe(NOW + HOUR_MS);
});

test('the queries do not change from one minute to the next', () => {
  expect(planReturnSearch(DELIVERED_ORDER, NOW + MINUTE_MS)).toEqual(
    planReturnSearch(DELIVERED_ORDER, NOW),
  );
});

test('the limits total MAX_RANKED_CANDIDATES', () => {
  const { primary, secondary } = planReturnSearch(LOADED_ORDER, NOW);
  expect(primary.limit + secondary!.limit).toBe(MAX_RANKED_CANDIDATES);
});

test('a load that closes before the arrival is omitted', () => {
  const earlyLoad = { ...RETURN_LOAD, load_to: NOW + 9 * HOUR_MS };
  expect(rankReturnLoads([earlyLoad, RETURN_LOAD], LOADED_ORDER, VEHICLE, NOW)).toEqual([
    RETURN_LOAD,
  ]);
});

test('the shorter empty leg comes first', () => {
  expect(rankReturnLoads([FARTHER_LOAD, RETURN_LOAD], LOADED_ORDER, VEHICLE, NOW)).toEqual([
    RETURN_LOAD,
    FARTHER_LOAD,
  ]);
});

test('a load that fits comes before a nearer one that does not', () => {
  const heavyLoad = { ...RETURN_LOAD, weight_t: 30 };
  expect(rankReturnLoads([heavyLoad, FARTHER_LOAD], LOADED_ORDER, VEHICLE, NOW)).toEqual([
    FARTHER_LOAD,
    heavyLoad,
  ]);
});
