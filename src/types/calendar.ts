import type { Schemas } from './api';

export type CalendarEvent = Schemas['CalendarEvent'];
export type DeliveryEvent = Schemas['DeliveryEvent'];

/** `ics` is absent while the meeting is known only from a list of events. */
export type Meeting = Schemas['Meeting'] & { ics?: string };
export type MeetingPeriod = Pick<Meeting, 'startAt' | 'endAt'>;
