import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { generateCardNumber, getRefusal, test } from '../../support';
import { createGift, redeemGift, seedPoints } from '../../support/gifts';

describe('a staff member whose account also ships or drives', () => {
  test('cannot approve his own verification', async ({ world }) => {
    const { phone, review_id, id_number } = await world.createDriver({ verify_status: 'pending' });
    const staff = await world.createStaff(phone);

    const refusal = await getRefusal(staff.call('approveReview', { review_id, id_number }));

    expect(refusal).toEqual({ code: 'own_case' });
  });

  test('cannot lift his own suspension', async ({ world }) => {
    const staff = await world.createStaff();
    const input = { user_id: staff.id, suspended: false, reason: '误封' };

    expect(await getRefusal(staff.call('setSuspension', input))).toEqual({ code: 'own_case' });
  });

  test('cannot decide his own dispute', async ({ world }) => {
    const { driver, order } = await world.createDeal({ stage: 'disputed' });
    const staff = await world.createStaff(driver.phone);
    const decision = { event: 'decide_for_driver', deduction_cny: 0 } as const;

    const refusal = await getRefusal(
      staff.call('decideDispute', { order_id: order.id, decision, reason: '已送达' }),
    );

    expect(refusal).toEqual({ code: 'own_case' });
  });

  test('cannot record an insurance claim on her own order', async ({ world }) => {
    const load = { cargo_value_cny: 100_000 };
    const { shipper, order } = await world.createDeal({ stage: 'picked_up', load });
    const staff = await world.createStaff(shipper.phone);
    const input = { order_id: order.id, reason: '货损' };

    expect(await getRefusal(staff.call('recordClaim', input))).toEqual({ code: 'own_case' });
  });

  test('cannot ship her own redemption', async ({ world }) => {
    const shipper = await world.createShipper();
    const staff = await world.createStaff(shipper.phone);
    await seedPoints(world, shipper, 100);
    const gift = await createGift(staff, { points_cost: 100, stock: 1 });
    const input = { ...(await redeemGift(shipper, gift)), reason: '已寄出' };

    expect(await getRefusal(staff.call('shipRedemption', input))).toEqual({ code: 'own_case' });
  });

  test('cannot record the outcome of his own payout', async ({ world }) => {
    const { driver } = await world.createDeal({ stage: 'completed' });
    const staff = await world.createStaff(driver.phone);
    const card_number = generateCardNumber();
    const { card } = await driver.call('addCard', { request_id: randomUUID(), card_number });
    const payout_id = randomUUID();
    world.paymentGateway.setBehaviour('silent');
    await driver.call('withdrawBalance', {
      request_id: payout_id,
      amount_cny: 500,
      card_id: card.id,
    });

    const refusal = await getRefusal(
      staff.call('recordPayoutOutcome', { payout_id, outcome: 'failed', reason: '未到账' }),
    );

    expect(refusal).toEqual({ code: 'own_case' });
  });
});
