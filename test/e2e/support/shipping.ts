import { randomUUID } from 'node:crypto';
import type { APIRequestContext, Page } from '@playwright/test';

import { ApiClient } from './apiClient';
import type { ControlClient, TestCompany } from './controlClient';
import { API_URL } from './environment';

const STARCH_LINE = { product_name: 'Waxy Maize Starch', product_code: 'ST-2140' };
const PECTIN_LINE = {
  product_name: 'Citrus Pectin HM',
  product_code: 'HC-0710',
  quantity: '40',
  unit: 'bag',
};

export const ROUTE_TO_BUSAN: [lat: number, lng: number][] = [
  [14.58, 120.6],
  [16.6, 119.4],
  [19.9, 120.2],
  [22.5, 122.6],
  [25.8, 124],
  [29.8, 126.2],
];

export function getInstantMinutesAgo(minutes: number) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

/** Creates a confirmed order. Its default lines are 12.500 t of starch and 40 bags of pectin. */
export async function createOrderWithLines(
  control: ControlClient,
  company: TestCompany,
  orderFields: object = {},
  lineFields: object[] = [STARCH_LINE, PECTIN_LINE],
) {
  const order = await control.createRecord<{ number: string }>('orders.factories.OrderFactory', {
    company,
    status: 'confirmed',
    po_number: '4500123',
    ship_to: 'Busan plant',
    ...orderFields,
  });
  const lines = [];
  for (const fields of lineFields) {
    lines.push(
      await control.createRecord('orders.factories.OrderLineFactory', { order, ...fields }),
    );
  }
  return { order, lines };
}

/** Creates a ship in transit with one position per hour along `route`. */
export async function createTrackedShipment(
  control: ControlClient,
  company: TestCompany,
  { route = ROUTE_TO_BUSAN, ageMinutes = 12, fields = {} } = {},
) {
  const { order } = await createOrderWithLines(control, company, { status: 'in_transit' }, []);
  const shipment = await control.createRecord('orders.factories.ShipmentFactory', {
    order,
    mode: 'ship',
    carrier_ref: 'MSKU 704412-3',
    destination_name: 'Busan plant',
    destination_lat: 35.1,
    destination_lng: 129.04,
    eta: getInstantMinutesAgo(-4 * 24 * 60).slice(0, 10),
    ...fields,
  });
  for (const [index, [lat, lng]] of route.entries()) {
    const at = getInstantMinutesAgo(ageMinutes + (route.length - 1 - index) * 60);
    await control.createRecord('orders.factories.PositionFactory', { shipment, lat, lng, at });
  }
  return { order, shipment };
}

/** Returns a client of the integration API with a new key. */
export async function createIntegrationClient(control: ControlClient, request: APIRequestContext) {
  const secret = randomUUID();
  await control.createRecord('integration.factories.ApiKeyFactory', { secret });
  return new ApiClient(request, `${API_URL}/integration`, { Authorization: `Bearer ${secret}` });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Picks a file in the document form. The default content is a minimal PDF. */
export async function chooseDocumentFile(
  page: Page,
  name: string,
  content = '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
) {
  await pressButton(page, /Choose a file/);
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose a document/);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(content) });
}
