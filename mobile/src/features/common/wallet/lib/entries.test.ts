import { expect, test } from 'vitest';
import { groupByMonth } from './entries';

function listMonthStarts(times) {
  const txns = times.map((time) => ({ created_at: Date.parse(time) }));
  return groupByMonth(txns).map(({ startsMonth }) => startsMonth);
}

test('a month ends at midnight in China', () => {
  const times = ['2027-03-05T12:00+08:00', '2027-03-01T00:00+08:00', '2027-02-28T23:59+08:00'];

  expect(listMonthStarts(times)).toEqual([true, false, true]);
});

test('the same month of another year is a new group', () => {
  expect(listMonthStarts(['2027-03-05T12:00+08:00', '2026-03-05T12:00+08:00'])).toEqual([
    true,
    true,
  ]);
});
