import { getDistanceKm } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { fromGcj02, toGcj02 } from './gcj02';

const BEIJING = { lat: 39.9073, lng: 116.3913 };

test('a Beijing position is shifted north-east', () => {
  const { latitude, longitude } = toGcj02(BEIJING);
  expect(latitude - BEIJING.lat).toBeCloseTo(0.0014, 3);
  expect(longitude - BEIJING.lng).toBeCloseTo(0.0062, 3);
});

test('a round trip stays within one metre', () => {
  expect(getDistanceKm(fromGcj02(toGcj02(BEIJING)), BEIJING)).toBeLessThan(0.001);
});
