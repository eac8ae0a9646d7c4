import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('sign-in, empty', async ({ page }) => {
  await captureScreen(page, 'auth/sign-in');
});

test.describe('with credentials entered', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByLabel('Email', { exact: true }).fill('buyer@bakery.example');
    await page.getByLabel('Password', { exact: true }).fill('any-password');
  });

  test('sign-in, busy', async ({ page }) => {
    await holdRequests(page, '/auth/login');
    await page.getByRole('button', { name: 'Sign in' }).click();

    await captureScreen(page, 'auth/sign-in-busy');
  });

  test('sign-in, server error', async ({ page }) => {
    await failRequests(page, '/auth/login');
    await page.getByRole('button', { name: 'Sign in' }).click();

    await captureScreen(page, 'auth/sign-in-error');
  });

  test('sign-in, offline', async ({ page }) => {
    await goOffline(page);
    await page.getByRole('button', { name: 'Sign in' }).click();

    await captureScreen(page, 'auth/sign-in-offline');
  });
});
