import type { Center } from './centers';
import { findMinimum, groupBy, splitList } from './collections';
import type { Division } from './divisions';
import type { Coordinates } from './geometry';
import { getDistanceKm, parseCoordinates, sampleSegment } from './geometry';
import type { LandMask } from './landMask';
import { getSurface, SURFACE } from './landMask';
import { getDisplayName } from './naming';
import type { SeaCrossing } from './tables/seaCrossings';
import { ISLAND_STOPS, SEA_CROSSINGS } from './tables/seaCrossings';
import { TRUNK_ROADS } from './tables/trunkRoads';

export type RoadLink = { from: Coordinates; to: Coordinates } & (
  { kind: 'trunk' | 'regional' } | { kind: 'crossing'; crossing: SeaCrossing }
);

export interface RoadNetwork {
  nodes: Coordinates[];
  /** A later link replaces an earlier one between the same nodes. */
  links: RoadLink[];
}

const SANSHA_PREFIX = '4603';
const MIN_NODE_SPACING_KM = 8;
const SECTOR_COUNT = 8;
const MAX_LINK_KM = 230;
/** An ordinary road bridges this much water. Wider water needs an entry in `SEA_CROSSINGS`. */
const MAX_BRIDGED_WATER_KM = 3;
const LAND_SAMPLE_STEP_KM = 1;
/** A coastal or border town can itself lie this far outside the mask. */
const END_TOLERANCE_SAMPLES = 5;

function staysOnLand(mask: LandMask, from: Coordinates, to: Coordinates): boolean {
  const surfaces = sampleSegment(from, to, LAND_SAMPLE_STEP_KM).map((point) =>
    getSurface(mask, point),
  );
  const firstIndex = Math.min(surfaces.indexOf(SURFACE.mainland), END_TOLERANCE_SAMPLES);
  const lastIndex = Math.max(
    surfaces.lastIndexOf(SURFACE.mainland),
    surfaces.length - END_TOLERANCE_SAMPLES,
  );
  const gaps = surfaces
    .slice(firstIndex, lastIndex)
    .filter((surface) => surface !== SURFACE.mainland);
  return firstIndex >= 0 && gaps.length * LAND_SAMPLE_STEP_KM <= MAX_BRIDGED_WATER_KM;
}

function getSectorIndex(from: Coordinates, to: Coordinates): number {
  const eastDeg = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  const turns = Math.atan2(to.lat - from.lat, eastDeg) / (2 * Math.PI);
  return Math.floor((turns + 1) * SECTOR_COUNT) % SECTOR_COUNT;
}

/** Links each node to its nearest neighbour over land in each compass sector (a Yao graph). */
function linkNeighbors(nodes: Coordinates[], mask: LandMask): RoadLink[] {
  return nodes.flatMap((from) => {
    const neighbors = nodes
      .map((to) => ({ to, distanceKm: getDistanceKm(from, to) }))
      .filter(({ to, distanceKm }) => to !== from && distanceKm <= MAX_LINK_KM)
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .map(({ to }) => to);
    const sectors = groupBy(neighbors, (to) => String(getSectorIndex(from, to)));
    return [...sectors.values()].flatMap((sector): RoadLink[] => {
      const to = sector.find((neighbor) => staysOnLand(mask, from, neighbor));
      return to ? [{ from, to, kind: 'regional' }] : [];
    });
  });
}

function locateStop(stop: string, divisions: Division[], centers: Map<string, Center>) {
  if (stop.includes(' ')) return parseCoordinates(stop);
  const [center, ...homonyms] = divisions
    .filter((division) => [division.code, division.name, getDisplayName(division)].includes(stop))
    .flatMap(({ code }) => centers.get(code) ?? []);
  if (!center || homonyms.length > 0) {
    throw new RangeError(`stop="${stop}" must name exactly one division`);
  }
  return center;
}

export function buildRoadNetwork(
  divisions: Division[],
  centers: Map<string, Center>,
  mask: LandMask,
): RoadNetwork {
  const nodes: Coordinates[] = [];

  function getOrAddNode(point: Coordinates): Coordinates {
    const nearest = findMinimum(nodes, (node) => getDistanceKm(node, point));
    if (nearest && getDistanceKm(nearest, point) < MIN_NODE_SPACING_KM) return nearest;
    nodes.push(point);
    return point;
  }
  const getStopNode = (stop: string) => getOrAddNode(locateStop(stop, divisions, centers));

  for (const [code, center] of centers) {
    if (!code.startsWith(SANSHA_PREFIX)) getOrAddNode(center);
  }
  const trunkLinks = Object.values(TRUNK_ROADS).flatMap((road) => {
    const stops = splitList(road).map(getStopNode);
    return stops.flatMap((from, index): RoadLink[] => {
      const to = stops[index + 1];
      return to && to !== from ? [{ from, to, kind: 'trunk' }] : [];
    });
  });
  const crossingLinks = SEA_CROSSINGS.map((crossing): RoadLink => {
    const [, from, to] = crossing;
    return { from: getStopNode(from), to: getStopNode(to), kind: 'crossing', crossing };
  });
  const islands = ISLAND_STOPS.map(getStopNode);
  const regionalLinks = linkNeighbors(
    nodes.filter((node) => !islands.includes(node)),
    mask,
  );
  return { nodes, links: [...regionalLinks, ...trunkLinks, ...crossingLinks] };
}
