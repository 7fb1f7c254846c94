import { MAX_ADDRESS_LENGTH } from '@camelbell/domain';
import { listLineage } from '../divisions';
import { PLACE_CUE } from './chineseContext';
import { BLANK, isPersonName } from './contacts';
import type { Interpretation, MentionsByDivision } from './interpret';
import type { Mention } from './mention';
import { areAdjacent, areOverlapping, isBelowCounty, PLACEHOLDER_LEVEL } from './mention';

/** A query in two forms of equal length. */
export interface QueryText {
  original: string;
  /** In simplified characters, with contact details blanked. */
  searchable: string;
}

const FILLER = new RegExp(
  `${PLACEHOLDER_LEVEL}|中国(?=[\\s,]|$)|\\b(?:P\\.?R\\.? ?)?China\\b(?! \\w)`,
  'gi',
);
const WORD = /[\p{L}\p{N}(#][^\s,;、。!?|]*/gu;
/** Punctuation, a misspelt province, or what remains of 市区 and 县城 once the name is removed. */
const RESIDUE = /^(?:[^\p{L}\p{N}]+|[省市区县城的]|..省)$/u;

/** True for the 北京 of 北京大学, without which the street line would lose its meaning. */
function isPartOfLongerName(mention: Mention): boolean {
  return (
    mention.enclosure !== null && (mention.suffix === 'none' || mention.enclosure === 'company')
  );
}

/** Returns the mentions that only state the divisions, with their repeats. */
function listDivisionMentions(
  text: string,
  { leaf, chain }: Interpretation,
  mentions: MentionsByDivision,
): Mention[] {
  const lineageMentions = listLineage(leaf.division)
    .flatMap((division) => mentions.get(division) ?? [])
    .filter((mention) => !isBelowCounty(mention) && mention.spelling !== 'homophone')
    .filter((mention) => !chain.some((chained) => areOverlapping(chained, mention)));
  const related = [...chain, ...lineageMentions];

  return related.filter((mention) => {
    if (isBelowCounty(mention)) return false;
    if (related.some((next) => areAdjacent(text, mention, next))) return true;
    if (isPartOfLongerName(mention)) return false;
    if (mention.startsAtBoundary && mention.endsAtBoundary) return true;
    if (chain.includes(mention) && (mention.startsAtBoundary || mention.suffix !== 'none'))
      return true;
    return related.some(
      (previous) =>
        areAdjacent(text, previous, mention) &&
        (listLineage(mention.division).indexOf(previous.division) > 0 || mention.endsAtBoundary),
    );
  });
}

function blankSpans(text: string, spans: Mention[]): string {
  return spans.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + BLANK.repeat(end - start) + result.slice(end),
    text,
  );
}

/** Returns the query without its division names, contact details and introductory words. */
export function extractStreetLine(
  query: QueryText,
  interpretation: Interpretation,
  mentions: MentionsByDivision,
): string {
  const { leaf, chain } = interpretation;
  const divisionMentions = listDivisionMentions(query.searchable, interpretation, mentions);
  const remainder = blankSpans(query.searchable, divisionMentions).replace(FILLER, (filler) =>
    BLANK.repeat(filler.length),
  );
  const addressStart = Math.min(...[...chain, ...divisionMentions].map(({ start }) => start));

  // Without a phone or house number, a word such as 万家丽 is more likely a place than a person.
  const hasNumber = /\d/.test(query.original);

  function isStreetWord(word: string, start: number): boolean {
    if (start === leaf.start) return true;
    if (RESIDUE.test(word)) return false;
    if (start + word.length <= addressStart)
      return !isPersonName(word) && !PLACE_CUE.test(word.replace(/:$/, ''));
    const followsDivision = divisionMentions.some(({ end }) => end === start);
    return followsDivision || !hasNumber || !isPersonName(word);
  }

  const streetLine = [...remainder.matchAll(WORD)]
    .filter((match) => isStreetWord(match[0], match.index))
    .map((match) => query.original.slice(match.index, match.index + match[0].length))
    .join(' ');
  return [...streetLine].slice(0, MAX_ADDRESS_LENGTH).join('').trim();
}
