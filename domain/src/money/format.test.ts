import { expect, it } from 'vitest';
import { formatYuan } from './format';

it.each([
  [0, '¥0'],
  [999, '¥999'],
  [2130, '¥2,130'],
  [-2130, '-¥2,130'],
  [1_000_000, '¥1,000,000'],
])('formats %i as %s', (amount, expected) => {
  expect(formatYuan(amount)).toBe(expected);
});
