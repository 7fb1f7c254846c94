import { collections } from '@camelbell/domain';
import { suspendUser } from '../../support/marketActions';
import { getButton } from '../bargaining/steps';
import { CITY_CODES, createPlaceRef, expect, expectAccessible, test } from '../support';
import { createParties, getLoadCard, postUniqueLoad } from './steps';

test('a driver quotes his own price from Home in three taps', async ({ scenario, openPhone }) => {
  const { shipper, driver } = await createParties(scenario);
  const load = await postUniqueLoad(scenario, shipper);
  const page = await openPhone(driver);
  const card = getLoadCard(page.getByTestId('driver-home'), load);
  await expect(card).toContainText('Nearby · 9.6 m Box');
  await expectAccessible(page);

  await card.getByTestId('card-quote').click();
  await page.getByLabel('Your price').click();
  await page.keyboard.type('2300');
  await getButton(page, 'Send quote').click();

  await expect(page.getByTestId('thread-screen')).toContainText('Your quote¥2,300');
  expect(await scenario.listDocuments(collections.offers, { load_id: load.id })).toMatchObject([
    { driver_id: driver.id, price_cny: 2300, status: 'active' },
  ]);
});

test('the "Available" switch puts the truck on a nearby shipper\'s Home', async ({
  scenario,
  openPhone,
}) => {
  const [shipper, driver] = await Promise.all([
    scenario.createShipper(),
    scenario.createDriver({ legal_name: '邱大勇', truck: { length_m: 7.7 } }),
  ]);
  const shipperPage = await openPhone(shipper);
  const driverPage = await openPhone(driver);
  const availableSwitch = driverPage.getByRole('switch', { name: 'Available' });
  await expect(availableSwitch).toBeEnabled();

  await availableSwitch.click();

  await expect(driverPage.getByTestId('availability-status')).toContainText('Foshan');
  await expect(shipperPage.getByTestId('nearby-trucks')).toContainText(
    'Driver 邱 · 7.7 m Box · Just now',
  );
  await expectAccessible(driverPage);
});

test('return loads are those that head back from the destination', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver } = await scenario.createDeal({ stage: 'in_transit' });
  const origin = createPlaceRef(CITY_CODES.changsha);
  const returnLoad = await postUniqueLoad(scenario, shipper, {
    origin,
    dest: createPlaceRef(CITY_CODES.guangzhou),
  });
  const onwardLoad = await postUniqueLoad(scenario, shipper, {
    origin,
    dest: createPlaceRef(CITY_CODES.beijing),
  });
  const page = await openPhone(driver);

  await getButton(page, 'Find return loads').click();

  const screen = page.getByTestId('return-loads-screen');
  await expect(getLoadCard(screen, returnLoad)).toBeVisible();
  await expect(getLoadCard(screen, onwardLoad)).toHaveCount(0);
  await expectAccessible(page);
});

test('a suspended driver is not asked to become available', async ({ scenario, openPhone }) => {
  const driver = await scenario.createDriver();
  const page = await openPhone(driver);
  const prompt = page.getByText('Turn on Available');
  await expect(prompt).toBeVisible();

  await suspendUser(await scenario.getStaff(), driver);

  await expect(page.getByText('Your account is suspended.')).toBeVisible();
  await expect(prompt).toBeHidden();
});
