import { collections } from '@camelbell/domain';
import { expect } from 'vitest';
import { getRefusal } from '../../support';
import { createGift, redeemGift, saveGift, seedPoints } from '../../support/gifts';
import { test } from '../../support/market';

const GIFT_TERMS = { points_cost: 200, stock: 5 };

test('redeeming deducts points and stock and leaves a record', async ({
  world,
  staff,
  shipper,
}) => {
  const gift = await createGift(staff, GIFT_TERMS);
  await seedPoints(world, shipper, 200);

  const { redemption_id } = await redeemGift(shipper, gift);

  const redemption = await world.getDocument(collections.redemptions, redemption_id);
  const pointsEntries = await world.listDocuments(collections.pointsEntries(shipper.id));
  expect(redemption).toMatchObject({ gift_id: gift.id, points: 200, status: 'requested' });
  expect(pointsEntries).toMatchObject([{ delta: -200 }]);
  expect((await world.getDocument(collections.wallets, shipper.id)).points).toBe(0);
  expect((await world.getDocument(collections.gifts, gift.id)).stock).toBe(4);
});

test('redeeming needs enough points', async ({ world, staff, shipper }) => {
  await seedPoints(world, shipper, 199);

  const refusal = await getRefusal(redeemGift(shipper, await createGift(staff, GIFT_TERMS)));

  expect(refusal).toEqual({ code: 'insufficient_points', points: 199 });
});

test('a cost that the shipper has not seen is not charged', async ({ world, staff, shipper }) => {
  const gift = await createGift(staff, GIFT_TERMS);
  await seedPoints(world, shipper, 500);
  await saveGift(staff, { ...gift, points_cost: 300 }, 0);

  const refusal = await getRefusal(redeemGift(shipper, gift));

  expect(refusal).toEqual({ code: 'gift_cost_changed', points_cost: 300 });
});

test('staff cannot take stock below zero', async ({ staff }) => {
  const gift = await createGift(staff, GIFT_TERMS);

  expect(await getRefusal(saveGift(staff, gift, -6))).toEqual({ code: 'out_of_stock' });
  expect((await staff.call('listGifts', {})).items).toEqual([gift]);
});

test('the gift queue shows where the points came from', async ({
  world,
  staff,
  shipper,
  driver,
}) => {
  await world.createDeal({ shipper, driver, stage: 'completed' });
  await redeemGift(shipper, await createGift(staff, GIFT_TERMS));

  const { items } = await staff.call('listRedemptions', {});

  expect(items[0]?.point_sources).toEqual([
    { driver_id: driver.id, driver_name: driver.legal_name, order_count: 1, points: 200 },
  ]);
});

test('many small redemptions do not hide where the points came from', async ({
  world,
  staff,
  shipper,
  driver,
}) => {
  await world.createDeal({ shipper, driver, stage: 'completed' });
  world.clock.advance(1);
  const gift = await createGift(staff, { points_cost: 1, stock: 30 });
  for (let count = 0; count < gift.stock; count += 1) await redeemGift(shipper, gift);

  const { items } = await staff.call('listRedemptions', {});

  expect(items[0]?.point_sources).toMatchObject([{ driver_id: driver.id }]);
});

test('shipping a gift takes it off the queue', async ({ world, staff, shipper }) => {
  await seedPoints(world, shipper, 200);
  const { redemption_id } = await redeemGift(shipper, await createGift(staff, GIFT_TERMS));

  await staff.call('shipRedemption', { redemption_id, reason: '已寄出' });

  expect((await world.getDocument(collections.redemptions, redemption_id)).status).toBe('shipped');
  expect((await staff.call('listRedemptions', {})).items).toEqual([]);
});
