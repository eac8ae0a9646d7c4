import { expect, type Page } from '@playwright/test';

import type { ControlClient, TestCompany } from './controlClient';

/** Creates an order with one line. `fields` are the model's, in snake_case. */
export async function createOrder(control: ControlClient, company: TestCompany, fields = {}) {
  const order = await control.createRecord<{ number: string }>('orders.factories.OrderFactory', {
    company,
    status: 'confirmed',
    ...fields,
  });
  await control.createRecord('orders.factories.OrderLineFactory', { order });
  return order;
}

export function getOrderRow(page: Page, number: string) {
  return page.getByRole('button', { name: new RegExp(`^${number}\\b`) });
}

/** Opens an order from the Orders tab and waits for its detail. */
export async function openOrder(page: Page, number: string) {
  await getOrderRow(page, number).click();
  await expect(page.getByRole('heading', { name: 'Items' })).toBeVisible();
}

export async function selectStatus(page: Page, statusLabel: string) {
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('radio', { name: statusLabel }).click();
}

export async function confirmStatus(page: Page) {
  await page.getByRole('button', { name: 'Update status' }).click();
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
}
