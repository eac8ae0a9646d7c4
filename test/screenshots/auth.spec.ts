import {
  captureScreen,
  expect,
  failRequests,
  goOffline,
  holdRequests,
  signInWithForm,
  test,
} from './support';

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

test('forgot password', async ({ page }) => {
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await expect(page.getByText('Forgot your password?')).toBeVisible();
  await captureScreen(page, 'auth/forgot-password');

  await page.getByRole('textbox', { name: 'Email' }).last().fill('buyer@bakery.example');
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'auth/forgot-password-sent');
});

test('administrator', async ({ page }) => {
  await signInWithForm(page, 'admin');
  await expect(page.getByText('Administration is on the web')).toBeVisible();

  await captureScreen(page, 'auth/administrator');
});
