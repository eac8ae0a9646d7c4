import { getDateFromToday, selectCalendarDay } from '../e2e/support/calendar';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

for (const role of ['customer', 'manager'] as const) {
  test(`calendar, ${role}, content`, async ({ openApp }) => {
    const page = await openApp(role, '/calendar');
    await selectCalendarDay(page, getDateFromToday(4));
    await expect(page.getByText('Filling trial follow-up').last()).toBeVisible();

    await captureScreen(page, `calendar/${role}`);
  });

  test(`calendar, ${role}, offline`, async ({ openApp }) => {
    const page = await openApp(role, '/calendar');
    await expect(page.getByRole('radio', { name: /meeting|deliver/ }).first()).toBeVisible();
    await goOffline(page);
    await expect(page.getByText('showing data from').last()).toBeVisible();

    await captureScreen(page, `calendar/${role}-offline`);
  });
}

test('calendar, customer, empty', async ({ openApp }) => {
  const page = await openApp('newCustomer', '/calendar');
  await expect(page.getByText('No deliveries or meetings')).toBeVisible();

  await captureScreen(page, 'calendar/customer-empty');
});

test('calendar, manager, empty', async ({ openApp, company }) => {
  const page = await openApp(company.manager, '/calendar');
  await expect(page.getByText('No deliveries or meetings')).toBeVisible();

  await captureScreen(page, 'calendar/manager-empty');
});

test('calendar, loading', async ({ openApp }) => {
  const page = await openApp('customer', '/calendar', {
    beforeLoad: (page) => holdRequests(page, '/calendar'),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await captureScreen(page, 'calendar/loading');
});

test('calendar, error', async ({ openApp }) => {
  const page = await openApp('manager', '/calendar', {
    beforeLoad: (page) => failRequests(page, '/calendar'),
  });
  await expect(page.getByText("Couldn't load this")).toBeVisible();

  await captureScreen(page, 'calendar/error');
});
