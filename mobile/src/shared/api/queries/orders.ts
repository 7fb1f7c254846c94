import { collections, type Order, type OrderStatus, type Role } from '@camelbell/domain';
import type { ListSpec } from './querySpec';

const ORDER_PAGE_SIZE = 20;

/** Most recently changed first, so that a step brings an older order onto the first page. */
export function selectOwnOrders(
  role: Role,
  userId: string,
  statuses: readonly OrderStatus[],
): ListSpec<Order> {
  return {
    collection: collections.orders,
    filters: [
      { field: `${role}_id`, operator: '==', value: userId },
      { field: 'status', operator: 'in', value: statuses },
    ],
    orderBy: { field: 'updated_at', direction: 'desc' },
    limit: ORDER_PAGE_SIZE,
  };
}
