import { randomUUID } from 'node:crypto';
import { getButton } from '../bargaining/steps';
import { getField } from '../posting/steps';
import { callControl, expect, expectAccessible, generatePlate, test } from '../support';
import { fillIdDocument, fillTruck, openMeRow, openVerification, readDeviceStorage } from './steps';

test('a rejected driver resubmits a prefilled form', async ({ scenario, openPhone }) => {
  const driver = await scenario.createDriver({ verify_status: 'rejected' });
  const page = await openPhone(driver);
  const screen = await openVerification(page);
  await expect(screen).toContainText('证件照片模糊，请重新拍摄');
  await expect(getField(page, 'Legal name')).toHaveValue(driver.legal_name);
  await expect(getField(page, 'Plate number')).toHaveValue(driver.truck.plate);

  await fillIdDocument(page, driver.id_number);
  await expectAccessible(page);
  await getButton(screen, 'Submit again').click();

  await expect(screen).toContainText('Your details are being reviewed');
  await expectAccessible(page);
});

test('a restart behind the photo picker restores all but the ID number', async ({
  scenario,
  openPhone,
}) => {
  const shipper = await scenario.createShipper({ verify_status: 'unverified' });
  const device = `test-${randomUUID()}`;
  const page = await openPhone(shipper, { device });
  await openVerification(page);
  await getField(page, 'Legal name').fill(shipper.legal_name);
  await fillIdDocument(page, shipper.id_number);
  await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose photo').click()]);

  await callControl('updateDeviceState', { device, patch: { has_pending_photo: true } });
  await page.reload();

  await expect(getField(page, 'Legal name')).toHaveValue(shipper.legal_name);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  // `/9j/` starts every base64 JPEG.
  expect(await readDeviceStorage(page)).not.toMatch(new RegExp(`${shipper.id_number}|/9j/`));
});

test('a new truck waits for review beside the current one', async ({ scenario, openPhone }) => {
  const driver = await scenario.createDriver();
  const plate = generatePlate();
  const page = await openPhone(driver);
  await openMeRow(page, 'My truck');
  await getButton(page, 'Change truck').click();

  await fillTruck(page, { plate, truck_type: 'stake', length_m: 13, capacity_t: 32 });
  await getButton(page, 'Take photo').click();
  await expectAccessible(page);
  await getButton(page, 'Submit for review').click();

  await expect(page.getByTestId('vehicle-change-screen')).toHaveCount(0);
  await expect(page.getByTestId('pending-truck')).toContainText(plate);
  await expect(page.getByTestId('verified-truck')).toContainText(driver.truck.plate);
  await expectAccessible(page);
});
