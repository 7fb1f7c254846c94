import type { Coordinates, Place, Route } from '@camelbell/domain';
import { getDistanceKm, RefusalError } from '@camelbell/domain';
import { getCity } from '../divisions';
import { findNearest, findNearestSettlement } from '../locate';
import { estimateDrivingMinutes } from './duration';
import type { RoadLink, RoadNode } from './roadGraph';
import { findShortestPath, getRoadLink, listLandNeighbors, listRoadNodes } from './roadGraph';
import { simplifyPath } from './simplifyPath';

type Endpoint = Coordinates & Partial<Pick<Place, 'approximate'>>;

interface Leg extends RoadLink {
  from: Coordinates;
  to: Coordinates;
}

const SANSHA_CODE = '460300';
/** A position just outside the territory, such as a truck's on a ferry, still gets a route. */
const MAX_ACCESS_DISTANCE_KM = 50;
const SAME_CENTER_DISTANCE_KM = 10;
const SAME_CENTER_TOLERANCE_KM = 0.1;
/** The streets between an endpoint and the main roads, which weigh most on a short trip. */
const ACCESS_DETOUR_SHARE = 0.1;
const MAX_ACCESS_DETOUR_KM = 4;

/** Starts from the endpoint's own county, so that a coastal pin never snaps across a strait. */
function findAccessNode(endpoint: Coordinates): RoadNode {
  const { division } = findNearestSettlement(endpoint, MAX_ACCESS_DISTANCE_KM);
  const city = getCity(division);
  if (city.code === SANSHA_CODE) {
    throw new RefusalError({
      code: 'no_road_access',
      city: city.displayName,
      city_en: city.englishName,
    });
  }
  const seatNode = findNearest(listRoadNodes(), division);
  return findNearest([seatNode, ...listLandNeighbors(seatNode)], endpoint);
}

function createLandLeg(from: Coordinates, to: Coordinates, detourFactor: number): Leg {
  const distanceKm = getDistanceKm(from, to) * detourFactor;
  return { from, to, distanceKm, isSeaCrossing: false, ferryMinutes: 0 };
}

/** Moves the ends of a land leg to `from` and `to`. A sea crossing gets approach legs instead. */
function stretchLeg(start: RoadNode, end: RoadNode, from: Coordinates, to: Coordinates): Leg[] {
  const link = getRoadLink(start, end);
  if (!link.isSeaCrossing)
    return [createLandLeg(from, to, link.distanceKm / getDistanceKm(start, end))];
  return [
    createLandLeg(from, start, start.detourFactor),
    { ...link, from: start, to: end },
    createLandLeg(end, to, end.detourFactor),
  ].filter(({ distanceKm }) => distanceKm > 0);
}

function listLegs(origin: Coordinates, dest: Coordinates): Leg[] {
  const originNode = findAccessNode(origin);
  const destNode = findAccessNode(dest);
  if (originNode === destNode) return [createLandLeg(origin, dest, originNode.detourFactor)];
  const nodes = findShortestPath(originNode, destNode);
  return nodes.flatMap((start, index) => {
    const end = nodes[index + 1];
    if (!end) return [];
    return stretchLeg(
      start,
      end,
      start === originNode ? origin : start,
      end === destNode ? dest : end,
    );
  });
}

/** Estimates the road distance, a truck's travel time and the route line. */
export function estimateRoute(from: Endpoint, to: Endpoint): Route {
  const legs = listLegs(from, to);
  const isSameCenter = getDistanceKm(from, to) < SAME_CENTER_TOLERANCE_KM;
  const legsKm = legs.reduce((sum, leg) => sum + leg.distanceKm, 0);
  const accessKm = Math.min(MAX_ACCESS_DETOUR_KM, legsKm * ACCESS_DETOUR_SHARE);
  const distanceKm = isSameCenter ? SAME_CENTER_DISTANCE_KM : Math.ceil(legsKm + accessKm);
  const ferryMinutes = legs.reduce((sum, leg) => sum + leg.ferryMinutes, 0);
  return {
    distance_km: distanceKm,
    duration_min: estimateDrivingMinutes(distanceKm) + ferryMinutes,
    path: simplifyPath([from, ...legs.map((leg) => leg.to)]),
    approximate: isSameCenter || from.approximate === true || to.approximate === true,
  };
}
