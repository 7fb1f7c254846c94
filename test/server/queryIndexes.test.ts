/// <reference types="vite/client" />
import { describe, expect, test } from 'vitest';
import indexFile from '../../firestore.indexes.json';
import type { QuerySpec } from '../../mobile/src/shared/api/queries/querySpec';
import { QUERY_ARGUMENTS } from '../support/clientQueries';
import { subtractIndexes, type CompositeIndex } from '../support/indexUsage';

// The emulator enforces neither indexes nor exemptions, so the app's queries are checked as data.

type Spec = QuerySpec<Record<string, string>>;

const RANGE_OPERATORS = ['<', '<=', '>', '>='];
const MAX_QUERY_COMPONENTS = 100;

const queryModules = import.meta.glob<Record<string, (...args: unknown[]) => Spec>>(
  ['../../mobile/src/shared/api/queries/**/*.ts', '!**/*.test.ts'],
  { eager: true },
);
const queryFunctions = Object.values(queryModules)
  .flatMap((queryModule) => Object.entries(queryModule))
  .filter(([, exportedValue]) => typeof exportedValue === 'function');

function getRequiredIndex({ collection, filters, orderBy }: Spec): CompositeIndex {
  const filterFields = filters
    .filter(({ field }) => field !== orderBy?.field)
    .map(({ field, operator }) =>
      operator.startsWith('array-contains')
        ? { fieldPath: field, arrayConfig: 'CONTAINS' }
        : { fieldPath: field, order: 'ASCENDING' },
    );
  const order = orderBy?.direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
  return {
    collectionGroup: collection.path.split('/').at(-1)!,
    fields: orderBy ? [...filterFields, { fieldPath: orderBy.field, order }] : filterFields,
  };
}

/** An exemption affects single-field indexes only. A field inherits its parent's, then that of `*`. */
function isDisabledByExemption({
  collectionGroup,
  fields: [field, ...otherFields],
}: CompositeIndex) {
  if (field === undefined || otherFields.length > 0) return false;
  const overrides = indexFile.fieldOverrides.filter(
    (override) => override.collectionGroup === collectionGroup,
  );
  const [override] = [field.fieldPath, field.fieldPath.split('.')[0], '*'].flatMap((path) =>
    overrides.filter(({ fieldPath }) => fieldPath === path),
  );
  if (override === undefined) return false;
  return !override.indexes.some(
    ({ order, queryScope }) => queryScope === 'COLLECTION' && order === field.order,
  );
}

/** Counts filters in disjunctive normal form, two sort orders and the parent path. */
function countQueryComponents({ filters }: Spec): number {
  const disjunctionCount = filters.reduce((count, { value }) => count * [value].flat().length, 1);
  return disjunctionCount * filters.length + 3;
}

test('QUERY_ARGUMENTS lists every query function', () => {
  expect(Object.keys(QUERY_ARGUMENTS).sort()).toEqual(queryFunctions.map(([name]) => name).sort());
});

describe.each(queryFunctions)('%s', (name, selectQuery) => {
  const specs = (QUERY_ARGUMENTS[name] ?? []).map((args) => selectQuery(...args));
  const requiredIndexes = specs.map(getRequiredIndex);

  test('has a limit', () => {
    expect(specs.filter(({ limit }) => !Number.isInteger(limit) || limit < 1)).toEqual([]);
  });

  test('has its composite indexes in firestore.indexes.json', () => {
    const compositeIndexes = requiredIndexes.filter(({ fields }) => fields.length > 1);
    expect(subtractIndexes(compositeIndexes, indexFile.indexes)).toEqual([]);
  });

  test('needs no index that a field exemption disables', () => {
    expect(requiredIndexes.filter(isDisabledByExemption)).toEqual([]);
  });

  test('has a range filter on its sort field only', () => {
    const unsortedRanges = specs.flatMap(({ filters, orderBy }) =>
      filters.filter(
        ({ field, operator }) => RANGE_OPERATORS.includes(operator) && field !== orderBy?.field,
      ),
    );
    expect(unsortedRanges).toEqual([]);
  });

  test("stays within Firestore's 100 query components", () => {
    expect(Math.max(...specs.map(countQueryComponents))).toBeLessThanOrEqual(MAX_QUERY_COMPONENTS);
  });
});
