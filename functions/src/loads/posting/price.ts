import type { ParsedPosting } from '@camelbell/domain';
import {
  priceSchema,
  readNumber,
  calculateTotalFromUnitPrice,
  typedPriceSchema,
} from '@camelbell/domain';
import { LABEL_SEPARATOR, NUMERAL, parseOrNull, RANGE_SEPARATOR } from './numerals';
import type { PostingScanner } from './scanner';
import { createPattern, findMatches, getMatchRange, getUniqueValue } from './scanner';

const CURRENCY_PREFIX = '(?:(?:¥|rmb|cny) ?)';
const CURRENCY_SUFFIX = String.raw`(?: ?(?:元|块钱?|(?:yuan|rmb|cny)\b))`;
/** Includes a range, so that the domain's reader sees and refuses it. */
const AMOUNT = `(${NUMERAL}(?:${RANGE_SEPARATOR}${NUMERAL}|多)?)`;
const MONEY = `${CURRENCY_PREFIX}?${AMOUNT}${CURRENCY_SUFFIX}?`;
/** A number followed by one of these counts something other than money. 张 is also a surname. */
const COUNT_UNIT = `(?:${[
  '[件箱袋托桶卷台辆个捆根只头片套支瓶筐棵株条把双盒平里年度号栋室%℃]',
  '张(?![师先经老总生工哥姐]|.{0,3}[*])',
  '包(?![车干邮过高油装卸含税票到船])',
  ' ?(?:公里|千米|[国省县]道|[件箱袋桶])',
  String.raw` ?(?:km|pcs|pieces|boxes|cartons|bags|pallets|units)\b`,
].join('|')})`;
const NOT_A_COUNT = String.raw`(?![\d零一二两三四五六七八九十百千万]{0,6}${COUNT_UNIT})`;

const PER_TONNE_PATTERN = createPattern(
  `${MONEY} ?(?:[/每]|per |a ) ?(?:吨|(?:tonne|ton|t)(?![a-z]))`,
  `${MONEY}(?:一|(?<=[元块钱])1)吨`,
  `(?:每吨(?:运费)?|吨价|单价|(?<=吨.{0,30})一吨)${LABEL_SEPARATOR}${MONEY}(?:/吨)?`,
);
const PER_OTHER_UNIT_PATTERN = createPattern(
  `${MONEY} ?(?:[/每一]|per ) ?(?:立?方|公里|公斤|斤|件|箱|km|kg|m3|cbm)`,
  `每(?:立?方|公里)${LABEL_SEPARATOR}${MONEY}`,
);

const FEE_LABEL =
  '(?:信息|中介|服务|装卸|[装卸压押吊叉停]车|装货|卸货|过路|高速|进门|进场|放空|搬运|保险?)费用?';
const OTHER_AMOUNT_LABEL = String.raw`(?:${FEE_LABEL}|[定订押]金|保证金|货值|价值|保价|保额|保险|罚款?|扣|加|补贴?|尾号|[单编群]号|电话|手机|微信|\b(?:qq|tel|deposit|fee|value|worth|insurance|order|ref|no\.))`;
const OTHER_AMOUNT_PATTERN = createPattern(
  `${OTHER_AMOUNT_LABEL}${LABEL_SEPARATOR}${MONEY}`,
  String.raw`${MONEY}的?(?:信息费|[定订押]金)(?!${LABEL_SEPARATOR}${MONEY})`,
);
const INSTALMENT_LABEL = '(?:预付|油卡|回单[付押]?|回付|尾款)';
const INSTALMENT_PATTERN = createPattern(
  `(?<![签带要])${INSTALMENT_LABEL}:?${MONEY}`,
  String.raw`${MONEY}油卡(?!\d)`,
);

const LABELLED_PRICE_PATTERN = createPattern(
  String.raw`(?:运费|运价|价格|价钱|[总报出口]价|车费|费用|预算|包车|\b(?:price|rate|freight|budget|pay(?:ing)?|offer(?:ing)?))(?<!${FEE_LABEL})(?:\(元\))?${LABEL_SEPARATOR}${MONEY}${NOT_A_COUNT}`,
);
const CURRENCY_PRICE_PATTERN = createPattern(
  `${CURRENCY_PREFIX}${AMOUNT}`,
  `${AMOUNT}${CURRENCY_SUFFIX}`,
);
const BARE_PRICE_PATTERN = createPattern(
  String.raw`(?<![a-z#$€*]|usd )${AMOUNT}(?![a-z*\d]| usd)${NOT_A_COUNT}`,
);
/** A number with neither label nor currency counts as a price only if it has this form. */
const BARE_PRICE_FORM = /^[1-9][\d,]{1,4}[058](?:\D|$)|.[千万kw]/i;

/** A truckload priced this low is a rate per tonne with its unit left out, or a short haul. */
const AMBIGUOUS_PRICE = { belowCny: 500, fromWeightT: 10 };

function getAmountText(match: RegExpExecArray): string {
  return match.slice(1).find(Boolean) ?? '';
}

/** Must run before `extractWeight`, which would read the 一吨 of `120一吨` as the weight. */
export function extractPricePerTonne(scanner: PostingScanner): number | null {
  scanner.consumeAll(PER_OTHER_UNIT_PATTERN);
  const rates = scanner.consumeAll(PER_TONNE_PATTERN).map((match) => {
    const rate = readNumber(getAmountText(match).toLowerCase(), true);
    return rate.ok && rate.value > 0 ? rate.value : null;
  });
  return getUniqueValue(rates);
}

/** Returns the amounts that may be the freight, from the most explicit form that has any. */
function extractFreightAmounts(scanner: PostingScanner): string[] {
  const labelledAmounts = scanner.consumeAll(LABELLED_PRICE_PATTERN).map(getAmountText);
  scanner.consumeAll(OTHER_AMOUNT_PATTERN);
  if (scanner.consumeAll(INSTALMENT_PATTERN).length > 0) {
    // Beside an instalment, an amount due on delivery is the balance and not the total.
    scanner.consumeAll(createPattern(`(?:到付|现金|现付):?${MONEY}`));
  }
  const currencyAmounts = scanner.consumeAll(CURRENCY_PRICE_PATTERN).map(getAmountText);
  const bareMatches = findMatches(scanner.remainingText, BARE_PRICE_PATTERN).filter(([text]) =>
    BARE_PRICE_FORM.test(text),
  );
  for (const match of bareMatches) scanner.consumeRange(getMatchRange(match));
  const amountsByForm = [labelledAmounts, currencyAmounts, bareMatches.map(getAmountText)];
  return amountsByForm.find((amounts) => amounts.length > 0) ?? [];
}

/** A rate per tonne is reported only together with the total that it gives. */
export function extractPrice(
  scanner: PostingScanner,
  pricePerTonneCny: number | null,
  weightT: number | null,
): Pick<ParsedPosting, 'target_price_cny' | 'price_per_tonne_cny'> {
  const statedCny = getUniqueValue(
    extractFreightAmounts(scanner).map((amount) => parseOrNull(typedPriceSchema, amount)),
  );
  if (pricePerTonneCny !== null && weightT !== null) {
    const totalCny = parseOrNull(
      priceSchema,
      calculateTotalFromUnitPrice(pricePerTonneCny, weightT),
    );
    return totalCny !== null && (statedCny ?? totalCny) === totalCny
      ? { target_price_cny: totalCny, price_per_tonne_cny: pricePerTonneCny }
      : { target_price_cny: null, price_per_tonne_cny: null };
  }
  const isAmbiguous =
    (statedCny ?? 0) < AMBIGUOUS_PRICE.belowCny && (weightT ?? 0) >= AMBIGUOUS_PRICE.fromWeightT;
  return { target_price_cny: isAmbiguous ? null : statedCny, price_per_tonne_cny: null };
}
