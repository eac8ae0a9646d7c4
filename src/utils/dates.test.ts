import { getCalendars, getLocales } from 'expo-localization';

import {
  formatDate,
  formatDateTime,
  formatRelativeDay,
  formatRelativeTime,
  formatTime,
  toCalendarDate,
} from './dates';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function setDeviceSettings(languageTag: string, uses24hourClock: boolean) {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 15, 0) });
  setDeviceSettings('en-GB', true);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['en-GB', '14 Jan'],
  ['en-US', 'Jan 14'],
])('formatDate follows the locale %s', (languageTag, expected) => {
  setDeviceSettings(languageTag, true);

  expect(formatDate('2027-01-14')).toBe(expected);
});

test('formatDate includes a year other than the current one', () => {
  expect(formatDate('2026-12-21')).toBe('21 Dec 2026');
});

test('a calendar date is parsed as local midnight', () => {
  expect(formatDateTime('2027-01-14')).toBe('14 Jan, 00:00');
});

test('toCalendarDate returns the local day of a late instant', () => {
  expect(toCalendarDate(new Date(2027, 0, 14, 23, 30))).toBe('2027-01-14');
});

test.each([
  [true, /^15:40$/],
  [false, /^3:40\sPM$/],
])('formatTime follows uses24hourClock=%s', (uses24hourClock, expected) => {
  setDeviceSettings('en-US', uses24hourClock);

  expect(formatTime(new Date(2027, 0, 6, 15, 40))).toMatch(expected);
});

test.each([
  ['2027-01-09', 'Yesterday'],
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-12', '12 Jan'],
])('formatRelativeDay formats %s as %s', (date, expected) => {
  expect(formatRelativeDay(date)).toBe(expected);
});

test.each([
  ['2027-01-10T15:02', 'Just now'],
  ['2027-01-10T13:00', '2 hours ago'],
  ['2027-01-09T09:00', 'Yesterday'],
])('formatRelativeTime formats %s as %s', (localTime, expected) => {
  expect(formatRelativeTime(localTime)).toBe(expected);
});
