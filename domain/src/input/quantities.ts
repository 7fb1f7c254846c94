import type { ReadResult } from './issues';
import { acceptValue, refuseValue } from './issues';
import { normalizeText } from './normalize';
import { readNumber, roundNoise } from './numbers';

const SMALL_WEIGHT_UNITS = [
  { suffix: /(kgs?|公斤|千克)$/, tonnes: 0.001 },
  { suffix: /斤$/, tonnes: 0.0005 },
];

function normalizeQuantity(text: string): string {
  return normalizeText(text).toLowerCase();
}

/** Drops `unit`, or turns it into a decimal point where a fraction follows: `9米6`, `2吨半`. */
function removeUnit(text: string, unit: RegExp): string {
  const [whole = '', ...fractions] = text.split(unit);
  const fraction = fractions.join('.').trim().replace(/^半$/, '5');
  return fraction === '' ? whole.replace(/^半$/, '0.5') : `${whole}.${fraction}`;
}

/** Returns whole yuan. */
export function readAmount(text: string): ReadResult<number> {
  const digits = normalizeQuantity(text)
    .replace(/^(¥|rmb|cny|人民币)/, '')
    .replace(/(元整?|圆整?|块钱?|yuan|rmb|cny|¥)$/, '');
  const result = readNumber(digits, true);
  if (!result.ok) return result.issue === 'not_a_number' ? refuseValue('not_an_amount') : result;
  return Number.isInteger(result.value) ? result : refuseValue('not_whole_yuan');
}

/** Returns tonnes. */
export function readWeight(text: string): ReadResult<number> {
  const quantity = normalizeQuantity(text);
  const unit = SMALL_WEIGHT_UNITS.find(({ suffix }) => suffix.test(quantity));
  if (!unit) return readNumber(removeUnit(quantity, /吨|噸|(?:tonnes?|tons?|t)$/), false);
  const result = readNumber(quantity.replace(unit.suffix, ''), true);
  return result.ok ? acceptValue(roundNoise(result.value * unit.tonnes)) : result;
}

/** Returns metres. */
export function readLength(text: string): ReadResult<number> {
  return readNumber(removeUnit(normalizeQuantity(text), /米|metres?|meters?|m/), false);
}

/** Returns cubic metres. */
export function readVolume(text: string): ReadResult<number> {
  return readNumber(removeUnit(normalizeQuantity(text), /立方米?|个?方|m3|cbm/), false);
}
