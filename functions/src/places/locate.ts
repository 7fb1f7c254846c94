import type { Coordinates, Place, PlaceRef } from '@camelbell/domain';
import { getDistanceKm, RefusalError } from '@camelbell/domain';
import { findMinimum } from './iterables';
import { createLazyGetter } from './lazy';
import { loadDataFile } from './dataFiles';
import { TERRITORY_CELL_DEG } from './dataFormat';
import type { Division } from './divisions';
import { getDivisionsByCode, listDivisions, toPlace } from './divisions';

/** A point that is known to lie in `division`. */
interface Settlement extends Coordinates {
  division: Division;
}

/** Admits border towns and islets that the territory grid is too coarse for. */
const SETTLEMENT_RADIUS_KM = 3;
/** How much nearer another division's settlement must be to overrule the code sent with a pin. */
const PIN_TOLERANCE_KM = 25;

const getTerritoryRanges = createLazyGetter(() => new Map(loadDataFile('territory')));

const listSettlements = createLazyGetter(() => {
  const coordinatesByCode = new Map(loadDataFile('settlements'));
  const settlements: Settlement[] = [];
  for (const division of listDivisions().filter(({ level }) => level !== 'province')) {
    const coordinates = coordinatesByCode.get(division.code) ?? [];
    if (!division.approximate) settlements.push({ lat: division.lat, lng: division.lng, division });
    for (let index = 0; index < coordinates.length; index += 2) {
      settlements.push({
        lat: coordinates[index] ?? 0,
        lng: coordinates[index + 1] ?? 0,
        division,
      });
    }
  }
  return settlements;
});

/** Compares planar distances, which is exact enough nearby and far cheaper than great circles. */
export function findNearest<Point extends Coordinates>(
  points: Point[],
  { lat, lng }: Coordinates,
): Point {
  const lngScale = Math.cos((lat * Math.PI) / 180);
  const nearest = findMinimum(
    points,
    (point) => (point.lat - lat) ** 2 + ((point.lng - lng) * lngScale) ** 2,
  );
  if (!nearest) throw new RangeError(`No point is nearest to lat=${lat}, lng=${lng}`);
  return nearest;
}

function isInTerritory({ lat, lng }: Coordinates): boolean {
  const column = Math.floor(lng / TERRITORY_CELL_DEG);
  const ranges = getTerritoryRanges().get(Math.floor(lat / TERRITORY_CELL_DEG)) ?? [];
  return ranges.some(([first, last]) => column >= first && column <= last);
}

/** Refuses a position that is neither in the territory nor within `radiusKm` of a settlement. */
export function findNearestSettlement(
  position: Coordinates,
  radiusKm = SETTLEMENT_RADIUS_KM,
): Settlement {
  const settlement = findNearest(listSettlements(), position);
  if (!isInTerritory(position) && getDistanceKm(position, settlement) > radiusKm) {
    throw new RefusalError({ code: 'place_unknown' });
  }
  return settlement;
}

export function reverseGeocode(position: Coordinates): Place {
  return toPlace(findNearestSettlement(position).division, '', position);
}

function choosePinDivision(claimed: Division, pin: Coordinates): Division {
  const nearest = findNearestSettlement(pin);
  const claimedSettlements = listSettlements().filter(
    ({ division }) => division === claimed || division.parent === claimed,
  );
  const nearestClaimed = findNearest<Coordinates>([claimed, ...claimedSettlements], pin);
  const excessKm = getDistanceKm(pin, nearestClaimed) - getDistanceKm(pin, nearest);
  return excessKm <= PIN_TOLERANCE_KM ? claimed : nearest.division;
}

/** Looks up the names and centre of `code`. A pin far from that division takes its own division. */
export function resolvePlace({ code, address, pin }: PlaceRef): Place {
  const division = getDivisionsByCode().get(code);
  if (!division || division.level === 'province') throw new RefusalError({ code: 'place_unknown' });
  return toPlace(pin ? choosePinDivision(division, pin) : division, address, pin);
}
