import type { Language, Order, OrderStatus, OrderStep, Role } from '@camelbell/domain';
import {
  AUTO_RELEASE_DELAY_MS,
  formatYuan,
  getDriverTotal,
  getOtherRole,
  getPartyId,
  HOUR_MS,
  MINUTE_MS,
  PAYMENT_TIMEOUT_MS,
  ROLES,
} from '@camelbell/domain';
import { enqueueMessage } from '../platform/outbox';
import type { Transaction } from '../platform/transaction';
import type { Mail } from '../ports/types';

type Texts = Record<Language, string>;

const PAYMENT_MINUTES = PAYMENT_TIMEOUT_MS / MINUTE_MS;
const RELEASE_HOURS = AUTO_RELEASE_DELAY_MS / HOUR_MS;

/** The SMS body for when the order enters a status. It holds no text that a user wrote. */
const SMS_BY_STATUS: Partial<Record<OrderStatus, (order: Order, recipient: Role) => Texts>> = {
  awaiting_payment(order, recipient) {
    const freight = formatYuan(order.freight_cny);
    if (recipient === 'shipper') {
      return {
        zh: `已按 ${freight} 成交，请在 ${PAYMENT_MINUTES} 分钟内支付，逾期自动取消。`,
        en: `booked at ${freight}. Pay within ${PAYMENT_MINUTES} minutes, or it is cancelled.`,
      };
    }
    return {
      zh: `已按 ${freight} 成交。货主尚未支付，请勿出发。`,
      en: `booked at ${freight}. Not paid yet, do not set off.`,
    };
  },
  paid_escrow: (order) => ({
    zh: `货主已支付，平台为您托管 ${formatYuan(getDriverTotal(order))}，可以出发装货。`,
    en: `paid. ${formatYuan(getDriverTotal(order))} is held for you. You can set off.`,
  }),
  cancelled: () => ({
    zh: '订单已取消，详情请打开驼铃查看。',
    en: 'the order was cancelled. Open Camelbell for details.',
  }),
  delivered: () => ({
    zh: `司机已送达。请确认收货，${RELEASE_HOURS} 小时后运费自动付给司机。`,
    en: `delivered. Please confirm; the freight is released in ${RELEASE_HOURS} hours.`,
  }),
  disputed: () => ({
    zh: '订单有纠纷，托管款已冻结。请打开驼铃说明情况。',
    en: 'the order is disputed and its money is frozen. Open Camelbell to respond.',
  }),
};

function enqueueSms(tx: Transaction, order: Order, recipient: Role): void {
  const bodies = SMS_BY_STATUS[order.status]?.(order, recipient);
  if (!bodies) return;
  const { origin, dest } = order.load;
  const texts = {
    zh: `【驼铃】${origin.city}→${dest.city}：${bodies.zh}`,
    en: `[Camelbell] ${origin.city_en} to ${dest.city_en}: ${bodies.en}`,
  };
  const message = {
    kind: 'sms',
    user_id: getPartyId(order, recipient),
    order_id: order.id,
    order_status: order.status,
    texts,
  } as const;
  const id = `${order.id}_${order.timeline.length}_${recipient}`;
  enqueueMessage(tx, id, message, order.updated_at);
}

/** The user's reason goes in the plain-text body only, never in a header. */
function composeDisputeMail({ after: order, entry }: OrderStep): Mail {
  return {
    subject: `[Camelbell] 新纠纷 New dispute: ${order.load.origin.city}→${order.load.dest.city}`,
    text: [
      `Order: ${order.id}`,
      `Frozen: ${formatYuan(order.escrow_cny)}`,
      `Opened by: ${entry.by}`,
      `Reason: ${order.dispute?.reason ?? ''}`,
    ].join('\n'),
  };
}

export function notifyBooking(tx: Transaction, order: Order, acceptedBy: Role): void {
  enqueueSms(tx, order, getOtherRole(acceptedBy));
}

/** Notifies each party that did not cause the change of status, and support of a dispute. */
export function notifyStep(tx: Transaction, step: OrderStep): void {
  const { before, after, entry } = step;
  if (after.status === before.status) return;
  for (const role of ROLES) {
    if (role !== entry.by) enqueueSms(tx, after, role);
  }
  if (after.status === 'disputed') {
    const message = { kind: 'mail', mail: composeDisputeMail(step) } as const;
    enqueueMessage(tx, `${after.id}_dispute`, message, entry.at);
  }
}
