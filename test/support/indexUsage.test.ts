import { expect, test } from 'vitest';
import { subtractIndexes } from './indexUsage';

const STATUS = { fieldPath: 'status', order: 'ASCENDING' };
const SHIPPER = { fieldPath: 'shipper_id', order: 'ASCENDING' };
const NEWEST_FIRST = { fieldPath: 'created_at', order: 'DESCENDING' };
const USED_INDEX = { collectionGroup: 'loads', fields: [SHIPPER, STATUS, NEWEST_FIRST] };

test('an index with its equality fields in another order covers the query', () => {
  const declaredIndex = { ...USED_INDEX, fields: [STATUS, SHIPPER, NEWEST_FIRST] };

  expect(subtractIndexes([USED_INDEX], [declaredIndex])).toEqual([]);
});

test.each([
  ['collection', { collectionGroup: 'orders' }],
  ['direction', { fields: [SHIPPER, STATUS, { ...NEWEST_FIRST, order: 'ASCENDING' }] }],
  ['last field', { fields: [NEWEST_FIRST, SHIPPER, STATUS] }],
])('an index with another %s does not cover the query', (_difference, overrides) => {
  expect(subtractIndexes([USED_INDEX], [{ ...USED_INDEX, ...overrides }])).toEqual([USED_INDEX]);
});
