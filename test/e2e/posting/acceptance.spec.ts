import { collections, formatInteger, toPlaceRef } from '@camelbell/domain';
import { expect, expectAccessible, setOffline, test } from '../support';
import {
  fillCargo,
  getField,
  getStopButton,
  getSubmitButton,
  listLoadsAfterSubmit,
  openLoadForm,
  pasteMessage,
  pickStop,
  searchStop,
} from './steps';

const ACCEPTANCE = { tag: '@acceptance' };

test('check 1: posting needs verification', ACCEPTANCE, async ({ openPhone, scenario }) => {
  const shipper = await scenario.createShipper({ verify_status: 'unverified' });
  const page = await openPhone(shipper);
  await openLoadForm(page);
  await pasteMessage(page, '东莞到南昌 家具8吨 厢车');
  await expect(getField(page, 'Weight')).toHaveValue('8');
  await getSubmitButton(page).click();

  await expect(page.getByRole('heading', { name: 'Finish verification first' })).toBeVisible();
  await expectAccessible(page);
  expect(await scenario.listDocuments(collections.loads, { shipper_id: shipper.id })).toEqual([]);
});

test(
  'check 2: a valid post is open and on the driver board',
  ACCEPTANCE,
  async ({ openPhone, scenario }) => {
    const shipper = await scenario.createShipper();
    const cargoName = `Tiles ${shipper.id.slice(0, 6)}`;
    const page = await openPhone(shipper);
    await openLoadForm(page);
    await pickStop(page, 'Origin', 'Foshan');
    await pickStop(page, 'Destination', 'Wuhan');
    await fillCargo(page);
    await getField(page, 'Cargo').fill(cargoName);
    await expect(page.getByTestId('route-estimate')).toContainText('km');
    const estimateText = await page.getByTestId('route-estimate').innerText();
    await getSubmitButton(page).click();

    const [load] = await listLoadsAfterSubmit(page, scenario, shipper);
    expect(load).toMatchObject({ status: 'open', weight_t: 10 });
    await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
    const route = await shipper.call('estimateRoute', {
      origin: toPlaceRef(load.origin),
      dest: toPlaceRef(load.dest),
    });
    const [, hours, minutes = 0] = /(\d+) h(?: (\d+) min)?/.exec(estimateText) ?? [];
    expect(estimateText).toContain(`≈ ${formatInteger(Math.round(route.distance_km))} km`);
    expect(Number(hours) * 60 + Number(minutes)).toBe(route.duration_min);

    const driverPage = await openPhone(await scenario.createDriver());
    await driverPage.getByTestId('tab-Board').click();
    await expect(driverPage.getByRole('button', { name: cargoName })).toBeVisible();
  },
);

test('check 3: a weight of 0 is refused inline', ACCEPTANCE, async ({ openPhone, scenario }) => {
  const page = await openPhone(await scenario.createShipper());
  const form = await openLoadForm(page);
  await expect(
    form.getByText('Still needed: origin, destination, cargo, weight, truck type'),
  ).toBeVisible();
  await expect(form.getByRole('alert')).toHaveCount(0);
  await pasteMessage(page, '东莞到南昌 家具8吨 厢车');
  await expect(getSubmitButton(page)).toBeEnabled();
  await getField(page, 'Weight').fill('0');

  await expect(form.getByRole('alert')).toHaveText('The weight must be more than 0.');
  await expect(getSubmitButton(page)).toBeDisabled();
  await expectAccessible(page);
});

test(
  'check 11: an offline draft survives a restart',
  ACCEPTANCE,
  async ({ openPhone, scenario }) => {
    const shipper = await scenario.createShipper();
    await scenario.postLoad(shipper);
    const page = await openPhone(shipper);
    const form = await openLoadForm(page);
    await expect(form.getByText('Recent routes')).toBeVisible();
    // The cache is saved at most once a second.
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('verify_status'));
    await setOffline(page, true);
    await searchStop(page, 'Origin', 'foshan');
    await page.getByRole('dialog').getByRole('button', { name: 'Foshan Guangdong' }).click();
    await searchStop(page, 'Destination', '武汉江夏区庙山工业园');
    await page.getByRole('button', { name: /^Keep/ }).click();
    await fillCargo(page);

    await page.reload();
    await openLoadForm(page);
    await expect(getStopButton(page, 'Origin')).toContainText('Foshan');
    await expect(getStopButton(page, 'Destination')).toContainText('武汉江夏区庙山工业园');
    await expect(getField(page, 'Weight')).toHaveValue('10');
    await getSubmitButton(page).click();
    await expect(form.getByText('You are offline, so nothing was posted')).toBeVisible();
    await expect(form.getByTestId('offline-banner')).toBeVisible();

    await setOffline(page, false);
    await expect(getStopButton(page, 'Destination')).toContainText('Jiangxia, Wuhan');
    await expect(page.getByTestId('route-estimate')).toContainText('km');
    expect(
      await scenario.listDocuments(collections.loads, { shipper_id: shipper.id }),
    ).toHaveLength(1);
  },
);
