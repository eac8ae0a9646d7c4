import type { Locator, Page } from '@playwright/test';
import dayjs from 'dayjs';

import type { ControlClient, TestCompany } from './controlClient';

/** Returns the UTC date `dayOffset` days from now as `YYYY-MM-DD`. */
export function getDateFromToday(dayOffset: number) {
  return new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

/** Returns a day of next month, which is one press of "Next month" away. */
export function getNextMonthDate(dayOfMonth: number) {
  return dayjs(getDateFromToday(0)).add(1, 'month').date(dayOfMonth).format('YYYY-MM-DD');
}

export function getCalendarDay(page: Page, date: string) {
  return page.getByRole('radio', { name: new RegExp(`${dayjs(date).format('MMMM D')}\\b`) });
}

/** Selects a date of the shown month or of the following one. */
export async function selectCalendarDay(page: Page, date: string) {
  const shownMonth = await page.getByRole('radiogroup').getAttribute('aria-label');
  if (shownMonth !== dayjs(date).format('MMMM YYYY')) {
    await page.getByRole('button', { name: 'Next month' }).click();
  }
  await getCalendarDay(page, date).click();
}

/** Sets the date or time field that has `label` through its picker. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label},` }).click();
  await page.getByTestId('date-time-input').fill(value);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Uses touch events, because a mouse drag ends with a click on the element where it began. */
export async function swipeLeft(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  const session = await locator.page().context().newCDPSession(locator.page());
  for (const [index, widthFraction] of [0.8, 0.65, 0.5, 0.35, 0.2].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * widthFraction, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function createMeeting(control: ControlClient, company: TestCompany, fields: object = {}) {
  return control.createRecord('meetings.factories.MeetingFactory', { company, ...fields });
}
