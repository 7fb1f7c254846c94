/** Splits at commas and line breaks. */
export function splitList(list: string): string[] {
  return list.trim().split(/\s*[,\n]\s*/);
}

/** Parses `key=value` entries separated by commas or line breaks. A key may repeat. */
export function parseEntries(table: string): [key: string, value: string][] {
  return splitList(table).map((entry) => {
    const [key, value] = entry.split('=');
    if (!key || !value) throw new SyntaxError(`Expected key=value, got entry="${entry}"`);
    return [key, value];
  });
}
