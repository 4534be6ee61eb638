import { chromium, type Browser } from '@playwright/test';
import { resolve } from 'node:path';
import { launchOptions } from './chromium';

/** Builds one page of dev/ for production, and serves it to a browser for as long as `work` runs. */
export async function withProductionBuild(
  page: string,
  work: (browser: Browser, address: string) => Promise<void>,
) {
  const { build, preview } = await import('vite');
  const config = {
    logLevel: 'error',
    build: {
      outDir: resolve('build', page),
      rolldownOptions: { input: resolve('dev', `${page}.html`) },
    },
  } as const;
  await build(config);
  const server = await preview(config);
  const browser = await chromium.launch(launchOptions);
  try {
    await work(browser, server.resolvedUrls!.local[0]);
  } finally {
    await browser.close();
    await server.close();
  }
}
