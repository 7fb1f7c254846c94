import type { Language } from '@camelbell/domain';
import { type Account, test as browserTest } from '../../e2e/support';
import { usesRunningStack } from '../../e2e/support/stack';
import { FlowOutput } from './output';
import { Phone, SMALL_VIEWPORT } from './Phone';
import { resetStack } from './stack';

export interface LanguageOption {
  language: Language;
}

interface ScreenshotFixtures {
  /** The test's title is the name of the flow. */
  output: FlowOutput;
  /** Opens the app in the project's language. */
  launchApp(account: Account | null, options?: { device?: string; push?: boolean }): Promise<Phone>;
}

export const test = browserTest.extend<LanguageOption & ScreenshotFixtures>({
  language: ['en', { option: true }],

  // The pictures then depend neither on an earlier project's data nor on the hour of the run.
  scenario: async ({ scenario }, provide) => {
    if (!usesRunningStack) await resetStack();
    await provide(scenario);
  },

  output: async ({ language }, provide, { title }) => {
    const output = new FlowOutput(language, title);
    output.removeOldFiles();
    await provide(output);
  },

  launchApp: ({ openPhone, language, output }, provide) =>
    provide(async (account, options) => {
      const page = await openPhone(account, {
        language,
        viewport: SMALL_VIEWPORT,
        reducedMotion: 'reduce',
        ...options,
      });
      const phone = new Phone(page, language, output);
      await phone.waitForTestId(account ? 'tab-Me' : 'sign-in-screen');
      return phone;
    }),
});
