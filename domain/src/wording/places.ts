import type { LaneNames, Language, Place } from '../model';

export function createPlaceFormatters(language: Language) {
  const isChinese = language === 'zh';

  /** Drops the suffix 市, unless a single character would remain. */
  function formatCity(place: Pick<Place, 'city' | 'city_en'>): string {
    return isChinese ? place.city.replace(/^(.{2,})市$/, '$1') : place.city_en;
  }

  function formatDistrict(place: Place): string | null {
    if (place.district === place.city) return null;
    return isChinese ? place.district : place.district_en;
  }

  function formatProvince(place: Pick<Place, 'province' | 'province_en'>): string {
    return isChinese ? place.province : place.province_en;
  }

  /** `parts` run from largest to smallest, which English reverses. */
  function joinPlaceParts(parts: (string | null)[], chineseSeparator: string): string {
    const presentParts = parts.filter(Boolean);
    return isChinese ? presentParts.join(chineseSeparator) : presentParts.reverse().join(', ');
  }

  function formatPlace(place: Place): string {
    return joinPlaceParts([formatCity(place), formatDistrict(place)], ' ');
  }

  function formatAddress(place: Place): string {
    const province = place.province === place.city ? null : formatProvince(place);
    const city = isChinese ? place.city : place.city_en;
    return joinPlaceParts([province, city, formatDistrict(place), place.address], '');
  }

  function formatLane({ origin, dest }: LaneNames): string {
    return `${formatCity(origin)} → ${formatCity(dest)}`;
  }

  return { formatCity, formatDistrict, formatProvince, formatPlace, formatAddress, formatLane };
}
