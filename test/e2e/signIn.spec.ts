import { readSentCode, requestCode, submitCode } from './account/steps';
import {
  dropNextReply,
  expect,
  expectAccessible,
  generatePhone,
  test,
  toNationalNumber,
} from './support';

test('a new number signs in with its SMS code and chooses a role', async ({ openPhone }) => {
  const page = await openPhone();
  const phone = generatePhone();
  await requestCode(page, toNationalNumber(phone));
  const code = await readSentCode(page, phone);
  await expectAccessible(page);
  await submitCode(page, code);
  await page.getByRole('radio', { name: 'Driver' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue as a driver' }).click();
  await page.getByTestId('verification-screen').getByRole('button', { name: 'Later' }).click();
  await expect(page.getByTestId('driver-home')).toBeVisible();
});

test('a short number gets an inline error that goes once it is complete', async ({ openPhone }) => {
  const page = await openPhone();
  await requestCode(page, '1390013');
  await expect(page.getByText('Too few digits')).toBeVisible();
  await requestCode(page, generatePhone());
  await expect(page.getByText('We sent a code')).toBeVisible();
});

test('a wrong code shows the attempts left', async ({ openPhone }) => {
  const page = await openPhone();
  const phone = generatePhone();
  await requestCode(page, phone);
  const code = await readSentCode(page, phone);
  await submitCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Wrong code. 4 attempts left.')).toBeVisible();
});

test('a lost reply keeps the number, and the retry leads to the code', async ({ openPhone }) => {
  const page = await openPhone();
  const typedPhone = toNationalNumber(generatePhone());
  await dropNextReply(page, 'requestCode');
  await requestCode(page, typedPhone);
  await expect(page.getByText('Cannot reach the service')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue(typedPhone);
  await page.getByRole('button', { name: 'Get code' }).click();
  await expect(page.getByText(/Resend in \d+ s/)).toBeVisible();
});

test('the chosen language survives a restart', async ({ openPhone }) => {
  const page = await openPhone();
  await page.getByText('简体中文').click();
  await page.reload();
  await expect(page.getByRole('button', { name: '获取验证码' })).toBeVisible();
});
