import { expect, test } from './support';
import {
  createIntegrationClient,
  createTrackedShipment,
  getInstantMinutesAgo,
  pressButton,
} from './support/shipping';

const SHIP_MARKER = { name: 'Ship at 29.80° N, 126.20° E' };

test('acceptance 7: Track marks the position and shows its update time', async ({
  openApp,
  control,
  company,
}) => {
  const { order } = await createTrackedShipment(control, company);
  const page = await openApp(company.customer, `/orders/${order.id}`);

  await pressButton(page, 'Track');

  await expect(page.getByRole('img', SHIP_MARKER)).toBeInViewport();
  await expect(page.getByText(/^Updated 1[23] min ago/)).toBeVisible();
});

test('acceptance 7: a position more than 6 h old shows its age', async ({
  openApp,
  control,
  company,
}) => {
  const { shipment } = await createTrackedShipment(control, company, { ageMinutes: 9 * 60 + 40 });

  const page = await openApp(company.customer, `/shipments/${shipment.id}`);

  await expect(page.getByText('Position last updated 9 h ago')).toBeVisible();
});

test('acceptance 7: a shipment without a position says so', async ({
  openApp,
  control,
  company,
}) => {
  const { shipment } = await createTrackedShipment(control, company, { route: [] });

  const page = await openApp(company.customer, `/shipments/${shipment.id}`);

  await expect(page.getByText('Location not yet available')).toBeVisible();
});

test('a trail from longitude 179 to -179 runs east to a marker at its right end', async ({
  openApp,
  control,
  company,
}) => {
  const { shipment } = await createTrackedShipment(control, company, {
    route: [
      [40, 179],
      [41, -179],
    ],
    fields: { destination_lat: null, destination_lng: null },
  });

  const page = await openApp(company.customer, `/shipments/${shipment.id}`);

  const marker = (await page.getByRole('img', { name: /^Ship at/ }).boundingBox())!;
  const trail = (await page.getByTestId('map-trail').boundingBox())!;
  expect(marker.x).toBeGreaterThan(trail.x + trail.width / 2);
  // 2 degrees by 1 at this latitude. The long way round would be over 200 times as wide as high.
  expect(trail.width / trail.height).toBeLessThan(2);
});

test('recenter returns a panned map to the shipment', async ({ openApp, control, company }) => {
  const { shipment } = await createTrackedShipment(control, company);
  const page = await openApp(company.customer, `/shipments/${shipment.id}`);
  await page.getByTestId('tracking-map').hover({ position: { x: 380, y: 300 } });
  await page.mouse.down();
  await page.mouse.move(5, 350, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('img', SHIP_MARKER)).not.toBeInViewport();

  await pressButton(page, 'Recenter map');

  await expect(page.getByRole('img', SHIP_MARKER)).toBeInViewport();
});

test('an open map ends when the shipment is delivered', async ({
  openApp,
  createApiClient,
  control,
  company,
}) => {
  const { shipment } = await createTrackedShipment(control, company);
  const page = await openApp(company.customer, `/shipments/${shipment.id}`);
  await expect(page.getByRole('img', SHIP_MARKER)).toBeVisible();

  await (await createApiClient(company.manager)).post(`/shipments/${shipment.id}/delivery`);

  await expect(page.getByText("This shipment isn't in transit")).toBeVisible();
});

test('an order from the integration API reaches the customer as a push and on the map', async ({
  openApp,
  control,
  company,
  request,
}) => {
  const erp = await createIntegrationClient(control, request);
  const product = await control.createRecord('catalog.factories.ProductFactory');
  const number = `ERP-${company.customer_number}`;
  const carrierRef = `MSKU ${company.customer_number}`;
  await erp.put(`/orders/${number}`, {
    customerNumber: company.customer_number,
    orderDate: '2027-01-04',
    status: 'confirmed',
    lines: [{ lineNumber: 1, productCode: product.code, quantity: '12.500', unit: 't' }],
    shipments: [{ shipmentNumber: `${number}-1`, mode: 'ship', carrierRef }],
  });
  const page = await openApp(company.customer, '/orders');
  await expect(page.getByText(number, { exact: true })).toBeVisible();

  await erp.put(`/orders/${number}`, { status: 'in_transit' });
  await erp.post('/positions', {
    positions: [{ carrierRef, lat: 29.8, lng: 126.2, at: getInstantMinutesAgo(0) }],
  });
  await pressButton(page, new RegExp(`${number} is in transit`));
  await pressButton(page, 'Track');

  await expect(page.getByRole('img', SHIP_MARKER)).toBeInViewport();
});
