import { HOUR_MS } from '@camelbell/domain';
import { expect, vi } from 'vitest';
import type { TestWorld } from '../../support';
import { withdrawToNewCard } from '../../support/withdrawals';
import { test } from './fixtures';

vi.mock('firebase-functions/logger');

async function listMailAfterReconciliation(world: TestWorld, delayMs: number): Promise<string[]> {
  world.clock.advance(delayMs);
  await world.service.runReconciliation();
  await world.service.runSweep();
  return world.mailer.listMail().map(({ text }) => text);
}

test('a collection pending for an hour is mailed to support', async ({ world, deal }) => {
  world.paymentGateway.setBehaviour('silent');
  await deal.payOrder();

  expect(await listMailAfterReconciliation(world, HOUR_MS)).toEqual([
    expect.stringContaining(`collection_${deal.order_id}_1: ¥2,130`),
  ]);
});

test('a payout pending for an hour is mailed to support', async ({ world, deal }) => {
  await deal.advanceTo('picked_up');
  world.paymentGateway.setBehaviour('checkout');
  const payoutId = await withdrawToNewCard(deal.driver, 100);

  expect(await listMailAfterReconciliation(world, HOUR_MS)).toEqual([
    expect.stringContaining(`payout_${payoutId}: ¥100`),
  ]);
});

test('a collection pending for less than an hour is not mailed', async ({ world, deal }) => {
  world.paymentGateway.setBehaviour('silent');
  await deal.payOrder();

  expect(await listMailAfterReconciliation(world, HOUR_MS - 1)).toEqual([]);
});

test('a settled collection is not mailed', async ({ world, deal }) => {
  await deal.payOrder();

  expect(await listMailAfterReconciliation(world, HOUR_MS)).toEqual([]);
});
