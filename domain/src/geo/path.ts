import type { Coordinates } from '../model';
import { getDistanceKm } from './distance';

interface PathSegment {
  from: Coordinates;
  to: Coordinates;
  /** Distance along the path to `from`. */
  startKm: number;
  lengthKm: number;
}

interface PathProjection {
  /** Distances along the path before and after its point nearest to the position. */
  travelledKm: number;
  remainingKm: number;
  /** Distance from the position to that point. */
  offsetKm: number;
}

/** Omits segments of zero length. */
export function listPathSegments(path: Coordinates[]): PathSegment[] {
  const segments: PathSegment[] = [];
  let startKm = 0;
  for (const [index, to] of path.entries()) {
    const from = path[index - 1] ?? to;
    const lengthKm = getDistanceKm(from, to);
    if (lengthKm > 0) segments.push({ from, to, startKm, lengthKm });
    startKm += lengthKm;
  }
  return segments;
}

/** Returns null for a path of zero length. */
export function projectOntoPath(path: Coordinates[], position: Coordinates): PathProjection | null {
  const segments = listPathSegments(path);
  const totalKm = segments.reduce((sum, segment) => sum + segment.lengthKm, 0);
  const projections = segments.map(({ from, to, startKm, lengthKm }) => {
    const fromKm = getDistanceKm(position, from);
    const toKm = getDistanceKm(position, to);
    // The law of cosines gives the foot of the perpendicular.
    const footKm = (fromKm ** 2 - toKm ** 2 + lengthKm ** 2) / (2 * lengthKm);
    const alongKm = Math.min(Math.max(footKm, 0), lengthKm);
    const offsetKm = footKm > lengthKm ? toKm : Math.sqrt(Math.max(0, fromKm ** 2 - alongKm ** 2));
    const travelledKm = startKm + alongKm;
    return { travelledKm, remainingKm: totalKm - travelledKm, offsetKm };
  });
  return projections.sort((a, b) => a.offsetKm - b.offsetKm)[0] ?? null;
}
