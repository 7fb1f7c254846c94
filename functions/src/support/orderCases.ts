import {
  canRecordClaim,
  collections,
  getThreadId,
  maskPhones,
  RefusalError,
} from '@camelbell/domain';
import { driverActivities } from '../accounts/activity';
import { listProfileRefs } from '../orders/reputation';
import {
  applyStep,
  assertRefundUnchanged,
  getCurrentOrder,
  listOrderRefs,
  requireStep,
} from '../orders/steps';
import { updateOrder } from '../orders/store';
import { defineHandler, defineTransaction } from '../platform/handler';
import { createInputRefusal } from '../platform/input';
import { listPage } from '../platform/paging';
import { requireFound } from '../platform/reader';
import { assertNotOwnCase } from '../platform/staff';
import { toUserSummary } from './users';

const CASE_MESSAGE_COUNT = 200;
const CASE_PING_COUNT = 200;

const listDisputedOrders = defineHandler('listDisputedOrders', ({ cursor }, { db }) =>
  listPage(db.collection(collections.orders).where('status', '==', 'disputed'), {
    orderBy: 'created_at',
    direction: 'asc',
    cursor,
  }),
);

const listOverdueOrders = defineHandler('listOverdueOrders', ({ cursor }, { db, now }) =>
  listPage(db.collection(collections.orders).where('overdue_at', '<=', now), {
    orderBy: 'overdue_at',
    direction: 'asc',
    cursor,
  }),
);

const getOrderCase = defineHandler('getOrderCase', async ({ order_id }, { db, logAction }) => {
  const order = await db.getRequired(db.doc(collections.orders, order_id));
  const messages = db.collection(collections.messages(getThreadId(order.load_id, order.driver_id)));
  const pings = db.collection(collections.pings(order.id));
  const [[shipper, driver, driverWallet], newestMessages, newestPings] = await Promise.all([
    db.getAll([
      db.doc(collections.users, order.shipper_id),
      db.doc(collections.users, order.driver_id),
      db.doc(collections.wallets, order.driver_id),
    ]),
    db.list(messages.orderBy('sequence', 'desc').limit(CASE_MESSAGE_COUNT)),
    db.list(pings.orderBy('recorded_at', 'desc').limit(CASE_PING_COUNT)),
    db.transact(async (tx) => logAction(tx, order_id, null)),
  ]);
  return {
    order,
    shipper: toUserSummary(requireFound(shipper)),
    driver: toUserSummary(requireFound(driver)),
    driver_available_cny: driverWallet?.available_cny ?? 0,
    messages: newestMessages.toReversed(),
    pings: newestPings.toReversed().map(({ lat, lng, speed_kmh, recorded_at }) => ({
      order_id,
      lat,
      lng,
      speed_kmh,
      recorded_at,
    })),
  };
});

const openDisputeAsSupport = defineTransaction('openDisputeAsSupport', {
  listRefs: listOrderRefs,
  async run({ order_id, reason }, { tx, logAction, now }) {
    const order = await getCurrentOrder(tx, order_id, now);
    const command = { event: 'dispute', by: 'support', reason: maskPhones(reason), now } as const;
    const step = requireStep(order, command);
    if (!step) return null;
    await applyStep(tx, step);
    logAction(tx, order_id, reason);
    return null;
  },
});

const decideDispute = defineTransaction('decideDispute', {
  listRefs: listOrderRefs,
  async run({ order_id, decision, reason, refund_cny }, { tx, staff, logAction, now }) {
    const order = await getCurrentOrder(tx, order_id, now);
    assertNotOwnCase(staff, [order.shipper_id, order.driver_id]);
    const [driverWallet] = await tx.getAll([
      tx.doc(collections.wallets, order.driver_id),
      tx.doc(collections.wallets, order.shipper_id),
      tx.doc(driverActivities, order.driver_id),
      ...(decision.event === 'decide_for_driver' ? listProfileRefs(tx, order) : []),
    ]);
    const step = requireStep(order, {
      ...decision,
      by: 'support',
      reason: maskPhones(reason),
      driver_available_cny: driverWallet?.available_cny,
      now,
    });
    if (!step) return null;
    const isNeverLoaded = 'finding' in decision && decision.finding === 'never_loaded';
    if (refund_cny !== undefined) assertRefundUnchanged(step, refund_cny);
    else if (isNeverLoaded) throw createInputRefusal('refund_cny', 'required');

    await applyStep(tx, step);
    logAction(tx, order_id, reason, decision.event);
    return null;
  },
});

const recordClaim = defineTransaction('recordClaim', {
  listRefs: listOrderRefs,
  async run({ order_id, reason }, { tx, staff, logAction, now }) {
    const order = await getCurrentOrder(tx, order_id, now);
    assertNotOwnCase(staff, [order.shipper_id, order.driver_id]);
    if (order.policy_status === 'claimed') return null;
    if (!canRecordClaim(order)) throw new RefusalError({ code: 'policy_not_claimable' });
    await updateOrder(tx, order, { policy_status: 'claimed' }, now);
    logAction(tx, order_id, reason);
    return null;
  },
});

export const orderCaseHandlers = [
  listDisputedOrders,
  listOverdueOrders,
  getOrderCase,
  openDisputeAsSupport,
  decideDispute,
  recordClaim,
];
