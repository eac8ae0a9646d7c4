import type { Page } from '@playwright/test';

import {
  createMeeting,
  getDateFromToday,
  pickDateTime,
  selectCalendarDay,
} from '../e2e/support/calendar';
import { captureScreen, expect, failRequests, goOffline, holdRequests, test } from './support';

const MEETING_PATH = /^\/meetings\/.+/;
const LONG_MEETING = {
  title:
    'Joint review of the allergen controls, the second-source qualification and the volumes for the summer bakery range 2027',
  location:
    'https://meet.millrace.example/rooms/allergen-review-and-second-source?passcode=4815162342',
  start_at: `${getDateFromToday(1)}T22:00:00Z`,
  end_at: `${getDateFromToday(3)}T02:00:00Z`,
};

async function openDemoMeeting(page: Page) {
  await selectCalendarDay(page, getDateFromToday(4));
  await page.getByRole('button', { name: 'Filling trial follow-up' }).click();
  await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeEnabled();
}

for (const role of ['customer', 'manager'] as const) {
  test(`meeting, ${role}, content`, async ({ openApp }) => {
    const page = await openApp(role, '/calendar');
    await openDemoMeeting(page);

    await captureScreen(page, `meetings/${role}`);
  });

  test(`meeting, ${role}, cancelled`, async ({ openApp, control, company }) => {
    const meeting = await createMeeting(control, company, { cancelled_at: new Date() });
    const page = await openApp(company[role], `/meetings/${meeting.id}`);
    await expect(page.getByText('Cancelled')).toBeVisible();

    await captureScreen(page, `meetings/${role}-cancelled`);
  });
}

test('meeting, offline', async ({ openApp }) => {
  const page = await openApp('manager', '/calendar');
  await openDemoMeeting(page);
  await goOffline(page);

  await captureScreen(page, 'meetings/offline');
});

test('meeting, cancel confirmation', async ({ openApp }) => {
  const page = await openApp('manager', '/calendar');
  await openDemoMeeting(page);
  await page.getByRole('button', { name: 'Cancel meeting' }).click();

  await captureScreen(page, 'meetings/cancel-confirmation');
});

test('meeting, loading', async ({ openApp, control, company }) => {
  const meeting = await createMeeting(control, company);
  const page = await openApp(company.manager, `/meetings/${meeting.id}`, {
    beforeLoad: (page) => holdRequests(page, MEETING_PATH),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await captureScreen(page, 'meetings/loading');
});

test('meeting, error', async ({ openApp, control, company }) => {
  const meeting = await createMeeting(control, company);
  const page = await openApp(company.manager, `/meetings/${meeting.id}`, {
    beforeLoad: (page) => failRequests(page, MEETING_PATH),
  });
  await expect(page.getByText("Couldn't load this")).toBeVisible();

  await captureScreen(page, 'meetings/error');
});

test('meeting, long content', async ({ openApp, control, company }) => {
  const meeting = await createMeeting(control, company, LONG_MEETING);
  const page = await openApp(company.manager, `/meetings/${meeting.id}`);
  await expect(page.getByText('Join online')).toBeVisible();

  await captureScreen(page, 'meetings/long');
});

test('calendar, long content', async ({ openApp, control, company }) => {
  await createMeeting(control, company, LONG_MEETING);
  const page = await openApp(company.manager, '/calendar');
  await selectCalendarDay(page, getDateFromToday(2));
  await expect(page.getByText('Joint review')).toBeVisible();

  await captureScreen(page, 'calendar/long');
});

test('meeting form, empty', async ({ openApp }) => {
  const page = await openApp('manager', '/meetings/edit');
  await expect(page.getByText('Choose a company')).toBeVisible();

  await captureScreen(page, 'meetings/form');
});

test('meeting form, field errors', async ({ openApp }) => {
  const page = await openApp('manager', `/meetings/edit?date=${getDateFromToday(2)}`);
  await pickDateTime(page, 'End time', '09:00');
  await page.getByRole('button', { name: 'Schedule meeting' }).click();
  await expect(page.getByText('Title required')).toBeVisible();

  await captureScreen(page, 'meetings/form-errors');
});

test('meeting form, offline', async ({ openApp }) => {
  const page = await openApp('manager', '/calendar');
  await openDemoMeeting(page);
  await page.getByRole('button', { name: 'Edit' }).click();
  await goOffline(page);

  await captureScreen(page, 'meetings/form-offline');
});

test('meeting form, busy with long content', async ({ openApp, control, company }) => {
  const meeting = await createMeeting(control, company, LONG_MEETING);
  const page = await openApp(company.manager, `/meetings/edit?meetingId=${meeting.id}`);
  await pickDateTime(page, 'End time', '03:00');
  await holdRequests(page, MEETING_PATH);
  await page.getByRole('button', { name: 'Save changes' }).click();

  await captureScreen(page, 'meetings/form-busy');
});
