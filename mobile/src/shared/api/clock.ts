import { SECOND_MS } from '@camelbell/domain';
import { createDeviceStore } from '../storage';

const OFFSET_TOLERANCE_MS = SECOND_MS;

/** `offsetMs` is the server's time minus the device's. */
export const useClockStore = createDeviceStore({
  name: 'clock',
  version: 1,
  initialState: { offsetMs: 0 },
});

/** Converts a time of the device's clock, such as that of a GPS fix, to the server's clock. */
export function toServerTime(deviceTimeMs: number): number {
  return Math.round(deviceTimeMs + useClockStore.getState().offsetMs);
}

/** Returns the server's current time in epoch milliseconds. Use it in place of `Date.now()`. */
export function getNow(): number {
  return toServerTime(Date.now());
}

export function setClockOffset(offsetMs: number): void {
  useClockStore.setState({ offsetMs });
}

/** Corrects the offset if `serverTime` contradicts it. The other two are device times. */
export function recordServerTime(serverTime: number, sentAt: number, receivedAt: number): void {
  // The device's clock was set back during the call, so the two times have no midpoint.
  if (receivedAt < sentAt) return;
  const isConsistent =
    serverTime >= toServerTime(sentAt) - OFFSET_TOLERANCE_MS &&
    serverTime <= toServerTime(receivedAt) + OFFSET_TOLERANCE_MS;
  if (!isConsistent) setClockOffset(Math.round(serverTime - (sentAt + receivedAt) / 2));
}
