import { MAX_SAVED_PLACES, normalizeText, type Place, type SavedPlace } from '@camelbell/domain';

/** Equal for places with the same division, street line and pin. */
export function getPlaceKey({ code, address, pinned, lat, lng }: Place): string {
  return JSON.stringify([code, address.trim(), pinned && [lat, lng]]);
}

export function findSavedPlace(savedPlaces: SavedPlace[], place: Place): SavedPlace | undefined {
  return savedPlaces.find((savedPlace) => getPlaceKey(savedPlace.place) === getPlaceKey(place));
}

/** Returns the lowest unused document id, or null at MAX_SAVED_PLACES. */
export function findFreeSlot(savedPlaces: SavedPlace[]): string | null {
  const usedSlots = new Set(savedPlaces.map(({ id }) => id));
  const slots = Array.from({ length: MAX_SAVED_PLACES }, (_, index) => String(index));
  return slots.find((slot) => !usedSlots.has(slot)) ?? null;
}

/** True if every word of `query` occurs in the place's names, its street line or `label`. */
export function matchesQuery(query: string, place: Place, label = ''): boolean {
  const names = [
    label,
    place.city,
    place.city_en,
    place.district,
    place.district_en,
    place.address,
  ];
  const searchableText = normalizeText(names.join(' ')).toLowerCase();
  const words = normalizeText(query).toLowerCase().split(/\s+/);
  return words.every((word) => searchableText.includes(word));
}
