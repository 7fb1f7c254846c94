import type { Locator, Page } from '@playwright/test';
import type { Scenario } from '../support';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** An open load with a target price of ¥2,000, on which one driver has quoted ¥2,400. */
export async function createQuotedLoad(scenario: Scenario) {
  const [shipper, driver] = await Promise.all([scenario.createShipper(), scenario.createDriver()]);
  const load = await scenario.postLoad(shipper, { target_price_cny: 2000 });
  const offer = await scenario.quoteLoad(driver, load, 2400);
  return { shipper, driver, load, offer };
}

/** Opens the shipper's only load from Home. */
export async function openLoadDetail(page: Page): Promise<Locator> {
  await page.getByTestId('load-card').click();
  return page.getByTestId('load-detail-screen');
}

/** Opens the user's only thread from Home. */
export async function openThread(page: Page): Promise<Locator> {
  await page.getByTestId('messages-button').click();
  await page.getByTestId('threads-screen').getByTestId('thread-card').click();
  return page.getByTestId('thread-screen');
}
