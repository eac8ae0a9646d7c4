import { formatWaitingTime } from './formatWaitingTime';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

test.each([
  ['2027-01-10T12:00:30Z', 'Just arrived'],
  ['2027-01-10T11:01:00Z', 'Waiting 59 min'],
  ['2027-01-09T12:01:00Z', 'Waiting 23 h'],
  ['2027-01-09T12:00:00Z', 'Waiting 1 day'],
  ['2027-01-08T00:00:00Z', 'Waiting 2 days'],
])('formats %s as "%s"', (waitingSince, expectedText) => {
  expect(formatWaitingTime(waitingSince, NOW_MS)).toBe(expectedText);
});
