import type { AppCallName, SupportCallName } from '@camelbell/domain';
import { allCalls, appCalls, parseField, supportCalls } from '@camelbell/domain';
import { expect } from 'vitest';
import { handlers } from '../../../functions/src/handlers';
import type { Account } from '../../support';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import { suspendUser } from '../../support/marketActions';

const APP_CALLS = Object.keys(appCalls) as AppCallName[];
const SUPPORT_CALLS = Object.keys(supportCalls) as SupportCallName[];

/** These lists are written out, not derived from the contract, so that a wrong `access` fails. */
const CALLS_WITHOUT_ROLE: AppCallName[] = [
  'syncClock',
  'chooseRole',
  'deleteAccount',
  'sendSupportMessage',
];
const SHIPPER_CALLS: AppCallName[] = [
  'readPosting',
  'postLoad',
  'editLoad',
  'setTargetPrice',
  'cancelLoad',
  'inviteDrivers',
  'listMatchingTrucks',
  'addFamiliarTruck',
  'setFamiliarTruckNote',
  'removeFamiliarTruck',
  'setOrderInsurance',
  'payOrder',
  'refreshPayment',
  'confirmDelivery',
  'redeemGift',
];
const DRIVER_CALLS: AppCallName[] = [
  'submitVehicleChange',
  'bookInstantly',
  'declineInvitation',
  'publishAvailability',
  'clearAvailability',
  'markTripStep',
  'reportTrackingMode',
  'uploadPings',
];
const NEW_BUSINESS_AND_WITHDRAWAL_CALLS: AppCallName[] = [
  'submitVehicleChange',
  'postLoad',
  'editLoad',
  'setTargetPrice',
  'makeOffer',
  'acceptOffer',
  'bookInstantly',
  'inviteDrivers',
  'publishAvailability',
  'addFamiliarTruck',
  'payOrder',
  'addCard',
  'withdrawBalance',
  'redeemGift',
];

/** Sends a null input, so a call that passes every gate ends in `invalid_input` with no effect. */
async function listCallsRefusedWith(code: string, names: string[], call): Promise<string[]> {
  const refusals = await Promise.all(names.map((name) => getRefusal(call(name, null))));
  return names.filter((_, index) => refusals[index]?.code === code).toSorted();
}

function listAppCallsRefusedWith(code: string, account: Account): Promise<string[]> {
  return listCallsRefusedWith(code, APP_CALLS, account.call);
}

test('every declared call has exactly one handler', () => {
  expect(handlers.map(({ name }) => name).toSorted()).toEqual(Object.keys(allCalls).toSorted());
});

test('a user without a role is forbidden every call that needs one', async ({ world }) => {
  const expectedCalls = APP_CALLS.filter((name) => !CALLS_WITHOUT_ROLE.includes(name));

  const refusedCalls = await listAppCallsRefusedWith('forbidden', await world.signIn());

  expect(refusedCalls).toEqual(expectedCalls.toSorted());
});

test("a driver is forbidden exactly the shipper's calls", async ({ driver }) => {
  expect(await listAppCallsRefusedWith('forbidden', driver)).toEqual(SHIPPER_CALLS.toSorted());
});

test("a shipper is forbidden exactly the driver's calls", async ({ shipper }) => {
  expect(await listAppCallsRefusedWith('forbidden', shipper)).toEqual(DRIVER_CALLS.toSorted());
});

test.for(['unverified', 'pending', 'rejected'] as const)(
  'a user who is %s cannot start business or withdraw',
  async (verify_status, { world }) => {
    const shipper = await world.createShipper({ verify_status });
    const driver = await world.createDriver({ verify_status });

    const refusedCalls = new Set([
      ...(await listAppCallsRefusedWith('not_verified', shipper)),
      ...(await listAppCallsRefusedWith('not_verified', driver)),
    ]);

    expect(refusedCalls).toEqual(new Set(NEW_BUSINESS_AND_WITHDRAWAL_CALLS));
  },
);

test('a suspension blocks only new business and withdrawals', async ({
  staff,
  shipper,
  driver,
}) => {
  await suspendUser(staff, shipper);
  await suspendUser(staff, driver);

  const refusedCalls = new Set([
    ...(await listAppCallsRefusedWith('account_suspended', shipper)),
    ...(await listAppCallsRefusedWith('account_suspended', driver)),
  ]);

  expect(refusedCalls).toEqual(new Set(NEW_BUSINESS_AND_WITHDRAWAL_CALLS));
});

test("a deleted user's token can make no call", async ({ shipper }) => {
  await shipper.call('deleteAccount', { forfeit_cny: 0 });

  expect(await listAppCallsRefusedWith('account_deleted', shipper)).toEqual(APP_CALLS.toSorted());
});

test('a user who is not staff is forbidden every support call', async ({ world, shipper }) => {
  const refusedCalls = await listCallsRefusedWith('forbidden', SUPPORT_CALLS, (name, input) =>
    world.service.callSupport(shipper.id, name, input),
  );

  expect(refusedCalls).toEqual(SUPPORT_CALLS.toSorted());
});

test("a deleted staff member's token can make no support call", async ({ world, staff }) => {
  await world.service.callApp(staff.id, 'deleteAccount', { forfeit_cny: 0 });

  const refusedCalls = await listCallsRefusedWith('account_deleted', SUPPORT_CALLS, staff.call);

  expect(refusedCalls).toEqual(SUPPORT_CALLS.toSorted());
});

test.for([
  {
    name: 'decideDispute',
    input: { decision: { event: 'decide_for_driver', deduction_cny: 0 }, reason: '已签收' },
  },
  { name: 'getOrderCase', input: {} },
] as const)(
  'a user who is not staff is forbidden $name with a valid input',
  async ({ name, input }, { world, shipper }) => {
    const { order } = await world.createDeal({ stage: 'disputed' });
    const validInput = { ...input, order_id: order.id };
    expect(parseField(supportCalls[name].input, validInput).ok).toBe(true);

    const refusal = await getRefusal(world.service.callSupport(shipper.id, name, validInput));

    expect(refusal).toEqual({ code: 'forbidden' });
  },
);

test('an id that is not a uuid never reaches a document path', async ({ shipper }) => {
  const refusal = await getRefusal(shipper.call('cancelLoad', { load_id: 'a/messages/b' }));

  expect(refusal).toEqual({ code: 'invalid_input', field: 'load_id', issue: 'invalid' });
});
