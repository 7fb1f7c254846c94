import { parseField } from '@camelbell/domain';
import type * as v from 'valibot';

/** Pattern fragments that locate a number. The domain's readers decide its value. */

const ARABIC_NUMERAL = String.raw`(?<!\d|\d\.)(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?`;
/** The `万2` of `1万2`. A digit with a unit of its own is not part of it: `1万2台`. */
const MULTIPLIER_SUFFIX = String.raw`(?:(?:[万百]|千(?![克米])|[kw](?![a-z]))(?:\d{1,4}(?![\d.吨方米台辆]))?){0,3}`;
const CHINESE_NUMERAL = String.raw`(?<!周|星期|礼拜)[一二两三四五六七八九十][零一二两三四五六七八九十百千万]{0,8}(?:点[零一二三四五六七八九]{1,2}万?)?`;

export const NUMERAL = `(?:${ARABIC_NUMERAL}${MULTIPLIER_SUFFIX}|${CHINESE_NUMERAL})`;
export const RANGE_SEPARATOR = '[-~到至或]';
/** Between a label and its value. */
export const LABEL_SEPARATOR = '[ :=是为]{0,3}(?:大?约|大概)?';

/** Returns null if the form field with `schema` would refuse `input`. */
export function parseOrNull(
  schema: v.GenericSchema<unknown, number>,
  input: string | number | undefined,
): number | null {
  const result = parseField(schema, input);
  return result.ok ? result.value : null;
}
