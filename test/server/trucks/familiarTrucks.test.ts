import { randomUUID } from 'node:crypto';
import type { Order } from '@camelbell/domain';
import { collections, DAY_MS } from '@camelbell/domain';
import { expect } from 'vitest';
import type { Account } from '../../support';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import { addTruckByPlate } from '../../support/marketActions';

const UNKNOWN_PLATE = '藏A00001';

function addTruckFromOrder(shipper: Account, order: Order) {
  const source = { kind: 'order', order_id: order.id } as const;
  return shipper.call('addFamiliarTruck', { request_id: randomUUID(), source });
}

test('a truck is added by its plate as people type it', async ({ world, shipper, driver }) => {
  const { plate } = driver.truck;

  await addTruckByPlate(shipper, `${plate.slice(0, 2)}·${plate.slice(2)}`.toLowerCase(), '准时');

  expect(await world.listDocuments(collections.familiarTrucks(shipper.id))).toMatchObject([
    { driver_id: driver.id, truck: driver.truck, note: '准时' },
  ]);
});

test("a truck is added from the shipper's own order only", async ({
  world,
  shipper,
  otherShipper,
  driver,
  offer,
}) => {
  const order = await world.acceptOffer(shipper, offer);

  expect(await addTruckFromOrder(shipper, order)).toEqual({ driver_id: driver.id });
  expect(await getRefusal(addTruckFromOrder(otherShipper, order))).toEqual({ code: 'not_found' });
});

test('a second add is refused and changes nothing', async ({ world, shipper, driver }) => {
  await addTruckByPlate(shipper, driver.truck.plate, '准时');

  const refusal = await getRefusal(addTruckByPlate(shipper, driver.truck.plate));

  const entries = await world.listDocuments(collections.familiarTrucks(shipper.id));
  expect(refusal).toEqual({ code: 'already_familiar' });
  expect(entries).toMatchObject([{ note: '准时' }]);
});

test('the note can be changed', async ({ world, shipper, driver }) => {
  await addTruckByPlate(shipper, driver.truck.plate, '准时');

  await shipper.call('setFamiliarTruckNote', { driver_id: driver.id, note: '只跑湖南' });

  const entry = await world.getDocument(collections.familiarTrucks(shipper.id), driver.id);
  expect(entry.note).toBe('只跑湖南');
});

test('a removed truck can be added again', async ({ world, shipper, driver }) => {
  await addTruckByPlate(shipper, driver.truck.plate);

  await shipper.call('removeFamiliarTruck', { driver_id: driver.id });

  expect(await world.listDocuments(collections.familiarTrucks(shipper.id))).toEqual([]);
  expect(await addTruckByPlate(shipper, driver.truck.plate)).toEqual({ driver_id: driver.id });
});

test('the 501st truck is refused', async ({ world, shipper, driver, rival }) => {
  const familiar_driver_ids = Array.from({ length: 499 }, () => randomUUID());
  await world.firestore.doc(`shipperActivities/${shipper.id}`).update({ familiar_driver_ids });
  await addTruckByPlate(shipper, driver.truck.plate);

  const refusal = await getRefusal(addTruckByPlate(shipper, rival.truck.plate));

  expect(refusal).toEqual({ code: 'limit_reached', name: 'familiar_trucks', limit: 500 });
});

test('a shipper gets 50 look-ups a day, failed ones included', async ({
  world,
  shipper,
  driver,
}) => {
  const plate_lookups = { started_at: world.clock.now(), count: 49 };
  await world.firestore.doc(`shipperActivities/${shipper.id}`).update({ plate_lookups });

  const lookupRefusal = await getRefusal(addTruckByPlate(shipper, UNKNOWN_PLATE));
  const limitRefusal = await getRefusal(addTruckByPlate(shipper, driver.truck.plate));
  world.clock.advance(DAY_MS);

  expect(lookupRefusal).toEqual({ code: 'plate_not_found' });
  expect(limitRefusal).toEqual({ code: 'limit_reached', name: 'plate_lookups_per_day', limit: 50 });
  expect(await addTruckByPlate(shipper, driver.truck.plate)).toEqual({ driver_id: driver.id });
});
