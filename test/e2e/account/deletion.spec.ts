import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import { getButton } from '../bargaining/steps';
import { createFundedDriver, saveCard } from '../escrow/steps';
import { expect, expectAccessible, test } from '../support';
import { openMeRow, readDeviceStorage, waitForCacheSave } from './steps';

test('an open order blocks deletion and links to the order', async ({ scenario, openPhone }) => {
  const { shipper } = await scenario.createDeal({ stage: 'paid_escrow' });
  const page = await openPhone(shipper);
  await openMeRow(page, 'Delete account');
  const screen = page.getByTestId('delete-account-screen');

  await expect(screen).toContainText('Your account cannot be deleted yet.');
  await expect(getButton(screen, 'Delete account')).toBeDisabled();
  await expectAccessible(page);
  await getButton(screen, /^Finish your open order/).click();
  await expect(page.getByTestId('order-screen')).toBeVisible();
});

test('deletion states a balance under ¥10 before giving it up', async ({ scenario, openPhone }) => {
  const driver = await createFundedDriver(scenario);
  const { card } = await saveCard(driver);
  const withdrawal = { request_id: randomUUID(), amount_cny: 493, card_id: card.id };
  await driver.call('withdrawBalance', withdrawal);
  const page = await openPhone(driver);
  await openMeRow(page, 'Delete account');

  await getButton(page.getByTestId('delete-account-screen'), 'Delete account').click();
  await getButton(page, 'Give up ¥7 and delete').click();

  await expect(page.getByTestId('toast')).toContainText('Your account was deleted');
  expect((await scenario.getDocument(collections.users, driver.id)).deleted_at).not.toBeNull();
});

test('an account deleted elsewhere is cleared from this phone', async ({ scenario, openPhone }) => {
  const shipper = await scenario.createShipper();
  const page = await openPhone(shipper);
  await page.getByTestId('tab-Me').waitFor();
  await waitForCacheSave(page);

  await shipper.call('deleteAccount', { forfeit_cny: 0 });

  await expect(getButton(page, 'Get code')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(shipper.id);
});
