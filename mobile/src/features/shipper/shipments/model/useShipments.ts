import { useNavigation } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useCount, useNow } from '@/shared/api';
import { useRouteParams, type ShipmentsTab, type TabParamList } from '@/shared/navigation';
import { useActiveShipments } from './useActiveShipments';
import { useShipmentSpecs } from './useShipmentSpecs';

type CancelledListName = 'endedLoads' | 'cancelledOrders';

const LIST_NAMES = { open: 'openLoads', under_way: 'openOrders', done: 'completedOrders' } as const;

export function useShipments() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Shipments'>>();
  // The tab is a route param, so that Home's tiles can select it.
  const tab = useRouteParams<'Shipments'>()?.tab ?? 'open';
  const now = useNow();
  const specs = useShipmentSpecs();
  const { loadsState, ordersState, unansweredQuotes, indicators } = useActiveShipments(now);
  const { data: endedLoadCount = 0 } = useCount(specs.endedLoads, loadsState.data);
  const { data: cancelledOrderCount = 0 } = useCount(specs.cancelledOrders, ordersState.data);

  const [chosenCancelledList, setCancelledList] = useState<CancelledListName | null>(null);
  const hasOnlyOrders = endedLoadCount === 0 && cancelledOrderCount > 0;
  const cancelledList = chosenCancelledList ?? (hasOnlyOrders ? 'cancelledOrders' : 'endedLoads');

  return {
    now,
    tab,
    setTab: (nextTab: ShipmentsTab) => navigation.setParams({ tab: nextTab }),
    indicators: { ...indicators, cancelled: { count: endedLoadCount + cancelledOrderCount } },
    cancelledCounts: { endedLoads: endedLoadCount, cancelledOrders: cancelledOrderCount },
    cancelledList,
    setCancelledList,
    listName: tab === 'cancelled' ? cancelledList : LIST_NAMES[tab],
    unansweredQuotes,
  };
}
