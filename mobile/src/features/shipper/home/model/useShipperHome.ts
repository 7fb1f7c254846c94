import { isOrderWaitingFor } from '@/features/common/order';
import { useActiveShipments } from '@/features/shipper/shipments';
import { mapQueryState, useLiveQuery, useNow, type QueryState } from '@/shared/api';
import { selectLatestOwnLoad } from '@/shared/api/queries/shipperLoads';
import { useUserId } from '@/shared/session';
import { rankFeed, type FeedItem } from '../lib/feed';
import { useNearbyTrucks } from './useNearbyTrucks';

export function useShipperHome() {
  const now = useNow();
  const { loadsState, ordersState, unansweredQuotes, indicators } = useActiveShipments(now);
  const latestLoadState = mapQueryState(
    useLiveQuery(selectLatestOwnLoad(useUserId())),
    ([load]) => load ?? null,
  );
  const nearbyTrucks = useNearbyTrucks(latestLoadState, now);

  const loadItems = (loadsState.data ?? []).map((load): FeedItem => ({
    kind: 'load',
    document: load,
    needsAction: unansweredQuotes.has(load.id),
  }));
  const orderItems = (ordersState.data ?? []).map((order): FeedItem => ({
    kind: 'order',
    document: order,
    needsAction: isOrderWaitingFor(order, 'shipper', now),
  }));

  // The feed takes the status of a query that has no data, so that it is never wrongly empty.
  const states: QueryState<unknown>[] = [loadsState, ordersState, latestLoadState];
  const decidingState = states.find(({ data }) => data === undefined) ?? loadsState;

  return {
    now,
    indicators,
    nearbyTrucks,
    unansweredQuotes,
    hasNeverPosted: latestLoadState.data === null,
    feedState: mapQueryState(decidingState, () => rankFeed([...loadItems, ...orderItems])),
  };
}
