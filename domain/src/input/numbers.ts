import type { ReadResult } from './issues';
import { acceptValue, refuseValue } from './issues';

const CHINESE_DIGITS = [
  '零〇',
  '一壹幺',
  '二两贰',
  '三叁',
  '四肆',
  '五伍',
  '六陆',
  '七柒',
  '八捌',
  '九玖',
];
const CHINESE_DIGIT_PATTERN = new RegExp(`[${CHINESE_DIGITS.join('')}]`, 'g');
const MULTIPLIERS: Record<string, number> = {
  十: 10,
  拾: 10,
  百: 100,
  佰: 100,
  千: 1000,
  仟: 1000,
  k: 1000,
  万: 10_000,
  萬: 10_000,
  w: 10_000,
};
const TEN_THOUSAND = 10_000;
const DECIMAL = String.raw`(?:\d+\.?\d*|\.\d+)`;
const MULTIPLIER_PATTERN = new RegExp(`([${Object.keys(MULTIPLIERS).join('')}])`);

/** Replaces each Chinese digit by its Arabic one, keeping the length of `text`. */
export function replaceChineseDigits(text: string): string {
  return text.replace(CHINESE_DIGIT_PATTERN, (character) =>
    String(CHINESE_DIGITS.findIndex((spellings) => spellings.includes(character))),
  );
}

/** Removes floating-point noise, as in `1.1 * 10000`. */
export function roundNoise(value: number): number {
  return Number(value.toPrecision(12));
}

function parseDecimal(text: string): number {
  return new RegExp(`^${DECIMAL}$`).test(text) ? Number(text) : NaN;
}

/** Parses digits with multipliers, such as `1.2万`, `十8` or the colloquial `2千5`; else NaN. */
function parseWithMultipliers(text: string): number {
  const parts = text.split(MULTIPLIER_PATTERN);
  const tail = parts.pop() ?? '';
  let total = 0;
  let lastMultiplier = Infinity;

  for (let index = 0; index < parts.length; index += 2) {
    const digits = parts[index] ?? '';
    const multiplier = MULTIPLIERS[parts[index + 1] ?? ''] ?? NaN;
    if (multiplier === TEN_THOUSAND && lastMultiplier < TEN_THOUSAND && total < TEN_THOUSAND) {
      total = (total + (digits === '' ? 0 : parseDecimal(digits))) * multiplier;
    } else if (multiplier < lastMultiplier) {
      total += (digits === '' && multiplier === 10 ? 1 : parseDecimal(digits)) * multiplier;
    } else {
      return NaN;
    }
    lastMultiplier = multiplier;
  }

  if (parts.length === 0) return parseDecimal(tail);
  if (tail === '') return total;
  // One digit after a multiplier takes the next lower one: 两千五 is 2,500.
  const tailValue = parseDecimal(tail) * (tail.length === 1 ? lastMultiplier / 10 : 1);
  return tailValue < lastMultiplier ? total + tailValue : NaN;
}

/**
 * Reads a normalized, lower-case number without a unit.
 * @param expectsThousands whether `1,500` is plausibly 1500. If not, it is ambiguous.
 */
export function readNumber(text: string, expectsThousands: boolean): ReadResult<number> {
  let digits = replaceChineseDigits(text)
    .replace(/[。点]/g, '.')
    .replace(/\s*([^\d\s])\s*/g, '$1')
    .trim();
  if (/^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/.test(digits)) {
    if (!expectsThousands) return refuseValue('ambiguous_separator');
    digits = digits.replace(/[, ]/g, '');
  } else if (/^\d+,\d{1,3}$/.test(digits)) {
    if (expectsThousands) return refuseValue('ambiguous_separator');
    digits = digits.replace(',', '.');
  } else if (expectsThousands && /^[1-9]\d{0,2}(\.\d{3})+$/.test(digits)) {
    return refuseValue('ambiguous_separator');
  }
  const sign = digits.startsWith('-') ? -1 : 1;
  const value = parseWithMultipliers(digits.replace(/^-/, ''));
  return Number.isFinite(value)
    ? acceptValue(sign * roundNoise(value))
    : refuseValue('not_a_number');
}
