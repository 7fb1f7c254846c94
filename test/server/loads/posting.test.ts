import type { LoadInput } from '@camelbell/domain';
import { DAY_MS, HOUR_MS, toPlaceRef } from '@camelbell/domain';
import { expect } from 'vitest';
import { CITY_CODES, createPlaceRef, getRefusal, TEST_START_TIME } from '../../support';
import { test } from '../../support/market';

const LATEST_LOAD_TO = TEST_START_TIME + 30 * DAY_MS;
const SANSHA_CODE = '460300';

/** 0.001° of latitude is 111 m. */
function createFoshanPin(lat: number) {
  return { code: CITY_CODES.foshan, address: '', pin: { lat, lng: 113.12 } };
}

test("a posted load is open, with the route service's figures", async ({ shipper, load }) => {
  const stops = { origin: toPlaceRef(load.origin), dest: toPlaceRef(load.dest) };

  const { distance_km, duration_min } = await shipper.call('estimateRoute', stops);

  expect(load).toMatchObject({ status: 'open', shipper_id: shipper.id, distance_km, duration_min });
});

test('the cargo value is kept off the load that drivers read', async ({ world, shipper }) => {
  const load = await world.postLoad(shipper, { cargo_value_cny: 100_000 });

  expect(load.insured).toBe(true);
  expect(Object.values(load)).not.toContain(100_000);
});

test('fields that the server owns cannot be posted', async ({ world, shipper, otherShipper }) => {
  const extraFields = { shipper_id: otherShipper.id, status: 'booked', distance_km: 1, note: 'x' };

  const load = await world.postLoad(shipper, extraFields as Partial<LoadInput>);

  expect(load).toMatchObject({ shipper_id: shipper.id, status: 'open' });
  expect(load.distance_km).toBeGreaterThan(500);
  expect(load).not.toHaveProperty('note');
});

test.for<[string, string, Partial<LoadInput>]>([
  ['weight_t', 'weight_not_positive', { weight_t: 0 }],
  ['weight_t', 'weight_too_high', { weight_t: 100.1 }],
  ['dest', 'same_place', { dest: createPlaceRef(CITY_CODES.foshan) }],
  ['dest', 'same_place', { origin: createFoshanPin(23.02), dest: createFoshanPin(23.0217) }],
  ['load_from', 'window_in_past', { load_from: TEST_START_TIME }],
  ['load_to', 'window_ends_before_start', { load_to: TEST_START_TIME + HOUR_MS }],
  ['load_to', 'window_too_far', { load_to: LATEST_LOAD_TO + 1 }],
  ['target_price_cny', 'price_required_for_instant_booking', { instant_booking: true }],
  ['cargo_value_cny', 'cargo_value_too_high', { cargo_value_cny: 1_000_001 }],
  ['cargo_name', 'required', { cargo_name: '  ' }],
  ['cargo_name', 'name_too_long', { cargo_name: '砖'.repeat(61) }],
  ['notes', 'message_too_long', { notes: '急'.repeat(501) }],
  ['dest.address', 'address_too_long', { dest: createPlaceRef('430100', '路'.repeat(201)) }],
])('a load is refused for %s: %s', async ([field, issue, overrides], { world, shipper }) => {
  const refusal = await getRefusal(world.postLoad(shipper, overrides));

  expect(refusal).toEqual({ code: 'invalid_input', field: `load.${field}`, issue });
});

test('a load at every upper limit is stored as posted', async ({ world, shipper }) => {
  const limits = {
    weight_t: 100,
    load_to: LATEST_LOAD_TO,
    target_price_cny: 200_000,
    cargo_name: '𠮷'.repeat(60),
    notes: '急'.repeat(500),
  };

  expect(await world.postLoad(shipper, limits)).toMatchObject(limits);
});

test('text cut in the middle of an emoji is stored', async ({ world, shipper }) => {
  const load = await world.postLoad(shipper, { cargo_name: '瓷砖🚚'.slice(0, -1) });

  expect(load.cargo_name).toMatch(/^瓷砖/);
});

test('pasted text is limited to 2,000 characters', async ({ shipper }) => {
  const refusal = await getRefusal(shipper.call('readPosting', { text: '货'.repeat(2001) }));

  expect(refusal).toEqual({ code: 'invalid_input', field: 'text', issue: 'pasted_text_too_long' });
});

test('two addresses in one city are an approximate 10 km apart', async ({ world, shipper }) => {
  const load = await world.postLoad(shipper, {
    origin: createPlaceRef(CITY_CODES.foshan, '季华路1号'),
    dest: createPlaceRef(CITY_CODES.foshan, '魁奇路2号'),
  });

  expect(load).toMatchObject({ distance_km: 10, route_approximate: true });
});

test.for([
  ['999999', 'place_unknown'],
  [SANSHA_CODE, 'no_road_access'],
] as const)('destination %s is refused as %s', async ([divisionCode, code], { world, shipper }) => {
  const dest = createPlaceRef(divisionCode);

  expect(await getRefusal(world.postLoad(shipper, { dest }))).toMatchObject({ code });
});
