import type { Coordinates } from '@camelbell/domain';

export function roundCoordinates({ lat, lng }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}
