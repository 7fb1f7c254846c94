import { DAY_MS, HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import { describe, expect } from 'vitest';
import { getRefusal } from '../../support';
import { getAvailableBalance, getWallet } from './books';
import { REASON, test } from './fixtures';

test('Pay succeeds one millisecond before the deadline', async ({ world, deal }) => {
  world.clock.advance(30 * MINUTE_MS - 1);

  expect(await deal.payOrder()).toEqual({ status: 'paid' });
});

test('the sweep cancels an unpaid order at 30 minutes and voids its policy', async ({
  world,
  deal,
}) => {
  world.clock.advance(30 * MINUTE_MS);

  await world.service.runSweep();

  expect(await deal.getOrder()).toMatchObject({ status: 'cancelled', policy_status: 'void' });
});

test('the sweep releases the freight and grants points 72 hours after Delivered', async ({
  world,
  deal,
}) => {
  await deal.advanceTo('delivered');
  world.clock.advance(72 * HOUR_MS);

  await world.service.runSweep();

  expect((await deal.getOrder()).status).toBe('completed');
  expect(await getAvailableBalance(world, deal.driver)).toBe(2100);
  expect((await getWallet(world, deal.shipper)).points).toBe(200);
});

test('a dispute one millisecond before the release freezes the freight', async ({
  world,
  deal,
}) => {
  await deal.advanceTo('delivered');
  world.clock.advance(72 * HOUR_MS - 1);

  await deal.openDispute();

  expect(await deal.getOrder()).toMatchObject({
    status: 'disputed',
    escrow_cny: 2000,
    auto_release_at: null,
  });
});

describe('when the sweep is late', () => {
  test('Pay after the deadline is refused without asking the gateway', async ({ world, deal }) => {
    world.clock.advance(30 * MINUTE_MS);

    expect(await getRefusal(deal.payOrder())).toEqual({
      code: 'order_state_changed',
      status: 'cancelled',
    });
    expect(world.paymentGateway.listTransfers()).toEqual([]);
  });

  test('the shipper cannot dispute after the release time', async ({ world, deal }) => {
    await deal.advanceTo('delivered');
    world.clock.advance(72 * HOUR_MS);

    expect(await getRefusal(deal.openDispute())).toEqual({
      code: 'order_state_changed',
      status: 'completed',
    });
  });

  test('support cannot dispute after the release time', async ({ world, deal, staff }) => {
    await deal.advanceTo('delivered');
    world.clock.advance(72 * HOUR_MS);

    const call = staff.call('openDisputeAsSupport', { order_id: deal.order_id, reason: REASON });

    expect(await getRefusal(call)).toEqual({ code: 'order_state_changed', status: 'completed' });
  });

  test('a call that applies the release leaves the sweep nothing to pay', async ({
    world,
    deal,
  }) => {
    await deal.advanceTo('delivered');
    world.clock.advance(73 * HOUR_MS);

    await deal.driver.call('rateOrder', { order_id: deal.order_id, score: 5 });
    const balanceBeforeSweep = await getAvailableBalance(world, deal.driver);
    await world.service.runSweep();

    expect([balanceBeforeSweep, await getAvailableBalance(world, deal.driver)]).toEqual([
      2100, 2100,
    ]);
  });

  test('the rating window still counts from the release time', async ({ world, deal }) => {
    await deal.advanceTo('delivered');
    world.clock.advance(72 * HOUR_MS + 7 * DAY_MS + 1);

    const call = deal.shipper.call('rateOrder', { order_id: deal.order_id, score: 1 });

    expect(await getRefusal(call)).toEqual({ code: 'rating_closed' });
  });
});

describe("support's overdue list", () => {
  test('gains a paid order 24 hours after its loading window', async ({ world, deal, staff }) => {
    await deal.payOrder();
    world.clock.advance(deal.load.load_to + 24 * HOUR_MS - 1 - world.clock.now());
    expect((await staff.call('listOverdueOrders', {})).items).toEqual([]);

    world.clock.advance(1);

    expect((await staff.call('listOverdueOrders', {})).items).toMatchObject([
      { id: deal.order_id },
    ]);
  });

  test('gains a loaded order 48 hours after it was due', async ({ world, deal, staff }) => {
    await deal.advanceTo('in_transit');
    world.clock.advance(deal.load.duration_min * MINUTE_MS + 48 * HOUR_MS - 1);
    expect((await staff.call('listOverdueOrders', {})).items).toEqual([]);

    world.clock.advance(1);

    expect((await staff.call('listOverdueOrders', {})).items).toMatchObject([
      { id: deal.order_id },
    ]);
  });

  test('loses an order when it is delivered', async ({ world, deal, staff }) => {
    await deal.advanceTo('picked_up');
    world.clock.advance(10 * DAY_MS);

    await deal.markStep('deliver');

    expect((await staff.call('listOverdueOrders', {})).items).toEqual([]);
  });
});
