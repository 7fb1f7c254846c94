import { collections } from '@camelbell/domain';
import { getButton } from '../bargaining/steps';
import {
  dropNextReply,
  dropNextRequest,
  expect,
  expectAccessible,
  generateCardNumber,
  test,
} from '../support';
import { createFundedDriver, openWithdrawForm, saveCard, submitWithdrawal } from './steps';

test(
  'check 9: withdrawing ¥500 costs nothing and empties the balance',
  { tag: '@acceptance' },
  async ({ scenario, openPhone }) => {
    const page = await openPhone(await createFundedDriver(scenario));
    const form = await openWithdrawForm(page);
    await getButton(form, 'All').click();
    await form.getByLabel('Card number').fill(generateCardNumber());
    await expect(form.getByTestId('withdrawal-fee')).toHaveText('Fee¥0');
    await expectAccessible(page);

    await getButton(form, 'Withdraw ¥500').click();

    await expect(page.getByTestId('withdrawal-result')).toContainText('-¥500Done');
    await expectAccessible(page);
    await getButton(page, 'Back to wallet').click();
    await expect(page.getByTestId('wallet-available')).toHaveText('¥0');
  },
);

test('a withdrawal whose reply is lost shows its result instead of a retry', async ({
  scenario,
  openPhone,
}) => {
  const driver = await createFundedDriver(scenario);
  await saveCard(driver);
  const page = await openPhone(driver);
  await dropNextReply(page, 'withdrawBalance');

  await submitWithdrawal(page, 200);

  await expect(page.getByTestId('withdrawal-result')).toContainText('-¥200Done');
  expect((await scenario.getDocument(collections.wallets, driver.id)).available_cny).toBe(300);
});

test('a delayed request and its retry after a restart withdraw once', async ({
  scenario,
  openPhone,
}) => {
  const driver = await createFundedDriver(scenario);
  await saveCard(driver);
  const page = await openPhone(driver);
  await dropNextRequest(page, 'withdrawBalance');
  const firstRequest = page.waitForRequest(
    (request) => (request.postData() ?? '').includes('withdrawBalance'),
    { timeout: 0 },
  );
  await submitWithdrawal(page, 200);
  await expect(page.getByText('may or may not have gone through')).toBeVisible();
  await page.reload();
  await submitWithdrawal(page, 100);
  await expect(page.getByTestId('withdrawal-result')).toContainText('-¥100Done');

  const delayedCall = driver.call(
    'withdrawBalance',
    (await firstRequest).postDataJSON().data.input,
  );

  await expect(delayedCall).rejects.toThrow('request_id_reused');
  expect((await scenario.getDocument(collections.wallets, driver.id)).available_cny).toBe(400);
});
