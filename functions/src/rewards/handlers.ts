import { collections, RefusalError } from '@camelbell/domain';
import { defineTransaction } from '../platform/handler';
import { adjustWallet } from '../wallet/ledger';

const redeemGift = defineTransaction('redeemGift', {
  listRefs: (tx, { gift_id }, userId) => [
    tx.doc(collections.gifts, gift_id),
    tx.doc(collections.wallets, userId),
  ],
  async run(input, { tx, user, now }) {
    const giftRef = tx.doc(collections.gifts, input.gift_id);
    const gift = await tx.getRequired(giftRef);
    const { points } = await tx.getRequired(tx.doc(collections.wallets, user.id));
    if (gift.points_cost !== input.points_cost) {
      throw new RefusalError({ code: 'gift_cost_changed', points_cost: gift.points_cost });
    }
    if (gift.stock === 0) throw new RefusalError({ code: 'out_of_stock' });
    if (points < gift.points_cost) throw new RefusalError({ code: 'insufficient_points', points });

    const id = input.request_id;
    tx.set(giftRef, { ...gift, stock: gift.stock - 1 });
    await adjustWallet(tx, user.id, 'points', -gift.points_cost);
    tx.create(tx.doc(collections.pointsEntries(user.id), id), {
      id,
      user_id: user.id,
      delta: -gift.points_cost,
      reason: 'gift_redeemed',
      order_id: null,
      driver_id: null,
      created_at: now,
    });
    tx.create(tx.doc(collections.redemptions, id), {
      id,
      user_id: user.id,
      gift_id: gift.id,
      gift_name: gift.name,
      gift_name_en: gift.name_en,
      points: gift.points_cost,
      shipping_address: input.shipping_address,
      status: 'requested',
      created_at: now,
    });
    return { redemption_id: id };
  },
});

export const rewardHandlers = [redeemGift];
