import { randomUUID } from 'node:crypto';
import type { Load, LoadInput } from '@camelbell/domain';
import type { Locator, Page } from '@playwright/test';
import type { Account, Scenario } from '../support';

export async function createParties(scenario: Scenario) {
  const [shipper, driver] = await Promise.all([scenario.createShipper(), scenario.createDriver()]);
  return { shipper, driver };
}

/** All tests share one board, so a load is identified by a unique cargo name. */
export function postUniqueLoad(
  scenario: Scenario,
  shipper: Account,
  overrides: Partial<LoadInput> = {},
): Promise<Load> {
  return scenario.postLoad(shipper, {
    cargo_name: `Lot ${randomUUID().slice(0, 6)}`,
    ...overrides,
  });
}

export function getLoadCard(screen: Locator, load: Load): Locator {
  return screen.getByTestId('board-card').filter({ hasText: load.cargo_name });
}

export async function openBoard(page: Page): Promise<Locator> {
  await page.getByTestId('tab-Board').click();
  return page.getByTestId('board-screen');
}

/** Opens a recently posted load from the board. */
export async function openDriverLoad(page: Page, load: Load): Promise<Locator> {
  await getLoadCard(await openBoard(page), load)
    .getByText(load.cargo_name)
    .click();
  return page.getByTestId('driver-load-screen');
}

export async function selectRegion(page: Page, regionName: string): Promise<void> {
  const dialog = page.getByRole('dialog');
  await dialog.locator('input').fill(regionName);
  await dialog
    .getByRole('button', { name: new RegExp(`^${regionName}`) })
    .first()
    .click();
}
