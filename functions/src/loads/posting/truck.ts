import type { ParsedPosting, TruckType } from '@camelbell/domain';
import { typedTruckLengthSchema } from '@camelbell/domain';
import { LABEL_SEPARATOR, NUMERAL, parseOrNull } from './numerals';
import { createPattern, getMatchRange, getUniqueValue, PostingScanner } from './scanner';

/** Matched in this order, so that 厢式冷藏 is refrigerated and not also a box. */
const TYPE_WORDS: [TruckType, string][] = [
  [
    'refrigerated',
    String.raw`(?:[厢箱]式)?(?:冷藏|冷链|(?:冷冻|保温|恒温)(?=车))(?:[厢箱][式货]?)?|\b(?:reefer|refrigerated)(?: van| box)?\b`,
  ],
  [
    'other',
    String.raw`[油槽]?罐式?车|集装箱车|集卡|面包车|金杯车?|依维柯|轿运车|危险?化?品车|\btanker\b|\bcontainer truck\b`,
  ],
  ['stake', String.raw`高[栏拦兰]|仓[栅栏]式?|[花中]栏|高护栏|\b(?:stake|high[- ]?sided?)\b`],
  [
    'flatbed',
    String.raw`低?平板(?!电脑|玻璃|电视)|高低板|爬梯车|大板(?![材砖])|(?<!栏|滑)板车|\b(?:flat[- ]?bed|low[- ]?bed)\b`,
  ],
  [
    'box',
    String.raw`[厢箱][式车]|厢货|(?<!\d{3}|[几百千])箱货|飞翼|封闭车|(?<=米\d?|\.\d)厢|\bbox (?:truck|van)\b|(?<=\dm )box\b|\bbox(?= [\d.]+m)|\bvan\b`,
  ],
  ['tipper', String.raw`(?<!自装|货主|厂家|客户)自卸|翻斗|后八轮|\b(?:tipper|dump truck|dumper)\b`],
];
const ANY_TYPE = `(?:${TYPE_WORDS.map(([, words]) => words).join('|')})`;
const TYPE_PATTERNS = TYPE_WORDS.map(([type, words]) => ({
  type,
  pattern: createPattern(`(?:${words})(?:货?车| truck)?`),
}));
const EXCLUDED_TYPE_PATTERN = createPattern(
  String.raw`(?:不要|不用|不能用|不能是|不需要?|无需|除了|\bno )${ANY_TYPE}`,
  String.raw`${ANY_TYPE}车?(?:不要(?![\u4E00-\u9FFF])|不行|勿扰|免谈|除外|装不了)`,
);

/** Trade names that imply a body length. They apply only if the posting states none. */
const IMPLIED_LENGTHS = [
  { pattern: /大板(?![材砖])/, lengthM: 17.5 },
  { pattern: /前[四4]后[八8]/, lengthM: 9.6 },
  { pattern: /半挂/, lengthM: 13 },
];
const AXLE_LAYOUT_PATTERN = createPattern(
  '前[四4]后[四六八468]',
  '半挂车?',
  '[二三四五六2-6][轴桥]车',
);

const METRE = String.raw`(?:米|met(?:re|er)s?\b|m(?![a-z3]))`;
const NO_OTHER_UNIT = String.raw`(?!\d|\.\d| ?(?:[吨顿方万千元块号日月点时台辆个件折%]|立方|公[里斤]|(?:t|tons?|tonnes?|k|w|kg|km|m3|cbm)\b))`;
const STANDARD_DECIMAL_LENGTH = String.raw`(?:3\.8|[456]\.2|6\.8|7\.[267]|8\.[67]|9\.6|1[237]\.5|13\.75)`;
/** Recognized even with digits typed against them: `9米618吨`. */
const STANDARD_SPOKEN_LENGTH = '(?:[456]米2|6米8|[79]米6|17米5|13米75)';
const LENGTH_LIST_SEPARATOR = ' ?(?:[-~/、到至或]|或者|or) ?';

/** Metres that measure the cargo, a gate or a distance. */
const OTHER_METRES_PATTERN = createPattern(
  String.raw`(?<![\d.])[\d.]{1,6}${METRE}?(?: ?[*x×] ?[\d.]{1,6}${METRE}?){2}`,
  String.raw`(?:(?<![车厢箱加])长度?|宽度?|(?<!价)高度?|直径)${LABEL_SEPARATOR}${NUMERAL} ?${METRE}\d?(?!\d?${ANY_TYPE})`,
  String.raw`${NUMERAL}${METRE}\d?(?:宽|高(?![栏拦兰低护价速])|长(?![的 ]?(?:车|${ANY_TYPE})|[沙春治期途]))`,
  `${NUMERAL}米(?=的?(?:钢|管|螺纹|型材|木))`,
);

/** A length with a unit, a standard length without one, or 13 beside other truck words. */
const LENGTH_PATTERN = createPattern(
  String.raw`(?<!\d|\d\.)${STANDARD_SPOKEN_LENGTH}`,
  String.raw`(?<!\d|\d\.)\d{1,2}(?:米\d|m[24-9])${NO_OTHER_UNIT}`,
  String.raw`(?<!\d|\d\.)\d{1,2}(?:\.\d{1,2})? ?${METRE}`,
  `(?:十[一二三五六七]?|[三四五六七八九])(?:点[二五六七八]米|米(?:七五|[二五六七八半](?![十吨台辆]))?)`,
  String.raw`(?<!\d|\d\.|(?:重量?|体积)[ :]{0,2})${STANDARD_DECIMAL_LENGTH}${NO_OTHER_UNIT}(?![-~][\d.]+[吨方])`,
  String.raw`(?<=车长${LABEL_SEPARATOR}|(?:${STANDARD_DECIMAL_LENGTH}|米\d?)${LENGTH_LIST_SEPARATOR})1[3-7]${NO_OTHER_UNIT}`,
  String.raw`(?<![\d.:/月点])(?:1[0-7]|[4-9])(?:\.\d)?(?=[-~/、到至或][\d.]{1,5}${METRE})`,
  String.raw`(?<!\d|\d[.:])13(?= ?(?:${ANY_TYPE}|半挂)|${LENGTH_LIST_SEPARATOR}17[.米]5)`,
);
/** A standard length without its decimal point: `96高栏`. */
const DECIMETRES_PATTERN = createPattern(String.raw`(?<![\d.])(?:42|68|96|175)(?=${ANY_TYPE})`);

/** Returns the shortest length that the posting accepts. */
function extractMinLength(scanner: PostingScanner): number | null {
  const impliedLength = IMPLIED_LENGTHS.find(({ pattern }) => pattern.test(scanner.remainingText));
  scanner.consumeAll(AXLE_LAYOUT_PATTERN);
  scanner.consumeAll(OTHER_METRES_PATTERN);
  const lengths = [
    ...scanner
      .consumeAll(LENGTH_PATTERN)
      .map(([text]) => parseOrNull(typedTruckLengthSchema, text)),
    ...scanner.consumeAll(DECIMETRES_PATTERN).map(([text]) => Number(text) / 10),
  ].filter((length) => length !== null);
  return lengths.length > 0 ? Math.min(...lengths) : (impliedLength?.lengthM ?? null);
}

/** `truck_type` is null if the posting accepts several types, since a load names only one. */
export function extractTruck(
  scanner: PostingScanner,
): Pick<ParsedPosting, 'truck_type' | 'min_length_m'> {
  scanner.consumeAll(EXCLUDED_TYPE_PATTERN);
  // Types and lengths identify each other by adjacency, so each is read from the same text.
  const typeScanner = new PostingScanner(scanner.remainingText);
  const typeMatches = TYPE_PATTERNS.flatMap(({ type, pattern }) =>
    typeScanner.consumeAll(pattern).map((match) => ({ type, match })),
  );
  const minLengthM = extractMinLength(scanner);
  for (const { match } of typeMatches) scanner.consumeRange(getMatchRange(match));
  return {
    truck_type: getUniqueValue(typeMatches.map(({ type }) => type)),
    min_length_m: minLengthM,
  };
}
