import { MAX_PASTED_TEXT_LENGTH, placeRefSchema, toPlaceRef } from '@camelbell/domain';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test, vi } from 'vitest';
import { listDivisions, listLineage } from '../divisions';
import { resolvePlace } from '../locate';
import { findPlaceMention } from './findPlaceMention';
import { MAX_RESULT_COUNT, searchPlaces } from './searchPlaces';

vi.setConfig({ testTimeout: 60_000 });

const PARAMETERS = { seed: 2260, numRuns: 150 };

const names = listDivisions().flatMap((division) => [
  division.officialName,
  division.stem,
  division.englishName,
]);
const fragment = fc.oneof(
  fc.nat(names.length - 1).map((index) => names[index]),
  fc.constantFrom(' ', ',', '\n', '市', '镇', '路', '有限公司', '高新区', '13800138000', '收货人:'),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const anyText = fc
  .oneof(
    fc.array(fragment).map((fragments) => fragments.join('')),
    fc.array(fragment, { maxLength: 600, size: 'max' }).map((fragments) => fragments.join('')),
    fragment.map((repeated) => ''.padEnd(MAX_PASTED_TEXT_LENGTH, repeated)),
    fc.string({ unit: 'binary', maxLength: MAX_PASTED_TEXT_LENGTH, size: 'max' }),
  )
  .map((text) => text.slice(0, MAX_PASTED_TEXT_LENGTH));

test('any text gives a short list of distinct places', () => {
  const property = fc.property(anyText, (text) => {
    const codes = searchPlaces(text).map(({ code }) => code);
    expect(codes).toEqual([...new Set(codes)].slice(0, MAX_RESULT_COUNT));
  });
  fc.assert(property, PARAMETERS);
});

test('every search result survives the round trip through a call', () => {
  const property = fc.property(anyText, (text) => {
    const places = searchPlaces(text);
    expect(places.map((place) => resolvePlace(v.parse(placeRefSchema, toPlaceRef(place))))).toEqual(
      places,
    );
  });
  fc.assert(property, PARAMETERS);
});

test('a mention never extends past the end of the text', () => {
  const property = fc.property(anyText, fc.nat(), (text, offset) => {
    const startIndex = offset % (text.length + 1);
    const length = findPlaceMention(text, startIndex)?.length ?? 0;
    expect(startIndex + length).toBeLessThanOrEqual(text.length);
  });
  fc.assert(property, PARAMETERS);
});

test('every city and county is the first result for its full name', () => {
  const missed = listDivisions()
    .filter(({ level }) => level !== 'province')
    .map((division) => ({
      code: division.code,
      fullName: listLineage(division)
        .reverse()
        .map(({ officialName }) => officialName)
        .join(''),
    }))
    .filter(({ code, fullName }) => searchPlaces(fullName)[0]?.code !== code);
  expect(missed).toEqual([]);
});
