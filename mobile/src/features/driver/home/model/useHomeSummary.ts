import { OPEN_ORDER_STATUSES } from '@camelbell/domain';
import {
  DEFAULT_FILTERS,
  useDriverContext,
  useLoadSearch,
  type BoardFilters,
} from '@/features/driver/board';
import { mapQueryState, useLiveList } from '@/shared/api';
import { selectOwnOrders } from '@/shared/api/queries/orders';
import { selectActiveThreads } from '@/shared/api/queries/threads';
import { useUserId } from '@/shared/session';
import { findCurrentTrip, groupThreadsByTurn, listOpenOrders } from '../lib/activity';

const MAX_SUGGESTED_LOADS = 5;
const SUGGESTION_FILTERS: BoardFilters = { ...DEFAULT_FILTERS, fitsTruck: true, sort: 'nearest' };

export function useHomeSummary() {
  const driverId = useUserId();
  const driver = useDriverContext();
  const ordersState = useLiveList(selectOwnOrders('driver', driverId, OPEN_ORDER_STATUSES));
  const { data: threads } = useLiveList(selectActiveThreads('driver', driverId));
  const search = useLoadSearch(SUGGESTION_FILTERS, driver);

  // A saved order may have been paid since, so its deadline is not applied.
  const openOrders =
    ordersState.data && ordersState.isConfirmed
      ? listOpenOrders(ordersState.data, driver.now)
      : ordersState.data;
  const negotiatedLoadIds = new Set(threads?.map((thread) => thread.load_id));

  return {
    driver,
    tripCount: openOrders?.length ?? null,
    currentTrip: findCurrentTrip(openOrders ?? []),
    threadsByTurn: threads && groupThreadsByTurn(threads, driver.now),
    suggestionsState: mapQueryState(search.state, (loads) =>
      loads.filter(({ id }) => !negotiatedLoadIds.has(id)).slice(0, MAX_SUGGESTED_LOADS),
    ),
  };
}
