import type { AvailableTruck } from '@camelbell/domain';
import { buildOrder, CHANGSHA, FOSHAN, NOW, VEHICLE } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import { filterAvailableTrucks, getMapViewport, getSearchArea } from './nearbyTrucks';

const FOSHAN_TRUCK: AvailableTruck = {
  driver_id: 'driver',
  driver: buildOrder().driver,
  truck: VEHICLE,
  position: FOSHAN,
  geo_cells: [],
  updated_at: NOW,
  expires_at: NOW + 1,
};
const CHANGSHA_TRUCK = { ...FOSHAN_TRUCK, position: CHANGSHA };

describe('getSearchArea', () => {
  test("prefers the device's position", () => {
    expect(getSearchArea(CHANGSHA, FOSHAN)?.center).toEqual({
      lat: CHANGSHA.lat,
      lng: CHANGSHA.lng,
    });
  });

  test('falls back to the last origin', () => {
    expect(getSearchArea(null, FOSHAN)?.center).toEqual({ lat: FOSHAN.lat, lng: FOSHAN.lng });
  });

  test('returns null without either', () => {
    expect(getSearchArea(null, null)).toBeNull();
  });
});

describe('filterAvailableTrucks', () => {
  test('drops a truck outside the radius', () => {
    const area = getSearchArea(FOSHAN, null);
    expect(filterAvailableTrucks([FOSHAN_TRUCK, CHANGSHA_TRUCK], area, NOW)).toEqual([
      FOSHAN_TRUCK,
    ]);
  });

  test('keeps every truck without an area', () => {
    expect(filterAvailableTrucks([FOSHAN_TRUCK, CHANGSHA_TRUCK], null, NOW)).toHaveLength(2);
  });

  test('drops a truck at expires_at', () => {
    expect(filterAvailableTrucks([FOSHAN_TRUCK], null, FOSHAN_TRUCK.expires_at)).toEqual([]);
  });
});

test('the map zooms in when a truck is close', () => {
  const center = { lat: 23, lng: 113 };
  expect(getMapViewport({ center, radiusKm: 60 }, [{ position: center }]).radiusKm).toBe(20);
});

test('the map includes the nearest truck when it is 50 km away', () => {
  const area = { center: { lat: 23, lng: 113 }, radiusKm: 60 };
  const truck = { position: { lat: 23.45, lng: 113 } };
  expect(getMapViewport(area, [truck]).radiusKm).toBeGreaterThan(50);
});
