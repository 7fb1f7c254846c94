import { DAY_MS, getChinaDayStart } from '@camelbell/domain';
import { CHANGSHA, FOSHAN, NOW, VEHICLE } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import { toRegion } from '@/features/common/place-search/lib/regions';
import {
  addRecentRegion,
  countActiveFilters,
  DEFAULT_FILTERS,
  isPagedView,
  isProximityView,
  resolveFilters,
  toLoadCriteria,
  type BoardFilters,
} from './filters';

const CONTEXT = { position: FOSHAN, truck: VEHICLE, now: NOW };
const TODAY = getChinaDayStart(NOW);
const FOSHAN_CITY = toRegion(FOSHAN, 'city');
const HUNAN = toRegion(CHANGSHA, 'province');

function buildFilters(overrides: Partial<BoardFilters>): BoardFilters {
  return { ...DEFAULT_FILTERS, ...overrides };
}

describe('resolveFilters', () => {
  test('keeps filters that can apply', () => {
    const saved = buildFilters({
      radiusKm: 50,
      fitsTruck: true,
      loadingDay: TODAY,
      sort: 'nearest',
    });
    expect(resolveFilters(saved, CONTEXT)).toEqual(saved);
  });

  test('drops the radius and the nearest sort without a position', () => {
    const saved = buildFilters({ radiusKm: 50, sort: 'nearest' });
    expect(resolveFilters(saved, { ...CONTEXT, position: null })).toEqual(DEFAULT_FILTERS);
  });

  test('drops fitsTruck without a truck', () => {
    const saved = buildFilters({ fitsTruck: true });
    expect(resolveFilters(saved, { ...CONTEXT, truck: null })).toEqual(DEFAULT_FILTERS);
  });

  test('drops a loading day that has passed', () => {
    const saved = buildFilters({ loadingDay: TODAY - DAY_MS });
    expect(resolveFilters(saved, CONTEXT)).toEqual(DEFAULT_FILTERS);
  });
});

describe('isPagedView', () => {
  test('origin, destination and truck type page', () => {
    expect(
      isPagedView(buildFilters({ originCity: FOSHAN_CITY, dest: HUNAN, truckType: 'box' })),
    ).toBe(true);
  });

  test.each<Partial<BoardFilters>>([
    { radiusKm: 50 },
    { fitsTruck: true },
    { loadingDay: TODAY },
    { sort: 'best_rate' },
  ])('%o does not page', (overrides) => {
    expect(isPagedView(buildFilters(overrides))).toBe(false);
  });
});

test('the best rate is searched around the driver unless an origin city is set', () => {
  expect(isProximityView(buildFilters({ sort: 'best_rate' }))).toBe(true);
  expect(isProximityView(buildFilters({ sort: 'best_rate', originCity: FOSHAN_CITY }))).toBe(false);
});

test("fitsTruck queries the type of the driver's truck", () => {
  expect(toLoadCriteria(buildFilters({ fitsTruck: true }), VEHICLE).truckType).toBe('stake');
});

test('the sort does not count as a filter', () => {
  expect(countActiveFilters(buildFilters({ dest: HUNAN, fitsTruck: true, sort: 'nearest' }))).toBe(
    2,
  );
});

test('a region that is chosen again moves to the front of the recent ones', () => {
  expect(addRecentRegion([FOSHAN_CITY, HUNAN], HUNAN)).toEqual([HUNAN, FOSHAN_CITY]);
});
