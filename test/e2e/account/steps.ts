import type { Truck } from '@camelbell/domain';
import type { Locator, Page } from '@playwright/test';
import { callControl, expect, toNationalNumber } from '../support';

export async function requestCode(page: Page, typedPhone: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(typedPhone);
  await page.getByRole('button', { name: 'Get code' }).click();
}

export async function readSentCode(page: Page, phone: string): Promise<string> {
  await expect(page.getByText('We sent a code')).toBeVisible();
  const [sms] = await callControl('listSms', { phone });
  if (!sms?.code) throw new Error(`No sign-in code was sent to ${phone}`);
  return sms.code;
}

export async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Verification code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signIn(page: Page, phone: string): Promise<void> {
  await requestCode(page, toNationalNumber(phone));
  await submitCode(page, await readSentCode(page, phone));
}

export async function openMeRow(page: Page, name: string): Promise<void> {
  await page.getByTestId('tab-Me').click();
  await page.getByTestId('me-screen').getByRole('button', { name }).click();
}

export async function openVerification(page: Page): Promise<Locator> {
  await page.getByTestId('tab-Me').click();
  await page.getByTestId('profile-card').click();
  return page.getByTestId('verification-screen');
}

export async function fillIdDocument(page: Page, idNumber: string): Promise<void> {
  await page.getByRole('textbox', { name: 'ID number' }).fill(idNumber);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
}

export async function fillTruck(page: Page, truck: Truck): Promise<void> {
  await page.getByRole('textbox', { name: 'Plate number' }).fill(truck.plate);
  await page.getByRole('combobox', { name: 'Truck type' }).selectOption(truck.truck_type);
  await page.getByRole('radio', { name: String(truck.length_m) }).click();
  await page.getByRole('textbox', { name: 'Load capacity' }).fill(String(truck.capacity_t));
}

export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The app throttles cache writes to one a second. A longer timer in the page fires after its own. */
export async function waitForCacheSave(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1200)));
}
