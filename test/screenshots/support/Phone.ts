import type { Language } from '@camelbell/domain';
import type { Locator, Page } from '@playwright/test';
import { i18n } from '../../../mobile/src/shared/i18n/i18n';
import { setOffline } from '../../e2e/support';
import type { FlowOutput } from './output';

export const SMALL_VIEWPORT = { width: 360, height: 740 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
const TALL_VIEWPORT = { width: 360, height: 2220 };
/** Sheets and lists animate and measure in JavaScript, which Playwright cannot wait for. */
const LAYOUT_DELAY_MS = 600;
/** Excludes spinners, because a list that has more pages always ends with one. */
const SKELETON_SELECTOR = '[role="progressbar"]:not([aria-valuemax])';
const HIDE_SMS_BANNER_CSS = '[aria-label="Incoming SMS"] { display: none }';

type AriaRole = Parameters<Page['getByRole']>[0];

interface CaptureOptions {
  /** Also saves the content unscrolled. */
  tall?: boolean;
  /** Also saves the dark theme. */
  dark?: boolean;
  /** Waits for a loading skeleton to appear. By default, waits until there is none. */
  loading?: boolean;
}

/** Drives the app by message key, so that one spec serves both languages. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly language: Language,
    private readonly output: FlowOutput,
  ) {}

  translateKey(key: string, values = {}): string {
    const options = { lng: this.language, ...values };
    if (!i18n.exists(key, options)) throw new Error(`No ${this.language} message has key ${key}`);
    return i18n.t(key as never, options);
  }

  /** Matches a name that starts with the message. The last match is on the topmost layer. */
  getControl(role: AriaRole, key: string, values = {}): Locator {
    const escapedLabel = this.translateKey(key, values).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedLabel}($|[ ,，])`) }).last();
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getByText(key: string): Locator {
    return this.page.getByText(this.translateKey(key)).filter({ visible: true }).last();
  }

  tapControl(role: AriaRole, key: string): Promise<void> {
    return this.getControl(role, key).click();
  }

  tapButton(key: string, values = {}): Promise<void> {
    return this.getControl('button', key, values).click();
  }

  /** For a button whose name also starts the names of other buttons. */
  tapExactButton(key: string): Promise<void> {
    const name = this.translateKey(key);
    return this.page.getByRole('button', { name, exact: true }).last().click();
  }

  tapTestId(testId: string): Promise<void> {
    return this.getByTestId(testId).first().click();
  }

  fillField(key: string, text: string): Promise<void> {
    return this.getControl('textbox', key).fill(text);
  }

  scrollToTestId(testId: string): Promise<void> {
    return this.getByTestId(testId).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
  }

  goBack(): Promise<void> {
    return this.tapExactButton('actions.back');
  }

  async goOffline(): Promise<void> {
    await setOffline(this.page, true);
    await this.waitForTestId('offline-banner');
  }

  async goOnline(): Promise<void> {
    await setOffline(this.page, false);
    await this.getByTestId('offline-banner').waitFor({ state: 'hidden' });
  }

  /** Pastes into the open load form through the clipboard. */
  async pasteMessage(message: string): Promise<void> {
    await this.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await this.page.evaluate((text) => navigator.clipboard.writeText(text), message);
    await this.tapButton('postLoad:paste.title');
  }

  waitForRouteEstimate(): Promise<void> {
    return this.getByTestId('route-estimate').filter({ hasText: /\d/ }).waitFor();
  }

  waitForTestId(testId: string): Promise<void> {
    return this.getByTestId(testId).first().waitFor();
  }

  waitForText(key: string): Promise<void> {
    return this.getByText(key).waitFor();
  }

  /** Saves the state at both widths. */
  async capture(stateName: string, { tall, dark, loading }: CaptureOptions = {}): Promise<void> {
    const skeleton = this.page.locator(SKELETON_SELECTOR).filter({ visible: true }).first();
    await skeleton.waitFor({ state: loading ? 'visible' : 'hidden' });
    const getFilePath = this.output.addState(stateName);
    await this.takeScreenshot(getFilePath('360'));
    if (dark) {
      await this.page.emulateMedia({ colorScheme: 'dark' });
      await this.takeScreenshot(getFilePath('dark'));
      await this.page.emulateMedia({ colorScheme: 'light' });
    }
    await this.page.setViewportSize(LARGE_VIEWPORT);
    await this.takeScreenshot(getFilePath('430'));
    if (tall) {
      await this.page.setViewportSize(TALL_VIEWPORT);
      await this.takeScreenshot(getFilePath('tall'));
    }
    await this.page.setViewportSize(SMALL_VIEWPORT);
  }

  async takeScreenshot(filePath?: string): Promise<Buffer> {
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    return this.page.screenshot({ path: filePath, style: HIDE_SMS_BANNER_CSS });
  }
}
