import { collections, HOUR_MS, MINUTE_MS } from '@camelbell/domain';
import { Query } from 'firebase-admin/firestore';
import { afterEach, expect, vi } from 'vitest';
import { DEV_SETTINGS } from '../../../dev/fakes';
import { createService } from '../../../functions/src/service';
import { getAvailableBalance } from './books';
import { getBulkId, seedDeliveredOrders } from './bulkOrders';
import { settleLatestTransfer, test } from './fixtures';

vi.mock('firebase-functions/logger');

const BULK_TIMEOUT_MS = 300_000;
const POLL_TIMEOUT_MS = 30_000;

afterEach(() => vi.restoreAllMocks());

test(
  'the sweep releases 1,000 due orders page by page, past a broken one',
  { timeout: BULK_TIMEOUT_MS },
  async ({ world, deal }) => {
    await seedDeliveredOrders(world, await deal.advanceTo('delivered'), {
      orderCount: 1000,
      pairCount: 50,
    });
    const brokenOrderId = getBulkId('order', 0);
    await world.firestore
      .collection(collections.orders.path)
      .doc(brokenOrderId)
      .update({ driver_id: 'no-such-driver' });
    await world.service.runSweep();
    world.clock.advance(72 * HOUR_MS);

    const transactionSpy = vi.spyOn(world.firestore, 'runTransaction');
    const runQuery = Query.prototype.get;
    let fetchedCount = 0;
    let maxBacklog = 0;
    vi.spyOn(Query.prototype, 'get').mockImplementation(async function (this: Query) {
      const snapshot = await runQuery.call(this);
      fetchedCount += snapshot.size;
      maxBacklog = Math.max(maxBacklog, fetchedCount - transactionSpy.mock.calls.length);
      return snapshot;
    });

    const results = await world.service.runSweep();

    // The template is due too, so 1,000 of 1,001 orders are valid.
    expect(results).toContainEqual({
      task: 'releaseDueOrders',
      processedCount: 1000,
      failedCount: 1,
    });
    expect(maxBacklog).toBe(200);
    expect(await world.listDocuments(collections.orders, { status: 'delivered' })).toMatchObject([
      { id: brokenOrderId, escrow_cny: 2000 },
    ]);
    const wallets = await world.listDocuments(collections.wallets);
    expect(wallets.reduce((sum, wallet) => sum + wallet.available_cny, 0)).toBe(1000 * 2000 + 100);
  },
);

test('overlapping sweeps release an order once', async ({ world, deal }) => {
  await deal.advanceTo('delivered');
  await world.service.runSweep();
  world.clock.advance(72 * HOUR_MS);

  const results = await Promise.all([world.service.runSweep(), world.service.runSweep()]);

  expect(results.flat().filter(({ failedCount }) => failedCount > 0)).toEqual([]);
  expect(await getAvailableBalance(world, deal.driver)).toBe(2100);
});

test('a task whose query fails stops no other task', async ({ world, deal }) => {
  world.clock.advance(30 * MINUTE_MS);
  vi.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('The query requires an index'));

  const results = await world.service.runSweep();

  expect(results).toContainEqual({ task: 'releaseDueOrders', processedCount: 0, failedCount: 1 });
  expect((await deal.getOrder()).status).toBe('cancelled');
});

test('a malformed document stops no other item of its task', async ({ world, deal }) => {
  await world.firestore.doc('outbox/malformed').set({ next_attempt_at: 0 });

  const results = await world.service.runSweep();

  expect(results).toContainEqual({ task: 'sendOutbox', processedCount: 1, failedCount: 1 });
  expect(world.smsGateway.listSms(deal.driver.phone)).toHaveLength(1);
});

test('a slow account erasure delays no pending payment', async ({ world, deal, otherShipper }) => {
  await otherShipper.call('deleteAccount', { forfeit_cny: 0 });
  world.paymentGateway.setBehaviour('checkout');
  await deal.payOrder();
  settleLatestTransfer(world, 'paid');
  let finishDeletion = () => {};
  const deletion = new Promise<void>((resolve) => (finishDeletion = resolve));
  const service = createService({
    firestore: world.firestore,
    auth: { createCustomToken: vi.fn(), deleteUser: () => deletion },
    ports: world,
    settings: DEV_SETTINGS,
  });

  const sweep = service.runSweep();

  await expect
    .poll(deal.getOrder, { timeout: POLL_TIMEOUT_MS })
    .toMatchObject({ status: 'paid_escrow' });
  finishDeletion();
  await sweep;
});
