import { collections } from '@camelbell/domain';
import { describe, expect } from 'vitest';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import {
  advanceClockTo,
  bookInstantly,
  editLoad,
  getLoad,
  INSTANT_BOOKING_TERMS,
  inviteDrivers,
  sendMessage,
} from '../../support/marketActions';

describe('a load past load_to that the sweep has not reached', () => {
  test('refuses every deal as expired', async ({ world, shipper, rival, load, offer }) => {
    advanceClockTo(world, load.load_to);

    const refusals = await Promise.all(
      [
        world.acceptOffer(shipper, offer),
        world.quoteLoad(rival, load),
        bookInstantly(rival, load),
        inviteDrivers(shipper, load, [rival]),
        editLoad(shipper, load, { notes: '急' }),
      ].map(getRefusal),
    );

    expect(refusals).toEqual(Array(5).fill({ code: 'load_not_open', status: 'expired' }));
  });

  test('takes no message', async ({ world, driver, load, offer }) => {
    advanceClockTo(world, load.load_to);

    expect(await getRefusal(sendMessage(driver, offer))).toEqual({ code: 'thread_closed' });
  });
});

describe('an unpaid order past its deadline that the sweep has not reached', () => {
  test('lets another driver quote', async ({ world, shipper, rival, load, offer }) => {
    const order = await world.acceptOffer(shipper, offer);
    advanceClockTo(world, order.payment_due_at);

    await world.quoteLoad(rival, load);

    expect(await getLoad(world, load)).toMatchObject({ status: 'open', quote_count: 1 });
    expect((await world.getDocument(collections.orders, order.id)).status).toBe('cancelled');
  });

  test('lets the shipper cancel the load', async ({ world, shipper, load, offer }) => {
    const order = await world.acceptOffer(shipper, offer);
    advanceClockTo(world, order.payment_due_at);

    await shipper.call('cancelLoad', { load_id: load.id });

    expect((await getLoad(world, load)).status).toBe('cancelled');
  });

  test('is not returned by a second acceptance', async ({ world, shipper, offer }) => {
    const order = await world.acceptOffer(shipper, offer);
    advanceClockTo(world, order.payment_due_at);

    expect((await getRefusal(world.acceptOffer(shipper, offer))).code).toBe('offer_not_active');
  });

  test("no longer occupies the driver's truck", async ({ world, shipper, driver, offer }) => {
    const order = await world.acceptOffer(shipper, offer);
    const sameHoursLoad = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
    advanceClockTo(world, order.payment_due_at);

    expect(await bookInstantly(driver, sameHoursLoad)).toHaveProperty('order_id');
  });
});
