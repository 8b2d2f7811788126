import {
  countDaysBetween,
  formatDateRange,
  formatDateTime,
  formatFullDate,
  getDateInTimezone,
  isValidOn,
} from '@/utils/dates';

test.each([
  ['2027-03-28T21:59:59Z', '2027-03-28'],
  ['2027-03-28T22:00:00Z', '2027-03-29'],
])('getDateInTimezone maps %s to %s in Berlin on the day of the clock change', (instant, expected) => {
  expect(getDateInTimezone(instant, 'Europe/Berlin')).toBe(expected);
});

test('countDaysBetween counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
  ['2027-01-17', true],
  ['2027-01-18', false],
])('isValidOn includes both ends of the period: %s is %s', (date, expected) => {
  expect(isValidOn({ validFrom: '2027-01-11', validTo: '2027-01-17' }, date)).toBe(expected);
});

test.each([
  ['2027-01-17', '2027-01-17', '17\u00a0Jan'],
  ['2027-01-04', '2027-01-17', '4–17\u00a0Jan'],
  ['2027-08-28', '2027-09-03', '28\u00a0Aug – 3\u00a0Sep'],
  ['2026-12-28', '2027-01-03', '28\u00a0Dec – 3\u00a0Jan'],
  ['2027-01-04', '2035-12-31', '4\u00a0Jan 2027 – 31\u00a0Dec 2035'],
])('formatDateRange formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('formatFullDate includes the year', () => {
  expect(formatFullDate('2027-12-01')).toBe('1\u00a0Dec 2027');
});

test('formatDateTime uses the given timezone for date and time', () => {
  expect(formatDateTime('2027-01-16T23:05:00Z', 'Europe/Berlin')).toBe('17\u00a0Jan, 00:05');
});
