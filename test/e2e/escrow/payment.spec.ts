import { collections } from '@camelbell/domain';
import { getButton } from '../bargaining/steps';
import {
  callControl,
  dropNextReply,
  expect,
  expectAccessible,
  setBankBehaviour,
  setOffline,
  test,
} from '../support';
import { INSURED_DEAL, openPaymentSheet, openWallet } from './steps';

test(
  'check 5: the payment sheet shows the fee, the premium and the total',
  { tag: '@acceptance' },
  async ({ scenario, openPhone }) => {
    const { shipper } = await scenario.createDeal(INSURED_DEAL);
    const page = await openPhone(shipper);

    const sheet = await openPaymentSheet(page);

    await expect(sheet.getByTestId('charge-info-fee')).toHaveText('Information fee¥100');
    await expect(sheet.getByTestId('charge-premium')).toHaveText('Insurance premium¥30');
    await expect(sheet.getByTestId('charge-total')).toHaveText('Total¥2,130');
    await expectAccessible(page);
  },
);

test(
  'check 6: paying moves the order to escrow and shows in the wallet',
  { tag: '@acceptance' },
  async ({ scenario, openPhone }) => {
    const { shipper, order } = await scenario.createDeal(INSURED_DEAL);
    const page = await openPhone(shipper);

    await getButton(await openPaymentSheet(page), 'Pay ¥2,130').click();

    await expect(page.getByTestId('order-distribution')).toHaveText('In escrow¥2,130');
    expect((await scenario.getDocument(collections.orders, order.id)).status).toBe('paid_escrow');
    await expect(page.getByTestId('payment-sheet')).toBeHidden();
    await expectAccessible(page);
    await getButton(page, 'Back').click();
    const wallet = await openWallet(page);
    await expect(wallet.getByTestId('wallet-entry-escrow_in')).toContainText('-¥2,130');
    await expectAccessible(page);
  },
);

test('a checkout survives a restart and pays the order', async ({ scenario, openPhone }) => {
  const { shipper, order } = await scenario.createDeal(INSURED_DEAL);
  await setBankBehaviour(shipper, 'checkout');
  await shipper.call('payOrder', { order_id: order.id, total_cny: 2130 });
  const page = await openPhone(shipper);
  const sheet = await openPaymentSheet(page);

  const checkoutPage = page.context().waitForEvent('page');
  await getButton(sheet, 'Open the bank’s page').click();
  await getButton(await checkoutPage, 'Pay').click();
  await expect((await checkoutPage).getByRole('status')).toContainText('Paid');
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  await expect(page.getByTestId('order-distribution')).toHaveText('In escrow¥2,130');
});

test('a declined payment can be paid again', async ({ scenario, openPhone }) => {
  const { shipper } = await scenario.createDeal(INSURED_DEAL);
  await setBankBehaviour(shipper, 'decline');
  const page = await openPhone(shipper);
  const sheet = await openPaymentSheet(page);
  await getButton(sheet, 'Pay ¥2,130').click();
  await expect(sheet.getByTestId('payment-notice')).toContainText('The bank declined the payment');

  await setBankBehaviour(shipper, 'pay');
  await getButton(sheet, 'Pay ¥2,130').click();

  await expect(page.getByTestId('order-distribution')).toHaveText('In escrow¥2,130');
});

test('after a lost reply the app finds the payment that it started', async ({
  scenario,
  openPhone,
}) => {
  const { shipper } = await scenario.createDeal(INSURED_DEAL);
  await setBankBehaviour(shipper, 'checkout');
  const page = await openPhone(shipper);
  const sheet = await openPaymentSheet(page);
  await dropNextReply(page, 'payOrder');

  await getButton(sheet, 'Pay ¥2,130').click();

  await expect(sheet.getByTestId('payment-notice')).toContainText('Finish on the bank’s page');
  await expect(sheet.getByRole('alert')).toHaveCount(0);
});

test('offline, Pay is disabled and reconnecting pays nothing', async ({ scenario, openPhone }) => {
  const { shipper } = await scenario.createDeal(INSURED_DEAL);
  const page = await openPhone(shipper);
  const payButton = getButton(await openPaymentSheet(page), 'Pay ¥2,130');
  await expect(payButton).toBeInViewport();

  await setOffline(page, true);
  await expect(payButton).toBeDisabled();
  await payButton.click({ force: true });
  await setOffline(page, false);

  await expect(payButton).toBeEnabled();
  expect(await callControl('listTransfers', { parties: [shipper.id] })).toEqual([]);
});
