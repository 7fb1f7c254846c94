import { MAX_RANKED_CANDIDATES, type Coordinates, type Load } from '@camelbell/domain';
import { selectOpenLoads, type LoadCriteria } from '@/shared/api/queries/board';
import type { QuerySpec } from '@/shared/api/queries/querySpec';
import type { CandidatePlan } from './candidates';

const MIN_RADIUS_KM = 1;
/** The widest circle that one query's cells cover at every latitude of China. */
const MAX_RADIUS_KM = 400;
const BISECTION_COUNT = 5;
const RADIUS_STEP_COUNT = 2 ** BISECTION_COUNT - 1;

/** Firestore bills each count as one read. */
const DOCUMENT_BUDGET = MAX_RANKED_CANDIDATES - BISECTION_COUNT - 1;
const INNER_LIMIT = 100;
/** Room for the loads that are posted while the list is open. */
const HEADROOM = 10;

export interface ProximitySearch {
  criteria: LoadCriteria;
  center: Coordinates;
  /** Null is the whole country. */
  radiusKm: number | null;
}

export interface ProximityPlan extends CandidatePlan {
  center: Coordinates;
}

/** Returns radii that grow by a constant ratio from MIN_RADIUS_KM to `maxRadiusKm`. */
function listRadiusSteps(maxRadiusKm: number): number[] {
  const ratio = (maxRadiusKm / MIN_RADIUS_KM) ** (1 / (RADIUS_STEP_COUNT - 1));
  return Array.from({ length: RADIUS_STEP_COUNT }, (_, index) => MIN_RADIUS_KM * ratio ** index);
}

/** Returns the index of the first value that fails the monotonic `predicate`, or `values.length`. */
async function findPartitionIndex(
  values: number[],
  predicate: (value: number) => Promise<boolean>,
): Promise<number> {
  const middleIndex = Math.floor(values.length / 2);
  const middleValue = values[middleIndex];
  if (middleValue === undefined) return 0;
  if (!(await predicate(middleValue)))
    return findPartitionIndex(values.slice(0, middleIndex), predicate);
  return middleIndex + 1 + (await findPartitionIndex(values.slice(middleIndex + 1), predicate));
}

/**
 * Firestore cannot sort by distance. This bisects, with count queries, for the widest circle whose
 * loads can all be read, and spends the remaining reads on the newest loads of the next wider one.
 */
export async function planProximitySearch(
  { criteria, center, radiusKm: searchRadiusKm }: ProximitySearch,
  countLoads: (spec: QuerySpec<Load>) => Promise<number>,
): Promise<ProximityPlan> {
  function selectWithin(radiusKm: number | null, limit: number): QuerySpec<Load> {
    return selectOpenLoads(criteria, radiusKm === null ? null : { center, radiusKm }, limit);
  }

  async function canReadAll(spec: QuerySpec<Load>): Promise<boolean> {
    return (await countLoads(spec)) <= spec.limit - HEADROOM;
  }

  const fullSpec = selectWithin(searchRadiusKm, DOCUMENT_BUDGET);
  if (await canReadAll(fullSpec)) return { center, primary: fullSpec };

  const radiiKm = listRadiusSteps(searchRadiusKm ?? MAX_RADIUS_KM);
  const outerIndex = await findPartitionIndex(radiiKm, (radiusKm) =>
    canReadAll(selectWithin(radiusKm, INNER_LIMIT)),
  );
  const innerRadiusKm = radiiKm[outerIndex - 1];
  if (innerRadiusKm === undefined) {
    const primary = selectWithin(MIN_RADIUS_KM, DOCUMENT_BUDGET);
    return { center, primary, narrowedRadiusKm: MIN_RADIUS_KM };
  }
  return {
    center,
    primary: selectWithin(innerRadiusKm, INNER_LIMIT),
    secondary: selectWithin(radiiKm[outerIndex] ?? searchRadiusKm, DOCUMENT_BUDGET - INNER_LIMIT),
    narrowedRadiusKm: innerRadiusKm,
  };
}
