import type { Center } from './centers';
import { findMinimum } from '../../../functions/src/places/iterables';
import { splitList } from './tableText';
import type { Division } from './divisions';
import type { Coordinates } from './geometry';
import { getDistanceKm, parseCoordinates } from './geometry';
import type { LandMask } from './landMask';
import { pairNeighbors } from './neighbors';
import type { SeaCrossing } from './tables/seaCrossings';
import { ISLANDS, SEA_CROSSINGS } from './tables/seaCrossings';
import { PLATEAU_ROADS, TRUNK_ROADS } from './tables/trunkRoads';

export type RoadLink = { from: Coordinates; to: Coordinates } & (
  { kind: 'trunk' | 'plateau' | 'regional' } | { kind: 'crossing'; crossing: SeaCrossing }
);

export interface RoadNetwork {
  nodes: Coordinates[];
  /** A later link replaces an earlier one between the same nodes. */
  links: RoadLink[];
}

const SANSHA_PREFIX = '4603';
const MIN_NODE_SPACING_KM = 8;
const MAX_STOP_SPACING_KM = 330;

/** Of several divisions named `stop`, takes the nearest to `previousStop`, or else the city. */
function locateStop(
  stop: string,
  divisions: Division[],
  centers: Map<string, Center>,
  previousStop?: Coordinates,
): Coordinates {
  if (stop.includes(' ')) return parseCoordinates(stop);
  const homonyms = divisions
    .filter(({ code, name, stem }) => [code, name, stem].includes(stop))
    .filter(({ level, parent }) => level === 'city' || parent?.stem !== stop)
    .toSorted((first, second) => Number(second.level === 'city') - Number(first.level === 'city'))
    .flatMap(({ code }) => centers.get(code) ?? []);
  const center = previousStop
    ? findMinimum(homonyms, (homonym) => getDistanceKm(previousStop, homonym))
    : homonyms[0];
  if (!center || getDistanceKm(previousStop ?? center, center) > MAX_STOP_SPACING_KM) {
    throw new RangeError(`No division is named stop="${stop}" near the previous stop`);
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

  function getStopNode(stop: string, previousStop?: Coordinates): Coordinates {
    return getOrAddNode(locateStop(stop, divisions, centers, previousStop));
  }

  function linkStops(road: string, kind: 'trunk' | 'plateau'): RoadLink[] {
    const links: RoadLink[] = [];
    let from: Coordinates | undefined;
    for (const stop of splitList(road)) {
      const to = getStopNode(stop, from);
      if (from && from !== to) links.push({ from, to, kind });
      from = to;
    }
    return links;
  }

  for (const [code, center] of centers) {
    if (!code.startsWith(SANSHA_PREFIX)) getOrAddNode(center);
  }
  const trunkLinks = [
    ...Object.values(PLATEAU_ROADS).flatMap((road) => linkStops(road, 'plateau')),
    ...Object.values(TRUNK_ROADS).flatMap((road) => linkStops(road, 'trunk')),
  ];
  const crossingLinks = SEA_CROSSINGS.map((crossing): RoadLink => {
    const [, from, to] = crossing;
    return { from: getStopNode(from), to: getStopNode(to), kind: 'crossing', crossing };
  });
  const islands = ISLANDS.map((stops) => [...new Set(stops.map((stop) => getStopNode(stop)))]);
  const islandNodes = new Set(islands.flat());
  const landmasses = [nodes.filter((node) => !islandNodes.has(node)), ...islands];
  const regionalLinks = pairNeighbors(landmasses, mask).map(([from, to]): RoadLink => ({
    from,
    to,
    kind: 'regional',
  }));
  return { nodes, links: [...regionalLinks, ...trunkLinks, ...crossingLinks] };
}
