import type { ParsedPosting } from '@camelbell/domain';
import { getChinaDayStart } from '@camelbell/domain';

/** The details of which one load has one value. */
const DETAIL_GETTERS: ((load: ParsedPosting) => unknown)[] = [
  (load) => load.origin?.city_code,
  (load) => load.origin?.district,
  (load) => load.dest?.city_code,
  (load) => load.dest?.district,
  (load) => load.load_from && getChinaDayStart(load.load_from),
  (load) => load.weight_t,
  (load) => load.volume_m3,
  (load) => load.truck_type,
  (load) => load.min_length_m,
  (load) => load.target_price_cny,
];

/** False if all of `loads` could describe the same one, as a headline and its details do. */
export function areDistinctLoads(loads: ParsedPosting[]): boolean {
  const cargoCount = loads.filter(({ cargo_name }) => cargo_name !== null).length;
  const hasConflictingDetail = DETAIL_GETTERS.some(
    (getDetail) => new Set(loads.map(getDetail).filter(Boolean)).size > 1,
  );
  return cargoCount > 1 || hasConflictingDetail;
}
