import { chromium, type Browser } from '@playwright/test';
import { resolve } from 'node:path';
import { launchOptions } from './chromium';

/** Builds the `pageNames` of dev/ for production, and serves them to a browser for as long as `work` runs. */
export async function withProductionBuild(
  pageNames: string[],
  work: (browser: Browser, address: string) => Promise<void>,
) {
  const { build, preview } = await import('vite');
  const config = {
    logLevel: 'error',
    build: {
      outDir: resolve('build', pageNames.join('-')),
      rolldownOptions: {
        input: pageNames.map(name => resolve('dev', `${name}.html`)),
      },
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
