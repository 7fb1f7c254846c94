import { DAY_MS, HOUR_MS } from './durations';

/** China has one time zone and no daylight saving time, so a fixed offset is exact. */
export const CHINA_UTC_OFFSET_MS = 8 * HOUR_MS;

/** A wall-clock time in UTC+8. `month` is 1 to 12. */
export interface ChinaDateTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

export function toChinaDateTime(epochMs: number): ChinaDateTime {
  const shifted = new Date(epochMs + CHINA_UTC_OFFSET_MS);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

export function toEpochMs({ year, month, day, hour, minute }: ChinaDateTime): number {
  return Date.UTC(year, month - 1, day, hour, minute) - CHINA_UTC_OFFSET_MS;
}

/** Returns the most recent midnight in UTC+8 at or before `epochMs`. */
export function getChinaDayStart(epochMs: number): number {
  return Math.floor((epochMs + CHINA_UTC_OFFSET_MS) / DAY_MS) * DAY_MS - CHINA_UTC_OFFSET_MS;
}

/** Formats `epochMs` as `YYYY-MM-DD HH:mm` in UTC+8. */
export function formatChinaTimestamp(epochMs: number): string {
  return new Date(epochMs + CHINA_UTC_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');
}
