import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import {
  createMeeting,
  getCalendarDay,
  getDateFromToday,
  pickDateTime,
  selectCalendarDay,
} from './support/calendar';

test("acceptance 11: a meeting created for tomorrow shows on tomorrow's date", async ({
  openApp,
  company,
}) => {
  const tomorrow = getDateFromToday(1);
  const managerPage = await openApp(company.manager, '/calendar');
  await managerPage.getByRole('button', { name: 'New meeting' }).click();
  await managerPage.getByLabel('Title', { exact: true }).fill('Starch trial review');
  await pickDateTime(managerPage, 'Start date', tomorrow);
  await pickDateTime(managerPage, 'Start time', '14:00');
  await managerPage.getByRole('button', { name: 'Schedule meeting' }).click();
  await expect(managerPage.getByText('Meeting scheduled')).toBeVisible();
  const page = await openApp(company.customer, '/dashboard');

  await page.getByRole('button', { name: 'Calendar', exact: true }).click();
  await selectCalendarDay(page, tomorrow);

  await expect(getCalendarDay(page, tomorrow)).toHaveAccessibleName(/1 meeting$/);
  await expect(
    page.getByRole('button', { name: /Starch trial review 2:00–3:00\sPM/ }),
  ).toBeVisible();
});

test('a meeting that ends before it starts shows an error and saves nothing', async ({
  openApp,
  company,
  createApiClient,
}) => {
  const managerApi = await createApiClient(company.manager);
  const page = await openApp(company.manager, `/meetings/edit?date=${getDateFromToday(1)}`);
  await page.getByLabel('Title', { exact: true }).fill('Starch trial review');
  await pickDateTime(page, 'End time', '09:00');

  await page.getByRole('button', { name: 'Schedule meeting' }).click();

  await expect(page.getByText('Must end after it starts')).toBeVisible();
  expect(await managerApi.get('/meetings')).toMatchObject({ results: [] });
});

test("a moved meeting updates the customer's open detail", async ({
  openApp,
  control,
  company,
}) => {
  const meeting = await createMeeting(control, company);
  const page = await openApp(company.customer, `/meetings/${meeting.id}`);
  const managerPage = await openApp(company.manager, `/meetings/${meeting.id}`);
  await managerPage.getByRole('button', { name: 'Edit' }).click();
  await managerPage.getByLabel('Location (optional)').fill('Busan plant');

  await managerPage.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Busan plant')).toBeVisible();
});

test("a cancelled meeting leaves the manager's calendar", async ({ openApp, control, company }) => {
  await createMeeting(control, company);
  const page = await openApp(company.manager, '/calendar');
  await selectCalendarDay(page, getDateFromToday(1));
  await page.getByRole('button', { name: 'Quality review' }).click();

  await page.getByRole('button', { name: 'Cancel meeting' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel meeting' }).click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Nothing scheduled')).toBeVisible();
});

test('Add to calendar shares an iCalendar file', async ({ openApp, control, company }) => {
  const meeting = await createMeeting(control, company);
  const page = await openApp(company.customer, `/meetings/${meeting.id}`);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Quality review');
});
