import { describe, expect, it } from 'vitest';
import {
  calculateCharges,
  calculateInfoFee,
  calculatePoints,
  calculatePremium,
  getDriverTotal,
  getShipperTotal,
  splitPayment,
} from './charges';

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** The oracle: `amount * numerator / denominator` in BigInt, with halves rounded up. */
function calculateExactShare(amount, numerator, denominator) {
  const product = BigInt(amount) * numerator;
  const roundsUp = 2n * (product % denominator) >= denominator;
  return Number(product / denominator + (roundsUp ? 1n : 0n));
}

describe('calculateInfoFee', () => {
  it.each([
    [50, 20],
    [409, 20],
    [410, 21],
    [2000, 100],
    [5989, 299],
    [5990, 300],
    [200_000, 300],
  ])('charges freight of ¥%i a fee of ¥%i', (freight, expected) => {
    expect(calculateInfoFee(freight)).toBe(expected);
  });

  it('is exact for every allowed price', () => {
    const mismatches = listIntegers(50, 200_000).filter((freight) => {
      const expected = Math.min(300, Math.max(20, calculateExactShare(freight, 5n, 100n)));
      return calculateInfoFee(freight) !== expected;
    });
    expect(mismatches).toEqual([]);
  });
});

describe('calculatePremium', () => {
  it.each([
    [1, 5],
    [24_999, 7],
    [25_000, 8],
    [100_000, 30],
    [1_000_000, 300],
  ])('charges cargo worth ¥%i a premium of ¥%i', (cargoValue, expected) => {
    expect(calculatePremium(cargoValue)).toBe(expected);
  });

  it('is exact for every allowed cargo value', { timeout: 60_000 }, () => {
    const mismatches = listIntegers(1, 1_000_000).filter(
      (value) => calculatePremium(value) !== Math.max(5, calculateExactShare(value, 3n, 10_000n)),
    );
    expect(mismatches).toEqual([]);
  });

  it('throws above the insurable value instead of capping it', () => {
    expect(() => calculatePremium(1_000_001)).toThrow(RangeError);
  });
});

describe('calculatePoints', () => {
  it.each([
    [0, 0],
    [59, 5],
    [2000, 200],
  ])('grants freight of ¥%i %i points', (freight, expected) => {
    expect(calculatePoints(freight)).toBe(expected);
  });
});

describe('totals', () => {
  it('charges the shipper freight, fee and premium', () => {
    expect(getShipperTotal(calculateCharges(2000, 100_000))).toBe(2130);
  });

  it('charges no premium for uninsured cargo', () => {
    expect(calculateCharges(2000, null).premium_cny).toBe(0);
  });

  it('pays the driver freight and fee', () => {
    expect(getDriverTotal(calculateCharges(2000, 100_000))).toBe(2100);
  });
});

describe('splitPayment', () => {
  it.each([
    [0, 0, 2130],
    [500, 500, 1630],
    [9000, 2130, 0],
  ])('with ¥%i available spends ¥%i and collects ¥%i', (available, fromWalletCny, shortfallCny) => {
    expect(splitPayment(2130, available)).toEqual({ fromWalletCny, shortfallCny });
  });
});
