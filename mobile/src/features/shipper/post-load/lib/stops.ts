import type { Place } from '@camelbell/domain';

export const STOP_NAMES = ['origin', 'dest'] as const;
export type StopName = (typeof STOP_NAMES)[number];

export interface Stop {
  place: Place | null;
  /** Text entered while the search was unavailable. It is kept when the app resolves `place`. */
  searchText: string;
}

export function toStop(place: Place | null): Stop {
  return { place, searchText: '' };
}

export function isUnresolved(stop: Stop): boolean {
  return stop.place === null && stop.searchText !== '';
}

/** Returns the most specific division's name without its suffix, in each language. */
function getNameStems(place: Place) {
  const [englishStem = ''] = (place.district_en ?? place.city_en).toLowerCase().split(' ');
  return { chineseStem: (place.district ?? place.city).slice(0, 2), englishStem };
}

/** Returns the best result if `searchText` spells its name and no other city has that name. */
export function findUnambiguousPlace(searchText: string, results: Place[]): Place | null {
  const [bestPlace] = results;
  if (!bestPlace) return null;
  const { chineseStem, englishStem } = getNameStems(bestPlace);
  const isNamed =
    searchText.includes(chineseStem) || searchText.toLowerCase().includes(englishStem);
  const hasNameClash = results.some(
    (place) =>
      place.city_code !== bestPlace.city_code && getNameStems(place).englishStem === englishStem,
  );
  return isNamed && !hasNameClash ? bestPlace : null;
}
