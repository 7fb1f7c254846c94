import { getDistanceKm } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { listCities } from './divisions';
import { resolvePlace } from './locate';

function getPlace(code: string) {
  return resolvePlace({ code, address: '', pin: null });
}

test('lists all 337 prefecture-level cities', () => {
  expect(listCities().filter(({ code }) => code.endsWith('00'))).toHaveLength(337);
});

test('gives every city its own centre', () => {
  const centers = listCities().map(({ lat, lng }) => `${lat},${lng}`);
  expect(new Set(centers).size).toBe(centers.length);
});

test.each([
  ['440605', { city: '佛山', district: '南海区', district_en: 'Nanhai', province: '广东' }],
  ['610100', { city_en: "Xi'an", province_en: 'Shaanxi' }],
  ['653000', { city: '克孜勒苏', city_en: 'Kizilsu', province: '新疆' }],
  ['420528', { district: '长阳县', district_en: 'Changyang' }],
  ['310112', { district_en: 'Minhang' }],
  ['150521', { district_en: 'Horqin Left Middle Banner' }],
])('names %s as a freight board does', (code, names) => {
  expect(getPlace(code)).toMatchObject(names);
});

test.each([
  ['a district of a municipality', '110105', '110100'],
  ['a county of a municipality', '500235', '500100'],
  ['a province-administered county', '429004', '429004'],
])('gives %s its city code', (_title, code, cityCode) => {
  expect(getPlace(code).city_code).toBe(cityCode);
});

test.each([
  ['阿坝', '513200', '513201'],
  ['红河', '532500', '532503'],
  ['甘孜', '513300', '513301'],
])('centres %s on its seat, not on the county of the same name', (_name, cityCode, seatCode) => {
  expect(getDistanceKm(getPlace(cityCode), getPlace(seatCode))).toBeLessThan(10);
});
