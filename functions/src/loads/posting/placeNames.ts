import type { Place } from '@camelbell/domain';
import { findPlaceMention, listCities } from '../../places';

/** Words of the trade that are, or start with, the name of a place. */
export const NON_PLACE_WORDS =
  /^(?:大理石|石棉[瓦板网]|合作|平安[到保]|长期|普通|马上|高速|顺路|大车|大板|兄弟|朋友)/;
const REGION_NAME = /^(?:[东西华江苏皖鲁粤浙闽陕川城][东西南北中]|[南北]方|市[区内里])$/;
const DIVISION_SUFFIXES = ['市', '县', '镇'];
/** In English, Suzhou and Fuzhou without a province mean the cities in Jiangsu and Fujian. */
const DEFAULT_HOMOPHONE_CODES = ['320500', '350100'];

/** Chooses among places with one English name: a city before a county, then by the province. */
export function findCityByEnglishName(name: string, postingText: string): Place | undefined {
  const cities = listCities().filter(({ city_en }) => city_en.toLowerCase() === name.toLowerCase());
  const city =
    cities.find(({ province_en }) =>
      postingText.toLowerCase().includes(province_en.toLowerCase()),
    ) ?? cities.find(({ code }) => cities.length === 1 || DEFAULT_HOMOPHONE_CODES.includes(code));
  const isAmbiguousInChinese = city && findPlaceMention(city.city, 0)?.ambiguous;
  return isAmbiguousInChinese ? undefined : city;
}

/**
 * Resolves a word that only its position in a route identifies as a place: a town without its
 * suffix, such as 虎门, or a county whose name is an ordinary word, such as 海盐.
 */
export function findPlaceByStem(stem: string | undefined): Place | null {
  if (!stem || NON_PLACE_WORDS.test(stem) || REGION_NAME.test(stem)) return null;
  if (listCities().some(({ province }) => province.startsWith(stem))) return null;
  const mention = DIVISION_SUFFIXES.map((suffix) => findPlaceMention(stem + suffix, 0)).find(
    (candidate) => candidate && candidate.length > stem.length,
  );
  return mention && !mention.ambiguous ? mention.place : null;
}
