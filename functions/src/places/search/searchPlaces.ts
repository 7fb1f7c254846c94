import type { Place } from '@camelbell/domain';
import { MAX_PASTED_TEXT_LENGTH, normalizeText } from '@camelbell/domain';
import type { Division } from '../divisions';
import { listLineage, toPlace } from '../divisions';
import { completeName, listProvinceCities } from './completions';
import { blankContacts } from './contacts';
import type { Interpretation } from './interpret';
import { findMentions, interpretMentions } from './interpret';
import { isBelowCounty } from './mention';
import { toSimplified } from './simplified';
import { extractStreetLine } from './streetLine';

export const MAX_RESULT_COUNT = 10;
/** Readings that score less than this share of the best one are noise. */
const MIN_RELATIVE_SCORE = 0.55;

/** Their districts share names with mainland counties, as 九龙 and 中山区 do. */
const UNCOVERED_REGION = /^(?:中国)?\s*(?:香港|澳门|台湾|台北|hong ?kong|maca[ou]|taiwan|taipei)/i;

interface Candidate {
  division: Division;
  /** Absent for a completion, which has no street line. */
  interpretation?: Interpretation;
}

function toCompletions(divisions: Division[]): Candidate[] {
  return divisions.slice(0, MAX_RESULT_COUNT).map((division) => ({ division }));
}

function expandProvince(candidate: Candidate): Candidate[] {
  if (candidate.division.level !== 'province') return [candidate];
  return listProvinceCities(candidate.division).map((division) => ({ ...candidate, division }));
}

/** Orders the readings among the completions. `streetLine` is that of the best reading. */
function listCandidates(
  text: string,
  interpretations: Interpretation[],
  streetLine: string,
): Candidate[] {
  const completions = toCompletions(completeName(text));
  const [best] = interpretations;
  if (!best) return completions;

  const { division, spelling, suffix } = best.leaf;
  const readings = interpretations
    .filter(({ score }) => score >= best.score * MIN_RELATIVE_SCORE)
    .map((interpretation) => ({ division: interpretation.leaf.division, interpretation }));
  // 石家 is more often the start of 石家庄 than the township of that name.
  const isWeakReading = spelling === 'homophone' || (isBelowCounty(best.leaf) && suffix === 'none');
  if (streetLine === '' && !isWeakReading) {
    return [...readings, ...completions, ...toCompletions(division.children)];
  }
  // The street line may be the start of a more specific name, as in 佛山南.
  const descendants = completeName(streetLine).filter(
    (completion) => listLineage(completion).indexOf(division) > 0,
  );
  return [...completions, ...toCompletions(descendants), ...readings];
}

function selectResults(candidates: Candidate[]): Candidate[] {
  const results = new Map<Division, Candidate>();
  for (const candidate of candidates.flatMap(expandProvince)) {
    if (!results.has(candidate.division)) results.set(candidate.division, candidate);
  }
  return [...results.values()].slice(0, MAX_RESULT_COUNT);
}

/** Finds the places that a name, a prefix or a whole pasted address may mean, best first. */
export function searchPlaces(text: string): Place[] {
  // Normalization can lengthen a text, so the limit is applied again.
  const original = normalizeText(text).slice(0, MAX_PASTED_TEXT_LENGTH);
  const searchable = blankContacts(toSimplified(original));
  const mentions = findMentions(searchable);
  const interpretations = interpretMentions(searchable, mentions);
  const topLevel = interpretations[0]?.chain[0]?.level;
  if (UNCOVERED_REGION.test(searchable) && topLevel !== 'province' && topLevel !== 'city')
    return [];

  function getStreetLine(interpretation: Interpretation | undefined): string {
    return interpretation
      ? extractStreetLine({ original, searchable }, interpretation, mentions)
      : '';
  }

  const candidates = listCandidates(searchable, interpretations, getStreetLine(interpretations[0]));
  return selectResults(candidates).map(({ division, interpretation }) =>
    toPlace(division, getStreetLine(interpretation)),
  );
}
