import type { Order } from '@camelbell/domain';

/** Returns the first of `orders` for each driver who is not saved and still has an account. */
export function listUnsavedDriverOrders(orders: Order[], savedDriverIds: string[]): Order[] {
  return orders.filter(
    (order, index) =>
      orders.findIndex(({ driver_id }) => driver_id === order.driver_id) === index &&
      order.driver.surname !== '' &&
      !savedDriverIds.includes(order.driver_id),
  );
}
