import { collections, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@camelbell/domain';
import { expect, onTestFinished, vi } from 'vitest';
import type { TestWorld } from '../../support';
import { createTestWorld, generatePhone, getRefusal, test } from '../../support';
import { dumpDatabase } from '../../support/databaseDump';

const PHONE = '+8618612345678';

function requestCode(world: TestWorld, phone = PHONE) {
  return world.service.callSignIn('requestCode', { phone });
}

async function receiveCode(world: TestWorld, phone = PHONE): Promise<string> {
  await requestCode(world, phone);
  return world.readLatestCode(phone);
}

function verifyCode(world: TestWorld, code: string, phone = PHONE) {
  return world.service.callSignIn('verifyCode', { phone, code });
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function failNextSms(world: TestWorld): void {
  vi.spyOn(world.smsGateway, 'sendSms').mockRejectedValueOnce(new Error('HTTP 503'));
}

test('the right code creates an unverified user with no role', async ({ world }) => {
  const { token: userId } = await verifyCode(world, await receiveCode(world));

  expect(await world.getDocument(collections.users, userId)).toMatchObject({
    phone: PHONE,
    role: null,
    verify_status: 'unverified',
  });
});

test('a number typed in another form reaches the same account', async ({ world }) => {
  const { id } = await world.signIn(PHONE);

  await requestCode(world, '１８６ １２３４ ５６７８');
  const code = await world.readLatestCode(PHONE);

  expect(await verifyCode(world, code, '+86 186-1234-5678')).toEqual({ token: id });
});

test('the code is sent only by SMS and is stored only as a hash', async ({ world }) => {
  const result = await requestCode(world);
  const code = await world.readLatestCode(PHONE);

  expect(code).toMatch(/^\d{6}$/);
  expect(result).toEqual({ resend_after_s: 60 });
  expect(JSON.stringify(await dumpDatabase(world.firestore))).not.toMatch(
    new RegExp(`\\b${code}\\b`),
  );
});

test('a code works once', async ({ world }) => {
  const code = await receiveCode(world);
  await verifyCode(world, code);

  expect(await getRefusal(verifyCode(world, code))).toEqual({ code: 'code_expired' });
});

test('a code works for its own number only', async ({ world }) => {
  const code = await receiveCode(world);

  const refusal = await getRefusal(verifyCode(world, code, generatePhone()));

  expect(refusal).toEqual({ code: 'code_expired' });
});

test('a code works until just before 5 minutes', async ({ world }) => {
  const code = await receiveCode(world);
  world.clock.advance(5 * MINUTE_MS - 1);

  expect(await verifyCode(world, code)).toHaveProperty('token');
});

test('a code expires at 5 minutes', async ({ world }) => {
  const code = await receiveCode(world);
  world.clock.advance(5 * MINUTE_MS);

  expect(await getRefusal(verifyCode(world, code))).toEqual({ code: 'code_expired' });
});

test('five wrong attempts count down and void the code', async ({ world }) => {
  const code = await receiveCode(world);

  for (const attempts_left of [4, 3, 2, 1, 0]) {
    const refusal = await getRefusal(verifyCode(world, getWrongCode(code)));
    expect(refusal).toEqual({ code: 'code_wrong', attempts_left });
  }
  expect(await getRefusal(verifyCode(world, code))).toEqual({ code: 'code_expired' });
});

test('an unused code is not sent again within 60 s', async ({ world }) => {
  await requestCode(world);
  world.clock.advance(45 * SECOND_MS);

  const refusal = await getRefusal(requestCode(world));

  expect(refusal).toEqual({ code: 'code_resend_too_soon', retry_after_s: 15 });
  expect(world.smsGateway.listSms()).toHaveLength(1);
});

test('a new code voids the previous one', async ({ world }) => {
  const firstCode = await receiveCode(world);
  world.clock.advance(MINUTE_MS);
  await requestCode(world);

  expect(await getRefusal(verifyCode(world, firstCode))).toMatchObject({ code: 'code_wrong' });
});

test('a number gets 10 codes a day', async ({ world }) => {
  for (let count = 0; count < 10; count += 1) {
    await requestCode(world);
    world.clock.advance(MINUTE_MS);
  }

  const refusal = await getRefusal(requestCode(world));
  world.clock.advance(DAY_MS);
  await requestCode(world);

  expect(refusal).toEqual({ code: 'limit_reached', name: 'sign_in_codes_per_day', limit: 10 });
  expect(world.smsGateway.listSms()).toHaveLength(11);
});

test('all numbers share an hourly cap', async () => {
  const world = await createTestWorld({ maxSignInCodesPerHour: 2 });
  onTestFinished(() => world.close());
  await requestCode(world, generatePhone());
  await requestCode(world, generatePhone());

  const refusal = await getRefusal(requestCode(world));
  world.clock.advance(HOUR_MS);
  await requestCode(world);

  expect(refusal).toEqual({ code: 'sign_in_busy' });
  expect(world.smsGateway.listSms()).toHaveLength(3);
});

test('a code that was not sent does not count toward the hourly cap', async () => {
  const world = await createTestWorld({ maxSignInCodesPerHour: 1 });
  onTestFinished(() => world.close());
  failNextSms(world);
  await getRefusal(requestCode(world, generatePhone()));

  await requestCode(world);

  expect(await getRefusal(requestCode(world, generatePhone()))).toEqual({ code: 'sign_in_busy' });
});

test('a gateway failure is reported and allows an immediate retry', async ({ world }) => {
  failNextSms(world);

  expect(await getRefusal(requestCode(world))).toEqual({ code: 'gateway_unavailable' });
  expect(await verifyCode(world, await receiveCode(world))).toHaveProperty('token');
});

test('a failed resend keeps the previous code usable', async ({ world }) => {
  const code = await receiveCode(world);
  world.clock.advance(MINUTE_MS);
  failNextSms(world);
  await getRefusal(requestCode(world));

  expect(await verifyCode(world, code)).toHaveProperty('token');
});

test('a role is chosen once', async ({ world }) => {
  const account = await world.signIn();
  await account.call('chooseRole', { role: 'driver' });

  const refusal = await getRefusal(account.call('chooseRole', { role: 'shipper' }));

  expect(refusal).toEqual({ code: 'role_already_chosen' });
  expect(await account.call('chooseRole', { role: 'driver' })).toBeNull();
});
