/** Replaces each character that an extractor has consumed, so that indexes stay valid. */
export const CONSUMED = '█';

/** A posting from which extractors remove what they read, so that no digit is read twice. */
export class PostingScanner {
  remainingText: string;

  constructor(text: string) {
    this.remainingText = text;
  }

  consumeRange({ startIndex, endIndex }: TextRange): void {
    const text = this.remainingText;
    this.remainingText =
      text.slice(0, startIndex).padEnd(endIndex, CONSUMED) + text.slice(endIndex);
  }

  /** Consumes and returns every match of `pattern`, which must have the global flag. */
  consumeAll(pattern: RegExp): RegExpExecArray[] {
    const matches = findMatches(this.remainingText, pattern);
    for (const match of matches) this.consumeRange(getMatchRange(match));
    return matches;
  }
}

export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/**
 * Like `matchAll`, for a global `pattern` that matches no empty string. `matchAll` copies its
 * pattern, and compiling these copies again after a garbage collection takes about 200 ms.
 */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { startIndex: match.index, endIndex: match.index + match[0].length };
}

/** Returns a global, case-insensitive pattern that matches any of `alternatives`. */
export function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join('|'), 'gi');
}

/** Returns the value on which all of `values` agree, or null if they conflict or are empty. */
export function getUniqueValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}
