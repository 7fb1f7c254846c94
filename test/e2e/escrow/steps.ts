import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { getButton } from '../bargaining/steps';
import { generateCardNumber, type Scenario, type UserAccount } from '../support';

/** ¥2,000 of freight with ¥100,000 of insured cargo, which totals ¥2,130. */
export const INSURED_DEAL = { price_cny: 2000, load: { cargo_value_cny: 100_000 } };

/** Opens the shipper's only open order from Home. */
export async function openOrder(page: Page): Promise<Locator> {
  await page.getByTestId('order-card').click();
  return page.getByTestId('order-screen');
}

export async function openPaymentSheet(page: Page): Promise<Locator> {
  await getButton(await openOrder(page), 'Go to payment').click();
  return page.getByTestId('payment-sheet');
}

/** Opens the driver's only open trip from the Trips tab. */
export async function openTrip(page: Page): Promise<Locator> {
  await page.getByTestId('tab-Trips').click();
  await page.getByTestId('trips-screen').getByTestId('order-card').click();
  return page.getByTestId('trip-screen');
}

export async function openWallet(page: Page): Promise<Locator> {
  await page.getByTestId('tab-Wallet').click();
  return page.getByTestId('wallet-screen');
}

export async function openWithdrawForm(page: Page): Promise<Locator> {
  await getButton(await openWallet(page), 'Withdraw').click();
  return page.getByTestId('withdraw-screen');
}

/** Withdraws to the first saved card. */
export async function submitWithdrawal(page: Page, amountCny: number): Promise<void> {
  const form = await openWithdrawForm(page);
  await form.getByLabel('Amount').fill(String(amountCny));
  await form.getByTestId('withdraw-submit').click();
}

/** A driver with ¥500 available: ¥476 of freight and its ¥24 information fee. */
export async function createFundedDriver(scenario: Scenario): Promise<UserAccount> {
  const { driver } = await scenario.createDeal({ stage: 'completed', price_cny: 476 });
  return driver;
}

export function saveCard(account: UserAccount) {
  return account.call('addCard', { request_id: randomUUID(), card_number: generateCardNumber() });
}
