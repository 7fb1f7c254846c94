import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { formatChinaTimestamp, getChinaDayStart, toChinaDateTime, toEpochMs } from './chinaTime';

const NEW_YEAR_MIDNIGHT = Date.parse('2026-12-31T16:00Z');
const INSTANT = Date.parse('2026-12-31T16:05Z');
const WALL_CLOCK = { year: 2027, month: 1, day: 1, hour: 0, minute: 5 };

describe.each(['UTC', 'Asia/Shanghai', 'America/Los_Angeles'])('on a device in %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('converts an instant to China time', () => {
    expect(toChinaDateTime(INSTANT)).toEqual(WALL_CLOCK);
  });

  it('converts China time to an instant', () => {
    expect(toEpochMs(WALL_CLOCK)).toBe(INSTANT);
  });

  it('formats an instant in China time', () => {
    expect(formatChinaTimestamp(INSTANT)).toBe('2027-01-01 00:05');
  });

  it('starts a day at midnight in China', () => {
    expect(getChinaDayStart(NEW_YEAR_MIDNIGHT)).toBe(NEW_YEAR_MIDNIGHT);
  });

  it('counts the millisecond before midnight to the previous day', () => {
    expect(getChinaDayStart(NEW_YEAR_MIDNIGHT - 1)).toBe(Date.parse('2026-12-31T00:00+08:00'));
  });
});
