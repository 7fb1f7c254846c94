import type { ParsedPosting } from '@camelbell/domain';
import { createEmptyPosting } from '@camelbell/domain';
import { listLoadTexts } from './posting/loadTexts';
import { readLoad } from './posting/readLoad';

/** Reads a chat message about a load. A field that is missing or ambiguous is null. */
export function readPosting(text: string, nowMs: number): ParsedPosting {
  const loadsByPart = new Map<string, ParsedPosting>();

  function readPart(part: string): ParsedPosting {
    const load = loadsByPart.get(part) ?? readLoad(part, nowMs) ?? createEmptyPosting();
    loadsByPart.set(part, load);
    return load;
  }

  const posting = readLoad(text, nowMs);
  const load_texts = listLoadTexts(text, { readPart, hasSeveralLoads: posting === null });
  return posting && load_texts.length === 0 ? posting : { ...createEmptyPosting(), load_texts };
}
