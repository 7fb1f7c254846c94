import type { Coordinates } from '../model';

/**
 * A radius search is one `array-contains-any` query over the grid cells that cover the circle.
 * Unlike geohash ranges, that leaves the sort order free and puts one limit on the whole search.
 */
const CELL_SIZES_DEG = [1 / 64, 1 / 16, 0.25, 0.5, 1, 2, 4];
const KM_PER_DEGREE = 111;

const MAX_DISJUNCTIONS = 30;
/** Firestore allows 100 filters and sort orders in disjunctive normal form. 4 are left for sorting. */
const MAX_EXPANDED_FILTERS = 96;

/** Returns how many values an `in` or `array-contains-any` filter among `filterCount` may have. */
export function getMaxFilterValues(filterCount: number): number {
  return Math.min(MAX_DISJUNCTIONS, Math.floor(MAX_EXPANDED_FILTERS / filterCount));
}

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

/**
 * Returns the finest cells that cover the circle in one query. Filter the results by distance.
 * @param filterCount The number of filters in that query, including the cell filter.
 */
export function getCoveringCells(center: Coordinates, radiusKm: number, filterCount = 1): string[] {
  const maxCellCount = getMaxFilterValues(filterCount);
  const latRadiusDeg = radiusKm / KM_PER_DEGREE;
  const polewardLatRad = ((Math.abs(center.lat) + latRadiusDeg) * Math.PI) / 180;
  const lngRadiusDeg = Math.min(180, latRadiusDeg / Math.abs(Math.cos(polewardLatRad)));

  for (const sizeDeg of CELL_SIZES_DEG) {
    const rows = listCellIndexes(center.lat, latRadiusDeg, sizeDeg);
    const columns = listCellIndexes(center.lng, lngRadiusDeg, sizeDeg);
    if (rows.length * columns.length <= maxCellCount) {
      return rows.flatMap((row) => columns.map((column) => formatCellId(sizeDeg, row, column)));
    }
  }
  throw new RangeError(
    `radiusKm=${radiusKm} at lat=${center.lat} needs more than ${maxCellCount} cells`,
  );
}
