import type { OrderStatus } from '@camelbell/domain';
import { collections, MIN_ORDERS_FOR_LANE_MEDIAN } from '@camelbell/domain';
import { defineHandler } from '../platform/handler';

/** The median follows the market by covering only this many of the latest orders. */
const MEDIAN_SAMPLE_SIZE = 20;
const PAID_STATUSES: OrderStatus[] = [
  'paid_escrow',
  'picked_up',
  'in_transit',
  'delivered',
  'completed',
];

function calculateMedian(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  const middleValues = sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return Math.round(middleValues.reduce((sum, value) => sum + value) / middleValues.length);
}

export const getPriceGuidance = defineHandler('getPriceGuidance', async (input, { db, user }) => {
  const laneOrders = db
    .collection(collections.orders)
    .where('load.origin.city_code', '==', input.origin_city_code)
    .where('load.dest.city_code', '==', input.dest_city_code)
    .orderBy('created_at', 'desc');
  const [[lastOrder], completedOrders] = await Promise.all([
    db.list(
      laneOrders.where('shipper_id', '==', user.id).where('status', 'in', PAID_STATUSES).limit(1),
    ),
    db.list(laneOrders.where('status', '==', 'completed').limit(MEDIAN_SAMPLE_SIZE)),
  ]);

  const prices = completedOrders.map((order) => order.freight_cny);
  return {
    last_price_cny: lastOrder?.freight_cny ?? null,
    lane_median:
      prices.length < MIN_ORDERS_FOR_LANE_MEDIAN
        ? null
        : { price_cny: calculateMedian(prices), order_count: prices.length },
  };
});
