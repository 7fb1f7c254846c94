import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@camelbell/domain';
import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { setClockOffset } from './clock';
import { useNow } from './useNow';

const START_TIME = Date.UTC(2027, 0, 8);

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function hideAppFor(durationMs) {
  act(() => focusManager.setFocused(false));
  advanceTime(durationMs);
  act(() => focusManager.setFocused(true));
  advanceTime(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  setClockOffset(0);
});

test('the time is updated at each interval', () => {
  const { result } = renderHook(() => useNow());
  advanceTime(MINUTE_MS);
  advanceTime(MINUTE_MS);
  expect(result.current).toBe(START_TIME + 2 * MINUTE_MS);
});

test('a short time in the background does not delay the next update', () => {
  const { result } = renderHook(() => useNow());
  hideAppFor(20 * SECOND_MS);
  expect(result.current).toBe(START_TIME);
  advanceTime(40 * SECOND_MS);
  expect(result.current).toBe(START_TIME + MINUTE_MS);
});

test('an update that fell due in the background happens on return', () => {
  const { result } = renderHook(() => useNow());
  hideAppFor(HOUR_MS);
  expect(result.current).toBe(START_TIME + HOUR_MS);
});

test('a change of the clock offset applies at once', () => {
  const { result } = renderHook(() => useNow());
  act(() => setClockOffset(-HOUR_MS));
  expect(result.current).toBe(START_TIME - HOUR_MS);
});
