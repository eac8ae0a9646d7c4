import type { Page } from '@playwright/test';

import { expect } from '../support';
import type { Credentials } from '../support/accounts';

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export async function signInToPortal(page: Page, serverUrl: string, credentials: Credentials) {
  await page.goto(`${serverUrl}/admin/`);
  await page.getByLabel('Email').fill(credentials.email);
  await page.getByLabel('Password').fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveTitle('Home | Millrace');
}

/** Applies `action` to the rows of the open list that contain `rowText`. */
export async function runListAction(page: Page, rowText: string, action: string) {
  await page.getByRole('row').filter({ hasText: rowText }).getByRole('checkbox').check();
  await page.locator('select[name=action]').selectOption({ label: action });
  await page.getByRole('button', { name: 'Run' }).click();
}
