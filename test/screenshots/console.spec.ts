import type { Page } from '@playwright/test';
import { SECTIONS } from '../../console/src/app/sections';
import { test, TYPICAL_LOAD } from './support';

const VIEWPORT = { width: 1280, height: 800 };
/** A page's parts start their queries one after another, so it can be idle in between. */
const RENDER_DELAY_MS = 500;

test('console', async ({ openConsole, scenario, language, output }) => {
  async function capturePage(page: Page, pageName: string) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.locator('[aria-busy="true"]').first().waitFor({ state: 'detached' });
    const getFilePath = output.addState(pageName);
    await page.screenshot({ path: getFilePath('console') });
  }

  await scenario.createDriver({ verify_status: 'pending' });
  await scenario.createDeal({ stage: 'disputed', load: TYPICAL_LOAD });
  const signInPage = await openConsole(null, { language, viewport: VIEWPORT });
  await signInPage.getByRole('textbox').waitFor();
  await capturePage(signInPage, 'sign-in');

  const page = await openConsole(await scenario.getStaff(), { language, viewport: VIEWPORT });
  for (const section of SECTIONS) {
    await page.getByRole('navigation').locator(`[href$="/${section}"]`).click();
    await page.locator(`[href$="/${section}"][aria-current]`).waitFor();
    await capturePage(page, section);
    const firstItem = page.getByRole('main').getByRole('link').first();
    if (!(await firstItem.isVisible())) continue;
    await firstItem.click();
    await capturePage(page, `${section}-detail`);
  }
});
