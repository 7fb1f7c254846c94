import { collections, RefusalError } from '@camelbell/domain';
import { defineHandler } from '../platform/handler';
import { requireFound } from '../platform/reader';
import { adjustWallet } from '../wallet/ledger';

const redeemGift = defineHandler('redeemGift', (input, { transactOnce, user, now }) =>
  transactOnce(async (tx) => {
    const giftRef = tx.doc(collections.gifts, input.gift_id);
    const [storedGift, wallet] = await tx.getAll([giftRef, tx.doc(collections.wallets, user.id)]);
    const gift = requireFound(storedGift);
    const { points } = requireFound(wallet);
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
  }),
);

export const rewardHandlers = [redeemGift];
