import { decode, encode } from '@googlemaps/polyline-codec';
import type { Coordinates } from '../model';

/** As Firestore maps, a route's points would be half of a load's size on the wire. */
export function encodePolyline(path: Coordinates[]): string {
  return encode(path);
}

export function decodePolyline(polyline: string): Coordinates[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}
