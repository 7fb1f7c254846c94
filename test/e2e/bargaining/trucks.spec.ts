import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import { CITY_CODES, expect, expectAccessible, test, type Scenario } from '../support';
import { getButton, openLoadDetail } from './steps';

async function createLoadAndFamiliarTruck(scenario: Scenario) {
  const [shipper, driver] = await Promise.all([scenario.createShipper(), scenario.createDriver()]);
  const source = { kind: 'plate', plate: driver.truck.plate } as const;
  await shipper.call('addFamiliarTruck', { request_id: randomUUID(), source });
  return { shipper, driver, load: await scenario.postLoad(shipper) };
}

test(
  'check 10: adding a familiar truck again says "Already in your list"',
  { tag: '@acceptance' },
  async ({ scenario, openPhone }) => {
    const { shipper, driver } = await createLoadAndFamiliarTruck(scenario);
    const page = await openPhone(shipper);
    await getButton(await openLoadDetail(page), 'Invite a familiar truck').click();
    await expect(page.getByTestId('familiar-truck')).toContainText(driver.truck.plate);

    await getButton(page, 'Add a truck').click();
    await page.getByLabel('Plate number').fill(driver.truck.plate);
    await getButton(page, 'Add').click();

    await expect(page.getByText('Already in your list', { exact: true })).toBeVisible();
    expect(await scenario.listDocuments(collections.familiarTrucks(shipper.id))).toHaveLength(1);
    await expectAccessible(page);
  },
);

test('the shipper invites an available truck that fits her load', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver, load } = await createLoadAndFamiliarTruck(scenario);
  await driver.call('publishAvailability', { code: CITY_CODES.guangzhou });
  const page = await openPhone(shipper);
  await page.getByTestId('tab-Shipments').click();
  const loadCard = page.getByTestId('shipments-screen').getByTestId('load-card');
  await expect(loadCard).toBeVisible();
  await expectAccessible(page);
  await loadCard.click();

  const firstMatch = page.getByTestId('matching-truck').first();
  await getButton(firstMatch, 'Invite').click();

  await expect(firstMatch).toContainText('Invited');
  expect(await scenario.listDocuments(collections.threads, { load_id: load.id })).toMatchObject([
    { driver_id: driver.id, status: 'invited' },
  ]);
});
