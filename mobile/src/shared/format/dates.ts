import type { Language, LoadingWindow } from '@camelbell/domain';
import { DAY_MS, getChinaDayStart, toChinaDateTime } from '@camelbell/domain';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { TFunction } from 'i18next';
import { joinClockParts } from './text';

const DATE_LOCALES = { en: enUS, zh: zhCN };

/** date-fns reads the device's zone, so it gets local noon of the calendar day in UTC+8. */
function toCalendarDate(epochMs: number): Date {
  const { year, month, day } = toChinaDateTime(epochMs);
  return new Date(year, month - 1, day, 12);
}

/** All arguments are epoch milliseconds, and all results are in UTC+8. */
export function createDateFormatters(t: TFunction, language: Language) {
  function formatTime(epochMs: number): string {
    const { hour, minute } = toChinaDateTime(epochMs);
    return joinClockParts([hour, minute]);
  }

  function formatDate(epochMs: number, now: number): string {
    const isCurrentYear = toChinaDateTime(epochMs).year === toChinaDateTime(now).year;
    return format(
      toCalendarDate(epochMs),
      t(isCurrentYear ? 'datePattern.day' : 'datePattern.dayWithYear'),
    );
  }

  function formatDay(epochMs: number, now: number): string {
    const dayOffset = (getChinaDayStart(epochMs) - getChinaDayStart(now)) / DAY_MS;
    if (dayOffset === -1) return t('day.yesterday');
    if (dayOffset === 0) return t('day.today');
    if (dayOffset === 1) return t('day.tomorrow');
    return formatDate(epochMs, now);
  }

  function formatDateTime(epochMs: number, now: number): string {
    return `${formatDay(epochMs, now)} ${formatTime(epochMs)}`;
  }

  function formatWindow({ load_from, load_to }: LoadingWindow, now: number): string {
    const start = formatDateTime(load_from, now);
    const nextMidnight = getChinaDayStart(load_from) + DAY_MS;
    if (load_to > nextMidnight) return `${start} – ${formatDateTime(load_to, now)}`;
    return `${start}–${load_to === nextMidnight ? '24:00' : formatTime(load_to)}`;
  }

  function formatWeekday(epochMs: number): string {
    return format(toCalendarDate(epochMs), 'EEE', { locale: DATE_LOCALES[language] });
  }

  function formatMonth(epochMs: number): string {
    return format(toCalendarDate(epochMs), t('datePattern.month'));
  }

  return {
    formatTime,
    formatDate,
    formatDay,
    formatDateTime,
    formatWindow,
    formatWeekday,
    formatMonth,
  };
}
