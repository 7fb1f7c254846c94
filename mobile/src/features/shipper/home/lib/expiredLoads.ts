import { DAY_MS, type Load, type LoadSummary } from '@camelbell/domain';

export const REPOST_REMINDER_DURATION_MS = DAY_MS;

function isRepostOf(candidate: LoadSummary, load: LoadSummary): boolean {
  return (
    candidate.load_to > load.load_to &&
    candidate.origin.code === load.origin.code &&
    candidate.dest.code === load.dest.code &&
    candidate.cargo_name === load.cargo_name
  );
}

/** Returns the recently expired loads whose route and cargo none of `activeLoads` repeats. */
export function listLoadsToRepost(
  expiredLoads: Load[],
  activeLoads: LoadSummary[],
  now: number,
): Load[] {
  return expiredLoads.filter(
    (load) =>
      now - load.load_to < REPOST_REMINDER_DURATION_MS &&
      !activeLoads.some((candidate) => isRepostOf(candidate, load)),
  );
}
