import { createTrackedShipment } from '../e2e/support/shipping';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

const SHIPMENT_PATH = /^\/shipments\//;

const SHIPMENTS: Record<string, Parameters<typeof createTrackedShipment>[2]> = {
  ship: {},
  truck: {
    route: [
      [37.45, 126.7],
      [37.0, 127.2],
      [36.35, 127.42],
      [36.12, 128.1],
    ],
    fields: { mode: 'truck', carrier_ref: '82-4471' },
  },
  stale: { ageMinutes: 9 * 60 + 20, fields: { eta: '2026-12-28' } },
  'no-position': { route: [], fields: { eta: null } },
  'long-content': {
    fields: {
      carrier_ref: 'MSKU 704412-3 / MAERSK EVORA voyage 702N via Kaohsiung',
      destination_name:
        'Harbor Bakery central production plant, receiving dock 14, 221 Noksansandan-ro, Gangseo-gu, Busan',
    },
  },
};

for (const [name, options] of Object.entries(SHIPMENTS)) {
  test(`tracking, ${name}`, async ({ openApp, control, company }) => {
    const { shipment } = await createTrackedShipment(control, company, options);
    const page = await openApp(company.customer, `/shipments/${shipment.id}`);
    await expect(page.getByText('Estimated arrival')).toBeVisible();

    await captureScreen(page, `tracking/${name}`);
  });
}

test.describe('tracking', () => {
  let path: string;

  test.beforeEach(async ({ control, company }) => {
    path = `/shipments/${(await createTrackedShipment(control, company)).shipment.id}`;
  });

  test('loading', async ({ openApp, company }) => {
    const page = await openApp(company.customer, path, {
      beforeLoad: (page) => holdRequests(page, SHIPMENT_PATH),
    });
    await expect(page.getByText('Live tracking')).toBeVisible();

    await captureScreen(page, 'tracking/loading');
  });

  test('error', async ({ openApp, company }) => {
    const page = await openApp(company.customer, path, {
      beforeLoad: (page) => failRequests(page, SHIPMENT_PATH),
    });
    await expect(page.getByText("Couldn't load this")).toBeVisible();

    await captureScreen(page, 'tracking/error');
  });

  test('offline', async ({ openApp, company }) => {
    const page = await openApp(company.customer, path);
    await expect(page.getByText('Estimated arrival')).toBeVisible();
    await goOffline(page);

    await captureScreen(page, 'tracking/offline');
  });

  test('map failure', async ({ openApp, company }) => {
    const page = await openApp(company.customer, path, {
      storage: { 'standIn.mapLoad': 'failed' },
    });
    await expect(page.getByText("Couldn't load the map")).toBeVisible();

    await captureScreen(page, 'tracking/map-failed');
  });

  test('no longer in transit', async ({ openApp, control, company }) => {
    const fields = { delivered_at: new Date().toISOString() };
    const { shipment } = await createTrackedShipment(control, company, { route: [], fields });
    const page = await openApp(company.customer, `/shipments/${shipment.id}`);
    await expect(page.getByText("This shipment isn't in transit")).toBeVisible();

    await captureScreen(page, 'tracking/ended');
  });
});
