import {
  createDeliveryEvent,
  createMeetingEvent,
  toInstant,
} from '../../test/support/calendarFactories';
import {
  getMeetingDates,
  groupEventsByDate,
  isOnlineLocation,
  joinTimeRange,
} from './calendarEvents';

test.each([
  ['2027-01-14T10:00', '2027-01-14T11:00', ['2027-01-14']],
  ['2027-01-14T23:30', '2027-01-15T00:00', ['2027-01-14']],
  ['2027-01-14T23:30', '2027-01-15T00:30', ['2027-01-14', '2027-01-15']],
  ['2027-01-31T09:00', '2027-02-02T08:00', ['2027-01-31', '2027-02-01', '2027-02-02']],
])('a meeting from %s to %s covers %j', (start, end, expectedDates) => {
  const dates = getMeetingDates({ startAt: toInstant(start), endAt: toInstant(end) });

  expect(dates).toEqual(expectedDates);
});

test("groupEventsByDate puts a day's deliveries before its meetings", () => {
  const [meeting, delivery] = [createMeetingEvent(), createDeliveryEvent()];

  const eventsByDate = groupEventsByDate([meeting, delivery]);

  expect([...eventsByDate]).toEqual([['2027-01-14', [delivery, meeting]]]);
});

test.each([
  ['2:00 PM', '2:45 PM', '2:00–2:45 PM'],
  ['11:00 AM', '1:00 PM', '11:00 AM–1:00 PM'],
  ['14:00', '14:45', '14:00–14:45'],
  ['오후 2:00', '오후 2:45', '오후 2:00–오후 2:45'],
])('joinTimeRange(%s, %s) is "%s"', (startTime, endTime, expected) => {
  expect(joinTimeRange(startTime, endTime)).toBe(expected);
});

test.each([
  ['https://meet.example/room', true],
  ['Busan plant', false],
  ['tel:+15550100', false],
])('isOnlineLocation(%s) is %s', (location, expected) => {
  expect(isOnlineLocation(location)).toBe(expected);
});
