import { OPEN_ORDER_STATUSES } from '@camelbell/domain';
import { selectOwnOrders } from '@/shared/api/queries/orders';
import { selectOwnEndedLoads, selectOwnOpenLoads } from '@/shared/api/queries/shipperLoads';
import { useUserId } from '@/shared/session';

/** The query of each list. A booked load is in none of them, because its order is. */
export function useShipmentSpecs() {
  const userId = useUserId();
  return {
    openLoads: selectOwnOpenLoads(userId),
    endedLoads: selectOwnEndedLoads(userId),
    openOrders: selectOwnOrders('shipper', userId, OPEN_ORDER_STATUSES),
    completedOrders: selectOwnOrders('shipper', userId, ['completed']),
    cancelledOrders: selectOwnOrders('shipper', userId, ['cancelled', 'refunded']),
  };
}
