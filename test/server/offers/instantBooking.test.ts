import { collections } from '@camelbell/domain';
import { expect } from 'vitest';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import {
  bookInstantly,
  editLoad,
  getOffer,
  INSTANT_BOOKING_TERMS,
} from '../../support/marketActions';

test('a driver whose truck fits gets the order at the target price', async ({
  world,
  shipper,
  driver,
  rival,
}) => {
  const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
  const rivalOffer = await world.quoteLoad(rival, load, 2300);

  const { order_id } = await bookInstantly(driver, load);

  expect(await world.getDocument(collections.orders, order_id)).toMatchObject({
    driver_id: driver.id,
    freight_cny: 2000,
    status: 'awaiting_payment',
  });
  expect((await getOffer(world, rivalOffer)).status).toBe('rejected');
});

test('a driver who takes the load again gets the same order', async ({
  world,
  shipper,
  driver,
}) => {
  const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
  const firstResult = await bookInstantly(driver, load);

  expect(await bookInstantly(driver, load)).toEqual(firstResult);
});

test('a target price alone does not bind', async ({ world, shipper, driver }) => {
  const load = await world.postLoad(shipper, { target_price_cny: 2000 });

  const refusal = await getRefusal(bookInstantly(driver, load));

  expect(refusal).toEqual({ code: 'instant_booking_unavailable' });
});

test('a changed target price books nothing and is shown', async ({ world, shipper, driver }) => {
  const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
  await editLoad(shipper, load, { target_price_cny: 1500 });

  const refusal = await getRefusal(bookInstantly(driver, load));

  expect(refusal).toEqual({ code: 'target_price_changed', price_cny: 1500 });
});

test('an edited load is not booked on its earlier terms', async ({ world, shipper, driver }) => {
  const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
  await editLoad(shipper, load, { weight_t: 17 });

  expect(await getRefusal(bookInstantly(driver, load))).toEqual({ code: 'load_changed' });
});

test('a truck that does not fit is refused', async ({ world, shipper, driver }) => {
  const requirements = { truck_type: 'stake', min_length_m: 13 } as const;
  const load = await world.postLoad(shipper, { ...INSTANT_BOOKING_TERMS, ...requirements });

  const refusal = await getRefusal(bookInstantly(driver, load));

  expect(refusal).toEqual({ code: 'truck_mismatch', mismatches: ['other_type', 'too_short'] });
});

test('a driver booked for the same hours is warned', async ({ world, shipper, driver, offer }) => {
  await world.acceptOffer(shipper, offer);
  const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);

  expect(await getRefusal(bookInstantly(driver, load))).toEqual({ code: 'schedule_conflict' });
});

test('a driver needs fewer than three undelivered orders', async ({ world, shipper, driver }) => {
  const firstDeal = await world.createDeal({ shipper, driver });
  await world.createDeal({ shipper, driver });
  await world.createDeal({ shipper, driver });
  const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
  const override = { allow_schedule_conflict: true };

  const refusal = await getRefusal(bookInstantly(driver, load, override));
  await world.advanceOrder(firstDeal, 'delivered');

  expect(refusal).toEqual({ code: 'limit_reached', name: 'undelivered_orders', limit: 3 });
  expect(await bookInstantly(driver, load, override)).toHaveProperty('order_id');
});
