import { test as base, expect } from '@playwright/test';
import { Player } from '../../tools/play/Player';

/**
 * `app` is a fresh install on the picker. Every test that takes it fails on a
 * console error, and on any request beyond the app's own files.
 */
export const test = base.extend<{ app: Player; expectedErrors: RegExp | null }>(
  {
    expectedErrors: [null, { option: true }],
    app: async ({ page, baseURL, hasTouch, expectedErrors }, provide) => {
      const faults: string[] = [];
      page.on('pageerror', error => faults.push(error.message));
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !expectedErrors?.test(message.text())
        ) {
          faults.push(message.text());
        }
      });
      page.on('request', request => {
        const isOwnFile =
          request.url().startsWith(`${baseURL}/`) &&
          request.method() === 'GET' &&
          !['fetch', 'xhr'].includes(request.resourceType());
        if (!isOwnFile) {
          faults.push(`request to ${request.url()}`);
        }
      });
      await page.goto('/');
      await provide(new Player(page, hasTouch));
      expect(faults).toEqual([]);
    },
  },
);

export { expect };
