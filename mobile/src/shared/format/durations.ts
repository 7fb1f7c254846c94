import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@camelbell/domain';
import type { TFunction } from 'i18next';
import { joinClockParts } from './text';

/** Returns `MM:SS`, or `HH:MM:SS` from one hour. Rounds up, so `00:00` means expired. */
function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  return joinClockParts(hours > 0 ? [hours, minutes, seconds] : [minutes, seconds]);
}

export function createDurationFormatters(t: TFunction) {
  function formatLargestUnit(durationMs: number): string {
    if (durationMs >= DAY_MS) return t('quantity.days', { count: Math.floor(durationMs / DAY_MS) });
    if (durationMs >= HOUR_MS) {
      return t('quantity.hours', { count: Math.floor(durationMs / HOUR_MS) });
    }
    return t('quantity.minutes', { count: Math.floor(durationMs / MINUTE_MS) });
  }

  /** Uses at most two adjacent units: `9 h 20 min`, `2 days 3 h`. */
  function formatDuration(durationMin: number): string {
    const durationMs = Math.max(0, Math.round(durationMin)) * MINUTE_MS;
    const [majorUnitMs, minorUnitMs] =
      durationMs >= DAY_MS ? [DAY_MS, HOUR_MS] : [HOUR_MS, MINUTE_MS];
    const first = formatLargestUnit(durationMs);
    const remainderMs = durationMs % majorUnitMs;
    if (durationMs < HOUR_MS || remainderMs < minorUnitMs) return first;
    return t('quantity.pair', { first, second: formatLargestUnit(remainderMs) });
  }

  function formatAge(epochMs: number, now: number): string {
    const ageMs = now - epochMs;
    return ageMs < MINUTE_MS ? t('age.now') : t('age.past', { duration: formatLargestUnit(ageMs) });
  }

  return { formatDuration, formatAge, formatCountdown };
}
