import { parseSmallNumber, SMALL_NUMBER } from './days';

export interface HourRange {
  startHour: number;
  endHour: number;
}

const PERIODS = [
  { pattern: /凌晨/, startHour: 0, endHour: 6 },
  { pattern: /上午|早[上晨]|一?早|\bmorning\b|\bam\b/i, startHour: 8, endHour: 12 },
  { pattern: /中午|\bnoon\b/i, startHour: 12, endHour: 14 },
  { pattern: /下午|\bafternoon\b|\bpm\b/i, startHour: 14, endHour: 18 },
  { pattern: /晚上|傍晚|夜[里间]|晚|\b(?:evening|night)\b/i, startHour: 18, endHour: 22 },
];

export const PERIOD = `(?:${PERIODS.map(({ pattern }) => pattern.source).join('|')})`;
export const CLOCK = `(?:${[
  String.raw`(?<![\d.])\d{1,2}(?::[0-5]\d)? ?[ap]m\b`,
  String.raw`(?<![\d.])\d{1,2}:[0-5]\d(?::\d\d)?(?!\d)`,
  // 一点 is a time only after a period; elsewhere it means "a little".
  String.raw`(?!(?<![午晨])一点)${SMALL_NUMBER}[点时](?:半|钟|整|[一三]刻|[0-5]?\d分|[0-5]\d(?!\d)|[二三四五]?十五?分?)?`,
].join('|')})`;

const NAMED_MINUTES: Record<string, number> = { '': 0, 钟: 0, 整: 0, 一刻: 15, 半: 30, 三刻: 45 };
/** Without a period, 3点 is in the afternoon and 6点 in the morning. */
const FIRST_MORNING_HOUR = 6;

export function findPeriod(text: string | undefined): HourRange | undefined {
  return PERIODS.find(({ pattern }) => pattern.test(text ?? ''));
}

function convertTo24Hour(hour: number, clock: string, period: HourRange | undefined): number {
  if (hour > 12) return hour;
  if (/[ap]m$/i.test(clock)) return (hour % 12) + (/pm$/i.test(clock) ? 12 : 0);
  if (!period) return hour < FIRST_MORNING_HOUR && !clock.startsWith('0') ? hour + 12 : hour;
  // Of the hours that share a clock face, take the nearest to the period: 晚上12点 is 24:00.
  const middleHour = (period.startHour + period.endHour) / 2;
  return hour + 12 * Math.round((middleHour - hour) / 12);
}

/** Returns the hours since midnight for a match of CLOCK or a bare hour, or NaN if it is invalid. */
export function resolveClock(clock: string, period: HourRange | undefined): number {
  const [hourText = '', minuteText = ''] = clock.replace(/分| ?[ap]m/i, '').split(/[:点时]/);
  const hour = parseSmallNumber(hourText);
  const minute = NAMED_MINUTES[minuteText] ?? parseSmallNumber(minuteText);
  return hour > 24 ? NaN : convertTo24Hour(hour, clock, period) + minute / 60;
}
