import { MAX_SAVED_PLACES } from '@camelbell/domain';
import { FOSHAN } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { findFreeSlot, findSavedPlace, matchesQuery } from './savedPlaces';

const FULL_LIST = Array.from({ length: MAX_SAVED_PLACES }, (_, index) => ({
  id: String(index),
  label: '',
  place: FOSHAN,
  saved_at: index,
}));

test('a full list has no free slot', () => {
  expect(findFreeSlot(FULL_LIST)).toBeNull();
});

test('the slot of a removed place is reused', () => {
  expect(findFreeSlot(FULL_LIST.filter(({ id }) => id !== '41'))).toBe('41');
});

test('a pinned place differs from the centre of its division', () => {
  expect(findSavedPlace(FULL_LIST, { ...FOSHAN, pinned: true })).toBeUndefined();
});

test.each([
  ['', true],
  ['ＦＯＳ', true],
  ['佛山 季华', true],
  ['一号仓', true],
  ['长沙', false],
])('the query "%s" matches: %s', (query, expected) => {
  expect(matchesQuery(query, { ...FOSHAN, address: '季华路8号' }, '一号仓库')).toBe(expected);
});
