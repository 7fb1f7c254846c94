import { collections, PAYMENT_TIMEOUT_MS } from '@camelbell/domain';
import { describe, expect, vi } from 'vitest';
import type { Account, TestWorld } from '../../support';
import { suspendUser } from '../../support/marketActions';
import { withdrawToNewCard } from '../../support/withdrawals';
import { refundIntoWallet, settleLatestTransfer, startCheckout, test } from './fixtures';

vi.mock('firebase-functions/logger');

async function getCancellationCount(world: TestWorld, account: Account): Promise<number> {
  return (await world.getDocument(collections.profiles, account.id)).cancellation_count;
}

async function expireOrders(world: TestWorld): Promise<void> {
  world.clock.advance(PAYMENT_TIMEOUT_MS);
  await world.service.runSweep();
}

describe("an order's expiry", () => {
  test('does not count against a shipper who paid in time', async ({ world, deal }) => {
    await startCheckout(world, deal);
    settleLatestTransfer(world, 'paid');

    await expireOrders(world);

    expect(await getCancellationCount(world, deal.shipper)).toBe(0);
    expect((await deal.getOrder()).expiry_cause).toBe('late_confirmation');
  });

  test('does not count if her app asks before the sweep', async ({ world, deal }) => {
    await startCheckout(world, deal);
    settleLatestTransfer(world, 'paid');
    world.clock.advance(PAYMENT_TIMEOUT_MS);
    await deal.refreshPayment();

    await world.service.runSweep();

    expect(await getCancellationCount(world, deal.shipper)).toBe(0);
  });

  test('does not count if the driver was suspended', async ({ world, staff, deal }) => {
    await suspendUser(staff, deal.driver);

    await expireOrders(world);

    expect(await getCancellationCount(world, deal.shipper)).toBe(0);
    expect((await deal.getOrder()).expiry_cause).toBe('driver_unavailable');
  });

  test('is not subtracted if it has both causes', async ({ world, staff, deal }) => {
    await startCheckout(world, deal);
    settleLatestTransfer(world, 'paid');
    await suspendUser(staff, deal.driver);
    world.clock.advance(PAYMENT_TIMEOUT_MS);

    await deal.refreshPayment();

    expect(await getCancellationCount(world, deal.shipper)).toBe(0);
    expect((await deal.getOrder()).expiry_cause).toBe('driver_unavailable');
  });

  test('counts if she left the checkout page unpaid', async ({ world, deal }) => {
    await startCheckout(world, deal);

    await expireOrders(world);

    expect(await getCancellationCount(world, deal.shipper)).toBe(1);
    expect(await deal.getOrder()).not.toHaveProperty('expiry_cause');
  });

  test("counts if she withdrew the wallet's part", async ({ world, deal }) => {
    await refundIntoWallet(world, deal, 1000);
    const initialCount = await getCancellationCount(world, deal.shipper);
    await startCheckout(world, deal);
    settleLatestTransfer(world, 'paid');
    await withdrawToNewCard(deal.shipper, 50);

    await expireOrders(world);

    expect(await getCancellationCount(world, deal.shipper)).toBe(initialCount + 1);
  });

  test('counts if she was suspended herself', async ({ world, staff, deal }) => {
    await suspendUser(staff, deal.shipper);

    await expireOrders(world);

    expect(await getCancellationCount(world, deal.shipper)).toBe(1);
  });
});

describe('a cancellation', () => {
  test('counts although the shipper paid at the checkout page', async ({ world, deal }) => {
    await startCheckout(world, deal);
    settleLatestTransfer(world, 'paid');
    await deal.cancelOrder(deal.shipper, 0);

    await expireOrders(world);

    expect(await getCancellationCount(world, deal.shipper)).toBe(1);
  });

  test.for([
    ['shipper', 'driver'],
    ['driver', 'shipper'],
  ] as const)(
    'by the %s does not count if the %s was suspended before payment',
    async ([role, suspendedRole], { world, staff, deal }) => {
      await suspendUser(staff, deal[suspendedRole]);

      await deal.cancelOrder(deal[role], 0);

      expect(await getCancellationCount(world, deal[role])).toBe(0);
    },
  );

  test('counts for a paid order, which a suspended driver can finish', async ({
    world,
    staff,
    deal,
  }) => {
    await deal.payOrder();
    await suspendUser(staff, deal.driver);

    await deal.cancelOrder(deal.shipper, 2130);

    expect(await getCancellationCount(world, deal.shipper)).toBe(1);
  });
});
