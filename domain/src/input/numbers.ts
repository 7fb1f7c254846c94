import type { ReadResult } from './issues';
import { acceptValue, refuseValue } from './issues';

/** The spellings of each digit, indexed by its value. */
const DIGIT_SPELLINGS = [
  '零〇',
  '一壹幺',
  '二两兩贰貳',
  '三叁參',
  '四肆',
  '五伍',
  '六陆陸',
  '七柒',
  '八捌',
  '九玖',
];
const CHINESE_DIGIT_PATTERN = new RegExp(`[${DIGIT_SPELLINGS.join('')}]`, 'g');

/** In descending order. */
const MULTIPLIERS = [
  { pattern: /[亿億]/, value: 100_000_000 },
  { pattern: /[万萬w]/, value: 10_000 },
  { pattern: /[千仟k]/, value: 1000 },
  { pattern: /[百佰]/, value: 100 },
  { pattern: /[十拾]/, value: 10 },
];

const DECIMAL_PATTERN = /^(?:\d+(?:\.\d*)?|\.\d+)$/;
/** A range or an open bound, after `replaceChineseDigits`: `10-12`, `20多`, `十几`. */
const RANGE_PATTERN = /[\d十百千万kw](?:[-~〜到至或]+[\d十]|[多来余几+]|以[上下内])|几[十百千万]/;
/** Two adjacent Chinese digits before the decimal point are alternatives: 七八千 is 7,000 or 8,000. */
const ALTERNATIVE_DIGITS_PATTERN = /^[^.]*[一二两三四五六七八九]{2}/;

/** Replaces each Chinese digit by its Arabic one, keeping the length of `text`. */
export function replaceChineseDigits(text: string): string {
  return text.replace(CHINESE_DIGIT_PATTERN, (character) =>
    String(DIGIT_SPELLINGS.findIndex((spellings) => spellings.includes(character))),
  );
}

/** Removes floating-point rounding error, as in `1.1 * 10000`. */
export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(15));
}

/** Parses the text after a multiplier. Returns NaN if its magnitude is ambiguous, as in `1万25`. */
function parseRemainder(text: string, multiplier: number): number {
  if (text === '') return 0;
  if (/^[零〇]./.test(text)) return parseNumeral(text.slice(1));
  const integerDigits = /^(\d+)(?:\.\d+)?$/.exec(replaceChineseDigits(text))?.[1];
  if (integerDigits === undefined) return parseNumeral(text);
  // A single digit takes the next lower multiplier: 两千五 is 2,500.
  if (text.length === 1) return (parseNumeral(text) * multiplier) / 10;
  return 10 ** integerDigits.length === multiplier ? parseNumeral(text) : NaN;
}

/** Parses Arabic or Chinese digits with multipliers, such as `1.2万` or `十八`; else NaN. */
function parseNumeral(text: string): number {
  const multiplier = MULTIPLIERS.find(({ pattern }) => pattern.test(text));
  if (!multiplier) {
    const digits = replaceChineseDigits(text);
    return DECIMAL_PATTERN.test(digits) ? Number(digits) : NaN;
  }
  const [head = '', tail = '', ...extraParts] = text.split(multiplier.pattern);
  const coefficient = head === '' && multiplier.value === 10 ? 1 : parseNumeral(head);
  const remainder = parseRemainder(tail, multiplier.value);
  const isWellFormed =
    extraParts.length === 0 &&
    remainder < multiplier.value &&
    (tail === '' || Number.isInteger(coefficient));
  return isWellFormed ? coefficient * multiplier.value + remainder : NaN;
}

/** Drops thousands separators and converts a decimal comma. Returns null if it could be either. */
function resolveSeparators(text: string, expectsThousands: boolean): string | null {
  if (/^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/.test(text)) {
    return expectsThousands ? text.replace(/[, ]/g, '') : null;
  }
  if (!expectsThousands && /^\d+,\d{1,3}$/.test(text)) return text.replace(',', '.');
  if (expectsThousands && /^[1-9]\d{0,2}(\.\d{3})+$/.test(text)) return null;
  return /^[\d.]+(,\d+)+[万千kw]?$/.test(text) ? null : text;
}

/**
 * Reads a normalized, lower-case number without a unit.
 * @param expectsThousands whether `1,500` is plausibly 1500. If not, it is ambiguous.
 */
export function readNumber(text: string, expectsThousands: boolean): ReadResult<number> {
  const signedNumeral = text
    .trim()
    .replace(/[。点點·]/g, '.')
    .replace(/\s+/g, ' ')
    .replace(/ ?([^\d ]) ?/g, '$1');
  if (
    RANGE_PATTERN.test(replaceChineseDigits(signedNumeral)) ||
    ALTERNATIVE_DIGITS_PATTERN.test(signedNumeral)
  ) {
    return refuseValue('number_not_exact');
  }
  const numeral = resolveSeparators(signedNumeral.replace(/^-/, ''), expectsThousands);
  if (numeral === null) return refuseValue('ambiguous_separator');
  const value = removeRoundingError(parseNumeral(numeral));
  if (!Number.isFinite(value)) return refuseValue('not_a_number');
  return acceptValue(signedNumeral.startsWith('-') ? -value : value);
}
