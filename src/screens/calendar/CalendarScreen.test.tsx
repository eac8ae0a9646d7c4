import { fireEventAsync, screen } from '@testing-library/react-native';
import * as localization from 'expo-localization';

import {
  createDeliveryEvent,
  createMeetingEvent,
  setUpFixedDate,
  toInstant,
} from '../../../test/support/calendarFactories';
import { createCustomer, createManager } from '../../../test/support/factories';
import { renderScreen } from '../../../test/support/render';
import type { CalendarEvent } from '../../types/calendar';
import { CalendarScreen } from './CalendarScreen';

setUpFixedDate();
afterEach(() => jest.restoreAllMocks());

async function renderCalendar(results: CalendarEvent[] = [], user = createCustomer()) {
  const context = await renderScreen(CalendarScreen, {
    user,
    routes: { 'GET /calendar': { results } },
  });
  await screen.findByText('Sunday, January 10');
  return context;
}

async function selectDay(name: RegExp) {
  await fireEventAsync.press(screen.getByRole('radio', { name }));
}

test('requests the current month first', async () => {
  const { api } = await renderCalendar();

  expect(api.getRequests('GET /calendar')[0]?.params).toEqual({
    from: '2027-01-01',
    to: '2027-01-31',
  });
});

test('selects today at first', async () => {
  await renderCalendar();

  expect(screen.getByRole('radio', { name: 'Today, Sunday, January 10' })).toBeChecked();
});

test("a day's label counts its events", async () => {
  await renderCalendar([
    createDeliveryEvent(),
    createDeliveryEvent({ id: 'shipment-2' }),
    createMeetingEvent(),
  ]);

  expect(screen.getByLabelText('Thursday, January 14, 2 deliveries, 1 meeting')).toBeOnTheScreen();
});

test('a meeting shows on each day that it covers', async () => {
  await renderCalendar([createMeetingEvent({ endAt: toInstant('2027-01-16T09:00') })]);

  expect(screen.getAllByRole('radio', { name: /1 meeting$/ })).toHaveLength(3);
});

test.each([
  ['SO-1042 is delayed', null],
  ['SO-1042 was delivered', '2027-01-05T09:00:00Z'],
])('a past delivery reads "%s" when deliveredAt is %s', async (expectedTitle, deliveredAt) => {
  await renderCalendar([createDeliveryEvent({ date: '2027-01-05', deliveredAt })]);

  await selectDay(/January 5/);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a delivery names its product and destination', async () => {
  await renderCalendar([createDeliveryEvent()]);

  await selectDay(/January 14/);

  expect(screen.getByText('Waxy Maize Starch · Busan plant')).toBeOnTheScreen();
});

test('a day with 300 events mounts only the first rows', async () => {
  await renderCalendar(
    Array.from({ length: 300 }, (_, index) => createDeliveryEvent({ id: `shipment-${index}` })),
  );

  await selectDay(/January 14/);

  expect(screen.getAllByText('SO-1042 arrives').length).toBeLessThan(100);
});

test('an empty day leads to the next day with events', async () => {
  await renderCalendar([createMeetingEvent()]);

  await fireEventAsync.press(screen.getByText('Next: Thursday, January 14'));

  expect(screen.getByText('Quality review')).toBeOnTheScreen();
});

test('Next month selects its first day', async () => {
  await renderCalendar();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Next month' }));

  expect(await screen.findByRole('radio', { name: 'Monday, February 1' })).toBeChecked();
});

test('Today returns from another month', async () => {
  await renderCalendar();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Previous month' }));

  await fireEventAsync.press(screen.getByRole('button', { name: 'Today' }));

  expect(await screen.findByRole('radio', { name: /^Today/ })).toBeChecked();
});

test("the week starts on the phone's first weekday", async () => {
  const [calendar] = localization.getCalendars();
  jest
    .spyOn(localization, 'getCalendars')
    .mockReturnValue([{ ...calendar, firstWeekday: localization.Weekday.MONDAY }]);

  await renderCalendar();

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => initial.props.children).join('')).toBe('MTWTFSS');
});

test('a manager sees the company of an event', async () => {
  await renderCalendar([createDeliveryEvent()], createManager());

  await selectDay(/January 14/);

  expect(screen.getByText('Northgate Bakery')).toBeOnTheScreen();
});

test("a manager's new meeting starts on the selected day", async () => {
  const { onNavigate } = await renderCalendar([], createManager());
  await selectDay(/January 14/);

  await fireEventAsync.press(screen.getByRole('button', { name: 'New meeting' }));

  expect(onNavigate).toHaveBeenCalledWith('MeetingForm', { date: '2027-01-14' });
});

test('a customer cannot add a meeting', async () => {
  await renderCalendar();

  expect(screen.queryByRole('button', { name: 'New meeting' })).toBeNull();
});
