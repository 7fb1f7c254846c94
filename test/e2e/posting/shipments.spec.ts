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

test('Home keeps Post load at one position, with or without loads', async ({
  scenario,
  openPhone,
}) => {
  const shipper = await scenario.createShipper();
  const home = (await openPhone(shipper)).getByTestId('shipper-home');
  const postButton = home.getByRole('button', { name: 'Post load' });
  await expect(home.getByText('No loads yet')).toBeInViewport();
  const emptyHomeBox = await postButton.boundingBox();

  await scenario.postLoad(shipper);

  await expect(home.getByTestId('load-card')).toBeVisible();
  expect(await postButton.boundingBox()).toEqual(emptyHomeBox);
});
