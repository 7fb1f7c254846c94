import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import {
  getLoad,
  getOffer,
  getThread,
  inviteDrivers,
  suspendUser,
  toThreadKey,
} from '../../support/marketActions';

test('an invitation opens one thread, however often it is sent', async ({
  world,
  shipper,
  driver,
  load,
}) => {
  await inviteDrivers(shipper, load, [driver, driver]);

  const result = await inviteDrivers(shipper, load, [driver]);

  expect(result).toEqual({ invited_driver_ids: [driver.id], skipped: [] });
  expect(await getThread(world, toThreadKey(load, driver))).toMatchObject({
    status: 'invited',
    offer: null,
    last_message: { sequence: 1 },
  });
});

test('an invitation has no price to accept', async ({ world, shipper, driver }) => {
  const load = await world.postLoad(shipper, { target_price_cny: 2000 });
  await inviteDrivers(shipper, load, [driver]);
  const input = { request_id: randomUUID(), ...toThreadKey(load, driver), offer_id: load.id };

  const refusal = await getRefusal(driver.call('acceptOffer', input));

  expect(refusal).toEqual({ code: 'offer_not_active', cause: null });
});

// Otherwise any shipper could use up a driver's 30 active offers.
test('the shipper names no price until the driver has quoted', async ({
  world,
  shipper,
  driver,
  load,
}) => {
  await inviteDrivers(shipper, load, [driver]);
  const thread = { ...toThreadKey(load, driver), load_revision: load.revision };

  const refusal = await getRefusal(world.counterOffer(shipper, thread, 1800));

  expect(refusal).toEqual({ code: 'forbidden' });
});

test('the driver can answer with a quote', async ({ world, shipper, driver, load }) => {
  await inviteDrivers(shipper, load, [driver]);

  await world.quoteLoad(driver, load);

  expect(await getLoad(world, load)).toMatchObject({ quote_count: 1, invitation_count: 0 });
});

test('the driver can decline', async ({ world, shipper, driver, load }) => {
  await inviteDrivers(shipper, load, [driver]);

  await driver.call('declineInvitation', { load_id: load.id });

  expect(await getThread(world, toThreadKey(load, driver))).toMatchObject({
    status: 'idle',
    last_message: { content: { event: 'invitation_declined' } },
  });
});

test('inviting a driver who has quoted keeps his offer', async ({
  world,
  shipper,
  driver,
  load,
  offer,
}) => {
  await inviteDrivers(shipper, load, [driver]);

  expect((await getOffer(world, offer)).status).toBe('active');
});

test('a driver who cannot deal is skipped with the reason', async ({
  world,
  staff,
  shipper,
  driver,
  rival,
  load,
}) => {
  await suspendUser(staff, rival);

  const result = await inviteDrivers(shipper, load, [rival, driver]);

  expect(result).toEqual({
    invited_driver_ids: [driver.id],
    skipped: [{ driver_id: rival.id, refusal: { code: 'counterparty_unavailable' } }],
  });
  expect((await getLoad(world, load)).invitation_count).toBe(1);
});

test('booking another driver closes the invitation', async ({
  world,
  shipper,
  rival,
  load,
  offer,
}) => {
  await inviteDrivers(shipper, load, [rival]);

  await world.acceptOffer(shipper, offer);

  expect((await getThread(world, toThreadKey(load, rival))).status).toBe('closed');
});

test("nobody invites to another shipper's load", async ({ otherShipper, driver, load }) => {
  const refusal = await getRefusal(inviteDrivers(otherShipper, load, [driver]));

  expect(refusal).toEqual({ code: 'not_found' });
});
