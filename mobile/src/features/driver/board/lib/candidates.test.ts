import { collections } from '@camelbell/domain';
import { LOAD } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { mergeCandidates } from './candidates';

const SPEC = { collection: collections.loads, filters: [], limit: 2 };
const FULL_RESULT = [LOAD, { ...LOAD, id: 'other' }];

test('a load that both queries return is listed once', () => {
  expect(mergeCandidates({ primary: SPEC, secondary: SPEC }, [LOAD], [LOAD]).loads).toEqual([LOAD]);
});

test('results below their limits are not truncated', () => {
  expect(mergeCandidates({ primary: SPEC, secondary: SPEC }, [LOAD], [LOAD]).isTruncated).toBe(
    false,
  );
});

test('a result at either limit is truncated', () => {
  expect(mergeCandidates({ primary: SPEC }, FULL_RESULT, []).isTruncated).toBe(true);
  expect(mergeCandidates({ primary: SPEC, secondary: SPEC }, [], FULL_RESULT).isTruncated).toBe(
    true,
  );
});

test('the narrowed radius is complete until new loads fill the primary query', () => {
  const plan = { primary: SPEC, narrowedRadiusKm: 20 };
  expect(mergeCandidates(plan, [LOAD], []).completeRadiusKm).toBe(20);
  expect(mergeCandidates(plan, FULL_RESULT, []).completeRadiusKm).toBeNull();
});
