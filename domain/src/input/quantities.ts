import type { ReadResult } from './issues';
import { acceptValue, refuseValue } from './issues';
import { normalizeText } from './normalize';
import { readNumber, replaceChineseDigits, removeRoundingError } from './numbers';

interface Measure {
  /** The field's name, which is often pasted together with the value. */
  label: RegExp;
  baseUnit: RegExp;
  /** The digits that may follow the base unit as its fraction: `9米6`, `13米75`. */
  fraction: RegExp;
  /** `factor` converts to the base unit. */
  smallerUnits: { suffix: RegExp; factor: number }[];
}

const WEIGHT: Measure = {
  label: /^(?:[总毛净货载]?重量?|核载|吨位|weight) ?:?/,
  // 顿 is the pinyin keyboard's first candidate for 吨.
  baseUnit: /公?[吨噸顿]|tonnes?|tons?|m?t/,
  fraction: /^\d$/,
  smallerUnits: [
    { suffix: /(?:kgs?|kilos?|kilograms?|公斤|千克)$/, factor: 0.001 },
    { suffix: /市?斤$/, factor: 0.0005 },
  ],
};

const LENGTH: Measure = {
  label: /^(?:[车厢]?长度?|length) ?:?/,
  baseUnit: /米|公尺|metres?|meters?|m/,
  fraction: /^\d{1,2}$/,
  smallerUnits: [
    { suffix: /(?:cm|厘米|公分)$/, factor: 0.01 },
    { suffix: /(?:mm|毫米)$/, factor: 0.001 },
  ],
};

const VOLUME: Measure = {
  label: /^(?:体积|方数|方量|volume) ?:?/,
  baseUnit: /个?(?:立方米?|方|立)|m\^?3|cbm|cubic met(?:re|er)s?/,
  fraction: /^\d$/,
  smallerUnits: [],
};

const AMOUNT_LABEL = /^(?:运费|运价|价格|报价|一口价|货值|价值|金额|price|value) ?:? ?/;
const CURRENCY_PREFIX = /^(?:rmb|cny?|人民币)? ?¥?/;
const CURRENCY_SUFFIX = /(?:[元圆圓]|[块塊]钱?|yuan|¥)? ?(?:整|rmb|cny|人民币)?$/;
const PER_TRIP_SUFFIX = / ?[/每一] ?[车趟]$/;
const PER_UNIT_SUFFIX = /(?:[/每一]|per) ?(?:吨|方|公里|公斤|斤|件|t|tonne|ton|kg|km)$/;
const FRACTIONAL_YUAN_SUFFIX = /[元块]\d[角毛]?$|\d[角毛分]$/;
const APPROXIMATION_WORDS = /大?约|大概|左右|about|approx\.?|^[~≈]/g;

function normalizeQuantity(text: string): string {
  // NFKC would fold an exponent into a digit and turn `10²` into 102.
  const withoutExponents = text.replace(/[m米]³|㎥/gi, '方').replace(/[¹²³⁰⁴-⁹㎡]/g, '^');
  return normalizeText(withoutExponents)
    .toLowerCase()
    .replace(APPROXIMATION_WORDS, '')
    .replace(/\s+/g, ' ')
    .replace(/[。.;!]$/, '')
    .trim();
}

/** Reads a number in the base unit, which can stand for the decimal point: `9米6`, `2吨半`. */
function readInBaseUnit(quantity: string, measure: Measure): ReadResult<number> {
  const parts = quantity.split(measure.baseUnit).map((part) => part.trim());
  const [whole = '', tail = ''] = parts;
  if (parts.length <= 2) {
    if (tail === '') return readNumber(whole.replace(/^半$/, '0.5'), false);
    const fraction = replaceChineseDigits(tail).replace(/^半$/, '5');
    if (whole !== '' && measure.fraction.test(fraction)) {
      return readNumber(`${whole}.${fraction}`, false);
    }
  }
  // Any other text after the unit is refused. Reading without the unit only identifies the cause.
  const withoutUnit = readNumber(parts.join(''), false);
  return withoutUnit.ok ? refuseValue('not_a_number') : withoutUnit;
}

function readMeasure(text: string, measure: Measure): ReadResult<number> {
  const quantity = normalizeQuantity(text).replace(measure.label, '');
  const unit = measure.smallerUnits.find(({ suffix }) => suffix.test(quantity));
  if (!unit) return readInBaseUnit(quantity, measure);
  const result = readNumber(quantity.replace(unit.suffix, ''), true);
  return result.ok ? acceptValue(removeRoundingError(result.value * unit.factor)) : result;
}

/** Returns whole yuan. */
export function readAmount(text: string): ReadResult<number> {
  const amount = normalizeQuantity(text).replace(AMOUNT_LABEL, '').replace(PER_TRIP_SUFFIX, '');
  if (PER_UNIT_SUFFIX.test(amount)) return refuseValue('price_per_unit');
  if (FRACTIONAL_YUAN_SUFFIX.test(replaceChineseDigits(amount))) {
    return refuseValue('not_whole_yuan');
  }
  const result = readNumber(amount.replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, ''), true);
  if (!result.ok) return result.issue === 'not_a_number' ? refuseValue('not_an_amount') : result;
  return Number.isInteger(result.value) ? result : refuseValue('not_whole_yuan');
}

/** Returns tonnes. */
export function readWeight(text: string): ReadResult<number> {
  return readMeasure(text, WEIGHT);
}

/** Returns metres. */
export function readLength(text: string): ReadResult<number> {
  return readMeasure(text, LENGTH);
}

/** Returns cubic metres. */
export function readVolume(text: string): ReadResult<number> {
  return readMeasure(text, VOLUME);
}

/** Returns whole yuan. */
export function calculateTotalFromUnitPrice(pricePerTonneCny: number, weightT: number): number {
  return Math.round(removeRoundingError(pricePerTonneCny * weightT));
}
