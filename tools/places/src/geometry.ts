import { getDistanceKm } from '../../../domain/src/geo/distance';
import type { Coordinates } from '../../../domain/src/model/places';

export { getDistanceKm };
export type { Coordinates };

/** Parses `"<lat> <lng>"`. */
export function parseCoordinates(text: string): Coordinates {
  const [lat, lng] = text.split(' ').map(Number);
  if (!lat || !lng) throw new SyntaxError(`Expected "<lat> <lng>", got text="${text}"`);
  return { lat, lng };
}

/** Returns points at most `stepKm` apart on the straight line, with both ends. */
export function sampleSegment(from: Coordinates, to: Coordinates, stepKm: number): Coordinates[] {
  const stepCount = Math.max(1, Math.ceil(getDistanceKm(from, to) / stepKm));
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    lat: from.lat + ((to.lat - from.lat) * index) / stepCount,
    lng: from.lng + ((to.lng - from.lng) * index) / stepCount,
  }));
}

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
