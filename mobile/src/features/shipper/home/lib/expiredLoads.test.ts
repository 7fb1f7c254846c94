import { DAY_MS } from '@camelbell/domain';
import { LOAD } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { listLoadsToRepost, REPOST_REMINDER_DURATION_MS } from './expiredLoads';

const REPOST = { ...LOAD, load_to: LOAD.load_to + DAY_MS };

test('an expired load is listed beside other cargo on its route', () => {
  const otherCargo = { ...REPOST, cargo_name: '玻璃' };
  expect(listLoadsToRepost([LOAD], [otherCargo], LOAD.load_to)).toEqual([LOAD]);
});

test('a load that was posted again is not listed', () => {
  expect(listLoadsToRepost([LOAD], [REPOST], LOAD.load_to)).toEqual([]);
});

test('a load is not listed a day after it expired', () => {
  expect(listLoadsToRepost([LOAD], [], LOAD.load_to + REPOST_REMINDER_DURATION_MS)).toEqual([]);
});
