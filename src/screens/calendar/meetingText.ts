import dayjs from 'dayjs';

import { t } from '../../i18n';
import type { MeetingPeriod } from '../../types/calendar';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

/** "45 min", "2 h" or "1 h 30 min" */
export function formatDuration({ startAt, endAt }: MeetingPeriod): string {
  const totalMinutes = dayjs(endAt).diff(startAt, 'minute');
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('calendar.meeting.minutes', { minutes });
  if (minutes === 0) return t('calendar.meeting.hours', { hours });
  return t('calendar.meeting.hoursAndMinutes', { hours, minutes });
}

/** "Tomorrow · 10:00" or "In 4 days · 10:00", counted in calendar days. */
export function formatUpcomingStart(startAt: string): string {
  const dayCount = dayjs(startAt).startOf('day').diff(dayjs().startOf('day'), 'day');
  const day =
    dayCount > 1
      ? t('calendar.meeting.startsInDays', { count: dayCount })
      : formatRelativeDay(startAt);
  return joinDetails(day, formatTime(startAt));
}
