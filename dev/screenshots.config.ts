import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../test-results',
  use: { deviceScaleFactor: 1.5 },
});
