import type { Locator, Page } from '@playwright/test';
import { expect, type Scenario } from '../support';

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

/** Restarts the app after the server has stored the message, and before its reply arrives. */
export async function sendMessageAndRestart(screen: Locator, text: string): Promise<void> {
  const page = screen.page();
  // An intercepted request would fail during the reload, which a killed app never sees.
  const call = await page.evaluateHandle((sentText) => {
    const state = { isStored: false };
    const fetchResponse = window.fetch;
    window.fetch = async (url, options) => {
      const response = await fetchResponse(url, options);
      if (!String(options?.body).includes(sentText)) return response;
      state.isStored = response.ok;
      return new Promise(() => {});
    };
    return state;
  }, text);
  await screen.getByRole('textbox').fill(text);
  await getButton(screen, 'Send').click();
  await expect.poll(() => call.jsonValue()).toEqual({ isStored: true });
  await page.reload();
}
