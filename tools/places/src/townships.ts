import type { SettlementRow } from '../../../functions/src/places/dataFormat';
import { getTownshipStem, toLatinKey } from '../../../functions/src/places/stems';
import { findMinimum, groupBy } from '../../../functions/src/places/iterables';
import type { Division } from './divisions';
import type { Settlement } from './gazetteer';
import type { Coordinates } from './geometry';
import { getDistanceKm, getMedian, roundTo } from './geometry';
import { getSyllables } from './naming';

const MIN_COUNTY_RADIUS_KM = 25;
const RADIUS_PER_MEDIAN_DISTANCE = 3.5;
const MIN_POINTS_FOR_EXTENT = 3;
const MAX_OWN_TO_NEAREST_SEAT_RATIO = 4;

export function getMedianPoint(points: Coordinates[]): Coordinates {
  return {
    lat: getMedian(points.map(({ lat }) => lat)),
    lng: getMedian(points.map(({ lng }) => lng)),
  };
}

/** True if `point` is too far from a county's `townships` to be in it, so it is a homonym. */
export function isOutlier(point: Coordinates, townships: Coordinates[]): boolean {
  if (townships.length < MIN_POINTS_FOR_EXTENT) return false;
  const center = getMedianPoint(townships);
  const medianKm = getMedian(townships.map((township) => getDistanceKm(center, township)));
  const radiusKm = Math.max(MIN_COUNTY_RADIUS_KM, RADIUS_PER_MEDIAN_DISTANCE * medianKm);
  return getDistanceKm(center, point) > radiusKm;
}

function indexTownships(divisions: Division[]) {
  const entries = divisions.flatMap((division) =>
    division.townships.flatMap((township) => {
      const stem = getTownshipStem(township);
      const keys = [township, stem, toLatinKey(getSyllables(stem).join(''))];
      return keys.map((key) => ({ key, division }));
    }),
  );
  return groupBy(entries, ({ key }) => key);
}

/** Returns, by division code, the settlements that are named as a township of that division only. */
export function locateTownships(
  divisions: Division[],
  settlements: Settlement[],
): Map<string, Settlement[]> {
  const townshipIndex = indexTownships(divisions);

  function findDivisionCode({ chineseNames, latinNames, codePrefix }: Settlement) {
    const longestFirst = chineseNames.toSorted((first, second) => second.length - first.length);
    const keys = longestFirst.length > 0 ? longestFirst : latinNames.slice(0, 1);
    for (const key of keys) {
      const codes = (townshipIndex.get(key) ?? [])
        .map(({ division }) => division.code)
        .filter((code) => code.startsWith(codePrefix));
      if (new Set(codes).size === 1) return codes[0];
    }
    return undefined;
  }

  const distinctSettlements = [
    ...groupBy(settlements, ({ lat, lng }) => `${lat.toFixed(2)},${lng.toFixed(2)}`).values(),
  ].flatMap((duplicates) => duplicates.slice(0, 1));
  const groups = groupBy(distinctSettlements, (settlement) => findDivisionCode(settlement) ?? '');
  groups.delete('');
  return new Map(
    [...groups].map(([code, points]) => [
      code,
      points.filter((point) => !isOutlier(point, points)),
    ]),
  );
}

/** Drops the townships that are much nearer to another seat, since GeoNames misfiles a few. */
export function buildSettlementRows(
  townshipsByCode: Map<string, Settlement[]>,
  centers: Map<string, Coordinates>,
): SettlementRow[] {
  function isNearOwnSeat(township: Coordinates, ownSeat: Coordinates): boolean {
    const ownKm = getDistanceKm(township, ownSeat);
    if (ownKm <= MIN_COUNTY_RADIUS_KM) return true;
    const nearestSeat = findMinimum(centers.values(), (seat) => getDistanceKm(township, seat));
    return ownKm <= MAX_OWN_TO_NEAREST_SEAT_RATIO * getDistanceKm(township, nearestSeat ?? ownSeat);
  }

  return [...centers]
    .map(([code, center]): SettlementRow => [
      code,
      (townshipsByCode.get(code) ?? [])
        .filter((township) => isNearOwnSeat(township, center))
        .flatMap(({ lat, lng }) => [roundTo(lat, 2), roundTo(lng, 2)]),
    ])
    .filter(([, coordinates]) => coordinates.length > 0);
}
