import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_SAVED_PLACES } from '@camelbell/domain';
import { describe, expect, test } from 'vitest';
import { TABLE_DOCUMENTS } from './accessTable';
import type { Actor } from './environment';
import { isAllowed, setUpRulesProject } from './environment';
import { PREFERENCES, READ_MARK, SAVED_PLACE, THREAD_ID } from './ownerDocuments';

const { getClient } = setUpRulesProject(TABLE_DOCUMENTS);

function canWrite(path: string, data: object, actor: Actor = 'shipper'): Promise<boolean> {
  return isAllowed(getClient(actor).doc(path).set(data));
}

function canSavePlace(changes: object, placeChanges: object = {}): Promise<boolean> {
  const data = { ...SAVED_PLACE, place: { ...SAVED_PLACE.place, ...placeChanges }, ...changes };
  return canWrite(`users/shipper/savedPlaces/${data.id}`, data);
}

test.for<[Actor, string, object]>([
  ['staff', 'users/staff', { role: 'driver' }],
  ['shipper', 'users/shipper', { role: 'driver' }],
  ['shipper', 'users/shipper', { verify_status: 'verified' }],
  ['shipper', 'users/shipper', { suspended: false }],
  ['shipper', 'wallets/shipper', { available_cny: 1_000_000 }],
  ['shipper', 'wallets/shipper', { points: 1_000_000 }],
  ['shipper', 'staff/shipper', { name: '小周' }],
  ['shipper', 'orders/order', { status: 'paid_escrow' }],
  ['driver', 'wallets/driver', { available_cny: 1_000_000 }],
  ['driver', 'vehicles/driver', { verified: true }],
  ['driver', 'profiles/driver', { rating_sum: 500 }],
])('the %s cannot set %s to %j', async ([actor, path, fields]) => {
  expect(await isAllowed(getClient(actor).doc(path).set(fields, { merge: true }))).toBe(false);
});

describe.for([
  {
    name: 'preferences',
    valid: PREFERENCES,
    canSave: (data) => canWrite('preferences/shipper', data),
  },
  {
    name: 'a read mark',
    valid: READ_MARK,
    canSave: (data) => canWrite(`users/shipper/readMarks/${THREAD_ID}`, data),
  },
  {
    name: 'a saved place',
    valid: SAVED_PLACE,
    canSave: (data) => canWrite('users/shipper/savedPlaces/0', data),
  },
  {
    name: 'the place in a saved place',
    valid: SAVED_PLACE.place,
    canSave: (place) => canSavePlace({ place }),
  },
])('$name', ({ valid, canSave }) => {
  test('is accepted when valid', async () => {
    expect(await canSave(valid)).toBe(true);
  });

  test('is denied with an extra field', async () => {
    expect(await canSave({ ...valid, role: 'driver' })).toBe(false);
  });

  test('is denied without any one of its fields', async () => {
    for (const field of Object.keys(valid)) {
      const otherEntries = Object.entries(valid).filter(([key]) => key !== field);
      expect(await canSave(Object.fromEntries(otherEntries)), field).toBe(false);
    }
  });

  test.for([
    ['a list', ['x']],
    ['oversized text', 'x'.repeat(1000)],
  ])('is denied with %s in any one field', async ([, value]) => {
    for (const field of Object.keys(valid)) {
      expect(await canSave({ ...valid, [field]: value }), field).toBe(false);
    }
  });
});

describe('saved places', () => {
  test('are limited to 100 slots', async () => {
    expect(await canSavePlace({ id: String(MAX_SAVED_PLACES - 1) })).toBe(true);
    expect(await canSavePlace({ id: String(MAX_SAVED_PLACES) })).toBe(false);
  });

  test.for(['07', '-1', '1.5', '1\n', '１', 'home'])('have no slot %j', async (id) => {
    expect(await canSavePlace({ id })).toBe(false);
  });

  test.for(['a', '仓', '𠮷', '\n'])('count %j as one character', async (character) => {
    const label = character.repeat(MAX_NAME_LENGTH);
    const address = character.repeat(MAX_ADDRESS_LENGTH);

    expect(await canSavePlace({ label }, { address })).toBe(true);
    expect(await canSavePlace({ label: label + character })).toBe(false);
    expect(await canSavePlace({}, { address: address + character })).toBe(false);
  });

  test('may name a city without a district', async () => {
    expect(await canSavePlace({}, { district: null, district_en: null })).toBe(true);
  });

  test.for([{ lat: 90.1 }, { lng: -180.1 }, { lat: NaN }, { code: '4406' }])(
    'are denied with %o',
    async (placeChanges) => {
      expect(await canSavePlace({}, placeChanges)).toBe(false);
    },
  );
});

test('a read mark needs a thread that its owner is party to', async () => {
  const missingThreadMark = { ...READ_MARK, thread_id: 'missing_rival' };

  expect(await canWrite(`users/driver/readMarks/${THREAD_ID}`, READ_MARK, 'driver')).toBe(true);
  expect(await canWrite(`users/rival/readMarks/${THREAD_ID}`, READ_MARK, 'rival')).toBe(false);
  expect(await canWrite('users/rival/readMarks/missing_rival', missingThreadMark, 'rival')).toBe(
    false,
  );
});

test("only its owner writes the support chat's read mark", async () => {
  const supportMark = { ...READ_MARK, thread_id: 'support' };

  expect(await canWrite('users/shipper/readMarks/support', supportMark)).toBe(true);
  expect(await canWrite('users/shipper/readMarks/support', supportMark, 'driver')).toBe(false);
});
