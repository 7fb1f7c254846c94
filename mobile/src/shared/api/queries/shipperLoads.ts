import { collections, type Load, type LoadStatus } from '@camelbell/domain';
import { selectRecentLoads } from './posting';
import type { ListSpec, QuerySpec } from './querySpec';

const LOAD_PAGE_SIZE = 20;
const LATEST_EXPIRED_LOAD_COUNT = 3;

function selectLoadsByStatus(shipperId: string, statuses: LoadStatus[]): ListSpec<Load> {
  return {
    collection: collections.loads,
    filters: [
      { field: 'shipper_id', operator: '==', value: shipperId },
      { field: 'status', operator: 'in', value: statuses },
    ],
    // A new quote sets `updated_at`, which brings an older load onto the first page.
    orderBy: { field: 'updated_at', direction: 'desc' },
    limit: LOAD_PAGE_SIZE,
  };
}

export function selectOwnOpenLoads(shipperId: string): ListSpec<Load> {
  return selectLoadsByStatus(shipperId, ['open']);
}

export function selectOwnEndedLoads(shipperId: string): ListSpec<Load> {
  return selectLoadsByStatus(shipperId, ['cancelled', 'expired']);
}

export function selectLatestExpiredLoads(shipperId: string): QuerySpec<Load> {
  return { ...selectLoadsByStatus(shipperId, ['expired']), limit: LATEST_EXPIRED_LOAD_COUNT };
}

export function selectLatestOwnLoad(shipperId: string): QuerySpec<Load> {
  return { ...selectRecentLoads(shipperId), limit: 1 };
}
