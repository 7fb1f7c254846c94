import type { Load } from '@camelbell/domain';
import { useLiveQuery } from '@/shared/api';
import { selectRecentLoads } from '@/shared/api/queries/posting';
import { useUserId } from '@/shared/session';

/** Newest first. They are only shortcuts, so a failed read is an empty list. */
export function useRecentLoads(): Load[] {
  return useLiveQuery(selectRecentLoads(useUserId())).data ?? [];
}
