import { NOW } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { convertPricePerTonne, estimateCharges, exceedsSingleTruck } from './estimates';
import { createBlankValues } from './formValues';

const VALUES = { ...createBlankValues(NOW), weight_t: '10', target_price_cny: '¥2,000' };

test('the charges include the premium of insured cargo', () => {
  expect(estimateCharges({ ...VALUES, insured: true, cargo_value_cny: '10万' })).toEqual({
    freight_cny: 2000,
    info_fee_cny: 100,
    premium_cny: 30,
  });
});

test('there is no total while the cargo value is above the limit', () => {
  expect(estimateCharges({ ...VALUES, insured: true, cargo_value_cny: '101万' })).toBeNull();
});

test.each([
  ['32', false],
  ['32.5吨', true],
  ['', false],
])('a weight of "%s" exceeds one truck: %s', (weight_t, expected) => {
  expect(exceedsSingleTruck({ ...VALUES, weight_t })).toBe(expected);
});

test('a price per tonne is applied while the price equals its total', () => {
  expect(convertPricePerTonne(VALUES, 200)).toEqual({
    weightT: 10,
    totalCny: 2000,
    isApplied: true,
  });
});

test('a changed weight gives a new total that is not applied', () => {
  expect(convertPricePerTonne({ ...VALUES, weight_t: '8.7' }, 185)).toEqual({
    weightT: 8.7,
    totalCny: 1610,
    isApplied: false,
  });
});
