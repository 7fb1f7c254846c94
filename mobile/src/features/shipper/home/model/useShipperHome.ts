import { useActiveShipments } from '@/features/shipper/shipments';
import { mapQueryState, useLiveQuery, useNow, type QueryState } from '@/shared/api';
import { selectLatestOwnLoad } from '@/shared/api/queries/shipperLoads';
import { useUserId } from '@/shared/session';
import { useFeedItems } from './useFeedItems';
import { useNearbyTrucks } from './useNearbyTrucks';

export function useShipperHome() {
  const now = useNow();
  const shipments = useActiveShipments(now);
  const { loadsState, ordersState, unansweredQuotes, indicators } = shipments;
  const latestLoadState = mapQueryState(
    useLiveQuery(selectLatestOwnLoad(useUserId())),
    ([load]) => load ?? null,
  );
  const nearbyTrucks = useNearbyTrucks(latestLoadState, now);
  const feedItems = useFeedItems(shipments, now);

  // The feed takes the status of a query that has no data, so that it is never wrongly empty.
  const states: QueryState<unknown>[] = [loadsState, ordersState, latestLoadState];
  const decidingState = states.find(({ data }) => data === undefined) ?? loadsState;

  return {
    now,
    indicators,
    nearbyTrucks,
    unansweredQuotes,
    hasNeverPosted: latestLoadState.data === null,
    feedState: mapQueryState(decidingState, () => feedItems),
  };
}
