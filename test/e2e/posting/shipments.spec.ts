import { expect, test } from '../support';

test('a list that fits the screen drops a cancelled load', async ({ scenario, openPhone }) => {
  const shipper = await scenario.createShipper();
  await scenario.postLoad(shipper);
  const load = await scenario.postLoad(shipper);
  const page = await openPhone(shipper);
  await page.getByTestId('tab-Shipments').click();
  const cards = page.getByTestId('shipments-screen').getByTestId('load-card');
  await expect(cards).toHaveCount(2);

  await shipper.call('cancelLoad', { load_id: load.id });

  await expect(cards).toHaveCount(1);
  await cards.click();
  await expect(page.getByTestId('load-detail-screen')).toBeVisible();
});
