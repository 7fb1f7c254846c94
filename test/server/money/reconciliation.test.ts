import { expect, vi } from 'vitest';
import { withdrawToNewCard } from '../../support/withdrawals';
import { getBulkId, seedDeliveredOrders } from './bulkOrders';
import type { BoundDeal } from './fixtures';
import { test } from './fixtures';

test('balanced books give their totals, no difference and no mail', async ({
  world,
  deal,
  staff,
}) => {
  await deal.advanceTo('picked_up');
  world.paymentGateway.setBehaviour('checkout');
  await withdrawToNewCard(deal.driver, 60);

  const report = await staff.call('runReconciliation', {});
  await world.service.runSweep();

  expect(report).toMatchObject({
    differences: [],
    totals_cny: {
      gateway: -2130,
      insurer: 30,
      unclaimed: 0,
      available: 40,
      payout: 60,
      escrow: 2000,
    },
  });
  expect(world.mailer.listMail()).toEqual([]);
});

test("a deleted account's unclaimed balance is no difference", async ({ world, deal }) => {
  await deal.advanceTo('completed');
  await withdrawToNewCard(deal.driver, 2093);
  await deal.driver.call('deleteAccount', { forfeit_cny: 7 });

  expect(await world.service.runReconciliation()).toMatchObject({
    differences: [],
    totals_cny: { unclaimed: 7 },
  });
});

test('the daily report is listed in the console', async ({ world, staff }) => {
  const report = await world.service.runReconciliation();

  expect((await staff.call('listReconciliations', {})).items).toEqual([report]);
});

interface Corruption {
  path: string;
  /** Null deletes the document. */
  changes: object | null;
  difference: [account: string, expectedCny: number, actualCny: number];
}

/** Each is applied to a loaded order: ¥2,000 in escrow and ¥100 with the driver. */
const CORRUPTIONS: Record<string, (deal: BoundDeal) => Corruption> = {
  'a wrong available balance': ({ driver }) => ({
    path: `wallets/${driver.id}`,
    changes: { available_cny: 101 },
    difference: [`available:${driver.id}`, 100, 101],
  }),
  'a wrong pending payout balance': ({ driver }) => ({
    path: `wallets/${driver.id}`,
    changes: { pending_payout_cny: 1 },
    difference: [`payout:${driver.id}`, 0, 1],
  }),
  'a wrong frozen balance': ({ shipper }) => ({
    path: `wallets/${shipper.id}`,
    changes: { escrow_cny: 1999 },
    difference: [`held:${shipper.id}`, 2000, 1999],
  }),
  'a wrong incoming balance': ({ driver }) => ({
    path: `wallets/${driver.id}`,
    changes: { incoming_cny: 0 },
    difference: [`incoming:${driver.id}`, 2000, 0],
  }),
  'a missing wallet': ({ driver }) => ({
    path: `wallets/${driver.id}`,
    changes: null,
    difference: [`available:${driver.id}`, 100, 0],
  }),
  'a wrong escrow balance': ({ order_id }) => ({
    path: `orders/${order_id}`,
    changes: { escrow_cny: 2001 },
    difference: [`escrow:${order_id}`, 2000, 2001],
  }),
  'an ended order that holds money': ({ order_id }) => ({
    path: `orders/${order_id}`,
    changes: { status: 'completed' },
    difference: [`escrow:${order_id}`, 2000, 0],
  }),
  'a missing journal entry': ({ order_id, shipper }) => ({
    path: `journal/collection_${order_id}_1`,
    changes: null,
    difference: [`available:${shipper.id}`, -2130, 0],
  }),
  'an altered journal entry': ({ order_id }) => ({
    path: `journal/order_${order_id}_load_1`,
    changes: { amount_cny: 31 },
    difference: [`escrow:${order_id}`, 1999, 2000],
  }),
};

test.for(Object.entries(CORRUPTIONS))(
  '%s is found and mailed to support',
  async ([, createCorruption], { world, deal }) => {
    await deal.advanceTo('picked_up');
    const { path, changes, difference } = createCorruption(deal);
    const [account, expected_cny, actual_cny] = difference;
    const ref = world.firestore.doc(path);
    await (changes ? ref.update(changes) : ref.delete());

    const { differences } = await world.service.runReconciliation();
    await world.service.runSweep();

    expect(differences).toContainEqual({ account, expected_cny, actual_cny });
    expect(world.mailer.listMail()).toMatchObject([{ text: expect.stringContaining(account) }]);
  },
);

test('every scan continues past its first page', async ({ world, deal }) => {
  await seedDeliveredOrders(world, await deal.advanceTo('delivered'), {
    orderCount: 210,
    pairCount: 105,
  });
  const lastWalletId = getBulkId('shipper', 104);
  await world.firestore.doc(`wallets/${lastWalletId}`).update({ available_cny: 1 });

  expect(await world.service.runReconciliation()).toMatchObject({
    entry_count: 214,
    open_order_count: 211,
    wallet_count: 214,
    differences: [{ account: `available:${lastWalletId}`, expected_cny: 0, actual_cny: 1 }],
  });
});

test('payments between its reads cause no false difference', async ({ world, deal }) => {
  await deal.payOrder();
  const payments = [
    () => deal.advanceTo('picked_up'),
    () => deal.advanceTo('completed'),
    () => withdrawToNewCard(deal.driver, 500),
  ];
  const runTransaction = world.firestore.runTransaction.bind(world.firestore);
  vi.spyOn(world.firestore, 'runTransaction').mockImplementation(async (body, options) => {
    if (options?.readOnly) await payments.shift()?.();
    return runTransaction(body, options);
  });

  const report = await world.service.runReconciliation();

  expect(payments).toEqual([]);
  expect(report).toMatchObject({ differences: [], totals_cny: { escrow: 2130, available: 0 } });
});
