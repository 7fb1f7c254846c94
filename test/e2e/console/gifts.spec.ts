import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import { dropNextReply, expect, expectAccessible, test } from '../support';
import { openSection } from './steps';

test('saving again after a lost reply adds the gift once', async ({ scenario, openConsole }) => {
  const name_en = `Gloves ${randomUUID().slice(0, 8)}`;
  const page = await openConsole(await scenario.getStaff());
  await openSection(page, 'Gifts');
  await page.getByLabel('Chinese name').fill('手套');
  await page.getByLabel('English name').fill(name_en);
  await page.getByLabel('Cost in points').fill('1,200');
  await page.getByLabel('Stock').fill('5');
  await page.getByLabel('Reason').fill('新品');

  await dropNextReply(page, 'saveGift');
  await page.getByRole('button', { name: 'Save gift' }).click();
  await expect(page.getByRole('alert')).toContainText('The service did not answer');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save gift' }).click();

  await expect(page.getByText('Gift saved')).toBeVisible();
  expect(await scenario.listDocuments(collections.gifts, { name_en })).toMatchObject([
    { points_cost: 1200, stock: 5 },
  ]);
});
