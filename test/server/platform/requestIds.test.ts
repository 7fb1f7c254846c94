import { randomUUID } from 'node:crypto';
import { collections, DAY_MS } from '@camelbell/domain';
import { expect } from 'vitest';
import { createLoadInput, getRefusal, TEST_START_TIME } from '../../support';
import { test } from '../../support/market';
import { getLoad, getThread, suspendUser, toThreadKey } from '../../support/marketActions';

const REQUEST = { request_id: randomUUID(), load: createLoadInput(TEST_START_TIME) };
const REUSED = { code: 'request_id_reused' };

test("the request id becomes the document's id", async ({ shipper }) => {
  expect(await shipper.call('postLoad', REQUEST)).toEqual({ load_id: REQUEST.request_id });
});

test('a retry returns the first result, also once its input is stale', async ({
  world,
  shipper,
}) => {
  const firstResult = await shipper.call('postLoad', REQUEST);
  world.clock.advance(2 * DAY_MS);

  expect(await shipper.call('postLoad', REQUEST)).toEqual(firstResult);
  expect(await world.listDocuments(collections.loads)).toHaveLength(1);
});

test('a retry returns the first result, also after a suspension', async ({ staff, shipper }) => {
  const firstResult = await shipper.call('postLoad', REQUEST);
  await suspendUser(staff, shipper);

  expect(await shipper.call('postLoad', REQUEST)).toEqual(firstResult);
});

test('a retry with an upper-case id is the same request', async ({ shipper }) => {
  const firstResult = await shipper.call('postLoad', REQUEST);
  const retry = { ...REQUEST, request_id: REQUEST.request_id.toUpperCase() };

  expect(await shipper.call('postLoad', retry)).toEqual(firstResult);
});

test('a retried quote does not supersede a newer one', async ({ world, driver, load }) => {
  const terms = { request_id: randomUUID(), price_cny: 2500, load_revision: load.revision };
  const request = { ...toThreadKey(load, driver), ...terms };
  await driver.call('makeOffer', request);
  const newerOffer = await world.quoteLoad(driver, load, 2300);

  await driver.call('makeOffer', request);

  expect((await getThread(world, newerOffer)).offer).toEqual(newerOffer);
});

test('the same id with other input is refused', async ({ shipper }) => {
  await shipper.call('postLoad', REQUEST);
  const changedRequest = { ...REQUEST, load: { ...REQUEST.load, weight_t: 11 } };

  expect(await getRefusal(shipper.call('postLoad', changedRequest))).toEqual(REUSED);
});

test('the same id from another caller is refused', async ({ shipper, otherShipper }) => {
  await shipper.call('postLoad', REQUEST);

  expect(await getRefusal(otherShipper.call('postLoad', REQUEST))).toEqual(REUSED);
});

test('the same id in another call is refused', async ({ shipper }) => {
  await shipper.call('postLoad', REQUEST);
  const message = { request_id: REQUEST.request_id, text: '你好' };

  expect(await getRefusal(shipper.call('sendSupportMessage', message))).toEqual(REUSED);
});

test('a refused call leaves its id free', async ({ shipper }) => {
  const invalidRequest = { ...REQUEST, load: { ...REQUEST.load, load_from: 0 } };
  await getRefusal(shipper.call('postLoad', invalidRequest));

  expect(await shipper.call('postLoad', REQUEST)).toEqual({ load_id: REQUEST.request_id });
});

test('an id whose receipt has expired overwrites nothing', async ({
  world,
  otherShipper,
  load,
}) => {
  await world.firestore.doc(`receipts/${load.id}`).delete();
  const request = { ...REQUEST, request_id: load.id };

  expect(await getRefusal(otherShipper.call('postLoad', request))).toEqual(REUSED);
  expect(await getLoad(world, load)).toEqual(load);
});

// The security rules open a load's threads to whoever owns the load with that id.
test("a deleted shipper's load id stays taken", async ({ world, shipper, otherShipper, load }) => {
  await shipper.call('deleteAccount', { forfeit_cny: 0 });
  await world.service.runSweep();
  await world.firestore.doc(`receipts/${load.id}`).delete();
  const request = { ...REQUEST, request_id: load.id };

  expect(await getRefusal(otherShipper.call('postLoad', request))).toEqual(REUSED);
});
