import { collections, getCoveringCells, type Load, type TruckType } from '@camelbell/domain';
import type { ListSpec, QueryFilter, QuerySpec } from './querySpec';
import type { SearchArea } from './trucks';

/** The filters that Firestore applies. Null matches every load. Each mix has a composite index. */
export interface LoadCriteria {
  originCityCode: string | null;
  dest: { level: 'city' | 'province'; code: string } | null;
  truckType: TruckType | null;
}

/** The cells exceed the circle, so the caller also filters by distance. */
function createOpenLoadFilters(
  optionalFilters: (QueryFilter<Load> | false)[],
  area: SearchArea | null,
): QueryFilter<Load>[] {
  const filters: QueryFilter<Load>[] = [
    { field: 'status', operator: '==', value: 'open' },
    ...optionalFilters.filter((filter) => filter !== false),
  ];
  if (area === null) return filters;
  const cells = getCoveringCells(area.center, area.radiusKm, filters.length + 1);
  return [...filters, { field: 'geo_cells', operator: 'array-contains-any', value: cells }];
}

/** Newest first. The caller drops loads past `load_to`, because the sweep can be late. */
export function selectOpenLoads(
  { originCityCode, dest, truckType }: LoadCriteria,
  originArea: SearchArea | null,
  limit: number,
): ListSpec<Load> {
  const filters = createOpenLoadFilters(
    [
      originCityCode !== null && {
        field: 'origin.city_code',
        operator: '==',
        value: originCityCode,
      },
      dest !== null && { field: `dest.${dest.level}_code`, operator: '==', value: dest.code },
      truckType !== null && { field: 'truck_type', operator: '==', value: truckType },
    ],
    originArea,
  );
  return {
    collection: collections.loads,
    filters,
    orderBy: { field: 'created_at', direction: 'desc' },
    limit,
  };
}

interface ReturnCriteria {
  originArea: SearchArea;
  arrivalAt: number;
  destProvinceCode: string | null;
}

/** Loads that can still be loaded at `arrivalAt`, shortest wait first. */
export function selectReturnCandidates(
  { originArea, arrivalAt, destProvinceCode }: ReturnCriteria,
  limit: number,
): QuerySpec<Load> {
  const filters = createOpenLoadFilters(
    [
      destProvinceCode !== null && {
        field: 'dest.province_code',
        operator: '==',
        value: destProvinceCode,
      },
      { field: 'load_to', operator: '>', value: arrivalAt },
    ],
    originArea,
  );
  return {
    collection: collections.loads,
    filters,
    orderBy: { field: 'load_to', direction: 'asc' },
    limit,
  };
}
