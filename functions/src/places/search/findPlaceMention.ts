import type { Place } from '@camelbell/domain';
import { groupBy } from '../iterables';
import { getCity, isProvincialCapital, listLineage, toPlace } from '../divisions';
import { findChineseMentionsAt, findStemMatchesAt } from './chineseMentions';
import type { Interpretation } from './interpret';
import { interpretMentions } from './interpret';
import { findLatinMentions } from './latinMentions';
import type { Mention } from './mention';
import { isBelowCounty, listAncestors, PLACEHOLDER_LEVEL } from './mention';
import { toSimplified } from './simplified';

export interface PlaceMention {
  /** The likeliest place. Its `address` is the township or zone, if the text names one. */
  place: Place;
  length: number;
  /** True if the same text names another place about as well, as 朝阳 and 鼓楼区 do. */
  ambiguous: boolean;
}

const WINDOW_LENGTH = 48;
const LEADING_WORDS = /^[\p{L} \u3000·'’]+/u;
/** Narrower than in an address, since a dash or a line break in a posting separates two stops. */
const LEVEL_GAP = new RegExp(`^(?:[ \\u3000·]|${PLACEHOLDER_LEVEL})*$`);
/** Stems of counties that are, without their suffix, more often ordinary words. */
const COMMON_WORDS = new Set(
  '合作 通道 公安 资源 互助 共和 友好 前进 工农 方正 大方 新建 和平 平原 东方 长子 温泉 海盐 白玉 石柱 沿河 市中 市南 市北 路南 路北 海港 港口 新城 老城 向东 双桥 大厂 清水 河口 开发 解放 东风 红旗'.split(
    ' ',
  ),
);

/** True if a name of a lower level than `mention` may start at the index `start`. */
function canContinueAt(text: string, mention: Mention, start: number): boolean {
  return (
    !isBelowCounty(mention) &&
    mention.end <= start &&
    LEVEL_GAP.test(text.slice(mention.end, start))
  );
}

/** Returns the mentions that start the text or continue one that does. */
function listLeadingMentions(text: string): Mention[] {
  const latinMentionsByStart = groupBy(findLatinMentions(text), ({ start }) => start);
  function findMentionsAt(start: number): Mention[] {
    return [...findChineseMentionsAt(text, start), ...(latinMentionsByStart.get(start) ?? [])];
  }

  const leadingMentions = findMentionsAt(0);
  for (let start = 1; start < text.length; start++) {
    const parents = leadingMentions.filter((mention) => canContinueAt(text, mention, start));
    if (parents.length === 0) continue;
    const continuations = findMentionsAt(start).filter((mention) =>
      parents.some(({ division }) => listAncestors(mention).includes(division)),
    );
    leadingMentions.push(...continuations);
  }
  return leadingMentions;
}

function isConfident(text: string, { leaf, chain }: Interpretation): boolean {
  if (chain[0]?.start !== 0 || leaf.level === 'province' || leaf.enclosure === 'estate')
    return false;
  if (leaf.spelling === 'homophone') return chain.length > 1 && leaf.suffix === 'exact';
  if (chain.length > 1) return true;
  if (leaf.isGeneric) return false;
  if (leaf.suffix !== 'none') return true;
  return leaf.level !== 'township' && !COMMON_WORDS.has(text.slice(0, leaf.end));
}

function isCompetingInterpretation(best: Interpretation, other: Interpretation): boolean {
  const [leaf, otherLeaf] = [best.leaf, other.leaf];
  const isRelated = listLineage(otherLeaf.division).includes(leaf.division);
  const isSameForm =
    other.chain.length === best.chain.length &&
    otherLeaf.suffix === leaf.suffix &&
    otherLeaf.spelling === leaf.spelling;
  if (isRelated || !isSameForm) return false;
  // A city outranks a county of the same name, unless that is a district of a capital.
  const isCapitalDistrict =
    otherLeaf.level === 'county' && isProvincialCapital(getCity(otherLeaf.division));
  return otherLeaf.level === leaf.level || isCapitalDistrict;
}

function getSearchWindow(text: string, startIndex: number): string {
  const [words = ''] = LEADING_WORDS.exec(text.slice(startIndex, startIndex + WINDOW_LENGTH)) ?? [];
  return toSimplified(words);
}

/** A cheap precondition of `findPlaceMention`: some name's stem starts at `startIndex`. */
export function hasPlaceStemAt(text: string, startIndex: number): boolean {
  const window = getSearchWindow(text, startIndex);
  return /^\p{Script=Latin}/u.test(window)
    ? findLatinMentions(window).some(({ start }) => start === 0)
    : findStemMatchesAt(window, 0).length > 0;
}

/**
 * Returns the longest place name that starts exactly at `startIndex`, such as 南海狮山. A province
 * alone, a township without its suffix or county, and a name inside a road's name give null.
 */
export function findPlaceMention(text: string, startIndex: number): PlaceMention | null {
  const window = getSearchWindow(text, startIndex);
  const mentions = groupBy(listLeadingMentions(window), ({ division }) => division);
  const interpretations = interpretMentions(window, mentions);
  // 河南 and 海南 are also the stems of small divisions.
  if (interpretations[0]?.leaf.level === 'province') return null;

  const confident = interpretations.filter((interpretation) => isConfident(window, interpretation));
  const length = Math.max(0, ...confident.map(({ leaf }) => leaf.end));
  const [best, ...others] = confident.filter(({ leaf }) => leaf.end === length);
  if (!best) return null;
  const address = isBelowCounty(best.leaf) ? window.slice(best.leaf.start, length) : '';
  return {
    place: toPlace(best.leaf.division, address),
    length,
    ambiguous: others.some((other) => isCompetingInterpretation(best, other)),
  };
}
