import dayjs, { type Dayjs } from 'dayjs';
import { z } from 'zod';

import { t } from '../../i18n';
import type { MeetingChanges, NewMeeting } from '../../services/api/meetings';
import type { Meeting } from '../../types/calendar';
import { toCalendarDate } from '../../utils/dates';
import { getMaxLengthError } from '../../utils/messageRules';

const MAX_TITLE_LENGTH = 120;
const MAX_LOCATION_LENGTH = 300;
const DEFAULT_START_HOUR = 10;
const DEFAULT_DURATION_MINUTES = 60;

/** Local dates as `YYYY-MM-DD` and local times as `HH:mm`. */
export interface PeriodValues {
  startDate: string;
  startTime: string;
  endDate: string;
  endTime: string;
}

function getStart({ startDate, startTime }: PeriodValues): Dayjs {
  return dayjs(`${startDate}T${startTime}`);
}

function getEnd({ endDate, endTime }: PeriodValues): Dayjs {
  return dayjs(`${endDate}T${endTime}`);
}

function toPeriodValues(start: Dayjs, end: Dayjs): PeriodValues {
  return {
    startDate: toCalendarDate(start.toDate()),
    startTime: start.format('HH:mm'),
    endDate: toCalendarDate(end.toDate()),
    endTime: end.format('HH:mm'),
  };
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = getMaxLengthError(text, maxLength);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

export const meetingSchema = z
  .object({
    companyId: z.string().min(1, t('calendar.form.errors.companyRequired')),
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, t('calendar.form.errors.titleRequired')),
    startDate: z.string(),
    startTime: z.string(),
    endDate: z.string(),
    endTime: z.string(),
    location: createTextSchema(MAX_LOCATION_LENGTH),
  })
  .superRefine((values, context) => {
    if (getEnd(values).isAfter(getStart(values))) return;
    context.addIssue({
      code: 'custom',
      message: t('calendar.form.errors.endBeforeStart'),
      path: [values.endDate < values.startDate ? 'endDate' : 'endTime'],
    });
  });

export type MeetingValues = z.infer<typeof meetingSchema>;

/** Starts on `date`, or at the next full hour when `date` is today, missing or malformed. */
export function createDefaultValues(companyId: string, date?: string): MeetingValues {
  const day = dayjs(date);
  const start =
    day.isValid() && !day.isSame(dayjs(), 'day')
      ? day.startOf('day').hour(DEFAULT_START_HOUR)
      : dayjs().startOf('hour').add(1, 'hour');
  const period = toPeriodValues(start, start.add(DEFAULT_DURATION_MINUTES, 'minute'));
  return { companyId, title: '', location: '', ...period };
}

export function toMeetingValues({
  company,
  title,
  location,
  startAt,
  endAt,
}: Meeting): MeetingValues {
  const period = toPeriodValues(dayjs(startAt), dayjs(endAt));
  return { companyId: company.id, title, location, ...period };
}

/** Applies `changes` to the start and keeps the duration, or the default one if it is not positive. */
export function moveStart(
  period: PeriodValues,
  changes: Partial<Pick<PeriodValues, 'startDate' | 'startTime'>>,
): PeriodValues {
  const durationMinutes = getEnd(period).diff(getStart(period), 'minute');
  const start = getStart({ ...period, ...changes });
  const end = start.add(durationMinutes > 0 ? durationMinutes : DEFAULT_DURATION_MINUTES, 'minute');
  return toPeriodValues(start, end);
}

export function toNewMeeting(values: MeetingValues): NewMeeting {
  const { companyId, title, location } = values;
  const [startAt, endAt] = [getStart(values).toISOString(), getEnd(values).toISOString()];
  return { companyId, title, location, startAt, endAt };
}

/** Omits unchanged fields, so that saving a title neither rounds the times nor reports a move. */
export function getChanges(initialValues: MeetingValues, values: MeetingValues): MeetingChanges {
  const [initial, edited] = [toNewMeeting(initialValues), toNewMeeting(values)];
  const fieldNames = ['title', 'location', 'startAt', 'endAt'] as const;
  return Object.fromEntries(
    fieldNames.filter((name) => edited[name] !== initial[name]).map((name) => [name, edited[name]]),
  );
}
