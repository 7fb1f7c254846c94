import { describe, expect, it } from 'vitest';
import { CHANGSHA, FOSHAN, NOW } from '../testing/fixtures';
import { HOUR_MS } from '../time';
import { getEarliestArrival, hasScheduleConflict, isReturnLoad } from './schedule';

const ZHUZHOU = { lat: 27.83, lng: 113.15 };
const WUHAN = { lat: 30.58, lng: 114.27 };

/** Returns a ten-hour trip whose four-hour loading window opens `startHour` hours after NOW. */
function buildTrip(origin, dest, startHour) {
  const loadFrom = NOW + startHour * HOUR_MS;
  return { origin, dest, load_from: loadFrom, load_to: loadFrom + 4 * HOUR_MS, duration_min: 600 };
}

/** Arrives in Changsha 58 hours after NOW. */
const TRIP = buildTrip(FOSHAN, CHANGSHA, 48);

describe('getEarliestArrival', () => {
  it.each([
    ['the start of a future window', TRIP, 58],
    ['now inside the window', buildTrip(FOSHAN, CHANGSHA, -1), 10],
    ['the time of loading', { ...TRIP, loaded_at: NOW - 3 * HOUR_MS }, 7],
  ])('counts from %s', (_description, trip, expectedHours) => {
    expect(getEarliestArrival(trip, NOW)).toBe(NOW + expectedHours * HOUR_MS);
  });

  it('is never in the past', () => {
    expect(getEarliestArrival({ ...TRIP, loaded_at: NOW - 30 * HOUR_MS }, NOW)).toBe(NOW);
  });
});

describe('isReturnLoad', () => {
  it('accepts a load that starts near the destination and heads back', () => {
    expect(isReturnLoad(TRIP, buildTrip(ZHUZHOU, FOSHAN, 60), NOW)).toBe(true);
  });

  it.each([
    ['starts far from the destination', buildTrip(WUHAN, FOSHAN, 70)],
    ['heads further away', buildTrip(ZHUZHOU, WUHAN, 60)],
    ['closes before the truck arrives', buildTrip(ZHUZHOU, FOSHAN, 50)],
  ])('rejects a load that %s', (_description, load) => {
    expect(isReturnLoad(TRIP, load, NOW)).toBe(false);
  });
});

describe('hasScheduleConflict', () => {
  it.each([
    ['in the same window', buildTrip(FOSHAN, WUHAN, 48), true],
    ['that closes during the empty leg', buildTrip(FOSHAN, WUHAN, 62), true],
    ['that leaves time for the empty leg', buildTrip(FOSHAN, WUHAN, 72), false],
    ['that can be delivered before the trip', buildTrip(FOSHAN, ZHUZHOU, 1), false],
    ['that is a tight return load', buildTrip(ZHUZHOU, FOSHAN, 54.5), false],
  ])('judges a load %s', (_description, load, expected) => {
    expect(hasScheduleConflict(TRIP, load, NOW)).toBe(expected);
  });

  it('does not schedule a load before a trip that is already loaded', () => {
    const loadedTrip = { ...TRIP, loaded_at: NOW };
    expect(hasScheduleConflict(loadedTrip, buildTrip(FOSHAN, ZHUZHOU, 1), NOW)).toBe(true);
  });
});
