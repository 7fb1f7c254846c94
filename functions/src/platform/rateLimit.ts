import type { LimitName, RateWindow } from '@camelbell/domain';
import { defineCollection, RefusalError } from '@camelbell/domain';
import type { Reader } from './reader';

/** @throws RefusalError `limit_reached` if `count` leaves no room for one more. */
export function assertBelowLimit(name: LimitName, count: number, limit: number): void {
  if (count >= limit) throw new RefusalError({ code: 'limit_reached', name, limit });
}

export interface RateLimit {
  name: LimitName;
  limit: number;
  windowMs: number;
}

/** Returns the fixed window with one more use counted, or throws if it is full. */
export function consumeRateLimit(
  { name, limit, windowMs }: RateLimit,
  window: RateWindow | null,
  now: number,
): RateWindow {
  if (window === null || now >= window.started_at + windowMs) return { started_at: now, count: 1 };
  assertBelowLimit(name, window.count, limit);
  return { ...window, count: window.count + 1 };
}

/** The window of a limit on one user that no other document holds. */
export function getRateWindowRef(reader: Reader, userId: string, { name }: RateLimit) {
  return reader.doc(defineCollection<RateWindow>(`users/${userId}/rateWindows`), name);
}
