import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createFormatters } from './createFormatters';

const en = createFormatters('en');
const zh = createFormatters('zh');
const parseChinaTime = (text) => Date.parse(`${text}+08:00`);
const NOW = parseChinaTime('2027-03-01T00:30');

describe.each(['Asia/Shanghai', 'America/Los_Angeles', 'Pacific/Kiritimati'])('in %s', (zone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', zone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  test.each([
    ['2027-02-28T23:59', 'Yesterday 23:59', '昨天 23:59'],
    ['2027-03-01T00:00', 'Today 00:00', '今天 00:00'],
    ['2027-03-02T07:05', 'Tomorrow 07:05', '明天 07:05'],
    // This wall-clock time does not exist in Los Angeles.
    ['2027-03-14T02:30', 'Mar 14 02:30', '3月14日 02:30'],
    ['2026-12-31T23:00', 'Dec 31, 2026 23:00', '2026年12月31日 23:00'],
  ])('formats %s in China time', (time, ...expected) => {
    expect([en, zh].map((format) => format.formatDateTime(parseChinaTime(time), NOW))).toEqual(
      expected,
    );
  });

  test.each([
    ['2027-03-01T12:00', '今天 08:00–12:00'],
    ['2027-03-02T00:00', '今天 08:00–24:00'],
    ['2027-03-02T06:00', '今天 08:00 – 明天 06:00'],
  ])('formats a window that ends at %s', (end, expected) => {
    const window = { load_from: parseChinaTime('2027-03-01T08:00'), load_to: parseChinaTime(end) };
    expect(zh.formatWindow(window, NOW)).toBe(expected);
  });

  test('starts a month at midnight in China', () => {
    expect([en.formatMonth(NOW), zh.formatMonth(NOW)]).toEqual(['March 2027', '2027年3月']);
  });

  test('names the weekday in China', () => {
    expect([en.formatWeekday(NOW), zh.formatWeekday(NOW)]).toEqual(['Mon', '周一']);
  });
});
