import { DAY_MS, MINUTE_MS } from '@camelbell/domain';
import { describe, expect, vi } from 'vitest';
import { withdrawToNewCard } from '../../support/withdrawals';
import {
  crashAfterGatewayAnswer,
  expectBalancedBooks,
  getAvailableBalance,
  getWallet,
  listWalletTxns,
} from './books';
import { REASON, refundIntoWallet, settleLatestTransfer, startCheckout, test } from './fixtures';

vi.mock('firebase-functions/logger');

describe('a checkout page', () => {
  test('moves no money while it is open', async ({ world, deal }) => {
    const outcome = await startCheckout(world, deal);

    expect(outcome).toEqual({ status: 'checkout', checkout_url: expect.stringMatching(/^https:/) });
    expect(await listWalletTxns(world, deal.shipper)).toEqual([]);
  });

  test('is resumed by a second Pay', async ({ world, deal }) => {
    const outcome = await startCheckout(world, deal);

    expect(await deal.payOrder()).toEqual(outcome);
    expect(world.paymentGateway.listTransfers()).toHaveLength(1);
  });

  test.for(['paid', 'declined'] as const)(
    'is reported as %s when the app returns',
    async (status, { world, deal }) => {
      await startCheckout(world, deal);
      settleLatestTransfer(world, status);

      expect(await deal.refreshPayment()).toEqual({ status });
      await expectBalancedBooks(world);
    },
  );

  test('pays the order in the sweep if the app never returns', async ({ world, deal }) => {
    await startCheckout(world, deal);
    settleLatestTransfer(world, 'paid');

    await world.service.runSweep();

    expect(await deal.getOrder()).toMatchObject({ status: 'paid_escrow', escrow_cny: 2130 });
  });

  test('expires with the order', async ({ world, deal }) => {
    await startCheckout(world, deal);
    world.clock.advance(30 * MINUTE_MS);

    await world.service.runSweep();

    expect(await deal.getOrder()).toMatchObject({
      status: 'cancelled',
      pending_collection_id: null,
    });
  });

  test('is not offered again for a cancelled order', async ({ world, deal }) => {
    await startCheckout(world, deal);
    await deal.cancelOrder(deal.driver, 0);

    expect(await deal.refreshPayment()).toEqual({ status: 'pending' });
  });
});

describe('a silent gateway', () => {
  test('leaves the payment pending, not failed', async ({ world, deal }) => {
    world.paymentGateway.setBehaviour('silent');

    expect(await deal.payOrder()).toEqual({ status: 'pending' });
    expect(await deal.refreshPayment()).toEqual({ status: 'pending' });
  });

  test('that took the money is not charged again by a second Pay', async ({ world, deal }) => {
    world.paymentGateway.setBehaviour('lose_reply');
    await deal.payOrder();
    world.paymentGateway.setBehaviour('pay');

    expect(await deal.payOrder()).toEqual({ status: 'paid' });
    expect(world.paymentGateway.getNetBalance()).toBe(2130);
  });

  test('that took the money credits the wallet however late it answers', async ({
    world,
    deal,
  }) => {
    world.paymentGateway.setBehaviour('lose_reply');
    await deal.payOrder();
    world.clock.advance(30 * DAY_MS);
    await world.service.runSweep();
    world.paymentGateway.setBehaviour('pay');

    await world.service.runSweep();

    expect(await getWallet(world, deal.shipper)).toMatchObject({
      available_cny: 2130,
      escrow_cny: 0,
    });
  });

  test('that never got the request counts as a decline only after expiry', async ({
    world,
    deal,
  }) => {
    world.paymentGateway.setBehaviour('silent');
    await deal.payOrder();
    world.paymentGateway.setBehaviour('pay');
    world.clock.advance(35 * MINUTE_MS - 1);
    expect(await deal.refreshPayment()).toEqual({ status: 'pending' });

    world.clock.advance(1);

    expect(await deal.refreshPayment()).toEqual({ status: 'declined' });
  });
});

test("the sweep recovers from a crash between the gateway's answer and our write", async ({
  world,
  deal,
}) => {
  crashAfterGatewayAnswer(world, 'requestCollection');
  await expect(deal.payOrder()).rejects.toThrow('Injected crash');

  await world.service.runSweep();

  expect((await deal.getOrder()).status).toBe('paid_escrow');
  await expectBalancedBooks(world);
});

describe('collected money stays in the wallet', () => {
  const CREDITED = { status: 'credited_to_wallet', amount_cny: 2130 };

  test('if the answer comes after the deadline', async ({ world, deal }) => {
    await startCheckout(world, deal);
    settleLatestTransfer(world, 'paid');
    world.clock.advance(30 * MINUTE_MS);

    expect(await deal.refreshPayment()).toEqual(CREDITED);
    expect((await deal.getOrder()).status).toBe('cancelled');
  });

  test('once, however often the app asks', async ({ world, deal }) => {
    await startCheckout(world, deal);
    await deal.cancelOrder(deal.driver, 0);
    settleLatestTransfer(world, 'paid');
    await deal.refreshPayment();

    expect(await deal.refreshPayment()).toEqual(CREDITED);
    expect(await getAvailableBalance(world, deal.shipper)).toBe(2130);
  });

  test('if the insurance changed the total', async ({ world, deal }) => {
    await startCheckout(world, deal);
    await deal.setInsurance(null);
    settleLatestTransfer(world, 'paid');

    expect(await deal.refreshPayment()).toEqual(CREDITED);
    expect((await deal.getOrder()).status).toBe('awaiting_payment');
  });

  test("if the wallet's part was withdrawn meanwhile", async ({ world, deal }) => {
    await refundIntoWallet(world, deal, 1000);
    await startCheckout(world, deal);
    settleLatestTransfer(world, 'paid');
    await withdrawToNewCard(deal.shipper, 50);

    expect(await deal.refreshPayment()).toEqual({ ...CREDITED, amount_cny: 1080 });
    expect(await getAvailableBalance(world, deal.shipper)).toBe(2080);
  });

  test.for(['shipper', 'driver'] as const)(
    'if the %s was suspended meanwhile',
    async (role, { world, deal, staff }) => {
      await startCheckout(world, deal);
      await staff.call('setSuspension', {
        user_id: deal[role].id,
        suspended: true,
        reason: REASON,
      });
      settleLatestTransfer(world, 'paid');

      expect(await deal.refreshPayment()).toEqual(CREDITED);
    },
  );
});

describe('Pay at a new total while a collection is pending', () => {
  test('pays a lower total and keeps the difference in the wallet', async ({ world, deal }) => {
    await startCheckout(world, deal);
    await deal.setInsurance(null);
    settleLatestTransfer(world, 'paid');

    expect(await deal.payOrder(2100)).toEqual({ status: 'paid' });
    expect(await getWallet(world, deal.shipper)).toMatchObject({
      available_cny: 30,
      escrow_cny: 2100,
    });
  });

  test('collects only the rest of a higher total', async ({ world, deal }) => {
    await startCheckout(world, deal);
    await deal.setInsurance(200_000);
    settleLatestTransfer(world, 'paid');
    expect(await deal.payOrder(2160)).toMatchObject({ status: 'credited_to_wallet' });

    expect(await deal.payOrder(2160)).toEqual({ status: 'paid' });
    expect(world.paymentGateway.listTransfers()).toMatchObject([
      { amount_cny: 30 },
      { amount_cny: 2130 },
    ]);
  });
});
