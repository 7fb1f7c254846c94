import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { TerritoryRow } from '../../../functions/src/places/dataFormat';
import { TERRITORY_CELL_DEG } from '../../../functions/src/places/dataFormat';
import type { Coordinates } from './geometry';
import { readPackageJson } from './sources';

export const SURFACE = { water: 0, mainland: 1, otherLand: 2 };

/** One `SURFACE` value for each grid cell from 0°N 0°E, row by row. */
export type LandMask = Uint8Array;

const MAINLAND_CHINA_ID = '156';
const ROW_COUNT = Math.round(55 / TERRITORY_CELL_DEG);
const COLUMN_COUNT = Math.round(136 / TERRITORY_CELL_DEG);
/** About 15 km, which covers ports on reclaimed land that the coastline data lacks. */
const COASTAL_MARGIN_CELLS = 7;

/** Fills the cells whose centre is inside `rings`, by the even-odd rule. */
function fillPolygon(mask: LandMask, rings: Position[][], surface: number): void {
  const crossingsByRow = new Map<number, number[]>();
  for (const ring of rings) {
    const vertices = ring.map((position) => position.map((deg) => deg / TERRITORY_CELL_DEG - 0.5));
    vertices.forEach(([x1 = 0, y1 = 0], index) => {
      const [x2 = x1, y2 = y1] = vertices[index + 1] ?? [];
      const endRow = Math.min(ROW_COUNT, Math.max(y1, y2));
      for (let row = Math.max(0, Math.ceil(Math.min(y1, y2))); row < endRow; row++) {
        const column = Math.ceil(x1 + ((row - y1) * (x2 - x1)) / (y2 - y1));
        const clampedColumn = Math.min(COLUMN_COUNT, Math.max(0, column));
        crossingsByRow.set(row, [...(crossingsByRow.get(row) ?? []), clampedColumn]);
      }
    });
  }
  for (const [row, columns] of crossingsByRow) {
    const offsets = columns.map((column) => row * COLUMN_COUNT + column);
    offsets.sort((first, second) => first - second);
    for (let index = 0; index < offsets.length; index += 2) {
      mask.fill(surface, offsets[index], offsets[index + 1]);
    }
  }
}

export function buildLandMask(): LandMask {
  const topology = readPackageJson<Topology<{ countries: GeometryCollection }>>(
    'world-atlas/countries-10m.json',
  );
  const mask = new Uint8Array(ROW_COUNT * COLUMN_COUNT);
  for (const region of feature(topology, topology.objects.countries).features) {
    const geometry = region.geometry as Polygon | MultiPolygon;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const surface = region.id === MAINLAND_CHINA_ID ? SURFACE.mainland : SURFACE.otherLand;
    for (const rings of polygons) fillPolygon(mask, rings, surface);
  }
  return mask;
}

export function getSurface(mask: LandMask, { lat, lng }: Coordinates): number | undefined {
  const row = Math.floor(lat / TERRITORY_CELL_DEG);
  return mask[row * COLUMN_COUNT + Math.floor(lng / TERRITORY_CELL_DEG)];
}

/** Sets every cell within `marginCells` of a set cell, along the axis with the given `stride`. */
function dilateMask(cells: Uint8Array, stride: number, marginCells: number): Uint8Array {
  const dilated = new Uint8Array(cells.length);
  cells.forEach((isSet, index) => {
    if (!isSet) return;
    for (let step = -marginCells; step <= marginCells; step++) {
      dilated[index + step * stride] = 1;
    }
  });
  return dilated;
}

/** Returns a mask in which the water within `marginCells` of the mainland is mainland too. */
export function extendCoast(mask: LandMask, marginCells: number): LandMask {
  const mainland = mask.map((surface) => Number(surface === SURFACE.mainland));
  const isNearMainland = dilateMask(
    dilateMask(mainland, 1, marginCells),
    COLUMN_COUNT,
    marginCells,
  );
  return mask.map((surface, index) =>
    surface === SURFACE.water && isNearMainland[index] ? SURFACE.mainland : surface,
  );
}

export function buildTerritoryRows(mask: LandMask): TerritoryRow[] {
  const territory = extendCoast(mask, COASTAL_MARGIN_CELLS).map((surface) =>
    Number(surface === SURFACE.mainland),
  );
  return Array.from({ length: ROW_COUNT }, (_, row): TerritoryRow => {
    const cells = territory.subarray(row * COLUMN_COUNT, (row + 1) * COLUMN_COUNT).join('');
    return [
      row,
      [...cells.matchAll(/1+/g)].map((run) => [run.index, run.index + run[0].length - 1]),
    ];
  }).filter(([, columnRanges]) => columnRanges.length > 0);
}
