import { getDistanceKm } from '@camelbell/domain';
import { findMinimum, groupBy } from '../collections';
import type { Division } from '../divisions';
import { getProvince, listLineage } from '../divisions';
import { findChineseMentions } from './chineseMentions';
import { findLatinMentions } from './latinMentions';
import type { Mention } from './mention';
import { areAdjacent, isBelowCounty } from './mention';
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

export function findMentions(text: string): MentionsByDivision {
  const mentions = [...findChineseMentions(text), ...findLatinMentions(text)];
  return groupBy(mentions, ({ division }) => division);
}

function isOverlapping(first: Mention, second: Mention): boolean {
  return first.start < second.end && second.start < first.end;
}

function listFormerCityMentions(
  text: string,
  county: Mention,
  mentions: MentionsByDivision,
): Mention[] {
  if (county.level !== 'county' || county.spelling === 'homophone' || county.suffix === 'none')
    return [];
  return (
    getProvince(county.division)
      .children.flatMap((city) => mentions.get(city) ?? [])
      .filter((city) => areAdjacent(text, city, county))
      .filter((city) => getDistanceKm(city.division, county.division) < MAX_FORMER_CITY_DISTANCE_KM)
      // Scored as low as a misspelling, so that any reading within the named city wins.
      .map((city) => ({ ...city, spelling: 'homophone' }))
  );
}

/** Adds to `leaf` the best mention of each of its ancestors. */
function buildChain(text: string, leaf: Mention, mentions: MentionsByDivision): Mention[] {
  const ancestors = listLineage(leaf.division).slice(isBelowCounty(leaf) ? 0 : 1);
  const chain = [leaf];
  for (const ancestor of ancestors) {
    const [child = leaf] = chain;
    const candidates =
      mentions.get(ancestor) ??
      (ancestor.level === 'city' ? listFormerCityMentions(text, child, mentions) : []);
    const usableCandidates = candidates.filter(
      (candidate) =>
        !chain.some((mention) => isOverlapping(mention, candidate)) &&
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
  const { level, suffix, spelling, isGeneric, enclosure, startsAtBoundary, endsAtBoundary } =
    mention;
  if (enclosure === 'road') return false;
  if (isGeneric) return startsAtBoundary && endsAtBoundary;
  if (spelling === 'homophone') return startsAtBoundary && (suffix === 'exact' || endsAtBoundary);
  return level !== 'township' || suffix !== 'none' || startsAtBoundary;
}

function isPlausible(text: string, leaf: Mention, chain: Mention[]): boolean {
  const parent = chain.at(-2);
  if (!parent) return isStandalone(leaf);
  const hasLocalParent = parent.level !== 'province';
  // 福州市台江公寓 need not be in 台江区.
  if (leaf.enclosure === 'estate' && hasLocalParent) return false;
  if (leaf.isGeneric) return hasLocalParent && areAdjacent(text, parent, leaf);
  return isStandalone(leaf) || areAdjacent(text, parent, leaf);
}

/** Returns the plausible readings of `text`, best first. */
export function interpretMentions(text: string, mentions: MentionsByDivision): Interpretation[] {
  return [...mentions.values()]
    .flat()
    .filter((leaf) => leaf.enclosure !== 'road')
    .map((leaf) => ({ leaf, chain: buildChain(text, leaf, mentions) }))
    .filter(({ leaf, chain }) => isPlausible(text, leaf, chain))
    .map(({ leaf, chain }) => ({ leaf, chain, score: getChainScore(text, chain) }))
    .sort((first, second) => second.score - first.score);
}
