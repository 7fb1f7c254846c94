import { collections, HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import { expect } from 'vitest';
import { getRefusal } from '../../support';
import { test } from './fixtures';

test('a cancellation is refused if the driver arrived after the refund was shown', async ({
  deal,
}) => {
  await deal.advanceTo('arrived');

  const refusal = await getRefusal(deal.cancelOrder(deal.shipper, 2130));

  expect(refusal).toEqual({ code: 'refund_changed', refund_cny: 2030 });
  expect(await deal.getOrder()).toMatchObject({ status: 'paid_escrow', escrow_cny: 2130 });
});

test('a cancellation reopens the load with instant booking off', async ({
  world,
  shipper,
  driver,
}) => {
  const load = { target_price_cny: 1800, instant_booking: true };
  const deal = await world.createDeal({ shipper, driver, load, stage: 'cancelled' });

  expect(await world.getDocument(collections.loads, deal.load.id)).toMatchObject({
    status: 'open',
    order_id: null,
    instant_booking: false,
  });
});

test('a rejected offer stays rejected when the load reopens', async ({
  world,
  shipper,
  driver,
  rival,
  load,
  offer,
}) => {
  const rivalOffer = await world.quoteLoad(rival, load, 2200);
  const order = await world.acceptOffer(shipper, offer);

  await world.advanceOrder({ shipper, driver, order }, 'cancelled');

  expect((await world.getDocument(collections.offers, rivalOffer.id)).status).toBe('rejected');
});

test('the refund pays for a second order on the reopened load', async ({
  world,
  deal,
  shipper,
  rival,
}) => {
  await deal.payOrder();
  await deal.cancelOrder(deal.driver, 2130);
  const order = await world.acceptOffer(shipper, await world.quoteLoad(rival, deal.load));

  const paidOrder = await world.advanceOrder({ shipper, driver: rival, order }, 'paid_escrow');

  expect(paidOrder).toMatchObject({ escrow_cny: 2130, policy_status: 'active' });
  expect(world.paymentGateway.getNetBalance()).toBe(2130);
});

test('repeating a cancellation leaves the rebooked load booked', async ({
  world,
  deal,
  shipper,
  rival,
}) => {
  await deal.cancelOrder(shipper, 0);
  const order = await world.acceptOffer(shipper, await world.quoteLoad(rival, deal.load));

  await deal.cancelOrder(shipper, 0);

  expect(await world.getDocument(collections.loads, deal.load.id)).toMatchObject({
    status: 'booked',
    order_id: order.id,
  });
});

test('the shipper can cancel the load with the order', async ({ world, deal }) => {
  await deal.shipper.call('cancelOrder', {
    order_id: deal.order_id,
    refund_cny: 0,
    cancel_load: true,
  });

  expect((await world.getDocument(collections.loads, deal.load.id)).status).toBe('cancelled');
});

test('the driver cannot cancel the load', async ({ deal }) => {
  const input = { order_id: deal.order_id, refund_cny: 0, cancel_load: true };

  expect(await getRefusal(deal.driver.call('cancelOrder', input))).toEqual({ code: 'forbidden' });
});

test('a cancellation after the loading window expires the load', async ({ world, deal }) => {
  await deal.payOrder();
  world.clock.advance(deal.load.load_to - world.clock.now() + HOUR_MS);

  await deal.cancelOrder(deal.shipper, 2130);

  expect((await world.getDocument(collections.loads, deal.load.id)).status).toBe('expired');
});

test('a missed payment deadline reopens the load', async ({ world, deal }) => {
  world.clock.advance(30 * MINUTE_MS);

  await world.service.runSweep();

  expect((await world.getDocument(collections.loads, deal.load.id)).status).toBe('open');
});
