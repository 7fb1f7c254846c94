import { groupBy } from '../iterables';
import { createLazyGetter } from '../lazy';
import type { Division, DivisionLevel } from '../divisions';
import { getProminence } from '../divisions';
import { toLatinKey } from '../stems';
import { getLatinLexicon, listSearchableDivisions } from './lexicon';

const LATIN_QUERY = /^[\p{Script=Latin}\s'’-]+$/u;
const LEVEL_RANKS: Record<DivisionLevel, number> = { city: 2, province: 1.7, county: 0 };

function sortByRank(divisions: Division[]): Division[] {
  return divisions
    .map((division) => ({ division, rank: LEVEL_RANKS[division.level] + getProminence(division) }))
    .sort((first, second) => second.rank - first.rank)
    .map(({ division }) => division);
}

/** Merges the sounds that many speakers do not tell apart: z/zh, c/ch, s/sh and n/ng. */
function toFuzzyKey(key: string): string {
  return key.replace(/([zcs])h/g, '$1').replaceAll('ng', 'n');
}

const getDivisionsByInitials = createLazyGetter(() =>
  groupBy(listSearchableDivisions(), ({ syllables }) =>
    syllables.map((syllable) => syllable.charAt(0)).join(''),
  ),
);

const getDivisionsByFuzzyKey = createLazyGetter(() =>
  groupBy(listSearchableDivisions(), ({ syllables }) => toFuzzyKey(syllables.join(''))),
);

function completeLatinKey(key: string): Division[] {
  if (key === '') return [];
  const prefixMatches: Division[] = [];
  getLatinLexicon().forEach((divisions, name) => {
    if (name.startsWith(key)) prefixMatches.push(...divisions);
  });
  return [
    ...sortByRank([...(getDivisionsByInitials().get(key) ?? []), ...prefixMatches]),
    ...sortByRank(getDivisionsByFuzzyKey().get(toFuzzyKey(key)) ?? []),
  ];
}

/** Returns the divisions that `fragment` starts, abbreviates or nearly spells, best first. */
export function completeName(fragment: string): Division[] {
  if (fragment === '') return [];
  if (LATIN_QUERY.test(fragment)) return completeLatinKey(toLatinKey(fragment));
  return sortByRank(
    listSearchableDivisions().filter(({ officialName }) => officialName.startsWith(fragment)),
  );
}

/** Returns a province's cities, the capital first and then the largest. */
export function listProvinceCities({ children }: Division): Division[] {
  return [...children.slice(0, 1), ...sortByRank(children.slice(1))];
}
