import * as v from 'valibot';
import { expect, test } from 'vitest';
import { giftFormSchema } from './giftSchema';

const { points_cost, stock_change } = giftFormSchema.entries;

test.each([
  ['', 0],
  ['+10', 10],
  ['－３', -3],
  ['20件', 20],
  ['1,200', 1200],
])('reads the stock change %j as %i', (text, expected) => {
  expect(v.parse(stock_change, text)).toBe(expected);
});

test.each([
  ['0', 'cost_too_low'],
  ['2.5', 'not_an_integer'],
  ['100-200', 'number_not_exact'],
])('refuses the cost %j as %s', (text, issue) => {
  expect(() => v.parse(points_cost, text)).toThrow(issue);
});
