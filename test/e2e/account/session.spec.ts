import { getButton } from '../bargaining/steps';
import { getField, openLoadForm } from '../posting/steps';
import { expect, expectAccessible, setOffline, stackPorts, test } from '../support';
import { openMeRow, readDeviceStorage, signIn, waitForCacheSave } from './steps';

const CARGO_NAME = 'Glazed roof tiles';

let shipper;
let page;

test.beforeEach(async ({ scenario, openPhone }) => {
  shipper = await scenario.createShipper();
  await scenario.postLoad(shipper, { cargo_name: CARGO_NAME });
  page = await openPhone(shipper);
  await page.getByTestId('load-card').waitFor();
  await waitForCacheSave(page);
});

test('a second account on the same phone finds nothing of the first', async ({ scenario }) => {
  const secondShipper = await scenario.createShipper();
  const form = await openLoadForm(page);
  await getField(page, 'Cargo').fill(`${CARGO_NAME}, draft`);
  await getButton(form, 'Back').click();

  await openMeRow(page, 'Sign out');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await signIn(page, secondShipper.phone);

  await expect(page.getByText('No loads yet – post your first load')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(new RegExp(`${shipper.id}|${CARGO_NAME}`));
});

test('an offline restart shows the last-seen loads', async () => {
  await setOffline(page, true);
  await page.reload();

  await expect(page.getByTestId('load-card')).toContainText(CARGO_NAME);
  await expectAccessible(page);
});

test('a server error is not shown as offline and signs nobody out', async () => {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(
    (url) => Number(url.port) === stackPorts.functions,
    (route) => route.fulfill({ status: 500, headers, json: { error: { status: 'INTERNAL' } } }),
  );
  await page.reload();

  await expect(page.getByTestId('unreachable-banner')).toContainText('Cannot reach the service');
  await expect(page.getByTestId('load-card')).toContainText(CARGO_NAME);
});
