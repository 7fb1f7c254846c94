import type { Coordinates } from '@camelbell/domain';
import { findMinimum } from '../iterables';

export const MAX_PATH_POINTS = 24;

/** Returns twice the area of the triangle that the point forms with its neighbours. */
function getEffectiveArea(points: Coordinates[], index: number): number {
  const [previous, point, next] = [points[index - 1], points[index], points[index + 1]];
  if (!previous || !point || !next) return Infinity;
  return Math.abs(
    (previous.lng - point.lng) * (next.lat - point.lat) -
      (next.lng - point.lng) * (previous.lat - point.lat),
  );
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

/** Reduces `path` to `MAX_PATH_POINTS` by the Visvalingam-Whyatt method, at three decimals. */
export function simplifyPath(path: Coordinates[]): Coordinates[] {
  const points = path.map(({ lat, lng }) => ({ lat: roundDegrees(lat), lng: roundDegrees(lng) }));
  while (points.length > MAX_PATH_POINTS) {
    points.splice(findMinimum(points.keys(), (index) => getEffectiveArea(points, index)) ?? 1, 1);
  }
  return points;
}
