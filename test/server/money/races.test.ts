import { HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import { expect, vi } from 'vitest';
import type { TestWorld } from '../../support';
import { raceCalls } from '../../support/raceCalls';
import { expectBalancedBooks, getAvailableBalance, getWallet, listWalletTxns } from './books';
import type { BoundDeal } from './fixtures';
import { refundIntoWallet } from './fixtures';
import { test } from './payee';

async function getDealState(world: TestWorld, deal: BoundDeal) {
  const { status, escrow_cny } = await deal.getOrder();
  return {
    status,
    escrow: escrow_cny,
    shipper: await getAvailableBalance(world, deal.shipper),
    driver: await getAvailableBalance(world, deal.driver),
  };
}

/** The call reads the clock 1 ms before the deadline. Its transaction starts with the sweep's. */
async function raceDeadline<Result>(
  world: TestWorld,
  timeoutMs: number,
  sendCall: () => Promise<Result>,
) {
  const runTransaction = world.firestore.runTransaction.bind(world.firestore);
  const transactionSpy = vi.spyOn(world.firestore, 'runTransaction');
  let sweep: Promise<unknown> | undefined;
  transactionSpy.mockImplementationOnce(async (body) => {
    world.clock.advance(1);
    sweep = world.service.runSweep();
    await vi.waitUntil(() => transactionSpy.mock.calls.length > 1, {
      interval: 1,
      timeout: 30_000,
    });
    return runTransaction(body);
  });
  world.clock.advance(timeoutMs - 1);
  const outcome = await raceCalls([sendCall()]);
  await sweep;
  return outcome;
}

test('pay and pay: the shipper is charged once', async ({ world, deal }) => {
  const outcomes = await Promise.all([deal.payOrder(), deal.payOrder()]);

  expect(outcomes).toEqual([{ status: 'paid' }, { status: 'paid' }]);
  expect(await listWalletTxns(world, deal.shipper)).toEqual(['escrow_in -2130', 'top_up 2130']);
  await expectBalancedBooks(world);
});

test('paying two orders: one balance is spent once', async ({ world, deal, shipper, rival }) => {
  await refundIntoWallet(world, deal, 3000);
  const otherDeal = await world.createDeal({ shipper, driver: rival });

  await Promise.all([deal.payOrder(), world.advanceOrder(otherDeal, 'paid_escrow')]);

  expect(await getWallet(world, shipper)).toMatchObject({ available_cny: 0, escrow_cny: 4230 });
  await expectBalancedBooks(world);
});

test('pay and deadline: the reply says where the money is', async ({ world, deal }) => {
  const { results, refusals } = await raceDeadline(world, 30 * MINUTE_MS, deal.payOrder);

  const reply = results[0]?.status ?? refusals[0]?.code;
  expect([
    { reply: 'paid', status: 'paid_escrow', escrow: 2130, shipper: 0, driver: 0 },
    { reply: 'credited_to_wallet', status: 'cancelled', escrow: 0, shipper: 2130, driver: 0 },
    { reply: 'declined', status: 'cancelled', escrow: 0, shipper: 0, driver: 0 },
    { reply: 'order_state_changed', status: 'cancelled', escrow: 0, shipper: 0, driver: 0 },
  ]).toContainEqual({ reply, ...(await getDealState(world, deal)) });
  await expectBalancedBooks(world);
});

test("pay and deadline: a sweep during the gateway's reply credits the wallet once", async ({
  world,
  deal,
}) => {
  const { requestCollection } = world.paymentGateway;
  vi.spyOn(world.paymentGateway, 'requestCollection').mockImplementationOnce(async (request) => {
    const response = await requestCollection(request);
    world.clock.advance(30 * MINUTE_MS);
    await world.service.runSweep();
    return response;
  });

  expect(await deal.payOrder()).toEqual({ status: 'credited_to_wallet', amount_cny: 2130 });
  expect(await getDealState(world, deal)).toEqual({
    status: 'cancelled',
    escrow: 0,
    shipper: 2130,
    driver: 0,
  });
});

test('cancel and Loaded: exactly one succeeds', async ({ world, deal }) => {
  await deal.payOrder();

  const { refusals } = await raceCalls([
    deal.cancelOrder(deal.shipper, 2130),
    deal.markStep('load'),
  ]);

  const state = await getDealState(world, deal);
  expect(refusals).toEqual([{ code: 'order_state_changed', status: state.status }]);
  expect([
    { status: 'cancelled', escrow: 0, shipper: 2130, driver: 0 },
    { status: 'picked_up', escrow: 2000, shipper: 0, driver: 100 },
  ]).toContainEqual(state);
  await expectBalancedBooks(world);
});

test('confirm and release: the freight and the points are granted once', async ({
  world,
  deal,
}) => {
  await deal.advanceTo('delivered');

  await raceDeadline(world, 72 * HOUR_MS, deal.confirmDelivery);

  expect(await getDealState(world, deal)).toEqual({
    status: 'completed',
    escrow: 0,
    shipper: 0,
    driver: 2100,
  });
  expect((await getWallet(world, deal.shipper)).points).toBe(200);
  await expectBalancedBooks(world);
});

test('dispute and release: an accepted dispute has the freight frozen', async ({ world, deal }) => {
  await deal.advanceTo('delivered');

  const { refusals } = await raceDeadline(world, 72 * HOUR_MS, deal.openDispute);

  expect([
    { refusalCount: 0, status: 'disputed', escrow: 2000, shipper: 0, driver: 100 },
    { refusalCount: 1, status: 'completed', escrow: 0, shipper: 0, driver: 2100 },
  ]).toContainEqual({ refusalCount: refusals.length, ...(await getDealState(world, deal)) });
  await expectBalancedBooks(world);
});

test('two withdrawals of one balance: one is paid', async ({ world, payee }) => {
  const { refusals } = await raceCalls([payee.withdrawAmount(500), payee.withdrawAmount(500)]);

  expect(refusals).toEqual([{ code: 'insufficient_balance', available_cny: 0 }]);
  expect(world.paymentGateway.listTransfers([payee.legal_name])).toHaveLength(1);
  await expectBalancedBooks(world);
});
