import { collections, getShipperTotal, OPEN_ORDER_STATUSES } from '@camelbell/domain';
import { expect } from 'vitest';
import { MAX_ORDERS_PER_DELETION } from '../../../functions/src/accounts/deletion';
import { journal } from '../../../functions/src/wallet/ledger';
import type { Account } from '../../support';
import { CITY_CODES, getRefusal } from '../../support';
import { writeDocuments } from '../../support/databaseDump';
import { test } from '../../support/market';
import { advanceClockTo, getLoad, getOffer, getThread, getUser } from '../../support/marketActions';
import { withdrawToNewCard } from '../../support/withdrawals';

/** The default freight plus its information fee. */
const DRIVER_EARNINGS_CNY = 2100;

function deleteAccount(account: Account, forfeit_cny = 0) {
  return account.call('deleteAccount', { forfeit_cny });
}

test('an order blocks both parties in every open status', async ({ world, shipper, driver }) => {
  const deal = await world.createDeal({ shipper, driver });
  const expectedRefusal = { code: 'deletion_blocked', blocker: 'open_order' };

  for (const status of OPEN_ORDER_STATUSES) {
    await world.advanceOrder(deal, status);
    expect(await getRefusal(deleteAccount(shipper)), status).toEqual(expectedRefusal);
    expect(await getRefusal(deleteAccount(driver)), status).toEqual(expectedRefusal);
  }
});

test('an order past its payment deadline does not block', async ({ world, shipper, driver }) => {
  const { load, order } = await world.createDeal({ shipper, driver });
  advanceClockTo(world, order.payment_due_at);

  await deleteAccount(shipper);

  expect((await world.getDocument(collections.orders, order.id)).status).toBe('cancelled');
  expect((await getLoad(world, load)).status).toBe('cancelled');
});

test('more due orders than one deletion may end block it', async ({ world, shipper, driver }) => {
  const { order } = await world.createDeal({ shipper, driver });
  const copyIds = Array.from({ length: MAX_ORDERS_PER_DELETION }, (_, index) => `copy-${index}`);
  const copies = copyIds.map((id) => [`orders/${id}`, { ...order, id }]);
  await writeDocuments(world.firestore, Object.fromEntries(copies));
  advanceClockTo(world, order.payment_due_at);

  const refusal = await getRefusal(deleteAccount(shipper));

  expect(refusal).toEqual({ code: 'deletion_blocked', blocker: 'open_order' });
});

test('a pending payment blocks, also after its order ended', async ({ world, shipper, driver }) => {
  const { order } = await world.createDeal({ shipper, driver });
  world.paymentGateway.setBehaviour('checkout');
  await shipper.call('payOrder', { order_id: order.id, total_cny: getShipperTotal(order) });
  await driver.call('cancelOrder', { order_id: order.id, refund_cny: 0 });

  const refusal = await getRefusal(deleteAccount(shipper));

  expect(refusal).toEqual({ code: 'deletion_blocked', blocker: 'pending_payment' });
});

test('a pending payout blocks', async ({ world, shipper, driver }) => {
  await world.createDeal({ shipper, driver, stage: 'completed' });
  world.paymentGateway.setBehaviour('checkout');
  await withdrawToNewCard(driver, DRIVER_EARNINGS_CNY);

  const refusal = await getRefusal(deleteAccount(driver));

  expect(refusal).toEqual({ code: 'deletion_blocked', blocker: 'pending_payout' });
});

test('a balance of ¥10 blocks and cannot be forfeited', async ({ world, shipper, driver }) => {
  await world.createDeal({ shipper, driver, stage: 'completed' });
  await withdrawToNewCard(driver, DRIVER_EARNINGS_CNY - 10);

  const refusal = await getRefusal(deleteAccount(driver, 10));

  expect(refusal).toEqual({ code: 'deletion_blocked', blocker: 'balance' });
});

test('¥9 moves to unclaimed funds after a warning', async ({ world, shipper, driver }) => {
  await world.createDeal({ shipper, driver, stage: 'completed' });
  await withdrawToNewCard(driver, DRIVER_EARNINGS_CNY - 9);

  const warning = await getRefusal(deleteAccount(driver));
  await deleteAccount(driver, 9);

  expect(warning).toEqual({ code: 'forfeit_not_confirmed', amount_cny: 9 });
  expect(await world.service.runReconciliation()).toMatchObject({
    difference_count: 0,
    totals_cny: { unclaimed: 9 },
  });
});

test('the journal stays when both parties are deleted', async ({ world, shipper, driver }) => {
  await world.createDeal({ shipper, driver, stage: 'completed' });
  await withdrawToNewCard(driver, DRIVER_EARNINGS_CNY);
  const entries = await world.listDocuments(journal);

  await deleteAccount(shipper);
  await world.service.runSweep();
  await deleteAccount(driver);
  await world.service.runSweep();

  expect(world.deletedAuthUserIds).toEqual([shipper.id, driver.id]);
  expect(await world.listDocuments(journal)).toEqual(entries);
});

test("a shipper's deletion ends her loads and their offers", async ({
  world,
  shipper,
  load,
  offer,
}) => {
  await deleteAccount(shipper);

  expect((await getLoad(world, load)).status).toBe('cancelled');
  expect((await getOffer(world, offer)).status).toBe('rejected');
});

test("a driver's deletion ends his offers and availability", async ({ world, driver, offer }) => {
  await driver.call('publishAvailability', { code: CITY_CODES.foshan });

  await deleteAccount(driver);

  expect((await getOffer(world, offer)).status).toBe('withdrawn');
  expect(await world.listDocuments(collections.availableTrucks)).toEqual([]);
});

test("a deleted driver's thread stays closed when its load reopens", async ({
  world,
  shipper,
  driver,
  rival,
  load,
  offer,
}) => {
  const order = await world.acceptOffer(shipper, await world.quoteLoad(rival, load));
  await deleteAccount(driver);
  await world.service.runSweep();

  await rival.call('cancelOrder', { order_id: order.id, refund_cny: 0 });

  expect((await getThread(world, offer)).status).toBe('closed');
});

test('the phone, ID number and plate are free for a new account', async ({ world, driver }) => {
  await deleteAccount(driver);

  const { phone, id_number, truck } = driver;
  const newAccount = await world.createDriver({ phone, id_number, truck });
  await world.service.runSweep();

  expect(newAccount.id).not.toBe(driver.id);
  expect(await getUser(world, newAccount)).toMatchObject({ phone, verify_status: 'verified' });
});
