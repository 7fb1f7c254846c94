import { getShipperTotal } from '@camelbell/domain';
import { createFundedDriver } from '../e2e/escrow/steps';
import { setBankBehaviour } from '../e2e/support';
import { suspendUser } from '../support/marketActions';
import { withdrawToNewCard } from '../support/withdrawals';
import { type Phone, test } from './support';

async function openDeletionScreen(phone: Phone): Promise<void> {
  await phone.tapTestId('tab-Me');
  await phone.tapButton('deleteAccount:title');
  await phone.waitForText('deleteAccount:effectsTitle');
}

test('deletion', async ({ launchApp, scenario }) => {
  const driver = await createFundedDriver(scenario);
  await withdrawToNewCard(driver, 493);
  const phone = await launchApp(driver);
  await openDeletionScreen(phone);
  await phone.capture('small-balance');
  await phone.tapButton('deleteAccount:title');
  await phone.capture('dialog');
});

test('deletion-open-order', async ({ launchApp, scenario }) => {
  const { shipper } = await scenario.createDeal({ stage: 'paid_escrow' });
  const phone = await launchApp(shipper);
  await openDeletionScreen(phone);
  await phone.waitForText('deleteAccount:blockers.open_order.title');
  await phone.capture('blocked');
});

test('deletion-pending-payment', async ({ launchApp, scenario }) => {
  const { shipper, driver, order } = await scenario.createDeal();
  await setBankBehaviour(shipper, 'checkout');
  await shipper.call('payOrder', { order_id: order.id, total_cny: getShipperTotal(order) });
  await driver.call('cancelOrder', { order_id: order.id, refund_cny: 0 });
  const phone = await launchApp(shipper);
  await openDeletionScreen(phone);
  // Only the server knows of this blocker, so it appears after an attempt.
  await phone.tapButton('deleteAccount:title');
  await phone.tapTestId('dialog-confirm');
  await phone.waitForText('deleteAccount:blockers.pending_payment.title');
  await phone.capture('blocked');
});

test('deletion-pending-payout', async ({ launchApp, scenario }) => {
  const driver = await createFundedDriver(scenario);
  await setBankBehaviour(driver, 'checkout');
  await withdrawToNewCard(driver, 300);
  const phone = await launchApp(driver);
  await openDeletionScreen(phone);
  await phone.waitForText('deleteAccount:blockers.pending_payout.title');
  await phone.capture('blocked');
});

test('deletion-suspended', async ({ launchApp, scenario }) => {
  const driver = await createFundedDriver(scenario);
  await suspendUser(await scenario.getStaff(), driver);
  const phone = await launchApp(driver);
  await phone.waitForText('errors:refusal.account_suspended');
  await phone.capture('home');
  await openDeletionScreen(phone);
  await phone.waitForText('deleteAccount:suspendedBalance');
  await phone.capture('blocked');
});
