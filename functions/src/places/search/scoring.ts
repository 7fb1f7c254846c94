import { getProminence } from '../divisions';
import type { Enclosure, Mention } from './mention';
import { areAdjacent } from './mention';

const BASE_SCORES: Record<Mention['level'], Record<Mention['suffix'], number>> = {
  province: { exact: 11, changed: 8, none: 7.5 },
  city: { exact: 11.5, changed: 8.5, none: 8 },
  county: { exact: 10, changed: 9, none: 6 },
  township: { exact: 7, changed: 6, none: 2 },
  zone: { exact: 8, changed: 2.5, none: 4 },
};
const SPELLING_FACTORS: Record<Mention['spelling'], number> = {
  official: 1,
  alias: 0.92,
  homophone: 0.45,
};
const ENCLOSURE_FACTORS: Record<Enclosure, number> = {
  word: 0,
  road: 0,
  estate: 0.3,
  company: 0.4,
  landmark: 1,
};
/** A name that starts in the middle of other words is often a coincidence, unless it has a suffix. */
const MID_PHRASE_FACTORS: Record<Mention['suffix'], number> = {
  exact: 0.9,
  changed: 0.5,
  none: 0.35,
};
const SCORE_PER_CHARACTER = 0.7;
const ADJACENCY_SCORE = 3;
const END_BOUNDARY_SCORE = 0.8;
const PENALTY_PER_LEADING_CHARACTER = 0.02;
const MAX_POSITION_PENALTY = 0.5;

/** Counts Han characters, or their equivalent in letters, so that a longer name beats its parts. */
function countCharacters(text: string, { start, end }: Mention): number {
  return /\p{Script=Han}/u.test(text.charAt(start)) ? end - start : (end - start) / 3;
}

function getMentionScore(text: string, mention: Mention): number {
  const lengthScore = SCORE_PER_CHARACTER * countCharacters(text, mention);
  return (
    (BASE_SCORES[mention.level][mention.suffix] + lengthScore) * SPELLING_FACTORS[mention.spelling]
  );
}

/** Splits a chain into its runs of adjacent mentions. */
function splitIntoRuns(text: string, chain: Mention[]): Mention[][] {
  const runs: Mention[][] = [];
  chain.forEach((mention, index) => {
    const previous = chain[index - 1];
    if (previous && areAdjacent(text, previous, mention)) runs.at(-1)?.push(mention);
    else runs.push([mention]);
  });
  return runs;
}

/** Only the ends of a run have a context: the 唐山 of 唐山路北区 is not part of a road's name. */
function getRunScore(text: string, run: Mention[]): number {
  const [first] = run;
  const last = run.at(-1);
  if (!first || !last) return 0;
  const mentionsScore = run.reduce((sum, mention) => sum + getMentionScore(text, mention), 0);
  const startFactor = first.startsAtBoundary
    ? 1
    : Math.max(...run.map(({ suffix }) => MID_PHRASE_FACTORS[suffix]));
  const enclosure = first.enclosure === 'company' ? 'company' : last.enclosure;
  const isEnclosed = enclosure !== null && (run.length === 1 || first.enclosure === 'company');
  const endFactor = isEnclosed ? ENCLOSURE_FACTORS[enclosure] : 1;
  const contextScore =
    ADJACENCY_SCORE * (run.length - 1) + (last.endsAtBoundary ? END_BOUNDARY_SCORE : 0);
  return (mentionsScore + contextScore) * startFactor * endFactor;
}

/** Scores mentions of one lineage, ordered from the province down. */
export function getChainScore(text: string, chain: Mention[]): number {
  const leaf = chain.at(-1);
  if (!leaf) return 0;
  const runsScore = splitIntoRuns(text, chain).reduce(
    (sum, run) => sum + getRunScore(text, run),
    0,
  );
  const start = Math.min(...chain.map((mention) => mention.start));
  const positionPenalty = Math.min(MAX_POSITION_PENALTY, start * PENALTY_PER_LEADING_CHARACTER);
  return runsScore + getProminence(leaf.division) - positionPenalty;
}
