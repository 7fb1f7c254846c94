import { collections, getDistanceKm, HOUR_MS } from '@camelbell/domain';
import { expect } from 'vitest';
import { CITY_CODES, getRefusal, TEST_START_TIME } from '../../support';
import { test } from '../../support/market';

const IN_FOSHAN = { code: CITY_CODES.foshan };

test('a GPS position is coarsened to about 1 km', async ({ world, driver }) => {
  const position = { lat: 23.02468, lng: 113.12468 };

  await driver.call('publishAvailability', { position });

  const truck = await world.getDocument(collections.availableTrucks, driver.id);
  expect(getDistanceKm(truck.position, position)).toBeLessThan(1);
  expect(JSON.stringify(truck)).not.toContain('23.024');
});

test('a chosen city is published with its time', async ({ world, driver }) => {
  await driver.call('publishAvailability', IN_FOSHAN);

  expect(await world.getDocument(collections.availableTrucks, driver.id)).toMatchObject({
    position: { city_code: CITY_CODES.foshan },
    updated_at: TEST_START_TIME,
    expires_at: TEST_START_TIME + 12 * HOUR_MS,
  });
});

test('a position outside China is refused', async ({ driver }) => {
  const call = driver.call('publishAvailability', { position: { lat: 0, lng: 0 } });

  expect(await getRefusal(call)).toEqual({ code: 'place_unknown' });
});

test('turning the switch off removes the truck', async ({ world, driver }) => {
  await driver.call('publishAvailability', IN_FOSHAN);

  await driver.call('clearAvailability', {});

  expect(await world.listDocuments(collections.availableTrucks)).toEqual([]);
});

test('the position stops being public after 12 h', async ({ world, driver, rival }) => {
  await driver.call('publishAvailability', IN_FOSHAN);
  world.clock.advance(1);
  await rival.call('publishAvailability', IN_FOSHAN);
  world.clock.advance(12 * HOUR_MS - 1);

  await world.service.runSweep();

  const trucks = await world.listDocuments(collections.availableTrucks);
  expect(trucks).toMatchObject([{ driver_id: rival.id }]);
});

test('availability ends at Loaded', async ({ world, shipper, driver }) => {
  await driver.call('publishAvailability', IN_FOSHAN);
  const deal = await world.createDeal({ shipper, driver, stage: 'arrived' });
  const trucksBefore = await world.listDocuments(collections.availableTrucks);

  await world.advanceOrder(deal, 'picked_up');

  expect(trucksBefore).toHaveLength(1);
  expect(await world.listDocuments(collections.availableTrucks)).toEqual([]);
});
