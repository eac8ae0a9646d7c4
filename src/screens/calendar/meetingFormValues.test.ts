import { setUpFixedDate } from '../../../test/support/calendarFactories';
import { createDefaultValues, meetingSchema, moveStart } from './meetingFormValues';

const PERIOD = {
  startDate: '2027-01-14',
  startTime: '10:00',
  endDate: '2027-01-14',
  endTime: '11:30',
};

setUpFixedDate();

test.each([
  ['2027-01-14', '2027-01-14', '10:00'],
  ['2027-01-10', '2027-01-10', '13:00'],
  [undefined, '2027-01-10', '13:00'],
  ['invalid', '2027-01-10', '13:00'],
])('a new meeting for date %s starts on %s at %s', (date, startDate, startTime) => {
  expect(createDefaultValues('company-1', date)).toMatchObject({ startDate, startTime });
});

test('moveStart keeps the duration across midnight', () => {
  const period = moveStart(PERIOD, { startTime: '23:30' });

  expect(period).toMatchObject({ endDate: '2027-01-15', endTime: '01:00' });
});

test('moveStart replaces a negative duration with one hour', () => {
  const period = moveStart({ ...PERIOD, endTime: '08:00' }, { startTime: '14:00' });

  expect(period.endTime).toBe('15:00');
});

test.each([
  ['a blank title', { title: '  ' }, ['title']],
  ['a title of 121 characters', { title: 'a'.repeat(121) }, ['title']],
  ['a title of 120 emoji', { title: '🌾'.repeat(120) }, []],
  ['a location of 301 characters', { location: 'a'.repeat(301) }, ['location']],
  ['an end equal to the start', { endTime: '10:00' }, ['endTime']],
  ['an end on an earlier date', { endDate: '2027-01-13' }, ['endDate']],
])('meetingSchema reports the invalid fields for %s', (_name, overrides, expectedFields) => {
  const values = { ...PERIOD, companyId: 'company-1', title: 'Review', location: '', ...overrides };

  const { error } = meetingSchema.safeParse(values);

  expect(error?.issues.flatMap((issue) => issue.path) ?? []).toEqual(expectedFields);
});
