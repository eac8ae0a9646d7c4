import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getCalendars, getLocales } from 'expo-localization';

import { t } from '../i18n';

dayjs.extend(relativeTime);

/**
 * An instant, or a calendar date as `YYYY-MM-DD`. dayjs parses a calendar date as local midnight,
 * so it shows the same day in every time zone; `new Date()` would parse it as UTC.
 */
export type DateInput = string | number | Date;

// Constructing an Intl.DateTimeFormat is too slow on Hermes to repeat for each list row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatInDeviceLocale(value: DateInput, options: Intl.DateTimeFormatOptions): string {
  const { languageTag } = getLocales()[0];
  const date = dayjs(value).toDate();
  // A formatter keeps the time zone of its construction, so the key includes the UTC offset.
  const cacheKey = JSON.stringify([languageTag, date.getTimezoneOffset(), options]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(date);
}

function getYearOption(value: DateInput): 'numeric' | undefined {
  return dayjs(value).isSame(dayjs(), 'year') ? undefined : 'numeric';
}

/** Returns the local day as `YYYY-MM-DD`. */
export function toCalendarDate(value: DateInput): string {
  return dayjs(value).format('YYYY-MM-DD');
}

/** "14 Jan", with the year when it is not the current one. */
export function formatDate(value: DateInput): string {
  return formatInDeviceLocale(value, {
    day: 'numeric',
    month: 'short',
    year: getYearOption(value),
  });
}

/** "Thu, 14 Jan", or "Thursday, 14 January" in the long style. */
export function formatWeekdayDate(value: DateInput, style: 'short' | 'long' = 'short'): string {
  return formatInDeviceLocale(value, {
    weekday: style,
    day: 'numeric',
    month: style,
    year: getYearOption(value),
  });
}

/** "January 2027" */
export function formatMonthYear(value: DateInput): string {
  return formatInDeviceLocale(value, { month: 'long', year: 'numeric' });
}

/** "Jan" */
export function formatShortMonth(value: DateInput): string {
  return formatInDeviceLocale(value, { month: 'short' });
}

/** "T" */
export function formatWeekdayInitial(value: DateInput): string {
  return formatInDeviceLocale(value, { weekday: 'narrow' });
}

/** "08:42" or "8:42 AM", following the device's clock setting. */
export function formatTime(value: DateInput): string {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return formatInDeviceLocale(value, { timeStyle: 'short' });
  return formatInDeviceLocale(value, {
    hour: uses24hourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24hourClock ? 'h23' : 'h12',
  });
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatRelativeDay(value: DateInput): string {
  const day = dayjs(value);
  const today = dayjs();
  if (day.isSame(today, 'day')) return t('common.dates.today');
  if (day.isSame(today.subtract(1, 'day'), 'day')) return t('common.dates.yesterday');
  if (day.isSame(today.add(1, 'day'), 'day')) return t('common.dates.tomorrow');
  return formatDate(value);
}

/** "Today, 07:12" or "6 Jan, 15:40" */
export function formatDateTime(value: DateInput): string {
  return t('common.dates.dateTime', { date: formatRelativeDay(value), time: formatTime(value) });
}

/** The time for an instant of today, otherwise the date and time. */
export function formatTimestamp(value: DateInput): string {
  return dayjs(value).isSame(dayjs(), 'day') ? formatTime(value) : formatDateTime(value);
}

/** "Just now", "2 hours ago", and the day for an instant at least 24 hours in the past. */
export function formatRelativeTime(value: DateInput): string {
  const ageMinutes = dayjs().diff(value, 'minute');
  if (ageMinutes < 1) return t('common.dates.justNow');
  return ageMinutes < 24 * 60 ? dayjs(value).fromNow() : formatRelativeDay(value);
}
