import type { Clock } from '../../functions/src/ports/types';
import type { Store } from './store';

export const CLOCK_TABLE = 'clock';

export interface FakeClock extends Clock {
  getOffset(): number;
  advance(durationMs: number): void;
}

/** The time is `getBaseTime()` plus a stored offset. A constant base time freezes the clock. */
export function createFakeClock(store: Store, getBaseTime: () => number): FakeClock {
  const table = store.openTable<number>(CLOCK_TABLE);
  const getOffset = () => table.get('offset_ms') ?? 0;
  return {
    now: () => getBaseTime() + getOffset(),
    getOffset,
    advance(durationMs) {
      if (!Number.isSafeInteger(durationMs) || durationMs < 0) {
        throw new RangeError(`durationMs must be a non-negative integer, got ${durationMs}`);
      }
      table.set('offset_ms', getOffset() + durationMs);
    },
  };
}
