import { expect, getCredentials, goOffline, signInWithForm, test } from './support';

test('a customer who signs in lands on the Dashboard', async ({ page }) => {
  await page.goto('/');

  await signInWithForm(page, 'customer');

  await expect(page).toHaveURL('/dashboard');
});

test('a manager who signs in lands on the Inbox', async ({ page }) => {
  await page.goto('/');

  await signInWithForm(page, 'manager');

  await expect(page).toHaveURL('/inbox');
});

test('a wrong password shows an error on the form', async ({ page, company }) => {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(company.customer.email);
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');

  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('alert')).toContainText(/email or password/i);
});

test('a forgotten password is answered with a reset link', async ({ page, company, control }) => {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(company.customer.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();

  await page.getByRole('button', { name: 'Send reset link' }).click();

  const mail = await control.waitForMail(company.customer.email);
  await page.goto(mail.text.match(/http\S+/)![0]);
  await expect(page.getByLabel('New password', { exact: true })).toBeVisible();
});

test('a restart while offline keeps the user signed in', async ({ openApp }) => {
  const page = await openApp('customer', '/profile');
  await goOffline(page);

  await page.reload();

  await expect(page.getByText(getCredentials('customer').email)).toBeVisible();
});
