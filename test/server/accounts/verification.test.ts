import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import { expect } from 'vitest';
import type { StaffAccount, UserAccount } from '../../support';
import { generateIdNumber, getRefusal, SAMPLE_PHOTO } from '../../support';
import { dumpDatabase, findPathsContaining } from '../../support/databaseDump';
import { test } from '../../support/market';
import { getUser } from '../../support/marketActions';

function submitVerification({ call, legal_name, id_number }: UserAccount, overrides = {}) {
  const identity = { legal_name, id_number, photo: SAMPLE_PHOTO, truck: null };
  return call('submitVerification', { request_id: randomUUID(), ...identity, ...overrides });
}

function approveUser(staff: StaffAccount, { review_id, id_number }: UserAccount) {
  return staff.call('approveReview', { review_id, id_number });
}

function createJpegBase64(byteCount: number): string {
  return Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff])).toString('base64');
}

test('a submission is pending and reaches the queue with its photo', async ({ world, staff }) => {
  const driver = await world.createDriver({ verify_status: 'pending' });

  const { items } = await staff.call('listReviews', {});
  const { photo } = await staff.call('getPhoto', { photo_id: driver.review_id });

  expect((await getUser(world, driver)).verify_status).toBe('pending');
  expect(items).toMatchObject([{ legal_name: driver.legal_name, truck: driver.truck }]);
  expect(photo).toBe(SAMPLE_PHOTO);
});

test('the ID number is stored nowhere', async ({ world }) => {
  const { id_number } = await world.createShipper({ verify_status: 'pending' });

  expect(findPathsContaining(await dumpDatabase(world.firestore), id_number)).toEqual([]);
});

test('no app user can fetch an ID photo', async ({ world }) => {
  const user = await world.createShipper({ verify_status: 'pending' });

  const refusal = await getRefusal(user.call('getOrderPhoto', { photo_id: user.review_id }));

  expect(refusal).toEqual({ code: 'not_found' });
});

test.for([
  { field: 'id_number', value: '449999198001010010', issue: 'id_number_check_digit' },
  { field: 'legal_name', value: '王'.repeat(61), issue: 'name_too_long' },
  { field: 'photo', value: 'iVBORw0KGgo=', issue: 'photo_not_jpeg' },
  { field: 'photo', value: createJpegBase64(600_001), issue: 'photo_too_large' },
  { field: 'truck', value: null, issue: 'required' },
])(
  "a driver's submission is refused: $field $issue",
  async ({ field, value, issue }, { world }) => {
    const driver = await world.createDriver({ verify_status: 'unverified' });

    const refusal = await getRefusal(
      submitVerification(driver, { truck: driver.truck, [field]: value }),
    );

    expect(refusal).toEqual({ code: 'invalid_input', field, issue });
  },
);

test('a photo of 600 KB is stored whole', async ({ world, staff }) => {
  const user = await world.createShipper({ verify_status: 'unverified' });
  const photo = createJpegBase64(600_000);

  await submitVerification(user, { request_id: user.review_id, photo });

  expect(await staff.call('getPhoto', { photo_id: user.review_id })).toEqual({ photo });
});

test.for(['pending', 'verified'] as const)(
  'a user who is %s cannot submit again',
  async (verify_status, { world }) => {
    const user = await world.createShipper({ verify_status });

    const refusal = await getRefusal(submitVerification(user));

    expect(refusal).toEqual({ code: 'verification_already_submitted' });
  },
);

test('approval verifies the driver and his vehicle', async ({ world, driver }) => {
  const vehicle = await world.getDocument(collections.vehicles, driver.id);

  expect((await getUser(world, driver)).verify_status).toBe('verified');
  expect(vehicle).toMatchObject({ ...driver.truck, verified: true });
});

test.for([
  ['李秀英', '李'],
  ['欧阳修文', '欧阳'],
])('the public profile of %s shows only %s', async ([legal_name, surname], { world }) => {
  const { id } = await world.createShipper({ legal_name });

  expect(await world.getDocument(collections.profiles, id)).toMatchObject({ surname });
});

test('a mistyped ID number leaves the review pending', async ({ world, staff }) => {
  const user = await world.createShipper({ verify_status: 'pending' });

  const refusal = await getRefusal(approveUser(staff, { ...user, id_number: generateIdNumber() }));

  expect(refusal).toEqual({ code: 'id_number_mismatch' });
  expect((await staff.call('listReviews', {})).items).toHaveLength(1);
});

test.for(['verified', 'rejected'] as const)(
  'the photo is deleted once the user is %s',
  async (verify_status, { world }) => {
    await world.createShipper({ verify_status });

    expect(await world.listDocuments({ path: 'photos' })).toEqual([]);
  },
);

test('a review is decided once', async ({ world, staff }) => {
  const user = await world.createShipper({ verify_status: 'rejected' });

  expect(await getRefusal(approveUser(staff, user))).toEqual({ code: 'already_decided' });
});

test('a rejection shows its reason', async ({ world, staff }) => {
  const user = await world.createShipper({ verify_status: 'pending' });

  await staff.call('rejectReview', { review_id: user.review_id, reason: '照片反光' });

  expect(await getUser(world, user)).toMatchObject({
    verify_status: 'rejected',
    reject_reason: '照片反光',
  });
});

test('a rejected user can submit again', async ({ world }) => {
  const user = await world.createShipper({ verify_status: 'rejected' });

  await submitVerification(user);

  expect(await getUser(world, user)).toMatchObject({
    verify_status: 'pending',
    reject_reason: null,
  });
});

test('an ID number verifies one account per role', async ({ world, staff, shipper }) => {
  const options = { verify_status: 'pending', id_number: shipper.id_number } as const;
  const secondShipper = await world.createShipper(options);
  const firstDriver = await world.createDriver(options);

  expect(await getRefusal(approveUser(staff, secondShipper))).toEqual({ code: 'id_number_in_use' });
  expect(await approveUser(staff, firstDriver)).toBeNull();
});

test('a plate verifies one account', async ({ world, staff, driver }) => {
  const secondDriver = await world.createDriver({ verify_status: 'pending', truck: driver.truck });

  expect(await getRefusal(approveUser(staff, secondDriver))).toEqual({ code: 'plate_in_use' });
  expect((await getUser(world, secondDriver)).verify_status).toBe('pending');
});

test('an unapproved claim to an ID number and plate blocks nobody', async ({ world }) => {
  const { id_number, truck } = await world.createDriver({ verify_status: 'pending' });

  const owner = await world.createDriver({ id_number, truck });

  expect((await getUser(world, owner)).verify_status).toBe('verified');
});
