import type { RoadNodeRow } from '../../../functions/src/places/dataFormat';
import { getDetourFactor } from './detour';
import { getDistanceKm, getMean, roundTo, sampleSegment } from './geometry';
import type { RoadLink, RoadNetwork } from './roadNetwork';
import type { TerrainLookup } from './terrain';

type LinkRow = RoadNodeRow[3][number];

const TERRAIN_SAMPLE_STEP_KM = 20;

function toLinkRow(link: RoadLink, nodeIndex: number, getTerrain: TerrainLookup): LinkRow {
  if (link.kind === 'crossing') {
    const [, , , distanceKm, ferryMinutes = 0] = link.crossing;
    return [nodeIndex, distanceKm, ferryMinutes];
  }
  const factors = sampleSegment(link.from, link.to, TERRAIN_SAMPLE_STEP_KM).map((point) =>
    getDetourFactor(link.kind, getTerrain(point)),
  );
  return [nodeIndex, roundTo(getDistanceKm(link.from, link.to) * getMean(factors), 1)];
}

export function buildRoadRows(
  { nodes, links }: RoadNetwork,
  getTerrain: TerrainLookup,
): RoadNodeRow[] {
  const linksByNode = nodes.map(() => new Map<number, RoadLink>());
  for (const link of links) {
    const indexes = [nodes.indexOf(link.from), nodes.indexOf(link.to)];
    linksByNode[Math.min(...indexes)]?.set(Math.max(...indexes), link);
  }
  return nodes.map((node, index) => [
    roundTo(node.lat, 3),
    roundTo(node.lng, 3),
    roundTo(getDetourFactor('local', getTerrain(node)), 2),
    [...(linksByNode[index] ?? [])].map(([nodeIndex, link]) =>
      toLinkRow(link, nodeIndex, getTerrain),
    ),
  ]);
}
