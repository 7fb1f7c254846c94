import { expect, test } from 'vitest';
import { isPingDue } from './pingSchedule';

const LAST_PING = { lat: 23, lng: 113, speed_kmh: 0, recorded_at: 1_000_000 };

test.each([
  ['moving', 29, { speed_kmh: 60 }, false],
  ['moving', 30, { speed_kmh: 60 }, true],
  ['moving without a reported speed', 30, { speed_kmh: null, lat: 23.004 }, true],
  ['stopped with GPS drift', 299, { speed_kmh: 1, lat: 23.0003 }, false],
  ['stopped', 300, {}, true],
  ['moving, with a fix older than the last ping', -60, { speed_kmh: 60 }, false],
])('%s, %i s after the last ping', (_name, elapsedSeconds, fields, expected) => {
  const recorded_at = LAST_PING.recorded_at + elapsedSeconds * 1000;
  expect(isPingDue(LAST_PING, { ...LAST_PING, ...fields, recorded_at })).toBe(expected);
});
