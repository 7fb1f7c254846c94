import type { Language } from '@camelbell/domain';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import landTopology from 'world-atlas/land-50m.json';
import divisionRows from '../../../../functions/src/places/data/divisions.json';
import type { DivisionRow } from '../../../../functions/src/places/dataFormat';
import { toWorldPoint, type Point } from './camera';

export interface MapPlace {
  code: string;
  names: Record<Language, string>;
  point: Point;
  isCity: boolean;
}

type Ring = number[][];

function isNearChina(ring: Ring): boolean {
  return ring.some(([lng = 0, lat = 0]) => lng > 60 && lng < 150 && lat > -10 && lat < 60);
}

function toRingPath(ring: Ring): string {
  const points = ring.map(([lng = 0, lat = 0]) => {
    // Eurasia's ring crosses the antimeridian.
    const { x, y } = toWorldPoint({ lat, lng: lng < -90 ? lng + 360 : lng });
    return `${x.toFixed(3)} ${y.toFixed(3)}`;
  });
  return `M${points.join('L')}Z`;
}

function listLandRings(): Ring[] {
  const topology = landTopology as unknown as Topology<{ land: GeometryCollection }>;
  const { features } = feature(topology, topology.objects.land);
  return features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
}

/** The coastline as an SVG path in world coordinates. */
export const LAND_PATH = listLandRings().filter(isNearChina).map(toRingPath).join('');

/** In label priority: cities before counties, then by population. */
export const MAP_PLACES: MapPlace[] = (divisionRows as DivisionRow[])
  .filter(([, parentCode, , , , , , , , approximate]) => parentCode !== null && !approximate)
  .map(([code, , , , zh, en, , lat, lng, , population]) => ({
    code,
    names: { zh, en },
    point: toWorldPoint({ lat, lng }),
    isCity: code.endsWith('00'),
    population,
  }))
  .sort(
    (first, second) =>
      Number(second.isCity) - Number(first.isCity) || second.population - first.population,
  );
