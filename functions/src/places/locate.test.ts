import { RefusalError, toPlaceRef } from '@camelbell/domain';
import { describe, expect, test } from 'vitest';
import { listCities } from './divisions';
import { resolvePlace, reverseGeocode } from './locate';

const PLACE_UNKNOWN = new RefusalError({ code: 'place_unknown' });
const SHUNDE_PIN = { lat: 22.83412, lng: 113.25871 };

describe('reverseGeocode', () => {
  test('returns the county at the pin, with the exact position', () => {
    expect(reverseGeocode(SHUNDE_PIN)).toMatchObject({
      code: '440606',
      pinned: true,
      ...SHUNDE_PIN,
    });
  });

  test('returns each city at its own centre', () => {
    expect(listCities().filter((city) => reverseGeocode(city).city_code !== city.code)).toEqual([]);
  });

  test.each([
    ['a port on reclaimed land', { lat: 38.96, lng: 118.48 }, '河北'],
    ['a border town', { lat: 22.535, lng: 114.115 }, '广东'],
    ['a desert', { lat: 39, lng: 83.6 }, '新疆'],
  ])('accepts %s', (_title, position, province) => {
    expect(reverseGeocode(position).province).toBe(province);
  });

  test.each([
    ['the open sea', { lat: 35, lng: 123 }],
    ['Hong Kong', { lat: 22.32, lng: 114.17 }],
    ['Taipei', { lat: 25.03, lng: 121.56 }],
    ['Ulaanbaatar', { lat: 47.92, lng: 106.92 }],
    ['the null position', { lat: 0, lng: 0 }],
  ])('refuses %s', (_title, position) => {
    expect(() => reverseGeocode(position)).toThrow(PLACE_UNKNOWN);
  });
});

describe('resolvePlace', () => {
  test('restores a pinned place from its reference', () => {
    const place = { ...reverseGeocode(SHUNDE_PIN), address: '3号仓' };
    expect(resolvePlace(toPlaceRef(place))).toEqual(place);
  });

  test('keeps the code when the pin is near its division', () => {
    expect(resolvePlace({ code: '440600', address: '', pin: SHUNDE_PIN }).code).toBe('440600');
  });

  test('takes the division at the pin when the code is far from it', () => {
    expect(resolvePlace({ code: '110105', address: '', pin: SHUNDE_PIN }).code).toBe('440606');
  });

  test.each(['999999', '440000'])('refuses the code %s', (code) => {
    expect(() => resolvePlace({ code, address: '', pin: null })).toThrow(PLACE_UNKNOWN);
  });
});
