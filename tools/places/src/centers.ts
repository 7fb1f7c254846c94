import { toLatinKey } from '../../../functions/src/places/stems';
import { findMinimum, groupBy } from '../../../functions/src/places/iterables';
import type { Division } from './divisions';
import type { Settlement } from './gazetteer';
import type { Coordinates } from './geometry';
import { getDistanceKm } from './geometry';
import { getEnglishName, getSyllables } from './naming';
import { CENTER_CORRECTIONS } from './tables/centers';
import { getMedianPoint, isOutlier } from './townships';

export interface Center extends Coordinates {
  approximate: boolean;
  population: number;
}

const COUNTY_SEAT_LEVEL = 3;
/** A district with a township this close to its city's centre is taken to be part of the core. */
const URBAN_CORE_RADIUS_KM = 15;

function isCountySeat({ seatLevel }: Settlement): boolean {
  return seatLevel !== null && seatLevel <= COUNTY_SEAT_LEVEL;
}

function findLargest(settlements: Settlement[]): Settlement | undefined {
  return findMinimum(settlements, ({ population }) => -population);
}

/** Tries the joins from the most reliable to the least. */
function findSeat(division: Division, candidates: Settlement[], townships: Settlement[]) {
  const { name, stem } = division;
  const latinKeys = [getSyllables(stem).join(''), getEnglishName(division)].map(toLatinKey);
  const isPlausible = (settlement: Settlement) => !isOutlier(settlement, townships);
  // A county named as its city, such as Changsha County, must not take the city's seat.
  const isNamedAsCity =
    stem === division.parent?.stem && division.level === 'county' && !name.endsWith('市');
  const eligibleSeats = candidates.filter(
    ({ seatLevel }) => !isNamedAsCity || seatLevel === COUNTY_SEAT_LEVEL,
  );

  const chineseMatches = eligibleSeats
    .filter(({ chineseNames }) => chineseNames.includes(name) || chineseNames.includes(stem))
    .filter(isPlausible);
  const latinMatches = eligibleSeats
    .filter(({ latinNames }) => latinKeys.some((key) => latinNames.includes(key)))
    .filter(isPlausible);
  const isOwnOrUnranked = (settlement: Settlement) =>
    settlement.seatLevel === null || townships.includes(settlement);
  return (
    findLargest(chineseMatches.filter(isCountySeat)) ??
    findLargest(latinMatches.filter(isCountySeat)) ??
    findLargest(townships.filter(isCountySeat)) ??
    findLargest(chineseMatches.filter(isOwnOrUnranked)) ??
    findLargest(
      latinMatches.filter((match) => match.chineseNames.length === 0 && isOwnOrUnranked(match)),
    )
  );
}

function estimateCountyCenter(county: Division, cityCenter: Center, townships: Settlement[]) {
  const isUrbanCore =
    county.name.endsWith('区') &&
    townships.some((township) => getDistanceKm(township, cityCenter) < URBAN_CORE_RADIUS_KM);
  const { lat, lng } =
    townships.length === 0 || isUrbanCore ? cityCenter : getMedianPoint(townships);
  return { lat, lng, approximate: true, population: 0 };
}

/** Returns the centre of every city and county by code. `divisions` lists parents first. */
export function locateCenters(
  divisions: Division[],
  settlements: Settlement[],
  townshipsByCode: Map<string, Settlement[]>,
): Map<string, Center> {
  const settlementsByPrefix = groupBy(settlements, ({ codePrefix }) => codePrefix);
  const centers = new Map<string, Center>();

  for (const division of divisions.filter(({ level }) => level !== 'province')) {
    const { code, name, parent } = division;
    const candidates =
      settlementsByPrefix.get(code.slice(0, 4)) ?? settlementsByPrefix.get(code.slice(0, 2)) ?? [];
    const townships = townshipsByCode.get(code) ?? [];
    const seat = findSeat(division, candidates, townships);
    const point = CENTER_CORRECTIONS.get(code) ?? seat;
    const cityCenter = parent && centers.get(parent.code);
    if (point) {
      const population = seat?.population ?? 0;
      centers.set(code, { lat: point.lat, lng: point.lng, approximate: false, population });
    } else if (cityCenter) {
      centers.set(code, estimateCountyCenter(division, cityCenter, townships));
    } else {
      throw new RangeError(`No centre for code=${code} (${name}); add it to CENTER_CORRECTIONS`);
    }
  }
  return centers;
}
