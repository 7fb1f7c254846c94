const BLANK_LINE = String.raw`\n\s*\n`;
const LIST_ITEM = String.raw`\n(?=\d{1,2}(?:[、)）]|[.．](?!\d))|[①-⑳])`;

/** From the coarsest to the finest. Each includes the ones before it. */
const SEPARATORS = [BLANK_LINE, `${BLANK_LINE}|${LIST_ITEM}`, '\n', '[\n;；]'];

/**
 * Returns the text of each load, or nothing if they cannot be separated. The coarsest separator that
 * isolates the most routes wins. A part without a route is dropped: it could belong to any load.
 */
export function splitLoads(text: string, hasOneRoute: (part: string) => boolean): string[] {
  let loadTexts: string[] = [];
  for (const separator of SEPARATORS) {
    const parts = text
      .split(new RegExp(separator))
      .map((part) => part.trim())
      .filter((part) => part !== '' && hasOneRoute(part));
    if (parts.length > loadTexts.length) loadTexts = parts;
  }
  return loadTexts.length > 1 ? loadTexts : [];
}
