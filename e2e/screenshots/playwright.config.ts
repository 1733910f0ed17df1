import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../build/screenshot-results',
  globalSetup: '../support/buildPreview.ts',
  timeout: 300_000,
  use: { serverEnvironment: { SEED: 'true', TZ: baseConfig.use.timezoneId } },
});
