import type { Page } from '@playwright/test';

import {
  confirmStatus,
  createOrder,
  getOrderRow,
  openOrder,
  selectStatus,
} from '../e2e/support/orders';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

const ORDER_PATH = /^\/orders\/[^/]+$/;
const LONG_NAME =
  'Pregelatinized Hydroxypropyl Distarch Phosphate from Waxy Maize, Instant, Freeze-Thaw Stable, Extra Fine, 25 kg Sacks';

async function scrollToSection(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function findOrder(page: Page, number: string) {
  await page.getByRole('searchbox').fill(number);
  await openOrder(page, number);
}

for (const role of ['customer', 'manager'] as const) {
  test(`${role}, order list`, async ({ openApp }) => {
    const page = await openApp(role, '/orders');
    await expect(getOrderRow(page, 'SO-10501')).toBeVisible();
    await captureScreen(page, `orders/${role}-list`);

    await goOffline(page);
    await expect(page.getByText(/You're offline/)).toBeVisible();
    await captureScreen(page, `orders/${role}-list-offline`);
  });

  test(`${role}, empty order list`, async ({ openApp, company }) => {
    const page = await openApp(company[role], '/orders');
    await expect(page.getByText('No orders yet')).toBeVisible();
    await captureScreen(page, `orders/${role}-list-empty`);
  });

  test(`${role}, order in transit`, async ({ openApp }) => {
    const page = await openApp(role, '/orders');
    await findOrder(page, 'SO-10482');
    await captureScreen(page, `orders/${role}-detail`);

    await scrollToSection(page, 'Shipments');
    await captureScreen(page, `orders/${role}-detail-shipments`);
  });

  test(`${role}, order offline`, async ({ openApp }) => {
    const page = await openApp(role, '/orders');
    await findOrder(page, 'SO-10482');
    await goOffline(page);
    await scrollToSection(page, 'Documents');
    await captureScreen(page, `orders/${role}-detail-offline`);
  });

  test(`${role}, long content`, async ({ openApp, control, company }) => {
    const order = await control.createRecord<{ number: string }>('orders.factories.OrderFactory', {
      company,
      number: `SO-2027-EXPORT-${company.id.slice(0, 18)}`,
      status: 'in_transit',
      eta: '2020-01-20',
      po_number: 'PO-4500123-FRAMEWORK-CALL-OFF-0007',
      ship_to: 'Gate 4, Building C, 1200 Noksan Industrial Complex Road, Gangseo District, Busan',
    });
    const line = await control.createRecord('orders.factories.OrderLineFactory', {
      order,
      product_name: LONG_NAME,
      quantity: '123456789012.123456',
      unit: 'drum',
    });
    const shipment = await control.createRecord('orders.factories.ShipmentFactory', {
      order,
      carrier_ref: 'MSKU7044123-MSKU7044124-MSKU7044125',
      eta: '2020-01-20',
    });
    await control.createRecord('orders.factories.ShipmentLineFactory', {
      shipment,
      order_line: line,
      lot_number: 'L2612-04-BLEND-A-0000123',
      best_before: '2029-01-01',
    });
    await control.createRecord('orders.factories.ShippingDocumentFactory', {
      order,
      kind: 'coa',
      title: LONG_NAME,
      lot_number: 'L2612-04-BLEND-A-0000123',
    });
    const page = await openApp(company[role], '/orders');
    await expect(getOrderRow(page, order.number)).toBeVisible();
    await captureScreen(page, `orders/${role}-list-long`);

    await openOrder(page, order.number);
    await captureScreen(page, `orders/${role}-detail-long`);

    await scrollToSection(page, 'Shipments');
    await captureScreen(page, `orders/${role}-detail-long-shipments`);
  });
}

test('order list, loading', async ({ openApp }) => {
  const page = await openApp('customer', '/orders', {
    beforeLoad: (page) => holdRequests(page, '/orders'),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'orders/list-loading');
});

test('order list, error', async ({ openApp }) => {
  const page = await openApp('customer', '/orders', {
    beforeLoad: (page) => failRequests(page, '/orders'),
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'orders/list-error');
});

test('order list, filters', async ({ openApp }) => {
  const page = await openApp('customer', '/orders');
  await page.getByRole('button', { name: 'Filter by order date' }).click();
  await page.getByRole('radio', { name: 'Last 3 months' }).click();
  await captureScreen(page, 'orders/date-sheet');

  await page.getByRole('button', { name: 'Show orders' }).click();
  await page.getByRole('searchbox').fill('saffron');
  await expect(page.getByText('No matching orders')).toBeVisible();
  await captureScreen(page, 'orders/list-no-match');
});

test('order detail, loading', async ({ openApp }) => {
  const page = await openApp('customer', '/orders');
  await holdRequests(page, ORDER_PATH);
  await getOrderRow(page, 'SO-10490').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'orders/detail-loading');
});

test('order detail, error', async ({ openApp }) => {
  const page = await openApp('customer', '/orders');
  await failRequests(page, ORDER_PATH);
  await getOrderRow(page, 'SO-10490').click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'orders/detail-error');
});

for (const [state, number] of Object.entries({
  received: 'A-1001',
  delayed: 'SO-10468',
  delivered: 'SO-10455',
  cancelled: 'SO-10431',
})) {
  test(`order detail, ${state}`, async ({ openApp }) => {
    const page = await openApp('customer', '/orders');
    await findOrder(page, number);
    await captureScreen(page, `orders/detail-${state}`);
  });
}

test('order detail, history', async ({ openApp }) => {
  const page = await openApp('customer', '/orders');
  await findOrder(page, 'SO-10490');
  await scrollToSection(page, 'History');
  await captureScreen(page, 'orders/detail-history');
});

test('status sheet', async ({ openApp, control, company }) => {
  const order = await createOrder(control, company, { status: 'received' });
  const page = await openApp(company.manager, `/orders/${order.id}`);
  await expect(page.getByText('No shipments yet')).toBeVisible();
  await captureScreen(page, 'orders/manager-detail-empty');

  await selectStatus(page, 'Confirmed');
  await captureScreen(page, 'orders/status-sheet');

  await page.getByRole('button', { name: 'Update status' }).click();
  await captureScreen(page, 'orders/status-confirmation');
});

test('status change, busy and refused', async ({ openApp, control, company, createApiClient }) => {
  const order = await createOrder(control, company, { status: 'received' });
  const page = await openApp(company.manager, `/orders/${order.id}`);
  await selectStatus(page, 'Confirmed');
  const releaseRequests = await holdRequests(page, /\/status$/);
  await confirmStatus(page);
  await captureScreen(page, 'orders/status-busy');

  const api = await createApiClient(company.manager);
  await api.post(`/orders/${order.id}/status`, { status: 'delivered' });
  releaseRequests();
  await expect(page.getByText(/already delivered/)).toBeVisible();
  await captureScreen(page, 'orders/status-conflict');
});

test('ETA sheet', async ({ openApp }) => {
  const page = await openApp('manager', '/orders');
  await findOrder(page, 'SO-10490');
  await page.getByRole('button', { name: 'Change ETA' }).click();
  await captureScreen(page, 'orders/eta-sheet');
});

test('shipment menu', async ({ openApp }) => {
  const page = await openApp('manager', '/orders');
  await findOrder(page, 'SO-10486');
  await page
    .getByRole('button', { name: /^Manage/ })
    .first()
    .click();
  await captureScreen(page, 'orders/shipment-menu');
});
