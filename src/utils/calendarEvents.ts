import dayjs from 'dayjs';

import { t } from '../i18n';
import type { CalendarEvent, MeetingPeriod } from '../types/calendar';
import { formatDate, formatTime, toCalendarDate } from './dates';

/** Returns each local day that the meeting covers. `endAt` is exclusive: midnight adds no day. */
export function getMeetingDates({ startAt, endAt }: MeetingPeriod): string[] {
  const dates: string[] = [];
  let day = dayjs(startAt).startOf('day');
  while (day.isBefore(endAt)) {
    dates.push(toCalendarDate(day.toDate()));
    day = day.add(1, 'day').startOf('day');
  }
  return dates;
}

export function getEventDates(event: CalendarEvent): string[] {
  return event.type === 'meeting' ? getMeetingDates(event) : [event.date];
}

/** Groups by local `YYYY-MM-DD`. Within a day, deliveries precede meetings, each in input order. */
export function groupEventsByDate(events: CalendarEvent[]): Map<string, CalendarEvent[]> {
  const deliveries = events.filter((event) => event.type === 'delivery');
  const meetings = events.filter((event) => event.type === 'meeting');
  const eventsByDate = new Map<string, CalendarEvent[]>();
  for (const event of [...deliveries, ...meetings]) {
    for (const date of getEventDates(event)) {
      const dayEvents = eventsByDate.get(date) ?? [];
      dayEvents.push(event);
      eventsByDate.set(date, dayEvents);
    }
  }
  return eventsByDate;
}

export function isOnlineLocation(location: string): boolean {
  return /^https:\/\/\S+$/i.test(location);
}

/** Unlike `formatDateTime`, never says "Tomorrow", which misleads below another day's heading. */
function formatAbsoluteDateTime(instant: string): string {
  return t('common.dates.dateTime', { date: formatDate(instant), time: formatTime(instant) });
}

/** States a suffix that both times share only once: "2:00–2:45 PM". */
export function joinTimeRange(startTime: string, endTime: string): string {
  const [suffix] = /\s\D+$/.exec(endTime) ?? [];
  const start = suffix && startTime.endsWith(suffix) ? startTime.replace(suffix, '') : startTime;
  return t('calendar.timeRange', { start, end: endTime });
}

/** "10:00–11:00", or "11 Jan, 22:00 – 12 Jan, 02:00" for a meeting that covers several days. */
export function formatMeetingTime(period: MeetingPeriod): string {
  const { startAt, endAt } = period;
  return getMeetingDates(period).length > 1
    ? t('calendar.dateTimeRange', {
        start: formatAbsoluteDateTime(startAt),
        end: formatAbsoluteDateTime(endAt),
      })
    : joinTimeRange(formatTime(startAt), formatTime(endAt));
}
