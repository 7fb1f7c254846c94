import { collections } from '@camelbell/domain';
import { dropNextReply, expect, expectAccessible, test } from '../support';
import {
  getField,
  getStopButton,
  getSubmitButton,
  listLoadsAfterSubmit,
  openLoadForm,
  pasteMessage,
  searchStop,
  trackEffort,
} from './steps';

const MESSAGE = '后天上午 临沂到合肥 板材15吨 9米6平板 180一吨';

let shipper;

test.beforeEach(async ({ scenario }) => {
  shipper = await scenario.createShipper();
});

test('a repeat takes three taps from Home', async ({ openPhone, scenario }) => {
  await scenario.postLoad(shipper, { target_price_cny: 2000, cargo_value_cny: 100_000 });
  const page = await openPhone(shipper);
  const readEffort = await trackEffort(page);
  const form = await openLoadForm(page);
  await form.getByRole('button', { name: 'Foshan → Changsha' }).click();
  await expect(form.getByText('Total ¥2,130')).toBeVisible();
  await getSubmitButton(page).click();

  const [, load] = await listLoadsAfterSubmit(page, scenario, shipper);
  expect(load).toMatchObject({ weight_t: 10, target_price_cny: 2000, insured: true });
  expect(await readEffort()).toEqual({ tapCount: 3, textEditCount: 0 });
});

test('a pasted message takes three taps from Home and no typing', async ({
  openPhone,
  scenario,
}) => {
  const page = await openPhone(shipper);
  const readEffort = await trackEffort(page);
  const form = await openLoadForm(page);
  await pasteMessage(page, MESSAGE);
  await expect(form.getByText('¥180/t × 15 t = ¥2,700').first()).toBeInViewport();
  await expect(form.getByText('Filled for you')).toHaveCount(8);
  await expectAccessible(page);
  expect(await scenario.listDocuments(collections.loads, { shipper_id: shipper.id })).toEqual([]);
  await getSubmitButton(page).click();

  expect(await listLoadsAfterSubmit(page, scenario, shipper)).toMatchObject([
    { origin: { code: '371300' }, dest: { code: '340100' }, weight_t: 15, target_price_cny: 2700 },
  ]);
  expect(await readEffort()).toEqual({ tapCount: 3, textEditCount: 0 });
});

test('a message with two loads fills the form from the chosen one', async ({ openPhone }) => {
  const page = await openPhone(shipper);
  await openLoadForm(page);
  await pasteMessage(page, '1.成都到重庆 百货10吨\n2.成都到贵阳 运费5000');
  const secondLoad = page.getByRole('button', { name: '成都到贵阳' });
  await expect(page.getByText('This message has several loads')).toBeVisible();
  await expectAccessible(page);

  await secondLoad.click();

  await expect(getField(page, 'Target price')).toHaveValue('5000');
  await expect(getField(page, 'Weight')).toHaveValue('');
});

test('values are read as people type them, also after a paste is undone', async ({
  openPhone,
  scenario,
}) => {
  const page = await openPhone(shipper);
  await openLoadForm(page);
  await pasteMessage(page, MESSAGE);
  await expect(getField(page, 'Weight')).toHaveValue('15');
  await getField(page, 'Weight').fill('８００kg');
  await page.getByRole('radio', { name: 'Other length' }).click();
  await getField(page, 'Truck length').fill('7米6');
  await getField(page, 'Target price').fill('¥2,000');
  await page.getByRole('switch', { name: 'Insure the cargo' }).click();
  await getField(page, 'Cargo value').fill('10万');
  await pasteMessage(page, '东莞到南昌 家具 厢车');
  await expect(getField(page, 'Target price')).toHaveValue('');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByTestId('cost-estimate')).toContainText('¥2,130');
  await getSubmitButton(page).click();

  expect(await listLoadsAfterSubmit(page, scenario, shipper)).toMatchObject([
    { weight_t: 0.8, min_length_m: 7.6, target_price_cny: 2000, insured: true },
  ]);
});

test('a lost reply, a restart and an edit still make one load', async ({ openPhone, scenario }) => {
  const page = await openPhone(shipper);
  await openLoadForm(page);
  await pasteMessage(page, MESSAGE);
  await dropNextReply(page, 'postLoad');
  await getSubmitButton(page).click();
  await expect(page.getByRole('button', { name: 'View load' })).toBeVisible();

  await page.reload();
  await openLoadForm(page);
  await getField(page, 'Weight').fill('16');
  await getSubmitButton(page).click();
  await page.getByRole('button', { name: 'Apply my changes to it' }).click();

  expect(await listLoadsAfterSubmit(page, scenario, shipper)).toMatchObject([{ weight_t: 16 }]);
});

test('an edit that ends quotes asks first', async ({ openPhone, scenario }) => {
  await scenario.quoteLoad(await scenario.createDriver(), await scenario.postLoad(shipper));
  const page = await openPhone(shipper);
  await page.getByRole('button', { name: /Foshan.*Changsha/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await getField(page, 'Weight').fill('12');
  await getSubmitButton(page).click();
  await expect(page.getByRole('heading', { name: 'End the open quote?' })).toBeVisible();
  await page.getByTestId('dialog-confirm').click();

  expect(await listLoadsAfterSubmit(page, scenario, shipper)).toMatchObject([
    { weight_t: 12, revision: 2, quote_count: 0 },
  ]);
});

test('Post again keeps the draft in progress', async ({ openPhone, scenario }) => {
  const load = await scenario.postLoad(shipper);
  const page = await openPhone(shipper);
  await openLoadForm(page);
  await getField(page, 'Cargo').fill('Glass');
  await page.getByRole('button', { name: 'Back' }).click();
  await page
    .getByRole('button', { name: /Foshan.*Changsha/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await shipper.call('cancelLoad', { load_id: load.id });
  await page.getByRole('button', { name: 'Post again' }).click();
  await getSubmitButton(page).click();
  expect(await listLoadsAfterSubmit(page, scenario, shipper)).toMatchObject([
    { status: 'cancelled' },
    { status: 'open', cargo_name: load.cargo_name },
  ]);

  await page.reload();
  await openLoadForm(page);
  await expect(getField(page, 'Cargo')).toHaveValue('Glass');
});

test('a pasted address is pinned, saved and removed', async ({ openPhone, scenario }) => {
  const listSavedPlaces = () => scenario.listDocuments(collections.savedPlaces(shipper.id));
  const page = await openPhone(shipper);
  await openLoadForm(page);
  await searchStop(page, 'Origin', '浙江省宁波市北仑区富春江路88号');
  const result = page.getByRole('button', { name: 'Beilun, Ningbo Zhejiang' });
  await expect(result).toBeVisible();
  await expectAccessible(page);
  await result.click();
  await page.getByRole('button', { name: 'Map pin' }).click();
  await page.getByRole('dialog').getByTestId('map').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use this pin' }).click();
  await page.getByRole('switch', { name: 'Add to saved places' }).click();
  await getField(page, 'Name').fill('Port depot');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use this place' }).click();
  await expect(getStopButton(page, 'Origin')).toContainText('富春江路88号');
  expect(await listSavedPlaces()).toMatchObject([
    { label: 'Port depot', place: { code: '330206', address: '富春江路88号', pinned: true } },
  ]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('tab-Me').click();
  await page.getByRole('button', { name: 'Saved places' }).click();
  const removeButton = page.getByRole('button', { name: 'Remove Port depot' });
  await expect(removeButton).toBeVisible();
  await expectAccessible(page);
  await removeButton.click();
  await page.getByTestId('dialog-confirm').click();
  await expect.poll(listSavedPlaces).toEqual([]);
});

test('Back asks before it discards a typed street address', async ({ openPhone }) => {
  const page = await openPhone(shipper);
  await openLoadForm(page);
  await searchStop(page, 'Origin', 'Foshan');
  await page.getByRole('dialog').getByText('Foshan', { exact: true }).click();
  await getField(page, 'Street address').fill('季华西路68号');

  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(getField(page, 'Street address')).toHaveValue('季华西路68号');
});
