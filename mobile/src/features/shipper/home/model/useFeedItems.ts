import type { OrderStatus } from '@camelbell/domain';
import { useEffect } from 'react';
import { isOrderWaitingFor } from '@/features/common/order';
import type { ActiveShipments } from '@/features/shipper/shipments';
import { useLiveQuery } from '@/shared/api';
import { selectOwnOrders } from '@/shared/api/queries/orders';
import { selectLatestExpiredLoads } from '@/shared/api/queries/shipperLoads';
import { useUserId } from '@/shared/session';
import { listLoadsToRepost } from '../lib/expiredLoads';
import { mergeById, needsMoreLoads, rankFeed, type FeedItem } from '../lib/feed';

/** The statuses in which an order can wait for the shipper. */
const WAITING_STATUSES: OrderStatus[] = ['awaiting_payment', 'delivered', 'disputed'];

/** Reads past the first page of loads and of orders for those that need the shipper. */
export function useFeedItems(
  { loadsState, ordersState, unansweredQuotes }: ActiveShipments,
  now: number,
): FeedItem[] {
  const userId = useUserId();
  const { data: loads = [], hasMore, loadMore } = loadsState;
  const needsNextPage = hasMore && needsMoreLoads(loads, [...unansweredQuotes.keys()]);
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  const { data: waitingOrders = [] } = useLiveQuery(
    ordersState.hasMore ? selectOwnOrders('shipper', userId, WAITING_STATUSES) : null,
  );
  const orders = mergeById(ordersState.data ?? [], waitingOrders);

  const { data: expiredLoads = [] } = useLiveQuery(selectLatestExpiredLoads(userId));
  const activeLoads = [...loads, ...orders.map((order) => order.load)];
  const loadsToRepost = listLoadsToRepost(expiredLoads, activeLoads, now);

  const loadItems = mergeById(loads, loadsToRepost).map((load): FeedItem => ({
    kind: 'load',
    document: load,
    needsAction: load.status === 'expired' || unansweredQuotes.has(load.id),
  }));
  const orderItems = orders.map((order): FeedItem => ({
    kind: 'order',
    document: order,
    needsAction: isOrderWaitingFor(order, 'shipper', now),
  }));
  return rankFeed([...loadItems, ...orderItems]);
}
