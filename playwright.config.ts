import { defineConfig } from '@playwright/test';
import { launchOptions } from './tools/play/chromium';

const DEVELOPMENT_PORT = 5198;
const PRODUCTION_PORT = 5199;
const DEVELOPMENT_URL = `http://127.0.0.1:${DEVELOPMENT_PORT}`;
const PRODUCTION_URL = `http://127.0.0.1:${PRODUCTION_PORT}`;

// React logs warnings only in development. All other tests use the faster production build.
const DEVELOPMENT_TESTS = /by mouse/;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 360, height: 640 },
    actionTimeout: 30_000,
  },
  projects: [
    {
      name: 'production',
      grepInvert: DEVELOPMENT_TESTS,
      use: { baseURL: PRODUCTION_URL },
    },
    {
      name: 'development',
      grep: DEVELOPMENT_TESTS,
      use: { baseURL: DEVELOPMENT_URL },
    },
  ],
  webServer: [
    {
      command: `npm run dev -- --mode test --port ${DEVELOPMENT_PORT} --strictPort`,
      url: DEVELOPMENT_URL,
    },
    {
      command: `npx vite build && npx vite preview --port ${PRODUCTION_PORT} --strictPort`,
      url: PRODUCTION_URL,
      timeout: 180_000,
    },
  ],
});
