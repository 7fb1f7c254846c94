import { collections } from '@camelbell/domain';
import { expect, expectAccessible, generateIdNumber, test } from '../support';
import { approveIdentity, openReview, openSection } from './steps';

test('approval needs the ID number that the user submitted', async ({ scenario, openConsole }) => {
  const driver = await scenario.createDriver({ verify_status: 'pending' });
  const page = await openConsole(await scenario.getStaff());
  await openReview(page, driver.legal_name);
  await expect(page.getByAltText('Photo of the ID card')).toBeVisible();

  const otherIdNumber = generateIdNumber();
  await page.getByLabel('ID number on the photo').fill(otherIdNumber);
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('alert')).toContainText('not the number that the user submitted');
  await expect(page.getByLabel('ID number on the photo')).toHaveValue(otherIdNumber);
  await expectAccessible(page);

  await approveIdentity(page, driver.legal_name, driver.id_number);
  expect(await scenario.getDocument(collections.users, driver.id)).toMatchObject({
    verify_status: 'verified',
  });
});

test('a typed reason survives a visit to another page', async ({ scenario, openConsole }) => {
  const shipper = await scenario.createShipper({ verify_status: 'pending' });
  const page = await openConsole(await scenario.getStaff());
  await openReview(page, shipper.legal_name);
  await page.getByLabel('Reason for rejection').fill('照片反光');

  await openSection(page, 'Staff log');
  await expect(page.getByRole('table')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await page.getByRole('button', { name: 'Reject' }).click();

  await expect(page.getByText(`Rejected: ${shipper.legal_name}`)).toBeVisible();
  expect(await scenario.getDocument(collections.users, shipper.id)).toMatchObject({
    reject_reason: '照片反光',
  });
});

test('a decision opens another review, ready for typing', async ({ scenario, openConsole }) => {
  const shipper = await scenario.createShipper({ verify_status: 'pending' });
  await scenario.createShipper({ verify_status: 'pending' });
  const page = await openConsole(await scenario.getStaff());

  await approveIdentity(page, shipper.legal_name, shipper.id_number);

  const idNumberField = page.getByLabel('ID number on the photo');
  await expect(page.getByRole('heading', { name: shipper.legal_name })).toHaveCount(0);
  await expect(idNumberField).toBeFocused();
  await expect(idNumberField).toHaveValue('');
});
