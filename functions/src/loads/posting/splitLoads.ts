const BLANK_LINE = String.raw`\n\s*\n`;
const LIST_ITEM = String.raw`\n(?=\d{1,2}(?:[、)）]|[.．](?!\d))|[①-⑳])`;

/** From the coarsest to the finest. Each includes the ones before it. */
const SEPARATORS = [BLANK_LINE, `${BLANK_LINE}|${LIST_ITEM}`, '\n', '[\n;；]', '[\n;；。]'];

/**
 * Returns the text of each load, or nothing if there are fewer than two. The coarsest separator that
 * isolates the most loads wins. Any other part is dropped: it could belong to any load.
 */
export function splitLoads(text: string, isLoad: (part: string) => boolean): string[] {
  const partSets = SEPARATORS.map(
    (separator) => new Set(text.split(new RegExp(separator)).map((part) => part.trim())),
  ).filter((parts) => parts.size > 1);

  let loadTexts: string[] = [];
  for (const parts of partSets) {
    const candidates = [...parts].filter(isLoad);
    if (candidates.length > loadTexts.length) loadTexts = candidates;
  }
  return loadTexts.length > 1 ? loadTexts : [];
}
