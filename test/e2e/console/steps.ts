import type { Locator, Page } from '@playwright/test';
import { expect } from '../support';

/** Steps in the English console. */

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation').getByRole('link', { name }).click();
}

/** Loads further pages of the current list until `item` appears. */
export async function loadUntilVisible(page: Page, item: Locator): Promise<Locator> {
  const loadMoreButton = page.getByRole('button', { name: 'Load more' });
  await expect(async () => {
    if (await loadMoreButton.isVisible()) await loadMoreButton.click({ timeout: 1000 });
    await expect(item).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  return item;
}

export async function openReview(page: Page, legalName: string): Promise<void> {
  await page.getByRole('button', { name: 'Refresh' }).click();
  const link = await loadUntilVisible(page, page.getByRole('link', { name: legalName }).last());
  await link.click();
  await expect(page.getByRole('heading', { name: legalName })).toBeVisible();
}

export async function approveIdentity(page: Page, legalName: string, idNumber: string) {
  await openReview(page, legalName);
  await page.getByLabel('ID number on the photo').fill(idNumber);
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText(`Approved: ${legalName}`)).toBeVisible();
}
