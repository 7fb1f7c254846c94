import { defineConfig } from '@playwright/test';
import { getLoopbackUrl } from './dev/control/addresses';
import { getChromiumLaunchOptions } from './test/e2e/support/chromium';
import { stackPorts, usesRunningStack } from './test/e2e/support/stack';

export const CLOCK_TAG = /@clock/;

/** The clock never moves back, so a stack that someone else started is left alone by default. */
export const canMoveClock = !usesRunningStack || process.env.CAMELBELL_CLOCK_TESTS === '1';

export default defineConfig({
  testDir: process.env.CAMELBELL_SPEC_DIRECTORY ?? 'test/e2e',
  testMatch: '**/*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // On the emulator, a document's listener can miss its creation; see docs/testing.md.
  retries: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // One worker runs the projects in order, so the `@clock` tests run alone and last. Project
  // dependencies would order them too, but `--grep` does not filter a dependency's tests.
  workers: 1,
  projects: [
    { name: 'main', grepInvert: CLOCK_TAG, outputDir: 'test-results/main' },
    ...(canMoveClock ? [{ name: 'clock', grep: CLOCK_TAG, outputDir: 'test-results/clock' }] : []),
  ],
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
  webServer: usesRunningStack
    ? undefined
    : {
        command: 'node --import tsx dev/runner/startTestStack.ts',
        url: getLoopbackUrl(stackPorts.desk),
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 90_000 },
      },
});
