import { collections } from '@camelbell/domain';
import { describe, expect } from 'vitest';
import { getRefusal } from '../../support';
import { getAvailableBalance, getWallet, listWalletTxns } from './books';
import { REASON, refundIntoWallet, test } from './fixtures';

test('an empty wallet has the whole total collected, expiring at the deadline', async ({
  world,
  deal,
}) => {
  expect(await deal.payOrder()).toEqual({ status: 'paid' });

  expect(world.paymentGateway.listTransfers()).toMatchObject([
    { party: deal.shipper.id, amount_cny: 2130, expires_at: deal.order.payment_due_at },
  ]);
});

test('a wallet that covers the total pays without the gateway', async ({ world, deal }) => {
  await refundIntoWallet(world, deal, 3000);
  world.paymentGateway.setBehaviour('decline');

  expect(await deal.payOrder()).toEqual({ status: 'paid' });

  expect(await getWallet(world, deal.shipper)).toMatchObject({
    available_cny: 3150 - 2130,
    escrow_cny: 2130,
  });
});

test('the wallet is spent first and only the shortfall is collected', async ({ world, deal }) => {
  await refundIntoWallet(world, deal, 1000);

  await deal.payOrder();

  expect(world.paymentGateway.listTransfers()[0]?.amount_cny).toBe(2130 - 1050);
  expect(await getWallet(world, deal.shipper)).toMatchObject({
    available_cny: 0,
    escrow_cny: 2130,
  });
});

test('a decline leaves the wallet and the order as they were', async ({ world, deal }) => {
  await refundIntoWallet(world, deal, 1000);
  world.paymentGateway.setBehaviour('decline');

  expect(await deal.payOrder()).toEqual({ status: 'declined' });

  expect(await getAvailableBalance(world, deal.shipper)).toBe(1050);
  expect(await deal.getOrder()).toMatchObject({
    status: 'awaiting_payment',
    pending_collection_id: null,
  });
});

test('Pay after a decline starts a new collection', async ({ world, deal }) => {
  world.paymentGateway.setBehaviour('decline');
  await deal.payOrder();
  world.paymentGateway.setBehaviour('pay');

  expect(await deal.payOrder()).toEqual({ status: 'paid' });

  expect(world.paymentGateway.listTransfers()).toMatchObject([
    { status: 'paid' },
    { status: 'declined' },
  ]);
});

test('repeating Pay after a lost reply charges nothing more', async ({ world, deal }) => {
  await deal.payOrder();

  expect(await deal.payOrder()).toEqual({ status: 'paid' });

  expect(world.paymentGateway.getNetBalance()).toBe(2130);
  expect(await listWalletTxns(world, deal.shipper)).toEqual(['escrow_in -2130', 'top_up 2130']);
});

test('Pay is refused while the driver is suspended', async ({ world, deal, staff }) => {
  await staff.call('setSuspension', { user_id: deal.driver.id, suspended: true, reason: REASON });

  expect(await getRefusal(deal.payOrder())).toEqual({ code: 'counterparty_unavailable' });
  expect(world.paymentGateway.listTransfers()).toEqual([]);
});

describe('refreshPayment', () => {
  test('starts no payment', async ({ world, deal }) => {
    expect(await deal.refreshPayment()).toEqual({ status: 'unpaid' });
    expect(world.paymentGateway.listTransfers()).toEqual([]);
  });

  test.for([
    ['pay', 'paid'],
    ['decline', 'declined'],
    ['checkout', 'checkout'],
  ] as const)(
    'recovers the lost reply of a bank set to %s',
    async ([behaviour, status], { world, deal }) => {
      world.paymentGateway.setBehaviour(behaviour);
      await deal.payOrder();

      expect(await deal.refreshPayment()).toMatchObject({ status });
    },
  );

  test("does not reveal another shipper's order", async ({ deal, otherShipper }) => {
    const call = otherShipper.call('refreshPayment', { order_id: deal.order_id });

    expect(await getRefusal(call)).toEqual({ code: 'not_found' });
  });
});

describe('insurance', () => {
  test('a new cargo value requotes the policy, and half a yuan rounds up', async ({
    world,
    deal,
  }) => {
    await deal.setInsurance(25_000);

    expect(await world.getDocument(collections.policies, deal.order_id)).toMatchObject({
      status: 'quoted',
      cargo_value_cny: 25_000,
      premium_cny: 8,
    });
  });

  test('turning it off removes the policy and the premium', async ({ world, deal }) => {
    await deal.setInsurance(null);

    expect(await deal.payOrder(2100)).toEqual({ status: 'paid' });
    expect(await world.findDocument(collections.policies, deal.order_id)).toBeNull();
  });

  test('Pay with the total from before a change is refused with the new total', async ({
    world,
    deal,
  }) => {
    await deal.setInsurance(1_000_000);

    expect(await getRefusal(deal.payOrder(2130))).toEqual({
      code: 'total_changed',
      total_cny: 2400,
    });
    expect(world.paymentGateway.listTransfers()).toEqual([]);
  });

  test('a cargo value above ¥1,000,000 is refused, not capped', async ({ deal }) => {
    expect(await getRefusal(deal.setInsurance(1_000_001))).toMatchObject({
      issue: 'cargo_value_too_high',
    });
  });

  test('it cannot change after payment', async ({ deal }) => {
    await deal.payOrder();

    expect(await getRefusal(deal.setInsurance(null))).toEqual({
      code: 'order_state_changed',
      status: 'paid_escrow',
    });
  });
});
