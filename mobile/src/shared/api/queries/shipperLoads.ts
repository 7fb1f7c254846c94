import { collections, type Load, type LoadStatus } from '@camelbell/domain';
import type { ListSpec, QuerySpec } from './querySpec';

const LOAD_PAGE_SIZE = 20;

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

export function selectLatestOwnLoad(shipperId: string): QuerySpec<Load> {
  return {
    collection: collections.loads,
    filters: [{ field: 'shipper_id', operator: '==', value: shipperId }],
    orderBy: { field: 'created_at', direction: 'desc' },
    limit: 1,
  };
}
