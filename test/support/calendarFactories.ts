import dayjs from 'dayjs';

import type { Dashboard } from '../../src/services/api/dashboard';
import type { Schemas } from '../../src/types/api';
import type { DeliveryEvent } from '../../src/types/calendar';

type MeetingEvent = Schemas['MeetingEvent'];

/** Converts a local `YYYY-MM-DDTHH:mm` to the API's format, so tests pass in any time zone. */
export function toInstant(localDateTime: string): string {
  return dayjs(localDateTime).toISOString();
}

/** Fixes the date at noon on Sunday, 10 January 2027 for each test, and leaves timers running. */
export function setUpFixedDate(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2027, 0, 10, 12), advanceTimers: true });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function createMeetingEvent(overrides: Partial<MeetingEvent> = {}): MeetingEvent {
  return {
    type: 'meeting',
    id: 'meeting-1',
    company: { id: 'company-1', name: 'Northgate Bakery' },
    title: 'Quality review',
    startAt: toInstant('2027-01-14T10:00'),
    endAt: toInstant('2027-01-14T11:00'),
    location: 'Busan plant',
    cancelledAt: null,
    createdBy: { id: 'manager-1', name: 'Marco Bellini', role: 'manager' },
    ...overrides,
  };
}

export function createMeeting(overrides: Partial<MeetingEvent> = {}): Schemas['MeetingDetail'] {
  return { ...createMeetingEvent(overrides), ics: 'BEGIN:VCALENDAR' };
}

export function createDeliveryEvent(overrides: Partial<DeliveryEvent> = {}): DeliveryEvent {
  return {
    type: 'delivery',
    id: 'shipment-1',
    date: '2027-01-14',
    deliveredAt: null,
    orderId: 'order-1',
    orderNumber: 'SO-1042',
    companyName: 'Northgate Bakery',
    destination: 'Busan plant',
    firstProductName: 'Waxy Maize Starch',
    lineCount: 1,
    ...overrides,
  };
}

export function createDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    openOrderCount: 0,
    inTransitCount: 0,
    openInquiryCount: 0,
    unreadChatCount: 0,
    upcomingEvents: [],
    latestChanges: [],
    ...overrides,
  };
}
