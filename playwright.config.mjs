import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/setup.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE,
    launchOptions,
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
  },
});
