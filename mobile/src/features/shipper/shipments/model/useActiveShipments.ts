import { isOrderWaitingFor } from '@/features/common/order';
import { useCount, useLiveList } from '@/shared/api';
import { selectUnansweredQuotes } from '@/shared/api/queries/threads';
import { useUserId } from '@/shared/session';
import { summarizeQuotes } from '../lib/quoteSummaries';
import { useShipmentSpecs } from './useShipmentSpecs';

/** The open loads and orders, and the counts that Home's tiles and the Shipments tabs share. */
export function useActiveShipments(now: number) {
  const specs = useShipmentSpecs();
  const loadsState = useLiveList(specs.openLoads);
  const ordersState = useLiveList(specs.openOrders);

  const quotesSpec = selectUnansweredQuotes(useUserId());
  const { data: unansweredThreads = [] } = useLiveList(quotesSpec);

  const loadCount = useCount(specs.openLoads, loadsState.data);
  const orderCount = useCount(specs.openOrders, ordersState.data);
  const completedCount = useCount(specs.completedOrders, ordersState.data);
  const hasWaitingOrder = ordersState.data?.some((order) =>
    isOrderWaitingFor(order, 'shipper', now),
  );

  return {
    loadsState,
    ordersState,
    unansweredQuotes: summarizeQuotes(unansweredThreads, quotesSpec.limit),
    indicators: {
      open: { count: loadCount.data ?? null, dot: unansweredThreads.length > 0 },
      under_way: { count: orderCount.data ?? null, dot: hasWaitingOrder },
      done: { count: completedCount.data ?? null },
    },
  };
}

export type ActiveShipments = ReturnType<typeof useActiveShipments>;
