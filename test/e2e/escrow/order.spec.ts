import { AUTO_RELEASE_DELAY_MS, collections } from '@camelbell/domain';
import { getButton } from '../bargaining/steps';
import { expect, expectAccessible, test } from '../support';
import { INSURED_DEAL, openOrder, openTrip } from './steps';

test(
  'check 8: 72 hours after delivery the driver is credited and the shipper earns 200 points',
  { tag: ['@acceptance', '@clock'] },
  async ({ scenario, openPhone, advanceClock }) => {
    const { shipper, driver, order } = await scenario.createDeal({
      ...INSURED_DEAL,
      stage: 'delivered',
    });
    const hero = (await openOrder(await openPhone(shipper))).getByTestId('order-hero');
    await expect(hero.getByRole('timer')).toContainText('Automatic release');

    await advanceClock(AUTO_RELEASE_DELAY_MS);

    await expect(hero).toContainText('The driver received ¥2,100.');
    await expect(hero).toContainText('Reward points earned: 200');
    expect((await scenario.getDocument(collections.orders, order.id)).status).toBe('completed');
    expect((await scenario.getDocument(collections.wallets, driver.id)).available_cny).toBe(2100);
    expect((await scenario.getDocument(collections.wallets, shipper.id)).points).toBe(200);
  },
);

test('the driver confirms each trip step with its amounts', async ({ scenario, openPhone }) => {
  const { driver } = await scenario.createDeal({ ...INSURED_DEAL, stage: 'paid_escrow' });
  const page = await openPhone(driver);
  const screen = await openTrip(page);
  await expect(screen.getByTestId('trip-earnings')).toContainText('Held for you¥2,100');
  await expectAccessible(page);

  for (const [step, expectedText] of [
    ['Arrived at pickup', 'Held for you¥2,100'],
    ['Loaded', 'Information fee to you¥100'],
    ['Delivered', 'Held for you¥2,000'],
  ]) {
    await getButton(screen, step).click();
    await expect(page.getByRole('dialog')).toContainText(expectedText);
    await getButton(page.getByRole('dialog'), step).click();
  }

  await expect(screen.getByTestId('order-hero')).toContainText('You get ¥2,000');
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('trips-screen')).toContainText('Waiting for the shipper');
  await expectAccessible(page);
});

test('cancelling after arrival shows the refund less the information fee first', async ({
  scenario,
  openPhone,
}) => {
  const { shipper } = await scenario.createDeal({ ...INSURED_DEAL, stage: 'arrived' });
  const page = await openPhone(shipper);
  const screen = await openOrder(page);

  await getButton(screen, 'Cancel order').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(
    'Information fee to the driver¥100Refund to your wallet¥2,030',
  );
  await expectAccessible(page);
  await getButton(dialog, 'Cancel order').click();

  await expect(screen.getByTestId('order-hero')).toContainText('¥2,030 is back in your wallet.');
  expect((await scenario.getDocument(collections.wallets, shipper.id)).available_cny).toBe(2030);
});

test('a dispute shows the reason, a photo, the response and the decision', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver, order } = await scenario.createDeal({
    ...INSURED_DEAL,
    stage: 'delivered',
  });
  const staff = await scenario.getStaff();
  const page = await openPhone(shipper);
  await getButton(await openOrder(page), 'Something is wrong').click();
  const screen = page.getByTestId('dispute-screen');

  await getButton(screen, 'Cargo damaged').click();
  await expectAccessible(page);
  await getButton(screen, 'Open dispute').click();
  await getButton(page.getByRole('dialog'), 'Open dispute').click();
  await getButton(screen, 'Take photo').click();
  await getButton(page, 'Add photo').click();
  await expect(getButton(screen, 'Photo 1')).toBeVisible();
  await driver.call('respondToDispute', { order_id: order.id, text: 'Cracked before loading' });
  await staff.call('decideDispute', {
    order_id: order.id,
    decision: { event: 'decide_for_driver', deduction_cny: 300 },
    reason: 'Two cartons broke in transit',
  });

  await expect(screen.getByTestId('statement-shipper')).toContainText('Cargo damaged');
  await expect(screen.getByTestId('statement-driver')).toContainText('Cracked before loading');
  await expect(screen.getByTestId('dispute-decision')).toContainText(
    'Two cartons broke in transit',
  );
  await expect(screen.getByTestId('dispute-decision')).toContainText('Back in your wallet¥300');
  await expectAccessible(page);
});

test('a masked call past the hourly limit names the limit', async ({ scenario, openPhone }) => {
  const { shipper, order } = await scenario.createDeal({ stage: 'paid_escrow' });
  for (let count = 0; count < 30; count += 1) {
    await shipper.call('startMaskedCall', { order_id: order.id });
  }
  const page = await openPhone(shipper);

  await getButton(await openOrder(page), 'Call the driver').click();

  await expect(page.getByText('You can start 30 calls an hour.')).toBeVisible();
});
