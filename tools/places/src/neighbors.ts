import { groupBy } from '../../../functions/src/places/iterables';
import type { Coordinates } from './geometry';
import { getDistanceKm, sampleSegment } from './geometry';
import type { LandMask } from './landMask';
import { extendCoast, getSurface, SURFACE } from './landMask';

type NodePair = [from: Coordinates, to: Coordinates];

const SECTOR_COUNT = 8;
const MAX_LINK_KM = 230;
const SAMPLE_STEP_KM = 1;
/** Closes rivers and creeks, and adds reclaimed land that the coastline data lacks. */
const SHORE_MARGIN_CELLS = 1;
/** An ordinary road bridges this much water. Wider water needs an entry in `SEA_CROSSINGS`. */
const MAX_WATER_KM = 3;
/** A road follows the border where the straight line cuts this much of it off. */
const MAX_OTHER_LAND_KM = 15;
/** A coastal town can itself lie this far outside the mask. */
const END_TOLERANCE_SAMPLES = 2;
/** No truck road crosses the western Tian Shan between the Ili valley and the Tarim Basin. */
const TIAN_SHAN_CREST = { south: 42.2, north: 42.6, west: 80, east: 85.5 };

function isOnTianShanCrest({ lat, lng }: Coordinates): boolean {
  const { south, north, west, east } = TIAN_SHAN_CREST;
  return lat > south && lat < north && lng > west && lng < east;
}

function isPassable(mask: LandMask, from: Coordinates, to: Coordinates): boolean {
  const samples = sampleSegment(from, to, SAMPLE_STEP_KM).slice(
    END_TOLERANCE_SAMPLES,
    -END_TOLERANCE_SAMPLES,
  );
  const getLengthKm = (surface: number) =>
    samples.filter((point) => getSurface(mask, point) === surface).length * SAMPLE_STEP_KM;
  return (
    getLengthKm(SURFACE.water) <= MAX_WATER_KM &&
    getLengthKm(SURFACE.otherLand) <= MAX_OTHER_LAND_KM &&
    !samples.some(isOnTianShanCrest)
  );
}

function getSectorIndex(from: Coordinates, to: Coordinates): number {
  const eastDeg = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  const turns = Math.atan2(to.lat - from.lat, eastDeg) / (2 * Math.PI);
  return Math.floor((turns + 1) * SECTOR_COUNT) % SECTOR_COUNT;
}

function listNeighbors(from: Coordinates, nodes: Coordinates[], mask: LandMask): Coordinates[] {
  const nearestFirst = nodes
    .map((to) => ({ to, distanceKm: getDistanceKm(from, to) }))
    .filter(({ to, distanceKm }) => to !== from && distanceKm <= MAX_LINK_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ to }) => to);
  const sectors = groupBy(nearestFirst, (to) => getSectorIndex(from, to));
  return [...sectors.values()].flatMap(
    (sector) => sector.find((to) => isPassable(mask, from, to)) ?? [],
  );
}

/** Pairs each node with its nearest neighbour over land in each compass sector (a Yao graph). */
export function pairNeighbors(landmasses: Coordinates[][], mask: LandMask): NodePair[] {
  const shoreMask = extendCoast(mask, SHORE_MARGIN_CELLS);
  return landmasses.flatMap((nodes) =>
    nodes.flatMap((from) =>
      listNeighbors(from, nodes, shoreMask).map((to): NodePair => [from, to]),
    ),
  );
}
