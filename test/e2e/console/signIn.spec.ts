import type { Page } from '@playwright/test';
import type { Scenario } from '../support';
import { expect, expectAccessible, generatePhone, test } from '../support';

async function signInByCode(page: Page, scenario: Scenario, phone: string) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('We sent a code')).toBeVisible();
  await page.getByLabel('Code').fill(await scenario.readLatestCode(phone));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a staff session lasts as long as its tab', async ({ scenario, openConsole }) => {
  const staff = await scenario.createStaff();
  const page = await openConsole();
  await signInByCode(page, scenario, staff.phone);
  await expect(page.getByRole('heading', { name: 'Reviews' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Reviews' })).toBeVisible();

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByLabel('Phone number')).toBeVisible();
  await expectAccessible(secondTab);
});

test('a number without the staff role is told so', async ({ scenario, openConsole }) => {
  const page = await openConsole();
  await signInByCode(page, scenario, generatePhone());

  await expect(page.getByRole('alert')).toContainText('This number has no staff access');
  await expect(page.getByRole('navigation')).toBeHidden();
});
