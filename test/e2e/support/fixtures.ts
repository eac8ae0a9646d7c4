import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Account } from './accounts';
import { signInWithApi, type ApiClient } from './apiClient';
import { createStorageState, type OpenAppOptions } from './app';
import { collectBrowserErrors } from './browserErrors';
import { ControlClient, type TestCompany } from './controlClient';
import { installNetworkControl } from './network';

interface Fixtures {
  /** Console errors and uncaught exceptions of every page. Any that remain fail the test. */
  browserErrors: string[];
  /** Opens `path` on a new device that is signed in. Each call is another device. */
  openApp: (account: Account, path?: string, options?: OpenAppOptions) => Promise<Page>;
  createApiClient: (account: Account) => Promise<ApiClient>;
  /** Creates records and reads sent mail. */
  control: ControlClient;
  /** A company without records, for this test alone. Tests that write use it, not the demo data. */
  company: TestCompany;
}

async function prepareContext(context: BrowserContext, browserErrors: string[]) {
  collectBrowserErrors(context, browserErrors);
  await installNetworkControl(context);
}

export const test = baseTest.extend<Fixtures>({
  browserErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  // The context of the built-in `page` fixture, which is a signed-out device.
  context: async ({ context, browserErrors }, use) => {
    await prepareContext(context, browserErrors);
    await use(context);
  },

  createApiClient: async ({ request }, use) => {
    await use(async (account) => (await signInWithApi(request, account)).client);
  },

  openApp: async ({ browser, browserErrors, request, timezoneId }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (account, path = '/', options = {}) => {
      const { client, tokens } = await signInWithApi(request, account);
      const user = await client.get<object>('/me');
      const context = await browser.newContext({
        storageState: createStorageState({ tokens, user }, options.storage),
        timezoneId: options.timezoneId ?? timezoneId,
      });
      contexts.push(context);
      await prepareContext(context, browserErrors);
      const page = await context.newPage();
      await options.beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  control: async ({ request }, use) => {
    await use(new ControlClient(request));
  },

  company: async ({ control }, use) => {
    await use(await control.createCompany());
  },
});
