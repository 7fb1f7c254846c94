import { getEarliestArrival, type Order } from '@camelbell/domain';
import { useCandidates } from '@/features/driver/board';
import { mapQueryState, useNow } from '@/shared/api';
import { useOwnVehicle } from '@/shared/session';
import { getOrderSchedule, planReturnSearch, rankReturnLoads } from '../lib/returnSearch';

export function useReturnLoads(order: Order) {
  const now = useNow();
  const truck = useOwnVehicle().data ?? order.truck;
  const candidatesState = useCandidates(planReturnSearch(order, now));
  return {
    now,
    truck,
    arrivalAt: getEarliestArrival(getOrderSchedule(order), now),
    state: mapQueryState(candidatesState, ({ loads }) => rankReturnLoads(loads, order, truck, now)),
    isTruncated: candidatesState.data?.isTruncated ?? false,
  };
}
