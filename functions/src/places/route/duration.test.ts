import { expect, test } from 'vitest';
import { estimateDrivingMinutes } from './duration';

test.each([
  ['drives a short trip at the local speed', 21, 36],
  ['adds no rest to exactly four hours', 250, 240],
  ['adds a rest after four hours', 320, 300 + 20],
  ['adds a rest for every four hours', 1020, 900 + 60],
])('%s', (_title, distanceKm, expectedMinutes) => {
  expect(estimateDrivingMinutes(distanceKm)).toBe(expectedMinutes);
});
