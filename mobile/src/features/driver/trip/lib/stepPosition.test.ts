import { afterEach, expect, test, vi } from 'vitest';
import { readStepPosition, STEP_POSITION_TIMEOUT_MS } from './stepPosition';

afterEach(() => vi.useRealTimers());

test('returns a timely fix', async () => {
  const position = { lat: 23, lng: 113 };

  expect(await readStepPosition({ getCurrentPosition: async () => position })).toEqual(position);
});

test('returns null when no fix arrives before the timeout', async () => {
  vi.useFakeTimers();
  const result = readStepPosition({ getCurrentPosition: () => new Promise(() => {}) });

  await vi.advanceTimersByTimeAsync(STEP_POSITION_TIMEOUT_MS);

  expect(await result).toBeNull();
});
