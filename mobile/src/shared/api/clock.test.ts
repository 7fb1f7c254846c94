import { beforeEach, expect, test } from 'vitest';
import { recordServerTime, setClockOffset, toServerTime } from './clock';

beforeEach(() => setClockOffset(0));

test('a wrong device clock is corrected to the middle of the round trip', () => {
  recordServerTime(900_000, 1000, 1200);
  expect(toServerTime(1100)).toBe(900_000);
});

test('a slow response leaves a consistent offset unchanged', () => {
  recordServerTime(1000, 1000, 21_000);
  expect(toServerTime(5000)).toBe(5000);
});

test('a call during which the device clock was set back leaves the offset', () => {
  recordServerTime(1_000_100, 1_000_000, 0);
  expect(toServerTime(1_000_200)).toBe(1_000_200);
});
