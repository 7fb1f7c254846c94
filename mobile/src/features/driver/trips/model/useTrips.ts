import { OPEN_ORDER_STATUSES, type OrderStatus } from '@camelbell/domain';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCount, useLiveList } from '@/shared/api';
import { selectOwnOrders } from '@/shared/api/queries/orders';
import { useRouteParams, type TabParamList, type TripsTab } from '@/shared/navigation';
import { useUserId } from '@/shared/session';

const STATUSES_BY_TAB: Record<TripsTab, readonly OrderStatus[]> = {
  under_way: OPEN_ORDER_STATUSES,
  done: ['completed'],
  cancelled: ['cancelled', 'refunded'],
};

export function useTrips() {
  const userId = useUserId();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Trips'>>();
  const tab = useRouteParams<'Trips'>()?.tab ?? 'under_way';
  const selectTrips = (name: TripsTab) => selectOwnOrders('driver', userId, STATUSES_BY_TAB[name]);

  const listState = useLiveList(selectTrips(tab));
  return {
    tab,
    selectTab: (name: TripsTab) => navigation.setParams({ tab: name }),
    listState,
    openCount: useCount(selectTrips('under_way'), listState.data).data,
    doneCount: useCount(selectTrips('done'), listState.data).data,
  };
}
