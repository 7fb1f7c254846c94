import { collections } from '@camelbell/domain';
import { expect } from 'vitest';
import { CITY_CODES, getRefusal } from '../../support';
import { test } from '../../support/market';
import { getLoad, getOffer, getUser, sendMessage, suspendUser } from '../../support/marketActions';

test("a shipper's suspension ends her loads and their offers", async ({
  world,
  staff,
  shipper,
  load,
  offer,
}) => {
  await suspendUser(staff, shipper);

  expect((await getLoad(world, load)).status).toBe('cancelled');
  expect((await getOffer(world, offer)).status).toBe('rejected');
});

test("a driver's suspension ends his offers and availability", async ({
  world,
  staff,
  driver,
  offer,
}) => {
  await driver.call('publishAvailability', { code: CITY_CODES.foshan });

  await suspendUser(staff, driver);

  expect((await getOffer(world, offer)).status).toBe('withdrawn');
  expect(await world.listDocuments(collections.availableTrucks)).toEqual([]);
});

// Setting the flag directly reproduces the moment between a suspension and its cleanup.
test("a suspended driver's offer cannot be accepted", async ({ world, shipper, driver, offer }) => {
  await world.firestore.doc(`users/${driver.id}`).update({ suspended: true });

  const refusal = await getRefusal(world.acceptOffer(shipper, offer));

  expect(refusal).toEqual({ code: 'counterparty_unavailable' });
});

test("a suspended shipper's offer cannot be accepted", async ({
  world,
  shipper,
  driver,
  offer,
}) => {
  const counterOffer = await world.counterOffer(shipper, offer, 1800);
  await world.firestore.doc(`users/${shipper.id}`).update({ suspended: true });

  const refusal = await getRefusal(world.acceptOffer(driver, counterOffer));

  expect(refusal).toEqual({ code: 'counterparty_unavailable' });
});

test('suspended parties can finish a paid order', async ({ world, staff, shipper, driver }) => {
  const deal = await world.createDeal({ shipper, driver, stage: 'paid_escrow' });
  await suspendUser(staff, shipper);
  await suspendUser(staff, driver);

  await sendMessage(driver, deal.order);

  expect((await world.advanceOrder(deal, 'completed')).status).toBe('completed');
});

test('a suspended user cannot write in an unbooked thread', async ({ staff, driver, offer }) => {
  await suspendUser(staff, driver);

  expect(await getRefusal(sendMessage(driver, offer))).toEqual({ code: 'account_suspended' });
});

test("a suspended shipper's load does not reopen", async ({ world, staff, shipper, driver }) => {
  const { load, order } = await world.createDeal({ shipper, driver });
  await suspendUser(staff, shipper);

  await driver.call('cancelOrder', { order_id: order.id, refund_cny: 0 });

  expect((await getLoad(world, load)).status).toBe('cancelled');
});

test('a suspension covers the other account with that ID', async ({ world, staff, shipper }) => {
  const driverAccount = await world.createDriver({ id_number: shipper.id_number });

  await suspendUser(staff, shipper);

  expect((await getUser(world, driverAccount)).suspended).toBe(true);
});

test('a suspension during review covers the ID once it is approved', async ({
  world,
  staff,
  shipper,
  load,
}) => {
  const { id_number } = shipper;
  const driverAccount = await world.createDriver({ id_number, verify_status: 'pending' });
  await suspendUser(staff, driverAccount);

  await staff.call('approveReview', { review_id: driverAccount.review_id, id_number });
  await world.service.runSweep();

  expect((await getUser(world, shipper)).suspended).toBe(true);
  expect((await getLoad(world, load)).status).toBe('cancelled');
});

test("suspending an unapproved claimant does not affect the ID's owner", async ({
  world,
  staff,
  shipper,
}) => {
  const { id_number } = shipper;

  await suspendUser(staff, await world.createDriver({ id_number, verify_status: 'pending' }));

  expect((await getUser(world, shipper)).suspended).toBe(false);
});

test('a suspension follows the ID past deletion', async ({ world, staff, shipper }) => {
  await suspendUser(staff, shipper);
  await shipper.call('deleteAccount', { forfeit_cny: 0 });
  await world.service.runSweep();

  const newAccount = await world.createDriver({ id_number: shipper.id_number });

  expect((await getUser(world, newAccount)).suspended).toBe(true);
});

test('suspending a deleted account is refused, since its ID is gone', async ({
  staff,
  shipper,
}) => {
  await shipper.call('deleteAccount', { forfeit_cny: 0 });

  expect(await getRefusal(suspendUser(staff, shipper))).toEqual({ code: 'not_found' });
});

test('a load posted after reinstatement survives the sweep', async ({ world, staff, shipper }) => {
  await suspendUser(staff, shipper);
  await staff.call('setSuspension', { user_id: shipper.id, suspended: false, reason: '误封' });

  const load = await world.postLoad(shipper);
  await world.service.runSweep();

  expect((await getLoad(world, load)).status).toBe('open');
});
