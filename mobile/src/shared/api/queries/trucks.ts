import {
  collections,
  getCoveringCells,
  type AvailableTruck,
  type Coordinates,
  type FamiliarTruck,
} from '@camelbell/domain';
import type { ListSpec, QuerySpec } from './querySpec';

export const MAX_MAP_TRUCKS = 50;
const FAMILIAR_TRUCK_PAGE_SIZE = 20;

export interface SearchArea {
  center: Coordinates;
  radiusKm: number;
}

/**
 * Most recently updated first. A null `area` is the whole country. The caller filters by distance
 * and `expires_at`, because the cells exceed the circle and the sweep can be late.
 */
export function selectAvailableTrucks(area: SearchArea | null): QuerySpec<AvailableTruck> {
  const cells = area && getCoveringCells(area.center, area.radiusKm);
  return {
    collection: collections.availableTrucks,
    filters: cells ? [{ field: 'geo_cells', operator: 'array-contains-any', value: cells }] : [],
    orderBy: { field: 'expires_at', direction: 'desc' },
    limit: MAX_MAP_TRUCKS,
  };
}

/**
 * A query, not a document listener. The emulator can report a document as missing at a time after
 * its creation, and the SDK then discards the document as outdated.
 */
export function selectOwnAvailability(driverId: string): QuerySpec<AvailableTruck> {
  return {
    collection: collections.availableTrucks,
    filters: [{ field: 'driver_id', operator: '==', value: driverId }],
    limit: 1,
  };
}

export function selectFamiliarTrucks(shipperId: string): ListSpec<FamiliarTruck> {
  return {
    collection: collections.familiarTrucks(shipperId),
    filters: [],
    orderBy: { field: 'added_at', direction: 'desc' },
    limit: FAMILIAR_TRUCK_PAGE_SIZE,
  };
}
