import {
  DAY_MS,
  getChinaDayStart,
  readNumber,
  toChinaDateTime,
  toEpochMs,
} from '@camelbell/domain';
import type * as EnglishChrono from 'chrono-node/en';
import type * as ChineseChrono from 'chrono-node/zh/hans';

/** A day of the month or an hour. */
export const SMALL_NUMBER = String.raw`(?:(?<!\d)\d{1,2}|[二三]?十[一二三四五六七八九]?|[一二两三四五六七八九])`;
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ORDINAL = String.raw`\d{1,2}(?:st|nd|rd|th)?`;

/** Locates a day. chrono-node sees only this text, since it takes nearby numbers for years or minutes. */
export const DAY = `(?:${[
  '(?:大?后|昨)[天日]',
  // The lookbehind excludes place names that end in 明, such as 昆明.
  '(?:今|(?<![昆三崇嵩思]|(?<!价)高)明)(?:[天日]|(?=[早晚装卸]|[上中下]午))',
  String.raw`(?:下{1,2}个?|本|这个?)?(?:周|星期|礼拜)(?:[一二三四五六日天]|[1-6](?![\d点]))`,
  String.raw`(?<!\d)20\d\d[-/.]\d{1,2}[-/.]\d{1,2}[日号]?`,
  String.raw`(?:20\d\d年)?${SMALL_NUMBER}月${SMALL_NUMBER}[日号]?`,
  String.raw`(?<![\d./])\d{1,2}/\d{1,2}(?![\d/])[日号]?`,
  String.raw`(?<![\d.])\d{1,2}[.-]\d{1,2}(?:[日号]|(?= ?(?:[装早晚]|[上中下]午)| \d{1,2}[:点]))`,
  String.raw`(?<=(?:时间|日期)[ :]{0,2})\d{1,2}[.-]\d{1,2}(?![\d点时:])`,
  `(?<![路街道巷弄村区园场a-z])${SMALL_NUMBER}[日号](?![门仓库楼栋院厂线柴位照用化])`,
  `${SMALL_NUMBER}天后`,
  String.raw`\b(?:today|(?:the )?day after tomorrow|tomorrow|tmr)\b`,
  String.raw`\b(?:(?:next|this) )?(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun(?=day))(?:day)?\b`,
  String.raw`\b(?:${MONTH_NAME} ${ORDINAL}|${ORDINAL} ${MONTH_NAME})\b(?:,? 202\d\b)?`,
].join('|')})`;

/** Returns NaN if `text` is not a number. */
export function parseSmallNumber(text: string): number {
  const result = readNumber(text, false);
  return result.ok ? result.value : NaN;
}

/* eslint-disable @typescript-eslint/no-require-imports -- Keeps chrono-node out of a cold start. */
function loadChrono(text: string) {
  return /[\u4E00-\u9FFF]/.test(text)
    ? (require('chrono-node/zh/hans') as typeof ChineseChrono)
    : (require('chrono-node/en') as typeof EnglishChrono);
}
/* eslint-enable @typescript-eslint/no-require-imports */

function parseWithChrono(text: string, referenceMs: number): number | null {
  // chrono-node's Chinese parsers compute in the process's time zone, and before 02:00 read 明天
  // as today. Local noon on China's calendar date avoids both.
  const { year, month, day } = toChinaDateTime(referenceMs);
  const localNoon = new Date(year, month - 1, day, 12);
  const date = loadChrono(text).parseDate(text, localNoon, { forwardDate: true });
  if (!date) return null;
  return toEpochMs({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: 0,
    minute: 0,
  });
}

/** Returns the start, in China time, of the first day from `referenceMs` that matches `text`. */
export function resolveDay(text: string, referenceMs: number): number | null {
  // chrono-node starts a week on Sunday, but 下周 starts on Monday.
  if (text.startsWith('下')) {
    const nextMonday = parseWithChrono('周一', referenceMs + DAY_MS);
    return nextMonday && resolveDay(text.replace(/^下个?/, ''), nextMonday);
  }
  if (/day after tomorrow/i.test(text)) return getChinaDayStart(referenceMs) + 2 * DAY_MS;

  const dayOfMonth = parseSmallNumber(/^([^./-]+)[日号]$/.exec(text)?.[1] ?? '');
  if (!Number.isNaN(dayOfMonth)) {
    const { month, day } = toChinaDateTime(referenceMs);
    return parseWithChrono(
      `${dayOfMonth >= day ? month : (month % 12) + 1}月${dayOfMonth}日`,
      referenceMs,
    );
  }
  const standardText = text
    .replace(/^[今明]$/, '$&天')
    .replace(/(?<=周|星期|礼拜)\d/, (digit) => '日一二三四五六'.charAt(Number(digit)))
    .replace(/^(\d{4})[-/.]/, '$1年')
    .replace(/(\d+)[-/.](\d+)/, '$1月$2');
  return parseWithChrono(standardText, referenceMs);
}
