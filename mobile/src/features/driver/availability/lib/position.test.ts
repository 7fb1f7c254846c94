import { buildOrder, CHANGSHA, FOSHAN, NOW, VEHICLE } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import { getActiveAvailability, resolveDriverPosition } from './position';

const CITY_AVAILABILITY = {
  driver_id: 'driver',
  driver: buildOrder().driver,
  truck: VEHICLE,
  position: CHANGSHA,
  geo_cells: [],
  updated_at: NOW,
  expires_at: NOW + 1,
};
const GPS_AVAILABILITY = { ...CITY_AVAILABILITY, position: { ...CHANGSHA, pinned: true } };

test('availability lapses at expires_at', () => {
  expect(getActiveAvailability(CITY_AVAILABILITY, NOW)).toBe(CITY_AVAILABILITY);
  expect(getActiveAvailability(CITY_AVAILABILITY, NOW + 1)).toBeNull();
});

describe('resolveDriverPosition', () => {
  test('a chosen city overrides GPS', () => {
    expect(resolveDriverPosition(FOSHAN, CITY_AVAILABILITY)).toEqual({
      position: CHANGSHA,
      chosenCity: CHANGSHA,
    });
  });

  test('the current GPS position overrides a published one', () => {
    expect(resolveDriverPosition(FOSHAN, GPS_AVAILABILITY).position).toBe(FOSHAN);
  });

  test('a published GPS position is not reused without a current one', () => {
    expect(resolveDriverPosition(null, GPS_AVAILABILITY).position).toBeNull();
  });

  test('a polar position is ignored', () => {
    expect(resolveDriverPosition({ lat: 78, lng: 15 }, null).position).toBeNull();
  });
});
