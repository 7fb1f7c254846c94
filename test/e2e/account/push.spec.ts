import { collections } from '@camelbell/domain';
import { getButton } from '../bargaining/steps';
import { expect, expectAccessible, test } from '../support';
import { openMeRow } from './steps';

test('a tapped quote banner opens its thread', async ({ scenario, openPhone }) => {
  const [shipper, driver] = await Promise.all([scenario.createShipper(), scenario.createDriver()]);
  const load = await scenario.postLoad(shipper);
  const page = await openPhone(shipper, { push: true });
  await expect(page.getByTestId('load-card')).toBeVisible();

  await scenario.quoteLoad(driver, load, 2400);
  await getButton(page.getByTestId('push-banner'), /Quoted ¥2,400/).click();

  await expect(page.getByTestId('thread-screen').getByTestId('offer-bubble')).toContainText(
    '¥2,400',
  );
});

test('no banner shows while in-app notifications are off', async ({ scenario, openPhone }) => {
  const deal = await scenario.createDeal({ stage: 'paid_escrow' });
  const page = await openPhone(deal.shipper, { push: true });
  await openMeRow(page, 'Settings');
  await page.getByRole('switch', { name: 'In-app notifications' }).click();
  await expect
    .poll(() => scenario.findDocument(collections.preferences, deal.shipper.id))
    .toMatchObject({ push_enabled: false, sms_enabled: true });
  await expectAccessible(page);
  await getButton(page.getByTestId('settings-screen'), 'Back').click();
  await expectAccessible(page);
  await page.getByTestId('tab-ShipperHome').click();

  await scenario.advanceOrder(deal, 'picked_up');

  await expect(page.getByTestId('order-card')).toContainText('Picked up');
  // A retrying assertion would pass once a banner timed out.
  expect(await page.getByTestId('push-banner').count()).toBe(0);
});
