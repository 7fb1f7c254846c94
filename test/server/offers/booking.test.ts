import { randomUUID } from 'node:crypto';
import type { Load } from '@camelbell/domain';
import { collections, DAY_MS, HOUR_MS, MINUTE_MS, toPlaceRef } from '@camelbell/domain';
import { describe, expect } from 'vitest';
import type { Account } from '../../support';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import { getLoad, getOffer, toOfferKey, toThreadKey } from '../../support/marketActions';

function quoteWithoutOverride(driver: Account, load: Load) {
  const terms = { request_id: randomUUID(), price_cny: 2000, load_revision: load.revision };
  return driver.call('makeOffer', { ...toThreadKey(load, driver), ...terms });
}

describe('accepting an offer', () => {
  test('books the load and rejects the other offers', async ({
    world,
    shipper,
    driver,
    rival,
    load,
    offer,
  }) => {
    const rivalOffer = await world.quoteLoad(rival, load, 2100);

    const order = await world.acceptOffer(shipper, offer);

    expect(order).toMatchObject({ status: 'awaiting_payment', driver_id: driver.id });
    expect(await getLoad(world, load)).toMatchObject({ status: 'booked', order_id: order.id });
    expect((await getOffer(world, offer)).status).toBe('accepted');
    expect((await getOffer(world, rivalOffer)).status).toBe('rejected');
  });

  test("prices the order from the shipper's counter-offer and cargo value", async ({
    world,
    shipper,
    driver,
  }) => {
    const load = await world.postLoad(shipper, { cargo_value_cny: 100_000 });
    const quote = await world.quoteLoad(driver, load, 2400);

    const order = await world.acceptOffer(driver, await world.counterOffer(shipper, quote, 2000));

    expect(order).toMatchObject({ freight_cny: 2000, info_fee_cny: 100, premium_cny: 30 });
  });

  test('again returns the same order', async ({ world, shipper, offer }) => {
    const order = await world.acceptOffer(shipper, offer);

    expect(await world.acceptOffer(shipper, offer)).toEqual(order);
  });

  test('is refused to its author', async ({ world, driver, offer }) => {
    expect(await getRefusal(world.acceptOffer(driver, offer))).toEqual({ code: 'own_offer' });
  });

  test('that was superseded books nothing and shows the new price', async ({
    world,
    shipper,
    driver,
    offer,
  }) => {
    await world.counterOffer(driver, offer, 2600);

    const refusal = await getRefusal(world.acceptOffer(shipper, offer));

    expect(refusal).toEqual({ code: 'offer_superseded', price_cny: 2600 });
    expect(await world.listDocuments(collections.orders)).toEqual([]);
  });

  test('that was withdrawn says so', async ({ world, shipper, driver, offer }) => {
    await driver.call('withdrawOffer', toOfferKey(offer));

    const refusal = await getRefusal(world.acceptOffer(shipper, offer));

    expect(refusal).toEqual({ code: 'offer_not_active', cause: 'offer_withdrawn' });
  });

  test('checks that the vehicle is the quoted one', async ({ world, shipper, driver, offer }) => {
    await world.firestore.doc(`vehicles/${driver.id}`).update({ id: randomUUID() });

    const refusal = await getRefusal(world.acceptOffer(shipper, offer));

    expect(refusal).toEqual({ code: 'vehicle_changed' });
  });
});

describe('booking a driver', () => {
  test('withdraws his offer on a load that he can no longer reach', async ({
    world,
    shipper,
    otherShipper,
    driver,
    offer,
  }) => {
    const sameHoursOffer = await world.quoteLoad(driver, await world.postLoad(otherShipper));

    await world.acceptOffer(shipper, offer);

    expect(await getOffer(world, sameHoursOffer)).toMatchObject({
      status: 'withdrawn',
      end_event: 'driver_booked_elsewhere',
    });
  });

  test('keeps his offer on a later load', async ({ world, shipper, driver, load, offer }) => {
    const window = { load_from: load.load_from + 4 * DAY_MS, load_to: load.load_to + 4 * DAY_MS };
    const laterOffer = await world.quoteLoad(driver, await world.postLoad(shipper, window));

    await world.acceptOffer(shipper, offer);

    expect((await getOffer(world, laterOffer)).status).toBe('active');
  });

  test('lets him take a part load after a warning', async ({
    world,
    shipper,
    otherShipper,
    driver,
    offer,
  }) => {
    await world.acceptOffer(shipper, offer);
    const partLoad = await world.postLoad(otherShipper, { weight_t: 2 });

    const warning = await getRefusal(quoteWithoutOverride(driver, partLoad));
    const order = await world.acceptOffer(otherShipper, await world.quoteLoad(driver, partLoad));

    expect(warning).toEqual({ code: 'schedule_conflict' });
    expect(order.load_id).toBe(partLoad.id);
  });

  test('stops another shipper from countering for the same hours', async ({
    world,
    shipper,
    otherShipper,
    driver,
    offer,
  }) => {
    const sameHoursOffer = await world.quoteLoad(driver, await world.postLoad(otherShipper));
    await world.acceptOffer(shipper, offer);

    const refusal = await getRefusal(world.counterOffer(otherShipper, sameHoursOffer, 2500));

    expect(refusal).toEqual({ code: 'driver_booked_elsewhere' });
  });

  test('never blocks a return load', async ({ world, shipper, driver, load, offer }) => {
    const arrivalAt = load.load_from + load.duration_min * MINUTE_MS;
    const returnLoad = await world.postLoad(shipper, {
      origin: toPlaceRef(load.dest),
      dest: toPlaceRef(load.origin),
      load_from: arrivalAt,
      load_to: arrivalAt + HOUR_MS,
    });
    await world.acceptOffer(shipper, offer);

    expect(await quoteWithoutOverride(driver, returnLoad)).toHaveProperty('offer_id');
  });

  test.for(['delivered', 'cancelled'] as const)(
    'occupies his truck only until the order is %s',
    async (stage, { world, shipper, driver, load }) => {
      await world.createDeal({ shipper, driver, stage });

      expect(await quoteWithoutOverride(driver, load)).toHaveProperty('offer_id');
    },
  );
});
