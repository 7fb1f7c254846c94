import type { Coordinates } from '@camelbell/domain';
import { getDistanceKm } from '@camelbell/domain';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { createLazyGetter } from '../lazy';
import { loadDataFile } from '../dataFiles';

export interface RoadNode extends Coordinates {
  id: number;
  /** Road distance per great-circle distance on the local roads around the node. */
  detourFactor: number;
}

export interface RoadLink {
  distanceKm: number;
  isSeaCrossing: boolean;
  ferryMinutes: number;
}

/** No link is straighter than this, so the A* heuristic never overestimates. */
export const MIN_DETOUR_FACTOR = 1.05;

const getRoadGraph = createLazyGetter(() => {
  const graph = createGraph<RoadNode, RoadLink>();
  const rows = loadDataFile('roads');
  const nodes = rows.map(([lat, lng, detourFactor], id) => ({ id, lat, lng, detourFactor }));
  for (const node of nodes) graph.addNode(node.id, node);
  rows.forEach(([, , , links], fromId) => {
    for (const [toId, distanceKm, ferryMinutes] of links) {
      const isSeaCrossing = ferryMinutes !== undefined;
      graph.addLink(fromId, toId, { distanceKm, isSeaCrossing, ferryMinutes: ferryMinutes ?? 0 });
    }
  });
  const pathFinder = aStar(graph, {
    distance: (_from, _to, link) => link.data.distanceKm,
    heuristic: (from, to) => getDistanceKm(from.data, to.data) * MIN_DETOUR_FACTOR,
  });
  return { graph, nodes, pathFinder };
});

export function listRoadNodes(): RoadNode[] {
  return getRoadGraph().nodes;
}

export function listLandNeighbors({ id }: RoadNode): RoadNode[] {
  const { graph, nodes } = getRoadGraph();
  return [...(graph.getLinks(id) ?? [])]
    .filter((link) => !link.data.isSeaCrossing)
    .flatMap((link) => nodes[Number(link.fromId === id ? link.toId : link.fromId)] ?? []);
}

export function getRoadLink(from: RoadNode, to: RoadNode): RoadLink {
  const link = getRoadGraph().graph.getLink(Math.min(from.id, to.id), Math.max(from.id, to.id));
  if (!link) throw new RangeError(`No link between nodes from=${from.id} and to=${to.id}`);
  return link.data;
}

/** Returns the nodes of the shortest path, with both ends. */
export function findShortestPath(from: RoadNode, to: RoadNode): RoadNode[] {
  // ngraph.path lists a path from its end to its start.
  const path = getRoadGraph().pathFinder.find(from.id, to.id).reverse();
  if (path.length === 0)
    throw new RangeError(`No path between nodes from=${from.id} and to=${to.id}`);
  return path.map((node) => node.data);
}
