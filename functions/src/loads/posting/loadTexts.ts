import type { ParsedPosting } from '@camelbell/domain';
import { hasCargoEnding } from './cargo';
import { areDistinctLoads } from './distinctLoads';
import { splitLoads } from './splitLoads';

type PartReader = (part: string) => ParsedPosting;

/** A heading is copied to every load, so this bounds the result's size. */
const MAX_HEADING_LENGTH = 60;
const TERMS = ['weight_t', 'min_length_m', 'target_price_cny'] as const;

function hasLane({ origin, dest }: ParsedPosting): boolean {
  return origin !== null && dest !== null;
}

function hasPlace({ origin, dest }: ParsedPosting): boolean {
  return origin !== null || dest !== null;
}

function hasAmount({ weight_t, volume_m3, target_price_cny }: ParsedPosting): boolean {
  return weight_t !== null || volume_m3 !== null || target_price_cny !== null;
}

function countCommonTerms(loads: ParsedPosting[]): number {
  return TERMS.filter((term) => loads.every((load) => load[term] !== null)).length;
}

/** Returns the text before `parts` if it applies to all of them, or else an empty string. */
function findSharedHeading(text: string, parts: string[], readPart: PartReader): string {
  let startIndex = 0;
  const [heading = '', ...gaps] = parts.map((part) => {
    const precedingText = text.slice(startIndex, text.indexOf(part, startIndex));
    startIndex += precedingText.length + part.length;
    return precedingText.trimStart();
  });
  // Words between two parts may replace the heading for the parts after them.
  const hasSubheading = gaps.some((gap) => /\p{L}/u.test(gap));
  if (hasSubheading || heading.length > MAX_HEADING_LENGTH) return '';
  return hasAmount(readPart(heading)) ? '' : heading;
}

/** Finds the loads of a list whose items omit the lane, or one end of it. */
function listItemTexts(text: string, readPart: PartReader): string[] {
  const parts = splitLoads(text, (part) => countCommonTerms([readPart(part)]) > 1);
  const loads = parts.map(readPart);
  if (!areDistinctLoads(loads)) return [];

  // A remark on one load has terms too, but not the same structure as the line before it.
  const heading = findSharedHeading(text, parts, readPart);
  const hasListStructure =
    loads.every(hasPlace) ||
    loads.every(({ cargo_name }) => hasCargoEnding(cargo_name ?? '')) ||
    countCommonTerms(loads) === TERMS.length ||
    (countCommonTerms(loads) > 1 && hasPlace(readPart(heading)));
  return hasListStructure ? parts.map((part) => heading + part) : [];
}

/**
 * Returns the text of each load, or nothing if `text` is about one load.
 * @param hasSeveralLoads true if `text` is known not to be one load.
 */
export function listLoadTexts(
  text: string,
  { readPart, hasSeveralLoads }: { readPart: PartReader; hasSeveralLoads: boolean },
): string[] {
  if (hasSeveralLoads) return splitLoads(text, (part) => hasLane(readPart(part)));

  // On one lane, a part without an amount is a headline or a remark.
  const parts = splitLoads(text, (part) => hasLane(readPart(part)) && hasAmount(readPart(part)));
  return areDistinctLoads(parts.map(readPart)) ? parts : listItemTexts(text, readPart);
}
