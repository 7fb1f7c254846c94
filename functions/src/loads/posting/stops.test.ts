import { expect, test } from 'vitest';
import { findStops, MAX_NAME_LOOKUPS } from './stops';

test('the scan ends after MAX_NAME_LOOKUPS names', () => {
  expect(findStops('佛山 '.repeat(600))).toHaveLength(MAX_NAME_LOOKUPS);
});

test('words that name no place do not count against the limit', () => {
  const stops = findStops(`${'瓷砖 tiles '.repeat(200)}佛山到长沙`);

  expect(stops.map(({ name }) => name)).toEqual(['佛山', '长沙']);
});
