import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from './test/support/browser/options.js';

export default defineConfig({
  globalSetup: './test/support/browser/globalSetup.js',
  outputDir: 'out/test-results',
  reporter: 'list',
  // Tests share one database and erase it.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...CONTEXT_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000 },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
