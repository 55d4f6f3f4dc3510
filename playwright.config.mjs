import {defineConfig} from '@playwright/test';
import {launchOptions} from './dev/scripts/chromium.mjs';

const PORT = 5199;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'out/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    url: baseURL,
  },
  use: {
    baseURL,
    launchOptions,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    timezoneId: 'Asia/Tokyo',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'on',
  },
});
