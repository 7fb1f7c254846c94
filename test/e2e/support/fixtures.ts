import { randomUUID } from 'node:crypto';
import type { Language } from '@camelbell/domain';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { test as baseTest, expect } from '@playwright/test';
import { getConsoleUrl, getPhoneUrl } from '../../../dev/control/addresses';
import type { Account, Scenario, StaffAccount } from '../../../dev/scenario';
import { createScenario } from '../../../dev/scenario';
import { createHttpTransport } from '../../../dev/scenario/httpTransport';
import { resetBankBehaviours } from './bank';
import { trackFirestoreListeners } from './firestoreListeners';
import { guardContext } from './guards';
import { callControl, stackPorts } from './stack';

const LOCALES: Record<Language, string> = { zh: 'zh-CN', en: 'en-US' };
const PHONE_VIEWPORT = { width: 390, height: 844 };

interface PageOptions extends BrowserContextOptions {
  /** The device's language. Defaults to English. */
  language?: Language;
}

interface PhoneOptions extends PageOptions {
  /** The name for `updateDeviceState`. Defaults to a unique one. */
  device?: string;
  /** Delivers push messages, whose banners cover part of the screen. Defaults to false. */
  push?: boolean;
}

interface TestFixtures {
  /** Page errors and external requests so far. The test fails unless it ends empty. */
  violations: string[];
  bankReset: void;
  /** Opens `url` in a browser context of its own. */
  openPage(url: string, options?: PageOptions): Promise<Page>;
  /** Opens the app, signed in as `account` or signed out. */
  openPhone(account?: Account | null, options?: PhoneOptions): Promise<Page>;
  openConsole(staff?: StaffAccount | null, options?: PageOptions): Promise<Page>;
  /** Moves the whole stack's clock and runs the sweep. The test must be tagged `@clock`. */
  advanceClock(durationMs: number): Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { scenario: Scenario }>({
  scenario: [
    async ({}, provide) => {
      const transport = await createHttpTransport(stackPorts);
      await provide(createScenario(transport));
      await transport.firestore.terminate();
    },
    { scope: 'worker' },
  ],

  violations: async ({}, provide) => {
    const violations: string[] = [];
    await provide(violations);
    expect(violations).toEqual([]);
  },

  bankReset: [
    async ({}, provide) => {
      await provide();
      await resetBankBehaviours();
    },
    { auto: true },
  ],

  context: async ({ context, violations }, provide) => {
    const removeListeners = await trackFirestoreListeners(context);
    await guardContext(context, violations);
    await provide(context);
    await Promise.all(context.pages().map((page) => page.close()));
    await removeListeners();
  },

  openPage: async ({ browser, violations }, provide) => {
    const contexts: { context: BrowserContext; removeListeners: () => Promise<unknown> }[] = [];
    await provide(async (url, { language = 'en', ...options } = {}) => {
      const context = await browser.newContext({ locale: LOCALES[language], ...options });
      contexts.push({ context, removeListeners: await trackFirestoreListeners(context) });
      await guardContext(context, violations);
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    for (const { context, removeListeners } of contexts) {
      // The test is over. Removing an offline page's routes fails any file that it still loads.
      context.removeAllListeners('weberror');
      for (const page of context.pages()) await page.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
      await removeListeners();
    }
  },

  openPhone: ({ openPage }, provide) =>
    provide(async (account, { device = `test-${randomUUID()}`, push = false, ...options } = {}) => {
      await callControl('updateDeviceState', { device, patch: { push_delivery: push } });
      return openPage(getPhoneUrl(stackPorts, device, account?.token), {
        viewport: PHONE_VIEWPORT,
        ...options,
      });
    }),

  openConsole: ({ openPage }, provide) =>
    provide((staff, options) => openPage(getConsoleUrl(stackPorts, staff?.token), options)),

  advanceClock: async ({}, provide, testInfo) => {
    if (!testInfo.tags.includes('@clock')) throw new Error('advanceClock needs the @clock tag');
    await provide(async (durationMs) => {
      await callControl('advanceClock', { duration_ms: durationMs });
    });
  },
});
