import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import type { LanguageOption } from './support';

export default defineConfig<LanguageOption>({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../screenshots/failures',
  timeout: 420_000,
  use: { ...baseConfig.use, actionTimeout: 45_000 },
  projects: [
    { name: 'en', use: { language: 'en' } },
    { name: 'zh', use: { language: 'zh' }, testIgnore: 'readme.spec.ts' },
  ],
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
