import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.test.ts',
  outputDir: '../../test-results',
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
