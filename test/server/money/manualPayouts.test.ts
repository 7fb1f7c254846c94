import { DAY_MS } from '@camelbell/domain';
import { expect, vi } from 'vitest';
import type { StaffAccount, TestWorld } from '../../support';
import { getRefusal } from '../../support';
import { REASON } from './fixtures';
import { DONE, FAILED, PENDING, test as payeeTest } from './payee';

vi.mock('firebase-functions/logger');

/** `payoutId` is a withdrawal of ¥500 that the bank never answered. The bank has since recovered. */
const test = payeeTest.extend<{ payoutId: string }>({
  payoutId: async ({ world, payee }, provide) => {
    world.paymentGateway.setBehaviour('silent');
    const payoutId = await payee.withdrawAmount(500);
    world.paymentGateway.setBehaviour('pay');
    await provide(payoutId);
  },
});

function stopRetries(staff: StaffAccount, payout_id: string) {
  return staff.call('stopPayoutRetries', { payout_id, reason: REASON });
}

function stopRetriesNextDay(world: TestWorld, staff: StaffAccount, payoutId: string) {
  world.clock.advance(DAY_MS);
  return stopRetries(staff, payoutId);
}

function recordOutcome(staff: StaffAccount, payout_id: string, outcome: 'done' | 'failed') {
  return staff.call('recordPayoutOutcome', { payout_id, outcome, reason: REASON });
}

test('support sees a pending payout with its reference and without the card token', async ({
  staff,
  payoutId,
}) => {
  const { items } = await staff.call('listPendingPayouts', {});

  expect(items).toMatchObject([{ reference: `payout_${payoutId}`, amount_cny: 500 }]);
  expect(items[0]).not.toHaveProperty('card_token');
});

test('the retries cannot be stopped in the first 24 hours', async ({ world, staff, payoutId }) => {
  world.clock.advance(DAY_MS - 1);

  expect(await getRefusal(stopRetries(staff, payoutId))).toEqual({
    code: 'payout_too_recent',
    resolvable_at: world.clock.now() + 1,
  });
});

test('no outcome can be recorded while the retries run', async ({ world, staff, payoutId }) => {
  world.clock.advance(DAY_MS);

  expect(await getRefusal(recordOutcome(staff, payoutId, 'failed'))).toEqual({
    code: 'payout_still_retrying',
  });
});

test('no outcome can be recorded while the last request is in flight', async ({
  world,
  staff,
  payee,
  payoutId,
}) => {
  const { requestPayout } = world.paymentGateway;
  let refusal: unknown;
  vi.spyOn(world.paymentGateway, 'requestPayout').mockImplementationOnce(async (request) => {
    await stopRetries(staff, payoutId);
    refusal = await getRefusal(recordOutcome(staff, payoutId, 'failed'));
    return requestPayout(request);
  });
  world.clock.advance(DAY_MS);

  await world.service.runSweep();

  expect(refusal).toEqual({ code: 'payout_still_retrying' });
  expect(await payee.getWithdrawalState(payoutId)).toEqual(DONE);
});

test('the sweep does not send a stopped payout', async ({ world, staff, payee, payoutId }) => {
  await stopRetriesNextDay(world, staff, payoutId);

  await world.service.runSweep();

  expect(await payee.getWithdrawalState(payoutId)).toEqual(PENDING);
  expect(world.paymentGateway.listTransfers([payee.legal_name])).toEqual([]);
});

test.for([
  ['done', DONE],
  ['failed', FAILED],
] as const)(
  'recording %s twice settles the payout once',
  async ([outcome, expected], { world, staff, payee, payoutId }) => {
    await stopRetriesNextDay(world, staff, payoutId);

    await recordOutcome(staff, payoutId, outcome);
    await recordOutcome(staff, payoutId, outcome);

    expect(await payee.getWithdrawalState(payoutId)).toEqual(expected);
  },
);

test('a recorded outcome cannot be reversed', async ({ world, staff, payoutId }) => {
  await stopRetriesNextDay(world, staff, payoutId);
  await recordOutcome(staff, payoutId, 'done');

  expect(await getRefusal(recordOutcome(staff, payoutId, 'failed'))).toEqual({
    code: 'already_decided',
  });
});

test('a recorded outcome is logged with the agent and the reason', async ({
  world,
  staff,
  payoutId,
}) => {
  await stopRetriesNextDay(world, staff, payoutId);

  await recordOutcome(staff, payoutId, 'failed');

  const { items } = await staff.call('listStaffLog', {});
  expect(items.filter(({ action }) => action === 'recordPayoutOutcome')).toMatchObject([
    { staff_id: staff.id, subject_id: payoutId, outcome: 'failed', reason: REASON },
  ]);
});
