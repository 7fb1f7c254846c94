import type { Load } from '@camelbell/domain';
import type { QuerySpec } from '@/shared/api/queries/querySpec';

/** The queries of a ranked view. Their limits total at most MAX_RANKED_CANDIDATES. */
export interface CandidatePlan {
  /** Selects the candidates most likely to rank first. */
  primary: QuerySpec<Load>;
  /** Spends the remaining reads on a superset of `primary`. */
  secondary?: QuerySpec<Load>;
  /** Set if the search had too many matches: `primary` covers only this distance. */
  narrowedRadiusKm?: number;
}

export interface Candidates {
  loads: Load[];
  /** True if the limits or the narrowed radius left loads unread. */
  isTruncated: boolean;
  /** In a truncated result, the distance within which no load is missing, if it is known. */
  completeRadiusKm: number | null;
}

export const NO_CANDIDATES: Candidates = { loads: [], isTruncated: false, completeRadiusKm: null };

export function mergeCandidates(
  { primary, secondary, narrowedRadiusKm }: CandidatePlan,
  primaryLoads: Load[],
  secondaryLoads: Load[],
): Candidates {
  const loadsById = new Map([...secondaryLoads, ...primaryLoads].map((load) => [load.id, load]));
  const isPrimaryFull = primaryLoads.length >= primary.limit;
  const isSecondaryFull = secondary !== undefined && secondaryLoads.length >= secondary.limit;
  return {
    loads: [...loadsById.values()],
    isTruncated: isPrimaryFull || isSecondaryFull || narrowedRadiusKm !== undefined,
    completeRadiusKm: isPrimaryFull ? null : (narrowedRadiusKm ?? null),
  };
}
