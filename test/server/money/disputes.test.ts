import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import { describe, expect } from 'vitest';
import type { Account } from '../../support';
import { getRefusal, SAMPLE_PHOTO } from '../../support';
import { withdrawToNewCard } from '../../support/withdrawals';
import { expectBalancedBooks, getAvailableBalance, getWallet } from './books';
import { REASON, test } from './fixtures';

async function addPhoto(party: Account, order_id: string, kind: 'delivery' | 'dispute') {
  const request_id = randomUUID();
  await party.call('addOrderPhoto', { request_id, order_id, kind, photo: SAMPLE_PHOTO });
  return request_id;
}

describe('evidence', () => {
  test('trip steps during a dispute move no money and start no timer', async ({ world, deal }) => {
    await deal.advanceTo('disputed');

    await deal.markStep('load');
    await deal.markStep('deliver');

    const now = world.clock.now();
    expect(await deal.getOrder()).toMatchObject({
      status: 'disputed',
      escrow_cny: 2130,
      arrived_at: now,
      delivered_at: now,
      auto_release_at: null,
    });
  });

  test("support's queue and case hold both statements, the thread, the pings and the photos", async ({
    deal,
    staff,
  }) => {
    const { order_id, driver } = deal;
    await deal.advanceTo('delivered');
    const photoId = await addPhoto(driver, order_id, 'delivery');
    await deal.openDispute();
    await driver.call('respondToDispute', { order_id, text: '签收时完好' });

    const orderCase = await staff.call('getOrderCase', { order_id });

    expect((await staff.call('listDisputedOrders', {})).items).toEqual([orderCase.order]);
    expect(orderCase).toMatchObject({
      order: {
        dispute: { opened_by: 'shipper', reason: REASON, responses: { driver: '签收时完好' } },
        photos: [{ id: photoId }],
      },
      driver_available_cny: 100,
      messages: [{ content: { kind: 'offer' } }, { content: { event: 'booked' } }],
      pings: [{ order_id }],
    });
  });

  test('a dispute photo is readable by the other party and not by a third party', async ({
    deal,
    rival,
  }) => {
    await deal.advanceTo('disputed');
    const photo_id = await addPhoto(deal.shipper, deal.order_id, 'dispute');

    expect(await deal.driver.call('getOrderPhoto', { photo_id })).toEqual({ photo: SAMPLE_PHOTO });
    expect(await getRefusal(rival.call('getOrderPhoto', { photo_id }))).toEqual({
      code: 'not_found',
    });
  });

  test.for(['delivery', 'dispute'] as const)(
    'a %s photo is refused while in transit',
    async (kind, { deal }) => {
      await deal.advanceTo('in_transit');

      expect(await getRefusal(addPhoto(deal.driver, deal.order_id, kind))).toMatchObject({
        code: 'order_state_changed',
      });
    },
  );
});

describe('decisions', () => {
  const NEVER_LOADED = { event: 'decide_for_shipper', finding: 'never_loaded' } as const;

  test('"never loaded" is refused if the refund differs from the preview', async ({ deal }) => {
    await deal.advanceTo('picked_up');
    await deal.openDispute();
    await withdrawToNewCard(deal.driver, 60);

    const refusal = await getRefusal(deal.decideDispute(NEVER_LOADED, 2130));

    expect(refusal).toEqual({ code: 'refund_changed', refund_cny: 2070 });
    expect((await deal.getOrder()).status).toBe('disputed');
  });

  test('"never loaded" requires the previewed refund', async ({ deal }) => {
    await deal.advanceTo('picked_up');
    await deal.openDispute();

    const refusal = await getRefusal(deal.decideDispute(NEVER_LOADED));

    expect(refusal).toEqual({ code: 'invalid_input', field: 'refund_cny', issue: 'required' });
  });

  test('"never loaded" takes back only the part of the fee that the driver still has', async ({
    world,
    deal,
  }) => {
    await deal.advanceTo('picked_up');
    await withdrawToNewCard(deal.driver, 60);
    await deal.openDispute();

    await deal.decideDispute(NEVER_LOADED, 2070);

    expect(await getAvailableBalance(world, deal.shipper)).toBe(2070);
    expect(await getAvailableBalance(world, deal.driver)).toBe(0);
    await expectBalancedBooks(world);
  });

  test('deducting the whole freight leaves the driver the fee and grants no points', async ({
    world,
    deal,
  }) => {
    await deal.advanceTo('disputed');

    await deal.decideDispute({ event: 'decide_for_driver', deduction_cny: 2000 });

    expect(await getWallet(world, deal.shipper)).toMatchObject({ available_cny: 2000, points: 0 });
    expect(await getAvailableBalance(world, deal.driver)).toBe(100);
  });

  test.for([
    ['paid_escrow', { event: 'decide_for_driver', deduction_cny: 2001 }, 'order_state_changed'],
    ['paid_escrow', { event: 'decide_for_driver', deduction_cny: -1 }, 'invalid_input'],
    [
      'paid_escrow',
      { event: 'decide_for_shipper', finding: 'arrival_upheld' },
      'order_state_changed',
    ],
    [
      'picked_up',
      { event: 'decide_for_shipper', finding: 'arrival_upheld' },
      'order_state_changed',
    ],
    ['arrived', { event: 'decide_for_shipper', finding: 'never_loaded' }, 'order_state_changed'],
  ] as const)('a dispute opened at %s refuses %j', async ([stage, decision, code], { deal }) => {
    await deal.advanceTo(stage);
    await deal.openDispute();

    expect(await getRefusal(deal.decideDispute(decision))).toMatchObject({ code });
  });

  test('a second decision with other terms is refused, not taken for a repeat', async ({
    deal,
  }) => {
    await deal.advanceTo('disputed');
    await deal.decideDispute({ event: 'decide_for_driver', deduction_cny: 300 });

    const call = deal.decideDispute({ event: 'decide_for_driver', deduction_cny: 500 });

    expect(await getRefusal(call)).toEqual({ code: 'order_state_changed', status: 'completed' });
  });
});

describe('claims', () => {
  test('a recorded claim outlasts the refund', async ({ world, deal, staff }) => {
    await deal.advanceTo('picked_up');
    await deal.openDispute();

    await staff.call('recordClaim', { order_id: deal.order_id, reason: REASON });
    await deal.decideDispute({ event: 'decide_for_shipper', finding: 'none' });

    expect((await world.getDocument(collections.policies, deal.order_id)).status).toBe('claimed');
  });

  test('a claim is refused before the premium reaches the insurer', async ({ deal, staff }) => {
    await deal.payOrder();

    const call = staff.call('recordClaim', { order_id: deal.order_id, reason: REASON });

    expect(await getRefusal(call)).toEqual({ code: 'policy_not_claimable' });
  });
});
