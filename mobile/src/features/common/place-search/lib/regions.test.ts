import { FOSHAN } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { listRegions } from './regions';

const NANHAI = { ...FOSHAN, code: '440605', district: '南海区', district_en: 'Nanhai' };
const CITY = { level: 'city', code: '440600' };
const PROVINCE = { level: 'province', code: '440000' };

test('counties are reduced to their city', () => {
  expect(listRegions([NANHAI, FOSHAN], '南海', false)).toMatchObject([CITY]);
});

test('a city comes before its province', () => {
  expect(listRegions([FOSHAN], '佛山', true)).toMatchObject([CITY, PROVINCE]);
});

test.each(['广东', 'Guangdong'])('the province comes first for "%s"', (query) => {
  expect(listRegions([FOSHAN], query, true)).toMatchObject([PROVINCE, CITY]);
});

test('a municipality is listed only as a city', () => {
  const municipality = { ...FOSHAN, city: '天津市', province: '天津市' };
  expect(listRegions([municipality], '天津', true)).toMatchObject([{ level: 'city' }]);
});
