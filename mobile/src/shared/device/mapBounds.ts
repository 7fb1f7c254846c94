import type { Coordinates } from '@camelbell/domain';
import type { MapProps } from './types';

export interface MapBounds {
  center: Coordinates;
  latSpan: number;
  lngSpan: number;
}

const KM_PER_LATITUDE_DEGREE = 111;
const MIN_SPAN_DEGREES = 0.3;
/** Leaves room for the pins at the edges. */
const PADDING_FACTOR = 1.6;
const CHINA_BOUNDS: MapBounds = { center: { lat: 33, lng: 110 }, latSpan: 28, lngSpan: 34 };

function measureRange(values: number[]): { middle: number; span: number } {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return {
    middle: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Returns the area that a map with these props must show. */
export function getMapBounds({ markers, routePath = [], viewport }: MapProps): MapBounds {
  if (viewport) {
    const { center, radiusKm } = viewport;
    const latSpan = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
    return { center, latSpan, lngSpan: latSpan / Math.cos((center.lat * Math.PI) / 180) };
  }
  const positions = [...markers.map((marker) => marker.position), ...routePath];
  if (positions.length === 0) return CHINA_BOUNDS;
  const lat = measureRange(positions.map((position) => position.lat));
  const lng = measureRange(positions.map((position) => position.lng));
  return { center: { lat: lat.middle, lng: lng.middle }, latSpan: lat.span, lngSpan: lng.span };
}
