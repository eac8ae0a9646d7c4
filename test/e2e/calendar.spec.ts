import type { Page } from '@playwright/test';

import { expect, test } from './support';
import {
  createMeeting,
  getCalendarDay,
  getNextMonthDate,
  selectCalendarDay,
  swipeLeft,
} from './support/calendar';

// 23:30 local time is on the next UTC date at UTC-10, and on the same one at UTC+13.
const TIME_ZONES = [
  { timezoneId: 'Pacific/Honolulu', utcOffset: '-10:00' },
  { timezoneId: 'Pacific/Tongatapu', utcOffset: '+13:00' },
];

function setClockToMarch(page: Page) {
  return page.clock.setFixedTime('2027-03-10T12:00:00Z');
}

for (const { timezoneId, utcOffset } of TIME_ZONES) {
  test.describe(`at UTC${utcOffset}`, () => {
    test.use({ timezoneId });
    const date = '2027-03-15';

    test('an ETA falls on its own date', async ({ openApp, control, company }) => {
      await control.createRecord('orders.factories.OrderFactory', { company, eta: date });

      const page = await openApp(company.customer, '/calendar', { beforeLoad: setClockToMarch });

      await expect(getCalendarDay(page, date)).toHaveAccessibleName(/1 delivery$/);
    });

    test("a 23:30 meeting falls on the viewer's date", async ({ openApp, control, company }) => {
      await createMeeting(control, company, {
        start_at: `${date}T23:30:00${utcOffset}`,
        end_at: `${date}T23:55:00${utcOffset}`,
      });
      const page = await openApp(company.customer, '/calendar', { beforeLoad: setClockToMarch });

      await getCalendarDay(page, date).click();

      await expect(
        page.getByRole('button', { name: /Quality review 11:30–11:55\sPM/ }),
      ).toBeVisible();
      await expect(page.getByRole('radio', { name: /1 meeting$/ })).toHaveCount(1);
    });
  });
}

test('two shipments three weeks apart are two events', async ({ openApp, control, company }) => {
  const [firstEta, secondEta] = [getNextMonthDate(3), getNextMonthDate(24)];
  const order = await control.createRecord('orders.factories.OrderFactory', {
    company,
    eta: getNextMonthDate(10),
  });
  await control.createRecord('orders.factories.ShipmentFactory', { order, eta: firstEta });
  await control.createRecord('orders.factories.ShipmentFactory', { order, eta: secondEta });
  const page = await openApp(company.customer, '/calendar');

  await selectCalendarDay(page, firstEta);

  await expect(page.getByRole('radio', { name: /1 delivery$/ })).toHaveText(['3', '24']);
});

test('the legend stays in place from a month of six weeks to one of five', async ({ openApp }) => {
  const page = await openApp('newCustomer', '/calendar', {
    beforeLoad: (page) => page.clock.setFixedTime('2027-01-15T12:00:00Z'),
  });
  const legend = page.getByText('Delivery', { exact: true });
  const expectedBox = await legend.boundingBox();

  await selectCalendarDay(page, '2027-02-01');

  expect(await legend.boundingBox()).toEqual(expectedBox);
});

test('a swipe to the left shows the next month', async ({ openApp }) => {
  const page = await openApp('newCustomer', '/calendar');

  await swipeLeft(page.getByRole('radiogroup'));

  await expect(getCalendarDay(page, getNextMonthDate(1))).toBeChecked();
});
