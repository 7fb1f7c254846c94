import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import type { StaffAccount } from '../../support';
import { getRefusal, TEST_START_TIME, toNationalNumber } from '../../support';
import { createGift, redeemGift, seedPoints } from '../../support/gifts';
import { test } from '../../support/market';
import { suspendUser } from '../../support/marketActions';

/** Returns the logged reason of each action on `subjectId`, by the action's name. */
async function getLoggedReasons(staff: StaffAccount, subjectId: string) {
  const { items } = await staff.call('listStaffLog', {});
  const entries = items.filter(({ subject_id }) => subject_id === subjectId);
  return Object.fromEntries(entries.map(({ action, reason }) => [action, reason]));
}

describe('the staff log', () => {
  test('says who acted, when and why, newest first', async ({ world, staff, driver }) => {
    world.clock.advance(1);

    await suspendUser(staff, driver);

    expect((await staff.call('listStaffLog', {})).items[0]).toMatchObject({
      staff_id: staff.id,
      staff_name: (await staff.call('getStaffProfile', {})).name,
      action: 'setSuspension',
      outcome: 'suspended',
      subject_id: driver.id,
      reason: '涉嫌诈骗',
      created_at: TEST_START_TIME + 1,
    });
  });

  test('records each action on a user', async ({ world, staff }) => {
    const { id: user_id, review_id } = await world.createShipper({ verify_status: 'pending' });

    await staff.call('findUser', { query: user_id });
    await staff.call('getPhoto', { photo_id: review_id });
    await staff.call('rejectReview', { review_id, reason: '照片反光' });
    await staff.call('replyToUser', { request_id: randomUUID(), user_id, text: '请重拍' });

    expect(await getLoggedReasons(staff, user_id)).toEqual({
      findUser: null,
      getPhoto: null,
      rejectReview: '照片反光',
      replyToUser: null,
    });
  });

  test('records an approval', async ({ staff, driver }) => {
    expect(await getLoggedReasons(staff, driver.id)).toEqual({ approveReview: null });
  });

  test('records each action on an order', async ({ world, staff, shipper, driver }) => {
    const load = { cargo_value_cny: 100_000 };
    const { order } = await world.createDeal({ shipper, driver, load, stage: 'picked_up' });
    const order_id = order.id;
    const decision = { event: 'decide_for_driver', deduction_cny: 300 } as const;

    await staff.call('getOrderCase', { order_id });
    await staff.call('openDisputeAsSupport', { order_id, reason: '逾期未送达' });
    await staff.call('recordClaim', { order_id, reason: '货损报案' });
    await staff.call('decideDispute', { order_id, decision, reason: '扣除货损' });

    expect(await getLoggedReasons(staff, order_id)).toEqual({
      getOrderCase: null,
      openDisputeAsSupport: '逾期未送达',
      recordClaim: '货损报案',
      decideDispute: '扣除货损',
    });
  });

  test('records each action on a gift', async ({ world, staff, shipper }) => {
    const gift = await createGift(staff, { points_cost: 200, stock: 1 });
    await seedPoints(world, shipper, 200);
    const { redemption_id } = await redeemGift(shipper, gift);

    await staff.call('shipRedemption', { redemption_id, reason: '已寄出' });

    expect(await getLoggedReasons(staff, gift.id)).toEqual({ saveGift: '调整库存' });
    expect(await getLoggedReasons(staff, redemption_id)).toEqual({ shipRedemption: '已寄出' });
  });
});

describe('findUser', () => {
  test('finds a user by phone, plate or id, without the ID hash', async ({ staff, driver }) => {
    for (const query of [toNationalNumber(driver.phone), driver.truck.plate, driver.id]) {
      const { user } = await staff.call('findUser', { query });
      expect(user.id).toBe(driver.id);
      expect(user).not.toHaveProperty('id_number_hash');
    }
  });

  test('refuses other text as not found', async ({ staff }) => {
    const refusal = await getRefusal(staff.call('findUser', { query: '王师傅/..' }));

    expect(refusal).toEqual({ code: 'not_found' });
  });
});
