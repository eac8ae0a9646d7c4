import { expect, findAccessibilityViolations, test } from './support';
import { createOrder, openOrder, selectStatus } from './support/orders';

test('a tab switch leaves no serious axe finding', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard');
  await expect(page.getByRole('button', { name: /^Open orders/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Products' }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a dialog above a sheet has no serious axe finding', async ({ openApp, control, company }) => {
  const order = await createOrder(control, company);
  const page = await openApp(company.manager, '/orders');
  await openOrder(page, order.number);
  await selectStatus(page, 'In production');

  await page.getByRole('button', { name: 'Update status' }).click();

  await expect(page.getByRole('dialog', { name: /\?$/ })).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
