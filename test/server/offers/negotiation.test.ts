import { collections, getThreadId } from '@camelbell/domain';
import { expect } from 'vitest';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import { getLoad, getOffer, getThread, sendMessage, toOfferKey } from '../../support/marketActions';

test.for([
  [49, 'price_too_low'],
  [200_001, 'price_too_high'],
  [1999.5, 'not_whole_yuan'],
] as const)('a price of ¥%d is refused as %s', async ([price, issue], { world, driver, load }) => {
  const refusal = await getRefusal(world.quoteLoad(driver, load, price));

  expect(refusal).toEqual({ code: 'invalid_input', field: 'price_cny', issue });
});

test.for([50, 200_000])('a price of ¥%d is allowed', async (price_cny, { world, driver, load }) => {
  const offer = await world.quoteLoad(driver, load, price_cny);

  expect(offer).toMatchObject({ price_cny, status: 'active', from_role: 'driver' });
});

test('an offer superseded by its author is withdrawn', async ({ world, driver, offer }) => {
  await world.counterOffer(driver, offer, 1900);

  expect(await getOffer(world, offer)).toEqual({ ...offer, status: 'withdrawn' });
});

test('an offer superseded by the other side is countered', async ({ world, shipper, offer }) => {
  await world.counterOffer(shipper, offer, 1800);

  expect(await getOffer(world, offer)).toEqual({ ...offer, status: 'countered' });
});

test('the thread lists offers and messages in sequence', async ({
  world,
  shipper,
  driver,
  offer,
}) => {
  await sendMessage(driver, offer, '明早能到');
  await world.counterOffer(shipper, offer, 1800, '少点吧');

  const threadId = getThreadId(offer.load_id, driver.id);
  const messages = await world.listDocuments(collections.messages(threadId));

  expect(messages.toSorted((a, b) => a.sequence - b.sequence)).toMatchObject([
    { from_role: 'driver', content: { price_cny: 2000, previous_price_cny: null } },
    { from_role: 'driver', content: { text: '明早能到' } },
    {
      from_role: 'shipper',
      content: { price_cny: 1800, previous_price_cny: 2000, text: '少点吧' },
    },
  ]);
});

test("a quote above the truck's capacity is refused", async ({ world, shipper, driver }) => {
  const load = await world.postLoad(shipper, { weight_t: 18.5 });

  const refusal = await getRefusal(world.quoteLoad(driver, load));

  expect(refusal).toEqual({ code: 'over_capacity', weight_t: 18.5, capacity_t: 18 });
});

test('a full truck of another type and a shorter body may quote', async ({
  world,
  shipper,
  driver,
}) => {
  const load = await world.postLoad(shipper, {
    weight_t: 18,
    truck_type: 'stake',
    min_length_m: 13,
  });

  const offer = await world.quoteLoad(driver, load);

  expect((await getThread(world, offer)).truck).toMatchObject({ truck_type: 'box', length_m: 9.6 });
});

test('nobody deals with an account that shares their ID', async ({ world, shipper, load }) => {
  const driverAccount = await world.createDriver({ id_number: shipper.id_number });

  expect(await getRefusal(world.quoteLoad(driverAccount, load))).toEqual({ code: 'same_identity' });
});

test('the author can withdraw an offer, repeatably', async ({ world, driver, load, offer }) => {
  await driver.call('withdrawOffer', toOfferKey(offer));
  await driver.call('withdrawOffer', toOfferKey(offer));

  expect((await getOffer(world, offer)).status).toBe('withdrawn');
  expect((await getLoad(world, load)).quote_count).toBe(0);
});

test('the other side can decline an offer, repeatably', async ({ world, shipper, load, offer }) => {
  await shipper.call('declineOffer', toOfferKey(offer));
  await shipper.call('declineOffer', toOfferKey(offer));

  expect((await getOffer(world, offer)).status).toBe('rejected');
  expect((await getLoad(world, load)).quote_count).toBe(0);
});

test('the other side cannot withdraw an offer', async ({ shipper, offer }) => {
  const refusal = await getRefusal(shipper.call('withdrawOffer', toOfferKey(offer)));

  expect(refusal).toEqual({ code: 'forbidden' });
});

test('declining a superseded offer does not affect the new one', async ({
  world,
  shipper,
  driver,
  offer,
}) => {
  await world.counterOffer(driver, offer, 1900);

  const refusal = await getRefusal(shipper.call('declineOffer', toOfferKey(offer)));

  expect(refusal).toEqual({ code: 'offer_superseded', price_cny: 1900 });
});

test('nobody but its two parties can act in a thread', async ({
  world,
  otherShipper,
  rival,
  offer,
}) => {
  const calls = [otherShipper, rival].flatMap((outsider) => [
    world.counterOffer(outsider, offer, 100),
    world.acceptOffer(outsider, offer),
    outsider.call('withdrawOffer', toOfferKey(offer)),
    outsider.call('declineOffer', toOfferKey(offer)),
    sendMessage(outsider, offer),
  ]);

  expect(await Promise.all(calls.map(getRefusal))).toEqual(Array(10).fill({ code: 'not_found' }));
});
