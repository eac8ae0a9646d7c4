import { createMeeting, getDateFromToday } from '../e2e/support/calendar';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

test('dashboard, content', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard');
  await expect(page.getByText('Coming up')).toBeVisible();

  await captureScreen(page, 'dashboard/content');
});

test('dashboard, latest updates', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard');
  await page.getByText('Latest updates').evaluate((label) => label.scrollIntoView());

  await captureScreen(page, 'dashboard/updates');
});

test('dashboard, empty', async ({ openApp }) => {
  const page = await openApp('newCustomer', '/dashboard');
  await expect(page.getByText('No orders yet')).toBeVisible();

  await captureScreen(page, 'dashboard/empty');
});

test('dashboard, loading', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard', {
    beforeLoad: (page) => holdRequests(page, '/dashboard'),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await captureScreen(page, 'dashboard/loading');
});

test('dashboard, error', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard', {
    beforeLoad: (page) => failRequests(page, '/dashboard'),
  });
  await expect(page.getByText("Couldn't load this")).toBeVisible();

  await captureScreen(page, 'dashboard/error');
});

test('dashboard, offline', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard');
  await expect(page.getByText('Coming up')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText('showing data from')).toBeVisible();

  await captureScreen(page, 'dashboard/offline');
});

test('dashboard, downloading a document', async ({ openApp }) => {
  const page = await openApp('customer', '/dashboard');
  await holdRequests(page, /^\/files\//);
  await page
    .getByRole('button', { name: /^Download / })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /^Cancel download/ })).toBeVisible();

  await captureScreen(page, 'dashboard/busy');
});

test('dashboard, long content', async ({ openApp, control, company }) => {
  await createMeeting(control, company, {
    title:
      'Joint review of the allergen controls, the second-source qualification and the volumes for the summer range',
    start_at: `${getDateFromToday(1)}T22:00:00Z`,
    end_at: `${getDateFromToday(3)}T02:00:00Z`,
  });
  const order = await control.createRecord('orders.factories.OrderFactory', {
    company,
    number: `SO-2027-EXPORT-${company.customer_number}`,
    eta: getDateFromToday(5),
  });
  await control.createRecord('orders.factories.OrderLineFactory', {
    order,
    product_name:
      'Hydroxypropylated distarch phosphate from waxy maize, pregelatinized, fine grade',
  });
  const page = await openApp(company.customer, '/dashboard');
  await expect(page.getByText('Joint review')).toBeVisible();

  await captureScreen(page, 'dashboard/long');
});
