import { setUpFixedDate, toInstant } from '../../../test/support/calendarFactories';
import { formatDuration, formatUpcomingStart } from './meetingText';

setUpFixedDate();

test.each([
  ['10:45', '45 min'],
  ['12:00', '2 h'],
  ['11:30', '1 h 30 min'],
])('formatDuration from 10:00 to %s is "%s"', (endTime, expected) => {
  const period = {
    startAt: toInstant('2027-01-14T10:00'),
    endAt: toInstant(`2027-01-14T${endTime}`),
  };

  expect(formatDuration(period)).toBe(expected);
});

test.each([
  ['2027-01-10T23:00', 'Today'],
  ['2027-01-11T01:00', 'Tomorrow'],
  ['2027-01-12T01:00', 'In 2 days'],
])('formatUpcomingStart(%s) begins with "%s" at noon on 10 January', (start, expected) => {
  expect(formatUpcomingStart(toInstant(start))).toMatch(new RegExp(`^${expected} · `));
});
