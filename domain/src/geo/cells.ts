import type { Coordinates } from '../model';

/**
 * A radius search is one `array-contains-any` query over the grid cells that cover the circle.
 * Unlike geohash ranges, that leaves the sort order free and puts one limit on the whole search.
 */
const CELL_SIZES_DEG = [0.25, 0.5, 1, 2, 4];
/** Firestore's limit on the values of one `array-contains-any` filter. */
const MAX_CELLS_PER_QUERY = 30;
const KM_PER_DEGREE = 111;

function formatCellId(sizeDeg: number, row: number, column: number): string {
  return `${sizeDeg}:${row}:${column}`;
}

/** Returns the cell that contains `point` at each grid size, for storing on a document. */
export function getGeoCells(point: Coordinates): string[] {
  return CELL_SIZES_DEG.map((sizeDeg) =>
    formatCellId(sizeDeg, Math.floor(point.lat / sizeDeg), Math.floor(point.lng / sizeDeg)),
  );
}

function listCellIndexes(centerDeg: number, radiusDeg: number, sizeDeg: number): number[] {
  const firstIndex = Math.floor((centerDeg - radiusDeg) / sizeDeg);
  const lastIndex = Math.floor((centerDeg + radiusDeg) / sizeDeg);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Returns the finest cells that cover the circle in one query. Filter the results by distance. */
export function getCoveringCells(center: Coordinates, radiusKm: number): string[] {
  const latRadiusDeg = radiusKm / KM_PER_DEGREE;
  const polewardLatRad = ((Math.abs(center.lat) + latRadiusDeg) * Math.PI) / 180;
  const lngRadiusDeg = Math.min(180, latRadiusDeg / Math.abs(Math.cos(polewardLatRad)));

  for (const sizeDeg of CELL_SIZES_DEG) {
    const rows = listCellIndexes(center.lat, latRadiusDeg, sizeDeg);
    const columns = listCellIndexes(center.lng, lngRadiusDeg, sizeDeg);
    if (rows.length * columns.length <= MAX_CELLS_PER_QUERY) {
      return rows.flatMap((row) => columns.map((column) => formatCellId(sizeDeg, row, column)));
    }
  }
  throw new RangeError(
    `radiusKm=${radiusKm} at lat=${center.lat} needs more than ${MAX_CELLS_PER_QUERY} cells`,
  );
}
