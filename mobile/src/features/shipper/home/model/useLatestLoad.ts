import type { Load } from '@camelbell/domain';
import { mapQueryState, useLiveQuery, type QueryState } from '@/shared/api';
import { selectLatestOwnLoad } from '@/shared/api/queries/shipperLoads';
import { useUserId } from '@/shared/session';

/** The data is null for a shipper who has never posted. */
export function useLatestLoad(): QueryState<Load | null> {
  return mapQueryState(useLiveQuery(selectLatestOwnLoad(useUserId())), ([load]) => load ?? null);
}
