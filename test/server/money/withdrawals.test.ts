import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@camelbell/domain';
import { describe, expect, vi } from 'vitest';
import { getRefusal } from '../../support';
import { addCard, withdrawToNewCard } from '../../support/withdrawals';
import { crashAfterGatewayAnswer, expectBalancedBooks, getAvailableBalance } from './books';
import { REASON, settleLatestTransfer } from './fixtures';
import { DONE, FAILED, PENDING, test } from './payee';

vi.mock('firebase-functions/logger');

test('the whole balance reaches the verified name at once, with no fee', async ({
  world,
  payee,
}) => {
  const id = await payee.withdrawAmount(500);

  expect(await payee.getWithdrawalState(id)).toEqual(DONE);
  expect(world.paymentGateway.listTransfers([payee.legal_name])).toMatchObject([
    { reference: `payout_${id}`, amount_cny: 500, status: 'paid' },
  ]);
  await expectBalancedBooks(world);
});

test('a declined payout returns the money and is marked failed', async ({ world, payee }) => {
  world.paymentGateway.setBehaviour('decline');

  const id = await payee.withdrawAmount(500);

  expect(await payee.getWithdrawalState(id)).toEqual(FAILED);
  await expectBalancedBooks(world);
});

test('a repeated request id withdraws once', async ({ world, payee }) => {
  const id = await payee.withdrawAmount(100);

  expect(await payee.withdrawAmount(100, id)).toBe(id);
  expect(await getAvailableBalance(world, payee)).toBe(400);
});

describe('a withdrawal is refused', () => {
  test.for([
    [9, 'withdrawal_too_low'],
    [-500, 'withdrawal_too_low'],
    [10.5, 'not_whole_yuan'],
  ] as const)('for the amount %d', async ([amount, issue], { driver }) => {
    expect(await getRefusal(withdrawToNewCard(driver, amount))).toEqual({
      code: 'invalid_input',
      field: 'amount_cny',
      issue,
    });
  });

  test('for one yuan more than is available', async ({ payee }) => {
    expect(await getRefusal(payee.withdrawAmount(501))).toEqual({
      code: 'insufficient_balance',
      available_cny: 500,
    });
  });

  test.for(['shipper', 'driver'] as const)(
    'for money in escrow, to the %s',
    async (role, { deal }) => {
      await deal.payOrder();

      expect(await getRefusal(withdrawToNewCard(deal[role], 10))).toEqual({
        code: 'insufficient_balance',
        available_cny: 0,
      });
    },
  );

  test("to another user's card", async ({ payee, rival }) => {
    const input = { request_id: randomUUID(), amount_cny: 500, card_id: (await addCard(rival)).id };

    expect(await getRefusal(payee.call('withdrawBalance', input))).toEqual({ code: 'not_found' });
  });

  test('under a request id that was used for another amount', async ({ payee }) => {
    const id = await payee.withdrawAmount(100);

    expect(await getRefusal(payee.withdrawAmount(200, id))).toEqual({ code: 'request_id_reused' });
  });

  test('while the account is suspended', async ({ payee, staff }) => {
    await staff.call('setSuspension', { user_id: payee.id, suspended: true, reason: REASON });

    expect(await getRefusal(payee.withdrawAmount(500))).toEqual({ code: 'account_suspended' });
  });
});

describe('a payout with no final answer', () => {
  test.for(['silent', 'lose_reply'] as const)(
    'stays frozen until a bank set to %s recovers, and is paid once',
    async (behaviour, { world, payee }) => {
      world.paymentGateway.setBehaviour(behaviour);
      const id = await payee.withdrawAmount(500);
      await world.service.runSweep();
      expect(await payee.getWithdrawalState(id)).toEqual(PENDING);

      world.paymentGateway.setBehaviour('pay');
      await world.service.runSweep();

      expect(await payee.getWithdrawalState(id)).toEqual(DONE);
      expect(world.paymentGateway.listTransfers([payee.legal_name])).toHaveLength(1);
    },
  );

  test('returns the money when the bank declines later', async ({ world, payee }) => {
    world.paymentGateway.setBehaviour('checkout');
    const id = await payee.withdrawAmount(500);
    settleLatestTransfer(world, 'declined');

    await world.service.runSweep();

    expect(await payee.getWithdrawalState(id)).toEqual(FAILED);
  });

  test('is still paid after its card is removed', async ({ world, payee }) => {
    world.paymentGateway.setBehaviour('silent');
    const id = await payee.withdrawAmount(500);
    await payee.call('removeCard', { card_id: payee.card_id });
    world.paymentGateway.setBehaviour('pay');

    await world.service.runSweep();

    expect(await payee.getWithdrawalState(id)).toEqual(DONE);
  });

  test("recovers from a crash between the gateway's answer and our write", async ({
    world,
    payee,
  }) => {
    crashAfterGatewayAnswer(world, 'requestPayout');
    const id = await payee.withdrawAmount(500);
    expect(await payee.getWithdrawalState(id)).toEqual(PENDING);

    world.clock.advance(MINUTE_MS);
    await world.service.runSweep();

    expect(await payee.getWithdrawalState(id)).toEqual(DONE);
    await expectBalancedBooks(world);
  });
});
