import type { ParsedPosting } from '@camelbell/domain';
import { areDistinctLoads, hasLane, hasOwnTerms } from './posting/distinctLoads';
import { createEmptyPosting, readLoad } from './posting/readLoad';
import { splitLoads } from './posting/splitLoads';

/** Returns the text of each load, or nothing if the message is about one load. */
function listLoadTexts(text: string, hasSeveralLoads: boolean, nowMs: number): string[] {
  const loadsByPart = new Map<string, ParsedPosting>();

  function readPart(part: string): ParsedPosting {
    const load = loadsByPart.get(part) ?? readLoad(part, nowMs) ?? createEmptyPosting();
    loadsByPart.set(part, load);
    return load;
  }

  const partsWithLane = splitLoads(text, (part) => hasLane(readPart(part)));
  if (hasSeveralLoads || areDistinctLoads(partsWithLane.map(readPart))) return partsWithLane;

  // A heading may state the lane, or only the origin, for all the loads under it.
  const partsWithTerms = splitLoads(text, (part) => hasOwnTerms(readPart(part)));
  const [firstPart] = partsWithTerms;
  if (firstPart === undefined || !areDistinctLoads(partsWithTerms.map(readPart))) return [];
  const heading = text.slice(0, text.indexOf(firstPart)).trimStart();
  return partsWithTerms.map((part) => heading + part);
}

/** Reads a chat message about a load. A field that is missing or ambiguous is null. */
export function readPosting(text: string, nowMs: number): ParsedPosting {
  const posting = readLoad(text, nowMs);
  const load_texts = listLoadTexts(text, posting === null, nowMs);
  return posting && load_texts.length === 0 ? posting : { ...createEmptyPosting(), load_texts };
}
