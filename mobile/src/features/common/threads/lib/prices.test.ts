import { calculateCharges } from '@camelbell/domain';
import { describe, expect, test } from 'vitest';
import {
  getInitialPrice,
  getMidpointPrice,
  getNamedPrices,
  getPriceSteps,
  getRepeatedCounterPrice,
  getRoleTotal,
  isOfferAtLeastAsGood,
  listCounterPrices,
} from './prices';

describe('getNamedPrices', () => {
  test('uses the target price until the shipper makes an offer', () => {
    expect(getNamedPrices(null, 2000)).toEqual({ shipper: 2000, driver: null });
  });

  test('prefers her offer to the target price', () => {
    const thread = { last_prices_cny: { shipper: 2100, driver: 2400 } };
    expect(getNamedPrices(thread, 2000)).toEqual({ shipper: 2100, driver: 2400 });
  });
});

describe('getInitialPrice', () => {
  test("starts from the role's own last price", () => {
    expect(getInitialPrice({ shipper: 2000, driver: 2400 }, 'driver')).toBe(2400);
  });

  test("falls back to the other role's price", () => {
    expect(getInitialPrice({ shipper: 2000, driver: null }, 'driver')).toBe(2000);
  });

  test('invents no price', () => {
    expect(getInitialPrice({ shipper: null, driver: null }, 'driver')).toBeNull();
  });
});

test.each([
  [499, 10, 50],
  [500, 50, 100],
  [5_000, 100, 500],
  [20_000, 500, 1_000],
])('getPriceSteps(%i) returns %i and %i', (priceCny, smallCny, largeCny) => {
  expect(getPriceSteps(priceCny)).toEqual({ smallCny, largeCny });
});

describe('getMidpointPrice', () => {
  test('rounds to ten yuan', () => {
    expect(getMidpointPrice({ shipper: 2000, driver: 2350 })).toBe(2180);
  });

  test.each([
    ['a price is missing', null, 2400],
    ['the prices are equal', 2000, 2000],
    ['the shipper offers more than the quote', 2400, 2000],
    ['rounding reaches one of the prices', 2000, 2010],
  ])('returns null if %s', (_case, shipper, driver) => {
    expect(getMidpointPrice({ shipper, driver })).toBeNull();
  });
});

describe('listCounterPrices', () => {
  test('steps down from the quote for the shipper', () => {
    expect(listCounterPrices({ shipper: null, driver: 2400 }, 'shipper')).toEqual([2300, 2200]);
  });

  test("steps up from the shipper's offer for the driver", () => {
    expect(listCounterPrices({ shipper: 2000, driver: 3000 }, 'driver')).toEqual([2100, 2200]);
  });

  test('omits the midpoint, which has its own chip', () => {
    expect(listCounterPrices({ shipper: 2000, driver: 2400 }, 'shipper')).toEqual([2300]);
  });

  test("omits a price below the shipper's own", () => {
    expect(listCounterPrices({ shipper: 2250, driver: 2400 }, 'shipper')).toEqual([2300]);
  });

  test('omits a price below the minimum', () => {
    expect(listCounterPrices({ shipper: null, driver: 120 }, 'shipper')).toEqual([70]);
  });
});

test.each([
  ['shipper', 2399, false],
  ['shipper', 2400, true],
  ['driver', 2401, false],
  ['driver', 2400, true],
] as const)('isOfferAtLeastAsGood(%s, 2400, %i) is %s', (role, priceCny, expected) => {
  expect(isOfferAtLeastAsGood(role, 2400, priceCny)).toBe(expected);
});

test.each([
  ['shipper', 2130],
  ['driver', 2100],
] as const)('getRoleTotal of insured freight for the %s is %i', (role, expected) => {
  expect(getRoleTotal(calculateCharges(2000, 100_000), role)).toBe(expected);
});

test.each([
  { shipper: null, driver: 2400, expected: 2100 },
  { shipper: null, driver: 2100, expected: null },
  { shipper: 2200, driver: 2400, expected: null },
])(
  'after a counter-offer of 2100 to a rival, prices $shipper and $driver suggest $expected',
  ({ expected, ...prices }) => {
    expect(getRepeatedCounterPrice({ last_prices_cny: prices }, 2100)).toBe(expected);
  },
);
