import { defineConfig } from '@playwright/test';
import baseConfig, { canMoveClock, CLOCK_TAG } from '../../playwright.config';
import type { LanguageOption } from './support';

const README_SPEC = 'readme.spec.ts';

export default defineConfig<LanguageOption>({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../screenshots/failures',
  timeout: 240_000,
  grepInvert: canMoveClock ? undefined : CLOCK_TAG,
  // Each project gets a new worker, and with it an empty stack.
  projects: [
    { name: 'en', use: { language: 'en' }, testIgnore: README_SPEC },
    { name: 'zh', use: { language: 'zh' }, testIgnore: README_SPEC },
    { name: 'readme', use: { language: 'en' }, testMatch: README_SPEC },
  ],
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
