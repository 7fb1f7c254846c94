import { useActiveShipments } from '@/features/shipper/shipments';
import { combineQueryStates, useNow } from '@/shared/api';
import { useFeedItems } from './useFeedItems';
import { useLatestLoad } from './useLatestLoad';

export function useHomeSummary() {
  const now = useNow();
  const shipments = useActiveShipments(now);
  const { loadsState, ordersState, unansweredQuotes, indicators } = shipments;
  const latestLoadState = useLatestLoad();
  const feedItems = useFeedItems(shipments, now);

  return {
    now,
    indicators,
    unansweredQuotes,
    hasNeverPosted: latestLoadState.data === null,
    feedState: combineQueryStates([loadsState, ordersState, latestLoadState], () => feedItems),
  };
}
