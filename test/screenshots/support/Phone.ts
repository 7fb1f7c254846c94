import path from 'node:path';
import type { Language } from '@camelbell/domain';
import type { Locator, Page } from '@playwright/test';
import { i18n } from '../../../mobile/src/shared/i18n/i18n';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

export const SMALL_VIEWPORT = { width: 360, height: 740 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
const TALL_VIEWPORT = { width: 360, height: 2220 };
/** Sheets and lists animate and measure in JavaScript, which Playwright cannot wait for. */
const LAYOUT_DELAY_MS = 600;
/** Excludes spinners, because a list that has more pages always ends with one. */
const SKELETON_SELECTOR = '[role="progressbar"]:not([aria-valuemax])';
const HIDE_SMS_BANNER_CSS = '[aria-label="Incoming SMS"] { display: none }';

/** Drives the app by message key, so that one spec serves both languages. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly language: Language,
    private readonly getFilePrefix: () => string,
  ) {}

  translate(key: string, values = {}): string {
    return i18n.t(key as never, { lng: this.language, ...values });
  }

  /** The last match is on the topmost screen or dialog. */
  getControl(role: Parameters<Page['getByRole']>[0], key: string, values = {}): Locator {
    const label = this.translate(key, values).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${label}($|[ ,，])`) }).last();
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  tapButton(key: string, values = {}): Promise<void> {
    return this.getControl('button', key, values).click();
  }

  tapTestId(testId: string): Promise<void> {
    return this.getByTestId(testId).first().click();
  }

  fillField(key: string, text: string): Promise<void> {
    return this.getControl('textbox', key).fill(text);
  }

  goBack(): Promise<void> {
    const name = this.translate('actions.back');
    return this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Fills the open load form from the clipboard. */
  async pasteLoad(message: string): Promise<void> {
    await this.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await this.page.evaluate((text) => navigator.clipboard.writeText(text), message);
    await this.tapButton('postLoad:paste.title');
    await this.waitForTestId('route-estimate');
  }

  waitForTestId(testId: string): Promise<void> {
    return this.getByTestId(testId).first().waitFor();
  }

  waitForText(key: string, values = {}): Promise<void> {
    const matches = this.page.getByText(this.translate(key, values));
    return matches.filter({ visible: true }).last().waitFor();
  }

  /** Saves the state at both widths. `tall` adds the unscrolled content, `dark` the dark theme. */
  async capture(
    stateName: string,
    { tall = false, dark = false, loading = false } = {},
  ): Promise<void> {
    const skeleton = this.page.locator(SKELETON_SELECTOR);
    await skeleton
      .filter({ visible: true })
      .first()
      .waitFor({ state: loading ? 'visible' : 'hidden' });
    const fileName = `${this.getFilePrefix()}-${stateName}.png`;
    await this.saveScreenshot('360', fileName);
    if (dark) {
      await this.page.emulateMedia({ colorScheme: 'dark' });
      await this.saveScreenshot('dark', fileName);
      await this.page.emulateMedia({ colorScheme: 'light' });
    }
    await this.page.setViewportSize(LARGE_VIEWPORT);
    await this.saveScreenshot('430', fileName);
    if (tall) {
      await this.page.setViewportSize(TALL_VIEWPORT);
      await this.saveScreenshot('tall', fileName);
    }
    await this.page.setViewportSize(SMALL_VIEWPORT);
  }

  async takeScreenshot(filePath?: string): Promise<Buffer> {
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    return this.page.screenshot({ path: filePath, style: HIDE_SMS_BANNER_CSS });
  }

  private saveScreenshot(variant: string, fileName: string): Promise<Buffer> {
    return this.takeScreenshot(
      path.join(OUTPUT_DIRECTORY, `${this.language}-${variant}`, fileName),
    );
  }
}
