import type { Truck } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { expect } from 'vitest';
import type { Account, StaffAccount } from '../../support';
import { CITY_CODES, getRefusal } from '../../support';
import { test } from '../../support/market';
import { addTruckByPlate, getOffer, submitVehicleChange } from '../../support/marketActions';

const NEW_TRUCK: Truck = { plate: '湘A12345', truck_type: 'flatbed', length_m: 13, capacity_t: 32 };

async function changeVehicle(staff: StaffAccount, driver: Account, truck = NEW_TRUCK) {
  const review_id = await submitVehicleChange(driver, truck);
  await staff.call('approveReview', { review_id, id_number: null });
}

test('the verified capacity applies until a change is approved', async ({
  world,
  shipper,
  driver,
}) => {
  const heavyLoad = await world.postLoad(shipper, { weight_t: 30 });
  await submitVehicleChange(driver, NEW_TRUCK);

  const refusal = await getRefusal(world.quoteLoad(driver, heavyLoad));

  expect(refusal).toEqual({ code: 'over_capacity', weight_t: 30, capacity_t: 18 });
});

test('one change is under review at a time', async ({ driver }) => {
  await submitVehicleChange(driver, NEW_TRUCK);

  const refusal = await getRefusal(submitVehicleChange(driver, NEW_TRUCK));

  expect(refusal).toEqual({ code: 'verification_already_submitted' });
});

test('a rejected change keeps the truck and shows the reason', async ({ world, staff, driver }) => {
  const review_id = await submitVehicleChange(driver, NEW_TRUCK);

  await staff.call('rejectReview', { review_id, reason: '行驶证过期' });

  expect(await world.getDocument(collections.vehicles, driver.id)).toMatchObject({
    ...driver.truck,
    verified: true,
    pending_change: null,
    change_reject_reason: '行驶证过期',
  });
});

test('an approved change moves the driver to the new plate', async ({ staff, shipper, driver }) => {
  await changeVehicle(staff, driver);

  const oldPlateRefusal = await getRefusal(addTruckByPlate(shipper, driver.truck.plate));

  expect(oldPlateRefusal).toEqual({ code: 'plate_not_found' });
  expect(await addTruckByPlate(shipper, NEW_TRUCK.plate)).toEqual({ driver_id: driver.id });
});

test('a change of body keeps the plate registered', async ({ staff, shipper, driver }) => {
  await changeVehicle(staff, driver, { ...NEW_TRUCK, plate: driver.truck.plate });

  expect(await addTruckByPlate(shipper, driver.truck.plate)).toEqual({ driver_id: driver.id });
});

test("a change to another driver's plate is refused", async ({ staff, driver, rival }) => {
  const refusal = await getRefusal(changeVehicle(staff, driver, rival.truck));

  expect(refusal).toEqual({ code: 'plate_in_use' });
});

test("an approved change ends the old truck's listings", async ({
  world,
  staff,
  driver,
  offer,
}) => {
  await driver.call('publishAvailability', { code: CITY_CODES.foshan });

  await changeVehicle(staff, driver);

  expect((await getOffer(world, offer)).status).toBe('withdrawn');
  expect(await world.listDocuments(collections.availableTrucks)).toEqual([]);
});

test('a familiar list shows the new truck, masked', async ({ world, staff, shipper, driver }) => {
  await addTruckByPlate(shipper, driver.truck.plate);

  await changeVehicle(staff, driver);
  await world.service.runSweep();

  const { truck } = await world.getDocument(collections.familiarTrucks(shipper.id), driver.id);
  expect(truck).toEqual({ ...NEW_TRUCK, plate: '湘A***45' });
});
