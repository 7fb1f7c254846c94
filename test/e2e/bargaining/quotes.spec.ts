import { collections, SECOND_MS } from '@camelbell/domain';
import { expect, expectAccessible, setOffline, test } from '../support';
import { createQuotedLoad, getButton, openLoadDetail } from './steps';

test(
  'check 4: accepting one of two quotes books the load and rejects the other',
  { tag: '@acceptance' },
  async ({ scenario, openPhone }) => {
    const { shipper, driver, load } = await createQuotedLoad(scenario);
    const rivalOffer = await scenario.quoteLoad(await scenario.createDriver(), load, 2300);
    const page = await openPhone(shipper);
    const quoteCards = (await openLoadDetail(page)).getByTestId('quote-card');
    await expect(quoteCards).toHaveCount(2);
    await expectAccessible(page);

    await getButton(quoteCards.filter({ hasText: '¥2,400' }), 'Accept').click();
    await getButton(page, 'Book at ¥2,400').click();

    await expect
      .poll(() => scenario.listDocuments(collections.orders, { load_id: load.id }))
      .toMatchObject([{ status: 'awaiting_payment', driver_id: driver.id, freight_cny: 2400 }]);
    expect((await scenario.getDocument(collections.loads, load.id)).status).toBe('booked');
    expect((await scenario.getDocument(collections.offers, rivalOffer.id)).status).toBe('rejected');
  },
);

test('the shipper gets from Home to a paid order in four taps', async ({ scenario, openPhone }) => {
  const { shipper, load } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);
  await expect(page.getByTestId('load-card')).toContainText('1 quote to answer');
  await expectAccessible(page);

  await page.getByTestId('load-card').click();
  await getButton(page, 'Accept').click();
  await getButton(page, 'Book at ¥2,400').click();
  await getButton(page.getByRole('dialog'), /^Pay ¥2,520/).click();

  await expect
    .poll(() => scenario.listDocuments(collections.orders, { load_id: load.id }))
    .toMatchObject([{ status: 'paid_escrow', escrow_cny: 2520 }]);
});

test('a quote raised during the confirmation books nothing and shows the new price', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver, load } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);
  await getButton(await openLoadDetail(page), 'Accept').click();

  await scenario.quoteLoad(driver, load, 2800);
  await expect(page.getByTestId('quote-card')).toContainText('¥2,800');
  await getButton(page, 'Book at ¥2,400').click();

  await expect(page.getByTestId('booking-failure')).toContainText('The price changed to ¥2,800.');
  expect(await scenario.listDocuments(collections.orders, { load_id: load.id })).toEqual([]);
});

test('a double tap on Accept does not confirm the booking', async ({ scenario, openPhone }) => {
  const { shipper } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);
  const acceptButton = getButton(await openLoadDetail(page), 'Accept');
  await acceptButton.click({ trial: true });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10 * SECOND_MS);

  await acceptButton.click({ force: true });
  await page.getByTestId('dialog-confirm').click({ force: true });

  await expect(page.getByTestId('dialog-confirm')).toBeVisible();
});

test('offline, quotes stay visible and their actions are disabled until reconnection', async ({
  scenario,
  openPhone,
}) => {
  const { shipper } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);
  const screen = await openLoadDetail(page);
  await expect(getButton(screen, 'Accept')).toBeEnabled();

  await setOffline(page, true);

  await expect(screen.getByTestId('offline-banner')).toBeVisible();
  await expect(screen.getByTestId('quote-card')).toContainText('¥2,400');
  for (const name of ['Accept', 'Counter', 'Decline', 'Raise price', 'Cancel load']) {
    await expect(getButton(screen, name)).toBeDisabled();
  }

  await setOffline(page, false);

  await expect(getButton(screen, 'Accept')).toBeEnabled();
});

test('a quote on an insured load lists every part of its total', async ({
  scenario,
  openPhone,
}) => {
  const shipper = await scenario.createShipper();
  const load = await scenario.postLoad(shipper, { cargo_value_cny: 100_000 });
  await scenario.quoteLoad(await scenario.createDriver(), load, 2000);

  const quoteCard = (await openLoadDetail(await openPhone(shipper))).getByTestId('quote-card');

  await expect(quoteCard).toContainText('Information fee ¥100 · Premium ¥30');
  await expect(quoteCard).toContainText('You pay ¥2,130');
});

test("the typed price's rate per km precedes the driver's price", async ({
  scenario,
  openPhone,
}) => {
  const { shipper, load } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);
  await getButton(await openLoadDetail(page), 'Counter').click();

  await page.getByLabel('Your price').fill(String(Math.round(load.distance_km * 2.5)));

  await expect(page.getByText('¥2.5/km · The driver asks ¥2,400')).toBeVisible();
});

test('a city name stays on one line on a narrow phone', async ({ scenario, openPhone }) => {
  const { shipper } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper, { viewport: { width: 360, height: 740 } });
  const summary = (await openLoadDetail(page)).getByTestId('route-summary');

  const shortNameBox = await summary.getByText('Foshan', { exact: true }).boundingBox();
  const longNameBox = await summary.getByText('Changsha', { exact: true }).boundingBox();

  expect(longNameBox.height).toBe(shortNameBox.height);
});
