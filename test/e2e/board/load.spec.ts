import { collections } from '@camelbell/domain';
import { getButton } from '../bargaining/steps';
import { expect, expectAccessible, test } from '../support';
import { createParties, openDriverLoad, postUniqueLoad } from './steps';

test('"Book at this price" books the load at the confirmed amounts', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver } = await createParties(scenario);
  const load = await postUniqueLoad(scenario, shipper, {
    target_price_cny: 2000,
    instant_booking: true,
  });
  const page = await openPhone(driver);
  const screen = await openDriverLoad(page, load);
  await expect(screen.getByTestId('price-card')).toBeVisible();
  await expectAccessible(page);

  await getButton(screen, 'Book at this price').click();
  await expect(page.getByRole('dialog').getByTestId('deal-total')).toContainText('¥2,100');
  await getButton(page, 'Book at ¥2,000').click();

  await expect(page.getByTestId('trip-screen')).toBeVisible();
  expect(await scenario.listDocuments(collections.orders, { load_id: load.id })).toMatchObject([
    { driver_id: driver.id, freight_cny: 2000, status: 'awaiting_payment' },
  ]);
});

test('an open load says so when a rival books it', async ({ scenario, openPhone }) => {
  const [{ shipper, driver }, rival] = await Promise.all([
    createParties(scenario),
    scenario.createDriver(),
  ]);
  const load = await postUniqueLoad(scenario, shipper);
  const screen = await openDriverLoad(await openPhone(driver), load);
  await expect(getButton(screen, 'Quote')).toBeEnabled();

  await scenario.acceptOffer(shipper, await scenario.quoteLoad(rival, load));

  await expect(screen.getByText('This load is no longer available')).toBeVisible();
});
