import dayjs from 'dayjs';

import { toCalendarDate } from '../../utils/dates';

export function getMonthStart(date: string): string {
  return toCalendarDate(dayjs(date).startOf('month').toDate());
}

/** Returns the day to select `monthOffset` months from `date`: today if it is there, else the 1st. */
export function getDateInAdjacentMonth(date: string, monthOffset: 1 | -1): string {
  const monthStart = dayjs(date).startOf('month').add(monthOffset, 'month');
  return toCalendarDate(monthStart.isSame(dayjs(), 'month') ? new Date() : monthStart.toDate());
}
