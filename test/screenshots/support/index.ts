import type { Language } from '@camelbell/domain';
import { type Account, test as browserTest } from '../../e2e/support';
import { Phone, SMALL_VIEWPORT } from './Phone';

export * from './loads';

export interface LanguageOption {
  language: Language;
}

interface ScreenshotFixtures {
  /** Opens the app in the project's language. Files are named by the test's title. */
  launchApp(account: Account | null, options?: { device?: string; push?: boolean }): Promise<Phone>;
}

export const test = browserTest.extend<LanguageOption & ScreenshotFixtures>({
  language: ['en', { option: true }],

  launchApp: async ({ openPhone, language }, provide, { title }) => {
    let captureCount = 0;
    const getFilePrefix = () => `${title}-${String(++captureCount).padStart(2, '0')}`;
    await provide(async (account, options) => {
      const page = await openPhone(account, {
        language,
        viewport: SMALL_VIEWPORT,
        reducedMotion: 'reduce',
        ...options,
      });
      await page.getByTestId(account ? 'tab-Me' : 'sign-in-screen').waitFor({ timeout: 90_000 });
      return new Phone(page, language, getFilePrefix);
    });
  },
});
