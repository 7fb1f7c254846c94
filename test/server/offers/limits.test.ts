import { randomUUID } from 'node:crypto';
import type { Load } from '@camelbell/domain';
import { collections, DAY_MS, MINUTE_MS, toTripSchedule } from '@camelbell/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect } from 'vitest';
import type { Account, TestWorld } from '../../support';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import {
  advanceClockTo,
  bookInstantly,
  INSTANT_BOOKING_TERMS,
  inviteDrivers,
  sendMessage,
  toOfferKey,
} from '../../support/marketActions';

/** These tests seed the counters. The property test shows that the handlers keep them exact. */

function seedOpenLoadCount(world: TestWorld, shipper: Account, open_load_count: number) {
  return world.firestore.doc(`shipperActivities/${shipper.id}`).update({ open_load_count });
}

function seedQuoteCount(world: TestWorld, load: Load, quote_count: number) {
  return world.firestore.doc(`loads/${load.id}`).update({ quote_count });
}

function seedThreadCount(world: TestWorld, load: Load, thread_count: number | FieldValue) {
  return world.firestore.doc(`loads/${load.id}`).update({ thread_count });
}

/** The seeded loads start ten days after `load`, so that booking it conflicts with none. */
function seedNegotiations(world: TestWorld, driver: Account, load: Load, count: number) {
  const window = { load_from: load.load_from + 10 * DAY_MS, load_to: load.load_to + 10 * DAY_MS };
  const schedule = toTripSchedule({ ...load, ...window });
  const negotiations = Array.from({ length: count }, () => ({ load_id: randomUUID(), schedule }));
  return world.firestore.doc(`driverActivities/${driver.id}`).update({ negotiations });
}

describe('200 open loads per shipper', () => {
  test('refuses the 201st', async ({ world, shipper }) => {
    await seedOpenLoadCount(world, shipper, 199);
    await world.postLoad(shipper);

    const refusal = await getRefusal(world.postLoad(shipper));

    expect(refusal).toEqual({ code: 'limit_reached', name: 'open_loads', limit: 200 });
  });

  test('does not count an expired load before the sweep', async ({ world, shipper, load }) => {
    await seedOpenLoadCount(world, shipper, 200);
    advanceClockTo(world, load.load_to);

    expect((await world.postLoad(shipper)).status).toBe('open');
  });
});

describe('100 drivers in talks on one load', () => {
  const expectedRefusal = { code: 'limit_reached', name: 'threads_per_load', limit: 100 };

  test('refuses the 101st quote', async ({ world, driver, rival, load }) => {
    await seedQuoteCount(world, load, 99);
    await world.quoteLoad(driver, load);

    expect(await getRefusal(world.quoteLoad(rival, load))).toEqual(expectedRefusal);
  });

  test('skips the 101st invitation', async ({ world, shipper, driver, rival, load }) => {
    await seedQuoteCount(world, load, 99);

    const { skipped } = await inviteDrivers(shipper, load, [driver, rival]);

    expect(skipped).toEqual([{ driver_id: rival.id, refusal: expectedRefusal }]);
  });

  test('lets an invited driver quote', async ({ world, shipper, driver, load }) => {
    await seedQuoteCount(world, load, 99);
    await inviteDrivers(shipper, load, [driver]);

    expect((await world.quoteLoad(driver, load)).status).toBe('active');
  });

  test('does not stop an instant booking', async ({ world, shipper, driver }) => {
    const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
    await seedQuoteCount(world, load, 100);

    expect(await bookInstantly(driver, load)).toHaveProperty('order_id');
  });
});

describe('200 threads of any status on one load', () => {
  const expectedRefusal = { code: 'limit_reached', name: 'total_threads_per_load', limit: 200 };

  test('refuses a 201st driver while they are idle', async ({ world, driver, rival, load }) => {
    await seedThreadCount(world, load, 199);
    await driver.call('withdrawOffer', toOfferKey(await world.quoteLoad(driver, load)));

    expect(await getRefusal(world.quoteLoad(rival, load))).toEqual(expectedRefusal);
  });

  test('skips the 201st invitation', async ({ world, shipper, driver, rival, load }) => {
    await seedThreadCount(world, load, 199);

    const { skipped } = await inviteDrivers(shipper, load, [driver, rival]);

    expect(skipped).toEqual([{ driver_id: rival.id, refusal: expectedRefusal }]);
  });

  test('lets a driver with a thread quote again', async ({ world, driver, load, offer }) => {
    await driver.call('withdrawOffer', toOfferKey(offer));
    await seedThreadCount(world, load, 200);

    expect((await world.quoteLoad(driver, load)).status).toBe('active');
  });

  test('counts from the active threads of a load stored without the field', async ({
    world,
    driver,
    rival,
    load,
  }) => {
    await world.quoteLoad(driver, load);
    await seedThreadCount(world, load, FieldValue.delete());

    await world.quoteLoad(rival, load);

    expect((await world.getDocument(collections.loads, load.id)).thread_count).toBe(2);
  });
});

describe('30 active offers per driver', () => {
  test('refuses the 31st until one is withdrawn', async ({ world, shipper, driver, load }) => {
    await seedNegotiations(world, driver, load, 29);
    const offer = await world.quoteLoad(driver, load);
    const nextLoad = await world.postLoad(shipper);

    const refusal = await getRefusal(world.quoteLoad(driver, nextLoad));
    await driver.call('withdrawOffer', toOfferKey(offer));

    expect(refusal).toEqual({ code: 'limit_reached', name: 'active_offers', limit: 30 });
    expect((await world.quoteLoad(driver, nextLoad)).status).toBe('active');
  });

  test('lets him change a price', async ({ world, driver, load }) => {
    await seedNegotiations(world, driver, load, 29);
    await world.quoteLoad(driver, load);

    expect((await world.quoteLoad(driver, load, 1900)).status).toBe('active');
  });

  test('does not count an expired load before the sweep', async ({
    world,
    shipper,
    driver,
    load,
  }) => {
    await seedNegotiations(world, driver, load, 29);
    await world.quoteLoad(driver, load);
    advanceClockTo(world, load.load_to);

    expect((await world.quoteLoad(driver, await world.postLoad(shipper))).status).toBe('active');
  });

  test('does not stop an instant booking', async ({ world, shipper, driver }) => {
    const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
    await seedNegotiations(world, driver, load, 30);

    expect(await bookInstantly(driver, load)).toHaveProperty('order_id');
  });
});

test('a sender gets 30 offers and messages a minute in a thread', async ({
  world,
  driver,
  offer,
}) => {
  for (let count = 1; count < 30; count += 1) await sendMessage(driver, offer);

  const messageRefusal = await getRefusal(sendMessage(driver, offer));
  const offerRefusal = await getRefusal(world.counterOffer(driver, offer, 1900));
  world.clock.advance(MINUTE_MS);

  expect(messageRefusal).toEqual({ code: 'limit_reached', name: 'messages_per_minute', limit: 30 });
  expect(offerRefusal).toEqual(messageRefusal);
  expect(await sendMessage(driver, offer)).toBeNull();
});
