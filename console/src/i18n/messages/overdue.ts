import { defineMessages, DELIVERY_OVERDUE_MS, HOUR_MS, PICKUP_OVERDUE_MS } from '@camelbell/domain';

const PICKUP_HOURS = PICKUP_OVERDUE_MS / HOUR_MS;
const DELIVERY_HOURS = DELIVERY_OVERDUE_MS / HOUR_MS;

export const overdue = defineMessages({
  en: {
    title: 'Overdue orders',
    intro: `Paid orders not loaded ${PICKUP_HOURS} h after the loading time, or not delivered ${DELIVERY_HOURS} h after they were due.`,
    empty: 'No order is overdue.',
    since: 'Overdue since',
  },
  zh: {
    title: '超时订单',
    intro: `已支付，但装货截止后${PICKUP_HOURS}小时仍未装货，或预计送达后${DELIVERY_HOURS}小时仍未送达的订单`,
    empty: '暂无超时订单',
    since: '超时起始',
  },
});
