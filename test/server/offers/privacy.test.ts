import { collections, PHONE_MASK } from '@camelbell/domain';
import { expect } from 'vitest';
import { CITY_CODES, createPlaceRef, toNationalNumber } from '../../support';
import { dumpDatabase, findPathsContaining } from '../../support/databaseDump';
import { test } from '../../support/market';
import { editLoad, getLoad, getThread, sendMessage } from '../../support/marketActions';

test('a typed phone number is stored in no text that the other party reads', async ({
  world,
  staff,
  shipper,
  driver,
  load,
}) => {
  const text = '电话13812345678';
  const loadTexts = {
    origin: createPlaceRef(CITY_CODES.foshan, text),
    dest: createPlaceRef(CITY_CODES.changsha, text),
    cargo_name: text,
    notes: text,
  };
  await editLoad(shipper, load, loadTexts);
  const quote = await world.quoteLoad(driver, await getLoad(world, load), 2200, text);
  await world.counterOffer(shipper, quote, 2000, text);
  await sendMessage(driver, quote, text);

  const dealOptions = { shipper, driver, load: loadTexts, stage: 'paid_escrow' } as const;
  const { id: order_id } = (await world.createDeal(dealOptions)).order;
  await shipper.call('openDispute', { order_id, reason: text });
  await driver.call('respondToDispute', { order_id, text });
  const decision = { event: 'decide_for_shipper', finding: 'none' } as const;
  await staff.call('decideDispute', { order_id, decision, reason: text });

  const paths = findPathsContaining(await dumpDatabase(world.firestore), '13812345678');
  expect(paths).toEqual([expect.stringMatching(/^staffLog\//)]);
});

test.for(['138 1234 5678', '１３８１２３４５６７８', '幺三八一二三四五六七八'])(
  'a message masks %s and keeps prices, weights, plates and dates',
  async (phone, { world, driver, offer }) => {
    const details = '运费2000元，18吨，粤B12345，2027-03-02装货，电话';

    await sendMessage(driver, offer, details + phone);

    const { content } = (await getThread(world, offer)).last_message;
    expect(content).toEqual({ kind: 'text', text: details + PHONE_MASK });
  },
);

test('shared documents hold no phone number or full name', async ({
  world,
  shipper,
  driver,
  load,
  offer,
}) => {
  await driver.call('publishAvailability', { code: CITY_CODES.foshan });

  const sharedJson = JSON.stringify([
    await world.acceptOffer(shipper, offer),
    await getLoad(world, load),
    await getThread(world, offer),
    await world.listDocuments(collections.profiles),
    await world.listDocuments(collections.availableTrucks),
  ]);

  for (const { phone, legal_name } of [shipper, driver]) {
    expect(sharedJson).not.toContain(toNationalNumber(phone));
    expect(sharedJson).not.toContain(legal_name);
  }
});

test('the full plate shows only once booked', async ({ world, shipper, driver, offer }) => {
  const threadJson = JSON.stringify(await getThread(world, offer));

  const order = await world.acceptOffer(shipper, offer);

  expect(threadJson).not.toContain(driver.truck.plate);
  expect(order.truck.plate).toBe(driver.truck.plate);
});

test('a quote changes only the counts on the load that rivals read', async ({
  world,
  driver,
  load,
}) => {
  await world.quoteLoad(driver, load);

  expect(await getLoad(world, load)).toEqual({ ...load, quote_count: 1, thread_count: 1 });
});
