import { MINUTE_MS } from '@camelbell/domain';
import { describe, expect } from 'vitest';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import {
  advanceClockTo,
  bookInstantly,
  getLoad,
  getOffer,
  getThread,
  INSTANT_BOOKING_TERMS,
  sendMessage,
} from '../../support/marketActions';

describe('cancelling a load', () => {
  test('rejects its offers and says so in their threads', async ({
    world,
    shipper,
    load,
    offer,
  }) => {
    await shipper.call('cancelLoad', { load_id: load.id });

    expect(await getLoad(world, load)).toMatchObject({ status: 'cancelled', quote_count: 0 });
    expect((await getOffer(world, offer)).status).toBe('rejected');
    expect((await getThread(world, offer)).last_message.content).toEqual({
      kind: 'event',
      event: 'load_cancelled',
    });
  });

  test('closes its threads to messages', async ({ shipper, driver, load, offer }) => {
    await shipper.call('cancelLoad', { load_id: load.id });

    expect(await getRefusal(sendMessage(driver, offer))).toEqual({ code: 'thread_closed' });
  });

  test('can be repeated', async ({ shipper, load }) => {
    await shipper.call('cancelLoad', { load_id: load.id });

    expect(await shipper.call('cancelLoad', { load_id: load.id })).toBeNull();
  });
});

describe('the sweep', () => {
  test('leaves a load open until load_to', async ({ world, load }) => {
    advanceClockTo(world, load.load_to - 1);

    await world.service.runSweep();

    expect((await getLoad(world, load)).status).toBe('open');
  });

  test('expires a load and its offers at load_to', async ({ world, load, offer }) => {
    advanceClockTo(world, load.load_to);

    await world.service.runSweep();

    expect((await getLoad(world, load)).status).toBe('expired');
    expect(await getOffer(world, offer)).toMatchObject({
      status: 'rejected',
      end_event: 'load_expired',
    });
  });

  test('does not expire a booked load', async ({ world, shipper, driver }) => {
    const { load } = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });
    advanceClockTo(world, load.load_to);

    await world.service.runSweep();

    expect((await getLoad(world, load)).status).toBe('booked');
  });
});

describe('a cancelled order', () => {
  test('reopens its load with instant booking off', async ({ world, shipper, driver }) => {
    const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
    const { order_id } = await bookInstantly(driver, load);

    await driver.call('cancelOrder', { order_id, refund_cny: 0 });

    expect(await getLoad(world, load)).toEqual({
      ...load,
      instant_booking: false,
      thread_count: 1,
    });
  });

  test('leaves a rejected offer rejected, and its driver may quote again', async ({
    world,
    shipper,
    driver,
    rival,
    load,
    offer,
  }) => {
    const order = await world.acceptOffer(shipper, await world.quoteLoad(rival, load));
    await shipper.call('cancelOrder', { order_id: order.id, refund_cny: 0 });

    const refusal = await getRefusal(world.acceptOffer(shipper, offer));

    expect(refusal).toEqual({ code: 'offer_not_active', cause: 'load_booked_by_other' });
    expect((await world.quoteLoad(driver, load)).status).toBe('active');
  });

  test('cannot be revived by accepting its offer again', async ({
    world,
    shipper,
    driver,
    offer,
  }) => {
    const order = await world.acceptOffer(shipper, offer);
    await driver.call('cancelOrder', { order_id: order.id, refund_cny: 0 });

    const refusal = await getRefusal(world.acceptOffer(shipper, offer));

    expect(refusal.code).toBe('offer_not_active');
  });

  test('cancels its load too if the shipper asks', async ({ world, shipper, load, offer }) => {
    const order = await world.acceptOffer(shipper, offer);

    await shipper.call('cancelOrder', { order_id: order.id, refund_cny: 0, cancel_load: true });

    expect((await getLoad(world, load)).status).toBe('cancelled');
  });

  test('expires its load past load_to', async ({ world, shipper, load, offer }) => {
    advanceClockTo(world, load.load_to - MINUTE_MS);
    const order = await world.acceptOffer(shipper, offer);
    advanceClockTo(world, load.load_to);

    await shipper.call('cancelOrder', { order_id: order.id, refund_cny: 0 });

    expect((await getLoad(world, load)).status).toBe('expired');
  });
});
