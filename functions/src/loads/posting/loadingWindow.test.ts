import { formatChinaTimestamp } from '@camelbell/domain';
import { afterEach, expect, it, vi } from 'vitest';
import { readPosting } from '../readPosting';

const WEDNESDAY_MORNING = '2027-03-10T09:10+08:00';

/** Returns the window as `MM-DD HH:mm/MM-DD HH:mm` in China time, or null. */
function readWindow(text, now = WEDNESDAY_MORNING) {
  const { load_from, load_to } = readPosting(`${text} 临沂到西安 30吨`, Date.parse(now));
  return (
    load_from && [load_from, load_to].map((time) => formatChinaTimestamp(time).slice(5)).join('/')
  );
}

afterEach(() => {
  vi.unstubAllEnvs();
});

it.each([
  ['明天装', '03-11 08:00/03-11 18:00'],
  ['今天装', '03-10 10:00/03-10 18:00'],
  ['随时装', '03-10 10:00/03-10 14:00'],
  ['明早七点半', '03-11 07:30/03-11 11:30'],
  ['今晚12点', '03-11 00:00/03-11 04:00'],
  ['明天凌晨2点', '03-11 02:00/03-11 06:00'],
  ['中午一点', '03-10 13:00/03-10 17:00'],
  ['3点装', '03-10 15:00/03-10 19:00'],
  ['早上6点装', '03-11 06:00/03-11 10:00'],
  ['后天上午', '03-12 08:00/03-12 12:00'],
  ['周6下午2点', '03-13 14:00/03-13 18:00'],
  ['下周一早上', '03-15 08:00/03-15 12:00'],
  ['下周日', '03-21 08:00/03-21 18:00'],
  ['5号装', '04-05 08:00/04-05 18:00'],
  ['3.15装', '03-15 08:00/03-15 18:00'],
  ['3月15日（周一）14:00', '03-15 14:00/03-15 18:00'],
  ['2027-03-15 08:30', '03-15 08:30/03-15 12:30'],
  ['明天8-10点', '03-11 08:00/03-11 10:00'],
  ['明晚7点到9点', '03-11 19:00/03-11 21:00'],
  ['明天中午12点前装', '03-11 08:00/03-11 12:00'],
  ['明后天装', '03-11 08:00/03-12 18:00'],
  ['明天装，早上9点', '03-11 09:00/03-11 13:00'],
  ['Friday afternoon', '03-12 14:00/03-12 18:00'],
  ['tomorrow at 2:30 pm', '03-11 14:30/03-11 18:30'],
  ['Mar 15 08:00', '03-15 08:00/03-15 12:00'],
])('reads %j as %s', (text, expected) => {
  expect(readWindow(text)).toBe(expected);
});

it.each([
  '明天装后天下午卸',
  '后天6点必须到，明天装',
  '明装后天卸',
  '卸货时间：3月13日 9:00\n装货时间：3月11日',
  '老王 08:32\n明天装',
  'pick up Thursday, deliver by Friday 6pm',
])('takes only the loading time from %j', (text) => {
  expect(readWindow(text)).toBe('03-11 08:00/03-11 18:00');
});

it.each([
  '后天卸',
  '今天8点装',
  '昨天下午装',
  '3月1日装',
  '2月30日',
  '5月1日',
  '明天25点',
  '价高一点',
  '12号仓',
])('gives no window for %j', (text) => {
  expect(readWindow(text)).toBeNull();
});

it('starts next week tomorrow on a Sunday', () => {
  expect(readWindow('下周一', '2027-03-14T10:00+08:00')).toBe('03-15 08:00/03-15 18:00');
});

it('reads a January date in December as next year', () => {
  expect(readWindow('1月2日', '2027-12-30T10:00+08:00')).toBe('01-02 08:00/01-02 18:00');
});

it.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  "uses China's date in a process in %s",
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(readWindow('明天9点', '2027-03-10T00:30+08:00')).toBe('03-11 09:00/03-11 13:00');
  },
);
