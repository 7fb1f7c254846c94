import { collections, DAY_MS, HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import { expect } from 'vitest';
import type { Deal, TestWorld } from '../../support';
import { getRefusal, TEST_START_TIME } from '../../support';
import { test } from '../../support/market';

/** Times in this file are minutes after TEST_START_TIME, when each deal is made. */

function uploadPings({ driver, order }: Deal, minutes: number[]) {
  const pings = minutes.map((minute) => ({
    lat: 23.5,
    lng: 113,
    speed_kmh: 60,
    recorded_at: TEST_START_TIME + minute * MINUTE_MS,
  }));
  return driver.call('uploadPings', { order_id: order.id, pings });
}

async function listPingMinutes(world: TestWorld, { order }: Deal): Promise<number[]> {
  const pings = await world.listDocuments(collections.pings(order.id));
  return pings.map(({ recorded_at }) => Math.floor((recorded_at - TEST_START_TIME) / MINUTE_MS));
}

async function getOrderStatus(world: TestWorld, { order }: Deal) {
  return (await world.getDocument(collections.orders, order.id)).status;
}

test('the marker follows the newest ping, whatever the order of arrival', async ({
  world,
  shipper,
  driver,
}) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });
  world.clock.advance(HOUR_MS);

  await uploadPings(deal, [30, 10]);
  await uploadPings(deal, [20]);

  const { latest_ping } = await world.getDocument(collections.tracking, deal.order.id);
  expect(latest_ping?.recorded_at).toBe(TEST_START_TIME + 30 * MINUTE_MS);
});

test('a repeated ping is stored once', async ({ world, shipper, driver }) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });
  world.clock.advance(HOUR_MS);

  await uploadPings(deal, [1, 1, 2]);
  await uploadPings(deal, [2, 3]);

  expect(await listPingMinutes(world, deal)).toEqual([1, 2, 3]);
});

test('an upload holds at most 400 pings', async ({ world, shipper, driver }) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });
  world.clock.advance(DAY_MS);
  const minutes = Array.from({ length: 401 }, (_, index) => index);

  const refusal = await getRefusal(uploadPings(deal, minutes));
  await uploadPings(deal, minutes.slice(1));

  expect(refusal).toEqual({ code: 'invalid_input', field: 'pings', issue: 'too_many_pings' });
  expect(await listPingMinutes(world, deal)).toHaveLength(400);
});

test('only a ping recorded after Loaded starts the transit', async ({ world, shipper, driver }) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });
  world.clock.advance(HOUR_MS);
  await world.advanceOrder(deal, 'picked_up');
  world.clock.advance(HOUR_MS);

  await uploadPings(deal, [59]);
  expect(await getOrderStatus(world, deal)).toBe('picked_up');

  await uploadPings(deal, [61]);
  expect(await getOrderStatus(world, deal)).toBe('in_transit');
});

test('pings from before payment or from the future are dropped', async ({
  world,
  shipper,
  driver,
}) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });
  world.clock.advance(HOUR_MS);

  await uploadPings(deal, [-1, 30, 120]);

  expect(await listPingMinutes(world, deal)).toEqual([30]);
});

test('an unpaid order takes no pings', async ({ world, shipper, driver }) => {
  const deal = await world.createDeal({ shipper, driver });

  expect(await uploadPings(deal, [0])).toEqual({ keep_tracking: false });
  expect(await listPingMinutes(world, deal)).toEqual([]);
});

test('an ended order takes only the pings queued before its end', async ({
  world,
  shipper,
  driver,
}) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'in_transit' });
  world.clock.advance(HOUR_MS);
  await world.advanceOrder(deal, 'completed');
  world.clock.advance(HOUR_MS);

  expect(await uploadPings(deal, [59, 61])).toEqual({ keep_tracking: false });
  expect(await listPingMinutes(world, deal)).toEqual([0, 59]);
  expect(await getOrderStatus(world, deal)).toBe('completed');
});

test.for(['delivered', 'disputed'] as const)(
  "the driver's next pickup ends the pings of a %s order",
  async (stage, { world, shipper, otherShipper, driver }) => {
    const deal = await world.createDeal({ shipper, driver, stage });
    world.clock.advance(HOUR_MS);
    const resultBefore = await uploadPings(deal, [30]);
    await world.createDeal({ shipper: otherShipper, driver, stage: 'arrived' });
    world.clock.advance(HOUR_MS);

    const resultAfter = await uploadPings(deal, [59, 61]);

    expect([resultBefore.keep_tracking, resultAfter.keep_tracking]).toEqual([true, false]);
    expect((await listPingMinutes(world, deal)).at(-1)).toBe(59);
  },
);

test('with a part load picked up on the way, pings end at Delivered', async ({
  world,
  shipper,
  otherShipper,
  driver,
}) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'in_transit' });
  world.clock.advance(HOUR_MS);
  await world.createDeal({ shipper: otherShipper, driver, stage: 'picked_up' });
  world.clock.advance(HOUR_MS);
  await world.advanceOrder(deal, 'delivered');
  world.clock.advance(HOUR_MS);

  expect(await uploadPings(deal, [119, 121])).toEqual({ keep_tracking: false });
  expect(await listPingMinutes(world, deal)).toEqual([0, 119]);
});

test("a driver cannot ping another driver's order", async ({ world, shipper, driver, rival }) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });

  const refusal = await getRefusal(uploadPings({ ...deal, driver: rival }, [0]));

  expect(refusal).toEqual({ code: 'not_found' });
});

test('a reported mode and the marker do not overwrite each other', async ({
  world,
  shipper,
  driver,
}) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });
  await uploadPings(deal, [0]);

  await driver.call('reportTrackingMode', { order_id: deal.order.id, mode: 'foreground' });
  const afterReport = await world.getDocument(collections.tracking, deal.order.id);
  await uploadPings(deal, [1]);
  const afterPing = await world.getDocument(collections.tracking, deal.order.id);

  expect(afterReport.latest_ping?.recorded_at).toBe(TEST_START_TIME);
  expect(afterPing.mode).toBe('foreground');
});
