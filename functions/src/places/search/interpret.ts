import { getDistanceKm } from '@camelbell/domain';
import { findMinimum, groupBy } from '../iterables';
import { createLazyGetter } from '../lazy';
import type { Division } from '../divisions';
import { getDivisionsByCode, getProvince } from '../divisions';
import { findChineseMentions } from './chineseMentions';
import { findLatinMentions } from './latinMentions';
import type { Mention } from './mention';
import { areAdjacent, areOverlapping, isBelowCounty, isFragment, listAncestors } from './mention';
import { getChainScore } from './scoring';

/** One way to read a text as an address. */
export interface Interpretation {
  /** The most specific mention, whose division is the result. */
  leaf: Mention;
  /** `leaf` and the mentions of its ancestors, from the province down. */
  chain: Mention[];
  score: number;
}

export type MentionsByDivision = Map<Division, Mention[]>;

/** A county that changed city, such as 简阳, is still written under the neighbour that had it. */
const MAX_FORMER_CITY_DISTANCE_KM = 130;

/** 巢湖 and 莱芜 are counties now. */
const listFormerPrefectures = createLazyGetter(() =>
  ['340181', '370116'].flatMap((code) => getDivisionsByCode().get(code) ?? []),
);

export function findMentions(text: string): MentionsByDivision {
  const mentions = [...findChineseMentions(text), ...findLatinMentions(text)];
  return groupBy(mentions, ({ division }) => division);
}

function listFormerCityMentions(
  text: string,
  county: Mention,
  mentions: MentionsByDivision,
): Mention[] {
  const { level, spelling, suffix, isGeneric, endsAtBoundary, division } = county;
  const isComplete = suffix !== 'none' || endsAtBoundary;
  if (level !== 'county' || spelling === 'homophone' || isGeneric || !isComplete) return [];
  const formerCities = [...getProvince(division).children, ...listFormerPrefectures()]
    .flatMap((city) => mentions.get(city) ?? [])
    .filter((city) => areAdjacent(text, city, county))
    .filter((city) => getDistanceKm(city.division, division) < MAX_FORMER_CITY_DISTANCE_KM);
  // Scored as low as a misspelling, so that any reading within the named city wins.
  return formerCities.map((city) => ({ ...city, spelling: 'homophone' }));
}

/** Adds to `leaf` the best mention of each of its ancestors. */
function buildChain(text: string, leaf: Mention, mentions: MentionsByDivision): Mention[] {
  const chain = [leaf];
  for (const ancestor of listAncestors(leaf)) {
    const [child = leaf] = chain;
    const candidates =
      mentions.get(ancestor) ??
      (ancestor.level === 'city' ? listFormerCityMentions(text, child, mentions) : []);
    const usableCandidates = candidates.filter(
      (candidate) =>
        !isBelowCounty(candidate) &&
        !chain.some((mention) => areOverlapping(mention, candidate)) &&
        (isStandalone(candidate) || areAdjacent(text, candidate, child)),
    );
    const best = findMinimum(
      usableCandidates,
      (candidate) => -getChainScore(text, [candidate, ...chain]),
    );
    if (best) chain.unshift(best);
  }
  return chain;
}

/** True if the mention names its place without help from a neighbouring mention. */
function isStandalone(mention: Mention): boolean {
  const { level, suffix, spelling, isGeneric, startsAtBoundary, endsAtBoundary } = mention;
  if (isFragment(mention)) return false;
  if (isGeneric) return level === 'county' && startsAtBoundary && endsAtBoundary;
  if (spelling === 'homophone') return startsAtBoundary && (suffix === 'exact' || endsAtBoundary);
  return level !== 'township' || suffix !== 'none' || startsAtBoundary;
}

/** True if `leaf` may narrow down the place that `parent` names. */
function isRefinement(text: string, parent: Mention, leaf: Mention): boolean {
  const { level, suffix, spelling, isGeneric, enclosure, startsAtBoundary, endsAtBoundary } = leaf;
  const isAdjacent = areAdjacent(text, parent, leaf);
  // The 天兴 of 长沙天兴物流 is not a misspelt 天心区.
  if (spelling === 'homophone' && suffix !== 'exact' && !endsAtBoundary) return false;
  if (parent.level === 'province') {
    return isStandalone(leaf) || (isAdjacent && !(isGeneric && isBelowCounty(leaf)));
  }
  // 上海徐汇苑 need not be in 徐汇区.
  if (enclosure === 'estate') return false;
  if (isAdjacent) return true;
  if (!isStandalone(leaf)) return false;
  return suffix !== 'none' || (startsAtBoundary && (level === 'county' || endsAtBoundary));
}

function isPlausible(text: string, leaf: Mention, chain: Mention[]): boolean {
  const parent = chain.at(-2);
  return parent ? isRefinement(text, parent, leaf) : isStandalone(leaf);
}

/** Returns the plausible readings of `text`, best first. */
export function interpretMentions(text: string, mentions: MentionsByDivision): Interpretation[] {
  return [...mentions.values()]
    .flat()
    .filter((leaf) => !isFragment(leaf))
    .map((leaf) => ({ leaf, chain: buildChain(text, leaf, mentions) }))
    .filter(({ leaf, chain }) => isPlausible(text, leaf, chain))
    .map(({ leaf, chain }) => ({ leaf, chain, score: getChainScore(text, chain) }))
    .sort((first, second) => second.score - first.score);
}
