import { collections, getOrderAt, MINUTE_MS, SECOND_MS } from '@camelbell/domain';
import { mapQueryState, useLiveDocument, useNow } from '@/shared/api';

/** Returns the live order with any passed deadline applied, and the time that its countdown uses. */
export function useOrder(orderId: string) {
  const storedState = useLiveDocument(collections.orders, orderId);
  const now = useNow(storedState.data?.status === 'awaiting_payment' ? SECOND_MS : MINUTE_MS);
  // An unconfirmed copy may have been paid or disputed since, so its deadline is not applied.
  const state = mapQueryState(storedState, (order) =>
    order && storedState.isConfirmed ? getOrderAt(order, now) : order,
  );
  return { state, now };
}
