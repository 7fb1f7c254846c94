import type { Coordinates } from '@camelbell/domain';
import type { MapBounds } from '@/shared/device';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `center` is a world point, and `scale` is pixels per degree of longitude. */
export interface Camera extends Size {
  center: Point;
  scale: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;
const MIN_SCALE = 3;
const MAX_SCALE = 20_000;

/** Projects to Web Mercator, in degrees, with y pointing south. */
export function toWorldPoint({ lat, lng }: Coordinates): Point {
  return { x: lng, y: -Math.asinh(Math.tan(lat / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN };
}

export function toScreenPoint(point: Point, camera: Camera): Point {
  return {
    x: (point.x - camera.center.x) * camera.scale + camera.width / 2,
    y: (point.y - camera.center.y) * camera.scale + camera.height / 2,
  };
}

export function toCoordinates(screenPoint: Point, camera: Camera): Coordinates {
  const x = (screenPoint.x - camera.width / 2) / camera.scale + camera.center.x;
  const y = (screenPoint.y - camera.height / 2) / camera.scale + camera.center.y;
  return { lat: Math.atan(Math.sinh(-y / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN, lng: x };
}

export function fitCamera({ center, latSpan, lngSpan }: MapBounds, size: Size): Camera {
  const projectedLatSpan = latSpan / Math.cos(center.lat / DEGREES_PER_RADIAN);
  const scale = Math.min(size.width / lngSpan, size.height / projectedLatSpan);
  return { width: size.width, height: size.height, center: toWorldPoint(center), scale };
}

export function panCamera(camera: Camera, offsetPx: Point): Camera {
  const { center, scale } = camera;
  return {
    ...camera,
    center: { x: center.x - offsetPx.x / scale, y: center.y - offsetPx.y / scale },
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return { ...camera, scale: Math.min(Math.max(camera.scale * factor, MIN_SCALE), MAX_SCALE) };
}
