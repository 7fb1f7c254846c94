import { DAY_MS, estimateEmptyDistanceKm, getChinaDayStart, type Load } from '@camelbell/domain';
import { CHANGSHA, FOSHAN, LOAD, NOW, VEHICLE } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import { DEFAULT_FILTERS, type BoardFilters } from './filters';
import { getEmptyDistanceKm, getRatePerKm, rankLoads } from './ranking';

const TOMORROW = getChinaDayStart(NOW) + DAY_MS;
const DISTANT_LOAD = { ...LOAD, origin: CHANGSHA, target_price_cny: 3000, created_at: NOW + 1 };

function rankFromFoshan(loads: Load[], overrides: Partial<BoardFilters> = {}) {
  const context = { position: FOSHAN, truck: VEHICLE, now: NOW };
  return rankLoads(loads, { ...DEFAULT_FILTERS, ...overrides }, context);
}

describe('filtering', () => {
  test('a load is hidden from load_to while its status is still open', () => {
    expect(rankFromFoshan([LOAD, { ...LOAD, load_to: NOW }])).toEqual([LOAD]);
  });

  test('the radius is compared with the distance on the card', () => {
    const radiusKm = estimateEmptyDistanceKm(FOSHAN, CHANGSHA);
    expect(rankFromFoshan([DISTANT_LOAD], { radiusKm })).toHaveLength(1);
    expect(rankFromFoshan([DISTANT_LOAD], { radiusKm: radiusKm - 1 })).toHaveLength(0);
  });

  test.each([{ weight_t: 19 }, { min_length_m: 13 }])(
    'fitsTruck hides a load with %o',
    (overrides) => {
      expect(rankFromFoshan([LOAD, { ...LOAD, ...overrides }], { fitsTruck: true })).toEqual([
        LOAD,
      ]);
    },
  );

  test('a window that spans the loading day matches it', () => {
    const load = { ...LOAD, load_to: TOMORROW + 2 * DAY_MS };
    expect(rankFromFoshan([load], { loadingDay: TOMORROW })).toEqual([load]);
  });

  test('a window that only touches the loading day does not match it', () => {
    const earlier = { ...LOAD, load_to: TOMORROW };
    const later = { ...LOAD, load_from: TOMORROW + DAY_MS, load_to: TOMORROW + 2 * DAY_MS };
    expect(rankFromFoshan([earlier, later], { loadingDay: TOMORROW })).toEqual([]);
  });
});

describe('sorting', () => {
  test('newest sorts by created_at', () => {
    expect(rankFromFoshan([LOAD, DISTANT_LOAD])).toEqual([DISTANT_LOAD, LOAD]);
  });

  test('nearest sorts by the empty leg', () => {
    expect(rankFromFoshan([DISTANT_LOAD, LOAD], { sort: 'nearest' })).toEqual([LOAD, DISTANT_LOAD]);
  });

  test('a long empty leg outweighs a higher price in best_rate', () => {
    expect(rankFromFoshan([DISTANT_LOAD, LOAD], { sort: 'best_rate' })).toEqual([
      LOAD,
      DISTANT_LOAD,
    ]);
  });

  test('a load without a target price is last in best_rate', () => {
    const unpriced = { ...LOAD, target_price_cny: null };
    expect(rankFromFoshan([unpriced, LOAD], { sort: 'best_rate' })).toEqual([LOAD, unpriced]);
  });
});

describe('without a position', () => {
  test('there is no distance', () => {
    expect(getEmptyDistanceKm(LOAD, null)).toBeNull();
  });

  test('the rate counts the loaded distance only', () => {
    expect(getRatePerKm({ ...LOAD, distance_km: 500 }, null)).toBe(4);
  });
});
