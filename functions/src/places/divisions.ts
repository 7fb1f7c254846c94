import type { Coordinates, Place } from '@camelbell/domain';
import { createLazyGetter } from './lazy';
import { loadDataFile } from './dataFiles';

export type DivisionLevel = 'province' | 'city' | 'county';

export interface Division extends Coordinates {
  code: string;
  level: DivisionLevel;
  parent: Division | null;
  children: Division[];
  officialName: string;
  /** The official name without its suffix and ethnic groups. */
  stem: string;
  displayName: string;
  englishName: string;
  syllables: string[];
  approximate: boolean;
  populationThousands: number;
}

function getChildLevel(parent: Division | null): DivisionLevel {
  if (!parent) return 'province';
  return parent.level === 'province' ? 'city' : 'county';
}

export const getDivisionsByCode = createLazyGetter(() => {
  const divisions = new Map<string, Division>();
  for (const row of loadDataFile('divisions')) {
    const [code, parentCode, officialName, stem, displayName, englishName, pinyin, ...center] = row;
    const [lat, lng, approximate, populationThousands] = center;
    const parent = parentCode ? (divisions.get(parentCode) ?? null) : null;
    const division: Division = {
      code,
      level: getChildLevel(parent),
      parent,
      children: [],
      officialName,
      stem,
      displayName,
      englishName,
      syllables: pinyin.split(' '),
      lat,
      lng,
      approximate,
      populationThousands,
    };
    parent?.children.push(division);
    divisions.set(code, division);
  }
  return divisions;
});

export const listDivisions = createLazyGetter(() => [...getDivisionsByCode().values()]);

/** Returns `division` and its ancestors, the most specific first. */
export function listLineage(division: Division): Division[] {
  return division.parent ? [division, ...listLineage(division.parent)] : [division];
}

export function getProvince(division: Division): Division {
  return division.parent ? getProvince(division.parent) : division;
}

/** Returns a county's city, a city itself, or a province's capital. */
export function getCity(division: Division): Division {
  if (division.level === 'city') return division;
  const city = division.level === 'county' ? division.parent : division.children[0];
  if (!city) throw new RangeError(`No city for code=${division.code}`);
  return city;
}

export function isProvincialCapital(city: Division): boolean {
  return city === city.parent?.children[0];
}

/** True for the province-level entry of a municipality, whose only child has the same name. */
export function isMunicipalityProvince(division: Division): boolean {
  return division.level === 'province' && division.children.length === 1;
}

/** Returns a value from 0 to 1 that orders homonyms by how likely each is to be meant. */
export function getProminence(division: Division): number {
  const city = getCity(division);
  const populationThousands = city.populationThousands + division.populationThousands;
  return Math.log10(1 + populationThousands) / 6 + (isProvincialCapital(city) ? 0.03 : 0);
}

export function toPlace(division: Division, address = '', pin: Coordinates | null = null): Place {
  const city = getCity(division);
  const county = division.level === 'county' ? division : null;
  const province = getProvince(division);
  const { lat, lng } = pin ?? division;
  return {
    code: (county ?? city).code,
    city_code: city.code,
    province_code: province.code,
    city: city.displayName,
    city_en: city.englishName,
    district: county?.displayName ?? null,
    district_en: county?.englishName ?? null,
    province: province.displayName,
    province_en: province.englishName,
    address,
    lat,
    lng,
    pinned: pin !== null,
    approximate: pin === null && division.approximate,
  };
}

/** Returns the 337 prefecture-level cities and the counties that a province administers directly. */
export const listCities = createLazyGetter((): readonly Place[] =>
  listDivisions()
    .filter(({ level }) => level === 'city')
    .map((city) => toPlace(city)),
);
