import { groupBy } from '../../../functions/src/places/iterables';
import type { Settlement } from './gazetteer';
import type { Coordinates } from './geometry';
import { getDistanceKm, getMean } from './geometry';

export interface Terrain {
  elevationM: number;
  /** The standard deviation of the elevations of nearby settlements. */
  reliefM: number;
}

export type TerrainLookup = (point: Coordinates) => Terrain;

const NEIGHBOR_COUNT = 8;
const SEARCH_RADII_DEG = [1, 2, 6];
/** Relief is scaled to this radius, so that a desert's distant settlements do not make it rugged. */
const RELIEF_RADIUS_KM = 35;
const CELLS_PER_DEGREE = 5;

function getBucketKey(lat: number, lng: number): string {
  return `${Math.floor(lat)},${Math.floor(lng)}`;
}

/** Estimates the terrain on a grid from the elevations that GeoNames gives for settlements. */
export function createTerrainLookup(settlements: Settlement[]): TerrainLookup {
  const buckets = groupBy(
    settlements.filter(({ elevationM }) => elevationM !== null),
    ({ lat, lng }) => getBucketKey(lat, lng),
  );
  const cache = new Map<string, Terrain>();

  function listNeighbors(center: Coordinates): Settlement[] {
    for (const radiusDeg of SEARCH_RADII_DEG) {
      const offsets = Array.from({ length: 2 * radiusDeg + 1 }, (_, index) => index - radiusDeg);
      const neighbors = offsets.flatMap((latOffset) =>
        offsets.flatMap(
          (lngOffset) =>
            buckets.get(getBucketKey(center.lat + latOffset, center.lng + lngOffset)) ?? [],
        ),
      );
      if (neighbors.length >= NEIGHBOR_COUNT) return neighbors;
    }
    throw new RangeError(`No elevations near lat=${center.lat}, lng=${center.lng}`);
  }

  function measureTerrain(center: Coordinates): Terrain {
    const samples = listNeighbors(center)
      .map((neighbor) => ({
        elevationM: neighbor.elevationM ?? 0,
        distanceKm: getDistanceKm(center, neighbor),
      }))
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .slice(0, NEIGHBOR_COUNT);
    const elevationM = getMean(samples.map((sample) => sample.elevationM));
    const variance = getMean(samples.map((sample) => (sample.elevationM - elevationM) ** 2));
    const spreadKm = getMean(samples.map((sample) => sample.distanceKm));
    return { elevationM, reliefM: Math.sqrt(variance) * Math.min(1, RELIEF_RADIUS_KM / spreadKm) };
  }

  return (point) => {
    const lat = Math.round(point.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const lng = Math.round(point.lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const terrain = cache.get(`${lat},${lng}`) ?? measureTerrain({ lat, lng });
    cache.set(`${lat},${lng}`, terrain);
    return terrain;
  };
}
