import { expect, type Page } from '@playwright/test';

import { getCredentials, type Account } from './accounts';
import { APP_URL } from './environment';

export interface OpenAppOptions {
  /** Initial `localStorage` entries, such as the permission switches of dev/standIns. */
  storage?: Record<string, string>;
  /** Runs before the first navigation, to hold or fail the requests that the app starts with. */
  beforeLoad?: (page: Page) => Promise<unknown>;
  timezoneId?: string;
}

/** Returns the storage of a device after a sign-in, as the token stand-in and the app write it. */
export function createStorageState(
  { tokens, user }: { tokens: object; user: object },
  storage: Record<string, string> = {},
) {
  const entries = Object.entries({
    'standIn.authTokens': JSON.stringify(tokens),
    'session:user': JSON.stringify(user),
    ...storage,
  });
  const localStorage = entries.map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

/** Submits the sign-in form that `page` shows, and waits until the app leaves it. */
export async function signInWithForm(page: Page, account: Account) {
  const { email, password } = getCredentials(account);
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(passwordField).toBeHidden();
}
