import { collections, HOUR_MS, MOVING_PING_INTERVAL_MS, SECOND_MS } from '@camelbell/domain';
import { expect, vi } from 'vitest';
import { test } from '../../support/market';

// The app's recorder, queue, storage and uploader run against the real handlers.

const FIX_INTERVAL_MS = 10 * SECOND_MS;

function createPhone(world, driver) {
  const disk = new Map();
  const storage = {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
    getAllKeys: async () => [...disk.keys()],
  };

  /** Starts a new process on the same disk. `call` is its connection to the server. */
  async function launchApp(call) {
    vi.resetModules();
    vi.doMock('@/shared/api', async () => ({
      ...(await import('@/shared/api/apiError')),
      // A callable delivers a refusal as the error's `details`.
      call: (name, input) =>
        call(name, input).catch((error) =>
          Promise.reject(Object.assign(error, { details: error.refusal })),
        ),
      getNow: () => world.clock.now(),
      toServerTime: Math.round,
    }));
    const app = {
      ...(await import('@/shared/storage')),
      ...(await import('@/features/driver/tracking/model/tripStore')),
      ...(await import('@/features/driver/tracking/model/pingQueue')),
      ...(await import('@/features/driver/tracking/model/recordFixes')),
      ...(await import('@/features/driver/tracking/model/syncTracking')),
    };
    await app.openStorage(storage);
    app.setStorageUser(driver.id);
    return app;
  }

  async function driveTruck(app, durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FIX_INTERVAL_MS) {
      const fix = { lat: 24, lng: 113, speedKmh: 70, timestamp: world.clock.now() };
      if (app.recordFixes([fix])) await app.syncTracking();
      world.clock.advance(FIX_INTERVAL_MS);
    }
    await app.flushStorage();
  }

  return { launchApp, driveTruck };
}

async function failCall() {
  throw new Error('Network request failed');
}

async function listPingTimes(world, { order }) {
  const pings = await world.listDocuments(collections.pings(order.id));
  return pings.map((ping) => ping.recorded_at);
}

function listExpectedTimes(startTime, durationMs) {
  const length = durationMs / MOVING_PING_INTERVAL_MS;
  return Array.from({ length }, (_item, index) => startTime + index * MOVING_PING_INTERVAL_MS);
}

test('8 hours of queued pings, across a restart and two orders, arrive once and in order', async ({
  world,
  shipper,
  driver,
}) => {
  const firstDeal = await world.createDeal({ shipper, driver, stage: 'picked_up' });
  const secondDeal = await world.createDeal({ shipper, driver, stage: 'picked_up' });
  const { launchApp, driveTruck } = createPhone(world, driver);
  const startTime = world.clock.now();

  const firstLaunch = await launchApp(failCall);
  firstLaunch.addTrip(firstDeal.order.id);
  await driveTruck(firstLaunch, 3 * HOUR_MS);
  const secondLaunch = await launchApp(failCall);
  secondLaunch.addTrip(secondDeal.order.id);
  await driveTruck(secondLaunch, 5 * HOUR_MS);

  const markerTimes = { [firstDeal.order.id]: [], [secondDeal.order.id]: [] };
  let uploadCount = 0;
  const onlineLaunch = await launchApp(async (name, input) => {
    const result = await driver.call(name, input);
    const tracking = await world.getDocument(collections.tracking, input.order_id);
    markerTimes[input.order_id].push(tracking.latest_ping.recorded_at);
    uploadCount += 1;
    // The second reply is lost, so that batch is sent twice.
    return uploadCount === 2 ? failCall() : result;
  });
  await onlineLaunch.syncTracking();
  await onlineLaunch.syncTracking();

  expect(onlineLaunch.countQueuedPings()).toBe(0);
  expect(await listPingTimes(world, firstDeal)).toEqual(listExpectedTimes(startTime, 8 * HOUR_MS));
  expect(await listPingTimes(world, secondDeal)).toEqual(
    listExpectedTimes(startTime + 3 * HOUR_MS, 5 * HOUR_MS),
  );
  for (const times of Object.values(markerTimes)) {
    expect(times).toEqual(times.toSorted((a, b) => a - b));
    expect(times.at(-1)).toBe(startTime + 8 * HOUR_MS - MOVING_PING_INTERVAL_MS);
  }
});

test('the phone stops tracking an order that has ended', async ({ world, shipper, driver }) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'delivered' });
  const { launchApp, driveTruck } = createPhone(world, driver);
  const app = await launchApp((name, input) => driver.call(name, input));
  app.addTrip(deal.order.id);

  await world.advanceOrder(deal, 'completed');
  await driveTruck(app, FIX_INTERVAL_MS);

  expect(app.listTrips()).toEqual([]);
});

test('pings of a missing order do not block those of another', async ({
  world,
  shipper,
  driver,
}) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'picked_up' });
  const { launchApp, driveTruck } = createPhone(world, driver);
  const app = await launchApp((name, input) => driver.call(name, input));
  app.addTrip('00000000-0000-4000-8000-000000000000');
  app.addTrip(deal.order.id);

  await driveTruck(app, FIX_INTERVAL_MS);

  expect(await listPingTimes(world, deal)).toHaveLength(1);
});

test('a mode is reported again after a lost reply left the server with another', async ({
  world,
  shipper,
  driver,
}) => {
  const { order } = await world.createDeal({ shipper, driver, stage: 'picked_up' });
  const app = await createPhone(world, driver).launchApp(async (name, input) => {
    const result = await driver.call(name, input);
    return input.mode === 'foreground' ? failCall() : result;
  });
  app.addTrip(order.id);

  for (const mode of ['background', 'foreground', 'background']) {
    app.setTrackingMode(mode);
    await app.syncTracking();
  }

  expect((await world.getDocument(collections.tracking, order.id)).mode).toBe('background');
});
