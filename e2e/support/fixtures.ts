import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { startTemporaryBackend } from '../../dev/backend/temporary-backend';
import { openPhonePage, signIn } from '../../dev/phone-page';
import { createAccount } from '../../dev/sample-data/api-session';
import { serveWebApp } from '../../dev/web-export';

/** Logged by the browser for a failed request, or by a library about its own browser support. */
const THIRD_PARTY_LOG_PATTERN =
  /Failed to load resource|WebSocket connection to|Reduced motion setting|props\.pointerEvents is deprecated|style props are deprecated|useNativeDriver|navigator\.vibrate/;

export const test = baseTest.extend({
  webApp: [
    async ({}, provide) => {
      const webApp = await serveWebApp();
      await provide(webApp);
      webApp.close();
    },
    { scope: 'worker' },
  ],

  /** One server, database and set of fakes per worker. */
  backend: [
    async ({ webApp }, provide) => {
      const backend = await startTemporaryBackend(webApp.url, 'debug');
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** A new account: `{ email, password, api }`, where `api` is an `ApiSession`. */
  account: async ({ backend }, provide) => {
    const credentials = {
      email: `holder-${randomUUID().slice(0, 8)}@example.com`,
      password: 'test-password',
    };
    await provide({ ...credentials, api: await createAccount(backend, credentials) });
  },

  /** Opens a signed-out phone. The test fails if the app logs an error or a warning on it. */
  openPhone: async ({ browser, webApp, backend }, provide) => {
    const pages = [];
    const problems = [];
    await provide(async (options = {}) => {
      const page = await openPhonePage(browser, {
        appUrl: webApp.url,
        apiUrl: backend.apiUrl,
        ...options,
      });
      page.on('pageerror', (error) => problems.push(error.stack));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(message.text());
      });
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems.filter((problem) => !THIRD_PARTY_LOG_PATTERN.test(problem))).toEqual([]);
  },

  /** Opens a phone signed in to `account`, at `path` (see src/navigation/linking.ts). */
  openApp: async ({ openPhone, account }, provide) => {
    await provide(async (path = '/', options = {}) => {
      const page = await openPhone(options);
      await signIn(page, account);
      if (path !== '/') await page.goto(path);
      return page;
    });
  },
});

export { expect };
