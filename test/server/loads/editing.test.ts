import type { LoadInput } from '@camelbell/domain';
import { collections, DAY_MS, HOUR_MS, toLoadSummary } from '@camelbell/domain';
import { expect } from 'vitest';
import { CITY_CODES, createPlaceRef, getRefusal, TEST_START_TIME } from '../../support';
import { test } from '../../support/market';
import {
  advanceClockTo,
  editLoad,
  getLoad,
  getOffer,
  getThread,
} from '../../support/marketActions';

test.for<[string, Partial<LoadInput>]>([
  ['route', { dest: createPlaceRef(CITY_CODES.wuhan) }],
  ['weight', { weight_t: 12 }],
  ['truck type', { truck_type: 'stake' }],
  ['truck length', { min_length_m: 13 }],
  ['window', { load_to: TEST_START_TIME + 3 * DAY_MS }],
])(
  'a change of %s ends the offers and says so',
  async ([, changes], { world, shipper, load, offer }) => {
    await editLoad(shipper, load, changes);

    expect((await getOffer(world, offer)).status).toBe('rejected');
    expect(await getThread(world, offer)).toMatchObject({
      load: toLoadSummary(await getLoad(world, load)),
      last_message: { content: { kind: 'event', event: 'load_edited' } },
    });
  },
);

test.for<[string, Partial<LoadInput>]>([
  ['target price', { target_price_cny: 2500 }],
  ['notes', { notes: '走北门' }],
])('a change of %s keeps the offers', async ([, changes], { world, shipper, load, offer }) => {
  await editLoad(shipper, load, changes);

  expect(await getLoad(world, load)).toMatchObject({ ...changes, revision: 1, quote_count: 1 });
  expect((await getOffer(world, offer)).status).toBe('active');
});

test('raising the price keeps the offers', async ({ world, shipper, load, offer }) => {
  await shipper.call('setTargetPrice', { load_id: load.id, target_price_cny: 2600 });

  expect((await getLoad(world, load)).target_price_cny).toBe(2600);
  expect((await getOffer(world, offer)).status).toBe('active');
});

test('sending an address with a phone number again is no change', async ({ world, shipper }) => {
  const origin = createPlaceRef(CITY_CODES.foshan, '季华路1号 13812345678');
  const load = await world.postLoad(shipper, { origin });

  await editLoad(shipper, load, { origin });

  expect((await getLoad(world, load)).revision).toBe(1);
});

test('a quote on an earlier revision is refused', async ({ world, shipper, driver, load }) => {
  await editLoad(shipper, load, { weight_t: 12 });

  expect(await getRefusal(world.quoteLoad(driver, load))).toEqual({ code: 'load_changed' });
});

test('an unchanged window is not validated again', async ({ world, shipper, load }) => {
  advanceClockTo(world, load.load_from + HOUR_MS);

  await editLoad(shipper, load, { weight_t: 12 });

  expect((await getLoad(world, load)).weight_t).toBe(12);
});

test('a changed window is validated', async ({ shipper, load }) => {
  const refusal = await getRefusal(editLoad(shipper, load, { load_from: TEST_START_TIME }));

  expect(refusal).toMatchObject({ code: 'invalid_input', issue: 'window_in_past' });
});

test('turning insurance off removes the cargo value', async ({ world, shipper }) => {
  const load = await world.postLoad(shipper, { cargo_value_cny: 100_000 });

  await editLoad(shipper, load, { cargo_value_cny: null });

  expect((await getLoad(world, load)).insured).toBe(false);
  expect(await world.findDocument(collections.cargoValues, load.id)).toBeNull();
});

function listChangeRefusals(shipper, load) {
  return Promise.all(
    [
      editLoad(shipper, load, { weight_t: 12 }),
      shipper.call('setTargetPrice', { load_id: load.id, target_price_cny: 2600 }),
      shipper.call('cancelLoad', { load_id: load.id }),
    ].map(getRefusal),
  );
}

test('another shipper can change nothing', async ({ otherShipper, load }) => {
  const refusals = await listChangeRefusals(otherShipper, load);

  expect(refusals).toEqual(Array(3).fill({ code: 'not_found' }));
});

test('a booked load cannot be changed', async ({ world, shipper, load, offer }) => {
  await world.acceptOffer(shipper, offer);

  const refusals = await listChangeRefusals(shipper, load);

  expect(refusals).toEqual(Array(3).fill({ code: 'load_not_open', status: 'booked' }));
});
