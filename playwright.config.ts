import { defineConfig } from '@playwright/test';
import { launchOptions } from './tools/play/chromium';

const port = process.env.PORT ?? '5199';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    viewport: { width: 360, height: 640 },
    actionTimeout: 20_000,
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: baseURL,
  },
});
