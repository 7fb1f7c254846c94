import { typedVolumeSchema, typedWeightSchema } from '@camelbell/domain';
import type * as v from 'valibot';
import { LABEL_SEPARATOR, NUMERAL, parseOrNull, RANGE_SEPARATOR } from './numerals';
import type { PostingScanner, TextRange } from './scanner';
import { createPattern, getMatchRange } from './scanner';

const WEIGHT_UNIT = '(?:[吨顿]|公斤|千克|斤|(?:kgs?|tonnes?|tons?|m?t)(?![a-z恤]))';
const VOLUME_UNIT = String.raw`(?:个?立方米?|个?方(?![便向式管木台])|m3|cbm\b|cubic met(?:re|er)s?)`;
const PACKAGE_UNIT = '[件箱包袋托桶卷台个捆根]';

/** The weight of one package, or a limit of the truck or the road. */
const OTHER_WEIGHT_PATTERN = createPattern(
  `(?:[每单]${PACKAGE_UNIT}重?|单重|限[重载]|核载)${LABEL_SEPARATOR}${NUMERAL} ?${WEIGHT_UNIT}`,
  `${NUMERAL} ?${WEIGHT_UNIT}(?:[/每]${PACKAGE_UNIT}|一[件箱包袋托桶卷]| each)`,
);
const TOTAL_LABEL = /(?:共计?|总重量?|合计|total)[ :]{0,2}$/i;

/** Includes ranges and open bounds, so that the domain's reader sees and refuses them. */
function createMeasurePattern(label: string, unit: string): RegExp {
  const rangeStart = `(?:${NUMERAL}${unit}?${RANGE_SEPARATOR})?`;
  const fraction = String.raw`半|[1-9](?=$|[\s,。;█])`;
  return createPattern(
    `${rangeStart}(?:${NUMERAL}|半|几十?)[多来余几]? ?${unit}(?:${fraction}|以[上下内]|多(?![\u4E00-\u9FFF])|左右)?`,
    String.raw`(?<=(?:${label})(?:\((?:吨|方|t|m3)\))?${LABEL_SEPARATOR})${rangeStart}${NUMERAL}`,
  );
}

const WEIGHT_PATTERN = createMeasurePattern('重量|[货总毛净]重|吨[位数]|weight', WEIGHT_UNIT);
const VOLUME_PATTERN = createMeasurePattern('体积|方[数量]|volume', VOLUME_UNIT);
/** Words and company names in which 方 is not a unit. */
const NON_VOLUME_PATTERN = createPattern('第三方', '[一三四八十]方(?=物流|公司|协议|园|路|街|镇)');

export interface Measure {
  value: number | null;
  hasConflictingValues: boolean;
  /** Where the posting states the measure. The cargo's name is usually adjacent. */
  ranges: TextRange[];
}

function extractMeasure(
  scanner: PostingScanner,
  pattern: RegExp,
  schema: v.GenericSchema<unknown, number>,
): Measure {
  const matches = scanner.consumeAll(pattern);
  const totals = matches.filter(({ input, index }) => TOTAL_LABEL.test(input.slice(0, index)));
  const values = (totals.length > 0 ? totals : matches).map(([text]) => parseOrNull(schema, text));
  return {
    // Several values, even equal ones, may be parts of one load or separate loads.
    value: values.length === 1 ? (values[0] ?? null) : null,
    hasConflictingValues: new Set(values).size > 1,
    ranges: matches.map(getMatchRange),
  };
}

export function extractWeight(scanner: PostingScanner): Measure {
  scanner.consumeAll(OTHER_WEIGHT_PATTERN);
  return extractMeasure(scanner, WEIGHT_PATTERN, typedWeightSchema);
}

export function extractVolume(scanner: PostingScanner): Measure {
  scanner.consumeAll(NON_VOLUME_PATTERN);
  return extractMeasure(scanner, VOLUME_PATTERN, typedVolumeSchema);
}
