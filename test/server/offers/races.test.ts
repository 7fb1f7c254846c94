import type { Offer } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { describe, expect, vi } from 'vitest';
import type { TestWorld } from '../../support';
import { bindToNewInstance, test } from '../../support/market';
import {
  advanceClockTo,
  bookInstantly,
  editLoad,
  getLoad,
  INSTANT_BOOKING_TERMS,
} from '../../support/marketActions';
import { assertMarketConsistent } from '../../support/marketInvariants';
import { RACE_TIMEOUT_MS, raceCalls, repeatCall } from '../../support/raceCalls';

const BOOKED = { code: 'load_not_open', status: 'booked' };

/** These drivers share one server instance. Each fixture account has its own. */
function createDrivers(world: TestWorld, count: number) {
  return Promise.all(repeatCall(count, () => world.createDriver()));
}

describe.concurrent('races', { timeout: RACE_TIMEOUT_MS }, () => {
  test('20 accepts of different offers make one order', async ({ world, shipper, load }) => {
    const drivers = await createDrivers(world, 20);
    const offers: Offer[] = [];
    for (const driver of drivers) offers.push(await world.quoteLoad(driver, load));
    const secondSession = bindToNewInstance(world, shipper);

    const { refusals } = await raceCalls([
      ...offers.slice(0, 10).map((offer) => world.acceptOffer(shipper, offer)),
      ...offers.slice(10).map((offer) => world.acceptOffer(secondSession, offer)),
    ]);

    expect(refusals).toEqual(Array(19).fill(BOOKED));
    await assertMarketConsistent(world);
  });

  test('20 accepts of one offer all return one order', async ({ world, shipper, offer }) => {
    const secondSession = bindToNewInstance(world, shipper);

    const orders = await Promise.all([
      ...repeatCall(10, () => world.acceptOffer(shipper, offer)),
      ...repeatCall(10, () => world.acceptOffer(secondSession, offer)),
    ]);

    expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
    await assertMarketConsistent(world);
  });

  test('accept against a new quote never books the new price', async ({
    world,
    shipper,
    driver,
    offer,
  }) => {
    const { refusals } = await raceCalls<unknown>([
      world.acceptOffer(shipper, offer),
      world.counterOffer(driver, offer, 2600),
    ]);

    const prices = (await world.listDocuments(collections.orders)).map(
      (order) => order.freight_cny,
    );
    expect({ prices, refusals }).toBeOneOf([
      { prices: [2000], refusals: [BOOKED] },
      { prices: [], refusals: [{ code: 'offer_superseded', price_cny: 2600 }] },
    ]);
    await assertMarketConsistent(world);
  });

  test("accept against a rival's first quote leaves no offer active", async ({
    world,
    shipper,
    rival,
    load,
    offer,
  }) => {
    const { refusals } = await raceCalls<unknown>([
      world.acceptOffer(shipper, offer),
      world.quoteLoad(rival, load),
    ]);

    expect(refusals).toBeOneOf([[], [BOOKED]]);
    expect(await world.listDocuments(collections.offers, { status: 'active' })).toEqual([]);
    await assertMarketConsistent(world);
  });

  test('accept against an edit never books the edited load', async ({
    world,
    shipper,
    load,
    offer,
  }) => {
    const { refusals } = await raceCalls([
      world.acceptOffer(shipper, offer),
      editLoad(shipper, load, { weight_t: 17 }),
    ]);

    const { status, weight_t } = await getLoad(world, load);
    const editRefusal = { code: 'offer_not_active', cause: 'load_edited' };
    expect({ status, weight_t, refusals }).toBeOneOf([
      { status: 'booked', weight_t: 10, refusals: [BOOKED] },
      { status: 'open', weight_t: 17, refusals: [editRefusal] },
    ]);
    await assertMarketConsistent(world);
  });

  test('accept against a cancel has one winner', async ({ world, shipper, load, offer }) => {
    const { refusals } = await raceCalls([
      world.acceptOffer(shipper, offer),
      shipper.call('cancelLoad', { load_id: load.id }),
    ]);

    const { status } = await getLoad(world, load);
    expect(refusals).toEqual([{ code: 'load_not_open', status }]);
    await assertMarketConsistent(world);
  });

  test('accept against expiry books or expires the load', async ({
    world,
    shipper,
    load,
    offer,
  }) => {
    // The accept reads the clock 1 ms before load_to, and the sweep reads it at load_to.
    advanceClockTo(world, load.load_to - 1);
    const clockSpy = vi.spyOn(world.clock, 'now');
    const acceptance = world.acceptOffer(shipper, offer);
    await vi.waitUntil(() => clockSpy.mock.calls.length > 0, { interval: 1, timeout: 30_000 });
    world.clock.advance(1);

    const { refusals } = await raceCalls<unknown>([acceptance, world.service.runSweep()]);

    const { status } = await getLoad(world, load);
    expect({ status, refusals }).toBeOneOf([
      { status: 'booked', refusals: [] },
      { status: 'expired', refusals: [{ code: 'load_not_open', status: 'expired' }] },
    ]);
    await assertMarketConsistent(world);
  });

  test('of two drivers accepting counter-offers, the first wins', async ({
    world,
    shipper,
    driver,
    rival,
    load,
    offer,
  }) => {
    const driverCounter = await world.counterOffer(shipper, offer, 1800);
    const rivalCounter = await world.counterOffer(
      shipper,
      await world.quoteLoad(rival, load),
      1850,
    );

    const { refusals } = await raceCalls([
      world.acceptOffer(driver, driverCounter),
      world.acceptOffer(rival, rivalCounter),
    ]);

    expect(refusals).toEqual([BOOKED]);
    await assertMarketConsistent(world);
  });

  test('two shippers cannot book one truck for the same hours', async ({
    world,
    shipper,
    otherShipper,
    driver,
    offer,
  }) => {
    const otherOffer = await world.quoteLoad(driver, await world.postLoad(otherShipper));

    const { refusals } = await raceCalls([
      world.acceptOffer(shipper, offer),
      world.acceptOffer(otherShipper, otherOffer),
    ]);

    expect(refusals).toEqual([{ code: 'offer_not_active', cause: 'driver_booked_elsewhere' }]);
    await assertMarketConsistent(world);
  });

  test('one of ten drivers takes a fixed price', async ({ world, shipper, rival }) => {
    const load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
    const drivers = [rival, ...(await createDrivers(world, 9))];

    const { refusals } = await raceCalls(drivers.map((driver) => bookInstantly(driver, load)));

    expect(refusals).toEqual(Array(9).fill(BOOKED));
    await assertMarketConsistent(world);
  });

  test('ten simultaneous quotes all arrive', async ({ world, rival, load }) => {
    const drivers = [rival, ...(await createDrivers(world, 9))];

    await Promise.all(drivers.map((driver) => world.quoteLoad(driver, load)));

    expect((await getLoad(world, load)).quote_count).toBe(10);
  });

  test("accept against the driver's deletion has one winner", async ({
    world,
    shipper,
    driver,
    offer,
  }) => {
    const { refusals } = await raceCalls([
      world.acceptOffer(shipper, offer),
      driver.call('deleteAccount', { forfeit_cny: 0 }),
    ]);

    expect(refusals).toBeOneOf([
      [{ code: 'deletion_blocked', blocker: 'open_order' }],
      [{ code: 'counterparty_unavailable' }],
    ]);
    await assertMarketConsistent(world);
  });
});
