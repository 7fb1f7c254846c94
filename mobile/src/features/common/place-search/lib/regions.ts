import type { Place } from '@camelbell/domain';

/** A whole city or province. `code` equals the `city_code` or `province_code` of its places. */
export interface Region {
  level: 'city' | 'province';
  code: string;
  names: Pick<Place, 'city' | 'city_en' | 'province' | 'province_en'>;
}

export function toRegion(place: Place, level: Region['level']): Region {
  const { city, city_en, province, province_en } = place;
  const code = level === 'city' ? place.city_code : place.province_code;
  return { level, code, names: { city, city_en, province, province_en } };
}

function isProvinceQuery(place: Place, query: string): boolean {
  const prefix = query.trim().toLowerCase();
  return place.province.startsWith(prefix) || place.province_en.toLowerCase().startsWith(prefix);
}

/** Reduces search results to distinct regions. Only a province that `query` names comes first. */
export function listRegions(places: Place[], query: string, includeProvinces: boolean): Region[] {
  // A municipality such as Beijing is listed once, as a city.
  const provincePlaces = places.filter(
    (place) => includeProvinces && place.province !== place.city,
  );
  const regions = [
    ...provincePlaces
      .filter((place) => isProvinceQuery(place, query))
      .map((place) => toRegion(place, 'province')),
    ...places.map((place) => toRegion(place, 'city')),
    ...provincePlaces.slice(0, 1).map((place) => toRegion(place, 'province')),
  ];
  return [...new Map(regions.map((region) => [region.code, region])).values()];
}
