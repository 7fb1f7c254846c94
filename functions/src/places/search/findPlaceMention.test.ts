import { expect, test } from 'vitest';
import { findPlaceMention } from './findPlaceMention';

test.each([
  ['南海狮山→长沙雨花', '440605', 4],
  ['唐山发郑州', '130200', 2],
  ['山东临沂到北京', '371300', 4],
  ['佛山 南海 瓷砖', '440605', 5],
  ['上海-浦东', '310100', 2],
  ['虎门到长沙', '441900', 2],
  ['泉州石材', '350500', 2],
])('reads the longest name at the start of %s', (text, code, length) => {
  expect(findPlaceMention(text, 0)).toMatchObject({ place: { code }, length, ambiguous: false });
});

test('starts at startIndex', () => {
  expect(findPlaceMention('唐山发郑州', 3)?.place.city).toBe('郑州');
});

test('returns the township as the street line', () => {
  expect(findPlaceMention('顺德乐从到长沙', 0)?.place.address).toBe('乐从');
});

test.each(['朝阳', '鼓楼区'])('marks %s as ambiguous', (text) => {
  expect(findPlaceMention(text, 0)?.ambiguous).toBe(true);
});

test.each(['瓷砖', '平板', '明天', '大理石20吨', '合作愉快', '海南到北京', '南京路', '发郑州'])(
  'finds no place at the start of %s',
  (text) => {
    expect(findPlaceMention(text, 0)).toBeNull();
  },
);
