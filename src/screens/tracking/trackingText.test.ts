import { formatCoordinates, formatUpdateTime, getStaleWarning } from './trackingText';

const POSITION_AT = '2027-01-10T00:00:00Z';

test.each([
  ['2027-01-10T06:00:00Z', undefined],
  ['2027-01-10T06:00:01Z', 'Position last updated 6 h ago'],
  ['2027-01-11T02:59:00Z', 'Position last updated 26 h ago'],
])('at %s, the warning for a position from midnight is %s', (now, expected) => {
  expect(getStaleWarning(POSITION_AT, Date.parse(now))).toBe(expected);
});

test.each([
  ['2027-01-09T23:58:30Z', 'Updated just now'],
  ['2027-01-10T00:12:59Z', 'Updated 12 min ago'],
])('at %s, the update time of a position from midnight is "%s"', (now, expected) => {
  expect(formatUpdateTime(POSITION_AT, Date.parse(now))).toBe(expected);
});

test('formats negative coordinates as south and west', () => {
  expect(formatCoordinates({ lat: -33.05, lng: -71.6 })).toBe('33.05° S, 71.60° W');
});
