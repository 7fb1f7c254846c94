import { collections, type Load } from '@camelbell/domain';
import type { Locator, Page } from '@playwright/test';
import { expect, type Account, type Scenario } from '../support';

export async function openLoadForm(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Post load' }).first().click();
  return page.getByTestId('load-form');
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getSubmitButton(page: Page): Locator {
  return page.getByTestId('submit-load');
}

export function getStopButton(page: Page, stopLabel: string): Locator {
  return page.getByTestId('load-form').getByRole('button', { name: new RegExp(`^${stopLabel}`) });
}

export async function searchStop(page: Page, stopLabel: string, text: string): Promise<void> {
  await getStopButton(page, stopLabel).click();
  await getField(page, 'Search places').fill(text);
}

export async function pickStop(page: Page, stopLabel: string, cityName: string): Promise<void> {
  await searchStop(page, stopLabel, cityName);
  await page.getByRole('dialog').getByText(cityName, { exact: true }).click();
  await page.getByRole('button', { name: 'Use this place' }).click();
}

/** Enters 10 t of tiles for a box truck. */
export async function fillCargo(page: Page): Promise<void> {
  await getField(page, 'Cargo').fill('Tiles');
  await getField(page, 'Weight').fill('10');
  await page.getByRole('radio', { name: 'Box' }).click();
}

export async function pasteMessage(page: Page, message: string): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), message);
  await page.getByRole('button', { name: /^Paste (a|another) message/ }).click();
}

/** Returns a function that reads how many taps and text edits the page has had since this call. */
export async function trackEffort(page: Page) {
  const counters = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, textEditCount: 0 };
    addEventListener('pointerdown', () => counts.tapCount++, { capture: true });
    addEventListener('input', () => counts.textEditCount++, { capture: true });
    return counts;
  });
  return () => counters.jsonValue();
}

/** Waits for the form to close, and returns the shipper's loads, oldest first. */
export async function listLoadsAfterSubmit(
  page: Page,
  scenario: Scenario,
  shipper: Account,
): Promise<Load[]> {
  await expect(page.getByTestId('load-form')).toHaveCount(0);
  const loads = await scenario.listDocuments(collections.loads, { shipper_id: shipper.id });
  return loads.sort((first, second) => first.created_at - second.created_at);
}
