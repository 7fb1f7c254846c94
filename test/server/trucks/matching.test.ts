import { randomUUID } from 'node:crypto';
import type { AvailableTruck, Load, LoadInput } from '@camelbell/domain';
import { collections, HOUR_MS } from '@camelbell/domain';
import { expect } from 'vitest';
import type { Account, TestWorld } from '../../support';
import { getRefusal } from '../../support';
import { writeDocuments } from '../../support/databaseDump';
import { test } from '../../support/market';
import { addTruckByPlate } from '../../support/marketActions';

const KM_PER_DEGREE = 111;

function publishNearLoad(driver: Account, { origin }: Load, distanceKm: number) {
  const position = { lat: origin.lat + distanceKm / KM_PER_DEGREE, lng: origin.lng };
  return driver.call('publishAvailability', { position });
}

async function listMatchingDriverIds(shipper: Account, load: Load): Promise<string[]> {
  const { matches } = await shipper.call('listMatchingTrucks', { load_id: load.id });
  return matches.map(({ available_truck }) => available_truck.driver_id);
}

function seedTruckCopies(world: TestWorld, truck: AvailableTruck, count: number) {
  const driverIds = Array.from({ length: count }, () => randomUUID());
  const entries = driverIds.map((id) => [`availableTrucks/${id}`, { ...truck, driver_id: id }]);
  return writeDocuments(world.firestore, Object.fromEntries(entries));
}

test('the nearest truck comes first', async ({ shipper, driver, rival, load }) => {
  await publishNearLoad(driver, load, 60);
  await publishNearLoad(rival, load, 5);

  expect(await listMatchingDriverIds(shipper, load)).toEqual([rival.id, driver.id]);
});

test('a familiar truck comes before a nearer one', async ({ shipper, driver, rival, load }) => {
  await publishNearLoad(driver, load, 60);
  await publishNearLoad(rival, load, 5);
  await addTruckByPlate(shipper, driver.truck.plate);

  expect(await listMatchingDriverIds(shipper, load)).toEqual([driver.id, rival.id]);
});

test('the 31st familiar truck comes first among 200 newer ones', async ({
  world,
  shipper,
  driver,
  rival,
  load,
}) => {
  const familiar_driver_ids = [...Array.from({ length: 30 }, () => randomUUID()), driver.id];
  await world.firestore.doc(`shipperActivities/${shipper.id}`).update({ familiar_driver_ids });
  await publishNearLoad(driver, load, 60);
  world.clock.advance(HOUR_MS);
  await publishNearLoad(rival, load, 5);
  await seedTruckCopies(world, await world.getDocument(collections.availableTrucks, rival.id), 199);

  const { matches, has_more } = await shipper.call('listMatchingTrucks', { load_id: load.id });

  expect(matches[0]?.available_truck.driver_id).toBe(driver.id);
  expect(has_more).toBe(true);
});

test('a truck that fits is found among 200 newer ones that are too small', async ({
  world,
  shipper,
  driver,
  load,
}) => {
  await publishNearLoad(driver, load, 5);
  world.clock.advance(HOUR_MS);
  const vanDriver = await world.createDriver({ truck: { length_m: 4.2, capacity_t: 2 } });
  await publishNearLoad(vanDriver, load, 5);
  const van = await world.getDocument(collections.availableTrucks, vanDriver.id);
  await seedTruckCopies(world, van, 199);

  expect(await listMatchingDriverIds(shipper, load)).toEqual([driver.id]);
});

test('a match gives its reasons', async ({ world, shipper, driver, load }) => {
  await world.createDeal({ shipper, driver, stage: 'completed' });
  await addTruckByPlate(shipper, driver.truck.plate);
  await publishNearLoad(driver, load, 10);

  const { matches } = await shipper.call('listMatchingTrucks', { load_id: load.id });

  expect(matches[0]?.fit.reasons).toEqual([
    { kind: 'distance', distance_km: expect.toBeOneOf([11, 12, 13]) },
    { kind: 'body', length_m: 9.6, truck_type: 'box' },
    { kind: 'familiar' },
    { kind: 'past_hauls', count: 1 },
  ]);
});

test.for<Partial<LoadInput>>([{ weight_t: 19 }, { truck_type: 'stake' }, { min_length_m: 13 }])(
  'a truck that does not fit %j is omitted',
  async (requirements, { world, shipper, driver }) => {
    const load = await world.postLoad(shipper, requirements);
    await publishNearLoad(driver, load, 5);

    expect(await listMatchingDriverIds(shipper, load)).toEqual([]);
  },
);

test('a distant truck is omitted', async ({ shipper, driver, load }) => {
  await publishNearLoad(driver, load, 105);

  expect(await listMatchingDriverIds(shipper, load)).toEqual([]);
});

test('an expired truck is omitted before the sweep', async ({ world, shipper, driver, load }) => {
  await publishNearLoad(driver, load, 5);
  world.clock.advance(12 * HOUR_MS);

  expect(await listMatchingDriverIds(shipper, load)).toEqual([]);
});

test("nobody lists the matches of another shipper's load", async ({ otherShipper, load }) => {
  const refusal = await getRefusal(listMatchingDriverIds(otherShipper, load));

  expect(refusal).toEqual({ code: 'not_found' });
});
