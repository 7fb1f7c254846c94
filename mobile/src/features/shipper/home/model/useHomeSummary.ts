import { useActiveShipments } from '@/features/shipper/shipments';
import { combineQueryStates, mapQueryState, useLiveQuery, useNow } from '@/shared/api';
import { selectLatestOwnLoad } from '@/shared/api/queries/shipperLoads';
import { useUserId } from '@/shared/session';
import { useFeedItems } from './useFeedItems';
import { useNearbyTrucks } from './useNearbyTrucks';

export function useHomeSummary() {
  const now = useNow();
  const shipments = useActiveShipments(now);
  const { loadsState, ordersState, unansweredQuotes, indicators } = shipments;
  const latestLoadState = mapQueryState(
    useLiveQuery(selectLatestOwnLoad(useUserId())),
    ([load]) => load ?? null,
  );
  const nearbyTrucks = useNearbyTrucks(latestLoadState, now);
  const feedItems = useFeedItems(shipments, now);

  return {
    now,
    indicators,
    nearbyTrucks,
    unansweredQuotes,
    hasNeverPosted: latestLoadState.data === null,
    feedState: combineQueryStates([loadsState, ordersState, latestLoadState], () => feedItems),
  };
}
