import { randomUUID } from 'node:crypto';
import {
  canRateOrder,
  collections,
  getOrderAt,
  getOtherRole,
  getPartyId,
  HOUR_MS,
  isOrderEnded,
  maskPhones,
  MAX_MASKED_CALLS_PER_HOUR,
  RefusalError,
} from '@camelbell/domain';
import { driverActivities } from '../accounts/activity';
import { callGatewayWithinLimit } from '../platform/gatewayCall';
import { defineHandler, defineTransaction } from '../platform/handler';
import type { RateLimit } from '../platform/rateLimit';
import { addOrderPhoto, getOrderPhoto, respondToDispute } from './evidence';
import { updateProfile } from './reputation';
import {
  applyStep,
  assertRefundUnchanged,
  createStateRefusal,
  getOwnCurrentOrder,
  getOwnOrder,
  listOrderRefs,
  requireStep,
  runCommand,
} from './steps';
import { updateOrder } from './store';

const MASKED_CALL_RATE_LIMIT: RateLimit = {
  name: 'masked_calls_per_hour',
  limit: MAX_MASKED_CALLS_PER_HOUR,
  windowMs: HOUR_MS,
};

const cancelOrder = defineTransaction('cancelOrder', {
  listRefs: listOrderRefs,
  async run(input, { tx, user, now }) {
    const order = await getOwnCurrentOrder(tx, user, input.order_id, now);
    if (input.cancel_load && user.role !== 'shipper') throw new RefusalError({ code: 'forbidden' });
    const step = requireStep(order, { event: 'cancel', by: user.role, now });
    if (!step) return null;

    assertRefundUnchanged(step, input.refund_cny);
    await applyStep(tx, step, { cancelLoad: input.cancel_load });
    return null;
  },
});

const markTripStep = defineTransaction('markTripStep', {
  listRefs: (tx, input, userId) => [...listOrderRefs(tx, input), tx.doc(driverActivities, userId)],
  async run({ order_id, step, position }, { tx, user, now }) {
    const order = await getOwnCurrentOrder(tx, user, order_id, now);
    await runCommand(tx, order, { event: step, by: user.role, position, now });
    return null;
  },
});

const confirmDelivery = defineTransaction('confirmDelivery', {
  listRefs: listOrderRefs,
  async run({ order_id }, { tx, user, now }) {
    const order = await getOwnCurrentOrder(tx, user, order_id, now);
    await runCommand(tx, order, { event: 'confirm', by: user.role, now });
    return null;
  },
});

const openDispute = defineTransaction('openDispute', {
  listRefs: listOrderRefs,
  async run({ order_id, reason }, { tx, user, now }) {
    const order = await getOwnCurrentOrder(tx, user, order_id, now);
    await runCommand(tx, order, {
      event: 'dispute',
      by: user.role,
      reason: maskPhones(reason),
      now,
    });
    return null;
  },
});

const rateOrder = defineTransaction('rateOrder', {
  listRefs: listOrderRefs,
  async run({ order_id, score }, { tx, user, now }) {
    const order = await getOwnCurrentOrder(tx, user, order_id, now);
    if (order.ratings[user.role] === score) return null;
    if (!canRateOrder(order, user.role, now)) throw new RefusalError({ code: 'rating_closed' });

    await updateOrder(tx, order, { ratings: { ...order.ratings, [user.role]: score } }, now);
    await updateProfile(tx, order, getOtherRole(user.role), (profile) => ({
      rating_sum: profile.rating_sum + score,
      rating_count: profile.rating_count + 1,
    }));
    return null;
  },
});

const startMaskedCall = defineHandler('startMaskedCall', async ({ order_id }, context) => {
  const { db, ports, user, now } = context;
  const order = getOrderAt(await getOwnOrder(db, user, order_id), now);
  if (isOrderEnded(order)) throw createStateRefusal(order);
  const calleeId = getPartyId(order, getOtherRole(user.role));
  const callee = await db.getRequired(db.doc(collections.users, calleeId));
  return callGatewayWithinLimit(context, MASKED_CALL_RATE_LIMIT, () =>
    ports.callBridge.bindProxyNumber({
      reference: `call_${randomUUID()}`,
      caller_phone: user.phone,
      callee_phone: callee.phone,
    }),
  );
});

export const orderHandlers = [
  cancelOrder,
  markTripStep,
  confirmDelivery,
  openDispute,
  respondToDispute,
  addOrderPhoto,
  getOrderPhoto,
  rateOrder,
  startMaskedCall,
];
