import type { Division, DivisionLevel } from '../divisions';
import { listLineage } from '../divisions';

/**
 * The longer name that a mention is part of: a road for the 南京 of 南京路, or a word for the
 * 济南 of 济南市 and the "xian" of "xiangyang".
 */
export type Enclosure = 'word' | 'road' | 'estate' | 'landmark' | 'company';

/** One reading of a span of text as a place name. */
export interface Mention {
  start: number;
  end: number;
  /** For a township or zone, the division that contains it. */
  division: Division;
  level: DivisionLevel | 'township' | 'zone';
  /** `changed` is a suffix of the right level that the name does not have, as in 崇明县. */
  suffix: 'exact' | 'changed' | 'none';
  spelling: 'official' | 'alias' | 'homophone';
  /** True if the name means nothing without its city, as 高新区 and 城区 do. */
  isGeneric: boolean;
  startsAtBoundary: boolean;
  endsAtBoundary: boolean;
  enclosure: Enclosure | null;
}

/** Bounds the work on a text that repeats one name hundreds of times. */
const MAX_OCCURRENCES_PER_NAME = 4;

/** Returns a predicate that accepts the first few occurrences of each name. */
export function createOccurrenceLimiter(): (name: string) => boolean {
  const counts = new Map<string, number>();
  return (name) => {
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return count <= MAX_OCCURRENCES_PER_NAME;
  };
}

export function isBelowCounty({ level }: Mention): boolean {
  return level === 'township' || level === 'zone';
}

/** Returns the divisions that contain the mentioned place, the most specific first. */
export function listAncestors(mention: Mention): Division[] {
  return listLineage(mention.division).slice(isBelowCounty(mention) ? 0 : 1);
}

/** A fragment names its place only if a more specific name follows directly, as in 唐山路北区. */
export function isFragment({ enclosure }: Mention): boolean {
  return enclosure === 'word' || enclosure === 'road';
}

export function areOverlapping(first: Mention, second: Mention): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Placeholder levels that address forms insert between real ones. */
export const PLACEHOLDER_LEVEL =
  '市辖区|(?:省|自治区)?直辖县级行政(?:区划|单位)|省直辖县?|其[它他]区';
const LEVEL_GAP = new RegExp(`^(?:[\\s,、/|·.>-]|${PLACEHOLDER_LEVEL}|县|的)*$`);
const MAX_LEVEL_GAP_LENGTH = 14;

/** True if `second` follows `first` with only separators or placeholder levels between them. */
export function areAdjacent(text: string, first: Mention, second: Mention): boolean {
  const gapLength = second.start - first.end;
  if (gapLength < 0 || gapLength > MAX_LEVEL_GAP_LENGTH) return false;
  return gapLength === 0 || LEVEL_GAP.test(text.slice(first.end, second.start));
}
